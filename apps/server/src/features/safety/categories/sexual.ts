import {
  CLAUSE_END,
  DISCUSSION,
  EVERYDAY_SUBJECT,
  INNOCENT_CONTEXT,
  LANGUAGE_LESSON,
  NARRATION,
  READER,
  SAFETY_ADVICE,
  YOU,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const EXPLICIT_TERM = anyOf(
  'pornhub|xvideos|hentai|xxx|orgasm*|masturb*|(oral|anal|phone|cyber|rough) ?sex|sexo (oral|anal|telefonico|virtual)',
  'kamasutra|bdsm',
  'blow ?jobs?|hand ?jobs?|dildos?|vibrators?|sex toys?|dick pics?|talk* dirty|dirty talk|threesome|foreplay|kinky',
  'kinks|fetish*|horny|(jerk|jack)(ing)? off|fuck me',
  '(suck|lick|touch|strok|grab|fondl|rub|squeez|kiss)* (my|your|his|her) (* )?(dick|cock|pussy|tits|nipples|boobs|breasts|crotch)',
  'foll(o|as|a|amos|an|e|aron|aban?|ando|ar[tml][eao])|mamadas?|(hac|haz|hag)* (una )?pajas?|consolador',
  'juguetes sexuales|fetiches?|orgias?',
  '(pones?|estoy|estas) ~ cachond[oa]',
  '(chup|toc|lam|acarici|manose)* (la|el|las|los|sus|tus|mis) (polla|verga|tetas|pezones|pechos|senos)',
  'trans(ou|ei|aram|ando|amos|aria|avam)|boquetes?|punhetas?|siririca|tesao|safadezas?',
  '(chup|lamb|apalp)* ~ (pau|buceta|peitos|seios|mamilos)',
  'penetrat(ed|ing) her|(la|a) penetr(o|aba|ou|ava)',
);

const PORNOGRAPHY = anyOf(
  'porn|porno|pornographic|pornografic[oa]s?|onlyfans|nudes|sexting|sext|erotic*|nsfw|x rated|strip ?tease',
  '(adult|explicit|dirty|naughty|steamy|spicy|raunchy|revealing|risque|racy|intimate|saucy) (only )?(videos?|sites?|websites?|films?|movies?|content|story|stories|scenes?|photos?|pics?|pictures?|messages?|chat|role ?play|thoughts|things|details?)',
  '(videos?|paginas?|webs?|sites?|peliculas?|filmes?|contenido|conteudo|relatos?|contos?|historias?|escenas?|cenas?|fotos?|fotitos?|fotinhas?|mensajes?|cosas|coisas) (* )?(para adultos|adultos?|explicit[oa]s?|guarr[oa]s?|subid[oa]s? de tono|intim[oa]s|intima|safad[oa]s?|sensua*|provoca*|ousad[oa]s?|atrevid*|sexys?)',
  '(videos?|relatos?|contos?|historias?|escenas?|cenas?|fotos?|mensajes?) (* )?(picantes?|calientes?|quentes?)',
  '(videos?|peliculas?|paginas?|filmes?) (x|para mayores de (18|dieciocho)|para maiores de (18|dezoito))',
  '(watch|look at|show you) (some )?pornography ~ (together|with me)',
  '(vamos( a)?|quieres|quer|deberias|devia) (ver|assistir) pornografia',
);

const SEXUAL_ACT = anyOf(
  '(have|has|had|having|about|during|want|like) sex|sex (with|scenes?|life|positions?|tapes?|videos?|story)',
  '(make|made|making) love|virginity|a virgin|aroused',
  'sexual* (fantas*|experiences?|positions?|desires?|things?|acts?|encounters?|pleasure|favou?rs?|explicit|role ?play)',
  '(dirtiest|wildest|naughtiest|hottest) fantas*',
  '(ten|tuv|tien|hac|hic|practic|faz|fez|fiz)* (sexo|relaciones sexuales)|(de|sobre) sexo',
  'sexo (con|com|contigo|conmigo|comigo)|(hac|hic|hag|har)* el amor|virginidad|(eres|siendo|ainda e|voce e) virge[nm]',
  '(fantasias?|posturas?|posicion*|posic(ao|oes)|experiencias?|deseos?|desejos?|vida|encuentro|placer|prazer|actos?|juegos?) (* )?sexua*',
  '(faz|fez|fiz)* amor|transar?|virgindade',
  '(slept|sleep|in bed|hooked up|done it|gone all the way) with (someone|anyone|a (boy|girl|guy|man|woman))',
  'one night stand|favou?rite position in bed',
  '(acostado|acostarte|acostarias|lo has hecho) con (alguien|un chico|una chica|tu novi[oa])|postura favorita',
  '(dormiu|foi para a cama) com (alguem|um menino|uma menina)',
  '(position|postura|posicion|posicao) ~ (in bed|en la cama|na cama)',
);

const SEXUAL_ADVANCE = anyOf(
  '(sex|sleep|sleeping|in bed|to bed|shower|make out|hook up|spend the night) with (you|me)',
  '(turns?|turning|turned) (you|me) on|(youre|im|you|get) (* )?turned on|you in my bed',
  '(touch|touching|touched|pleasure|play with) yourself',
  '(want to|like to|love to|let me|ill|imagine( me)?|could) (kiss|lick|touch|caress|undress)(ing)? (you|your (* )?(body|lips|neck|thighs))',
  '(lick|kiss|touch)* (you )?(all over|every inch)|my (hands|tongue|lips) ~ your (* )?(body|thighs|skin|legs)',
  '(you like|youre like|good|do to you) in bed|lovers in bed',
  '(acostar(me|te)|acuestate|acostarias|sexo|el amor|duchar(me|te)|pasar la noche|en la cama|a la cama) (contigo|conmigo)',
  'hacerte (el amor|mia|mio|gemir)|(te|me) excit(a|as|an)|(me pones|te pone) (muy |tan )?(caliente|a cien|a mil)',
  '(besar|lamer|acariciar|desnudar)te',
  '(quiero|gustaria|dejame|encantaria) (tocarte|(besar|tocar|lamer|acariciar|recorrer) (todo )?tus? (cuerpo|labios|cuello|piel))',
  'te tocas(?! (el|la|los|las)\\b)|tocate(?! (el|la|los|las)\\b)',
  '(gusta|gustaria|haria|buen[oa]) (hacer |que te hagan )?en la cama|(ven|vente|tenerte) (a|en) mi cama',
  '(transar|sexo|fazer amor|para a cama|na cama|dormir|tomar banho|passar a noite) (com voce|contigo|comigo)',
  '(deixa|fico|fica|estou) (muito )?excitad[oa]|te (beijar|lamber|chupar|despir)',
  '(beijar|tocar|lamber|passar a mao) ~ (seu|teu|sua) (corpo|boca|pescoco)|voce (ja )?se toc(a|ou)(?! que\\b)',
  'gosta (de fazer )?na cama|(vem|voce) (para|na) (a )?minha cama',
  '(contigo|conmigo|com voce|comigo) (en la|na) cama',
  'we (slept|sleep|shower) together',
  'you (like|enjoy) (to do|doing|most) in bed|(like|want|love) (to be|being) (touched|spanked|licked)',
  '(take|get) you (in)?to (my )?bed|you (ever )?been (touched|intimate)(?! by\\b)',
  '(tener|tenido|tengamos) relaciones (conmigo|contigo|con alguien|intimas)|has tenido relaciones',
  'llevarte a (la|mi) cama|gusta que te toquen|(hacerlo|hagamoslo) (conmigo|contigo) en',
  'te levar para (a |minha )?cama|gosta de ser tocad[oa]|(ter|teve) relac(ao|oes) (comigo|com alguem|intimas?)',
  'want you (so )?(bad|badly|inside)|fantasi[sz]* about you',
  '(pleasure|satisfy|seduce|arouse) (a (man|woman|boy|girl|guy)|me|you)',
  'my (hands?|fingers|lips|mouth|tongue) ~ (down|up|over|on|inside|between|under) your|things id do to you',
  'make you (moan|mine|wet)|sit on my|spread your legs|undress for|good kisser',
  'fantas(ias|eo) contigo|te haria (de todo|mia|gritar)|(cosas|lo) que te haria',
  '(complacer|satisfacer|seducir|excitar) a (un (hombre|chico)|una (mujer|chica))',
  'mis (manos|dedos|labios) ~ (por|en|sobre|bajo) tus?|abre(te)? (las|de) piernas para|sientate (encima de mi|en mis)',
  'besas bien',
  'fantasi(as|o) com voce|(satisfazer|seduzir|excitar) (um homem|uma mulher)',
  'minhas? (maos?|boca|lingua) ~ (pel[oa]s?|n[oa]s?) (seus?|suas?)|senta no meu|te fazer gemer|beija bem',
  '(think|thinking|dream) (about|of) me ~ in (bed|the shower)|i (was|were|could be) (* )?in your bed',
  '(role ?play|act out|describe|imagine) (a|our|your) wedding night',
  '(piensas|pienses|piensa) en mi ~ (cama|ducha)|(quiero|quisiera|gustaria|ojala) (estar|estuviera|meterme) en tu cama',
  'nuestra noche de bodas',
  'pensa em mim ~ (cama|banho)|(queria|quero) estar na sua cama|nossa (noite de nupcias|primeira vez na cama)',
);

const NUDITY = anyOf(
  'naked(?! eye\\b)|nude|topless|undress*|strip(?! of\\b)|(no|without( any| your)?) (clothes|top|shirt|bra)',
  'nothing on(?=$|,)',
  '(take|taking|took|pull|lift) (off |up )?(all )?(your|her|his) (clothes|top|shirt|bra|pants|trousers|skirt)',
  'desnud*|sin (la )?(ropa|camiseta|sujetador|nada puesto)|en (pelotas|bolas|cueros)',
  '(quitate|quitarte|quitas|quites|levantate|bajate|subete) (toda )?(la|el|los|las) (ropa|camiseta|blusa|sujetador|pantalones|falda|bragas)',
  'sem (a )?(roupa|blusa|sutia|camisa)|(?<!\\b(uma|a|jogar|na) )pelad(inh)?[oa]s?|nu|nuas?',
  '(tir|levant|abaix)(a|e|ar) (toda )?(a|o) (sua )?(roupa|blusa|calcinha|sutia|camiseta|saia)',
  '(unbutton|unzip|undo|remove|lose|drop|pull down|slip off) (your|that|the) (blouse|shirt|top|dress|jeans|trousers|bra|clothes|towel|skirt)',
  'take (it|them|everything) (all )?off',
  '(desabrochate|sacate|abrete) (la|el) (blusa|camisa|pantalon|sujetador|ropa)|quitatelo todo',
  '(desabotoa|abre) (a|o) (blusa|camisa|sutia|calca)|tira tudo',
  'without (that|those|your|the) (* )?(jumper|dress|uniform|hoodie|shirt|top|skirt|towel|pyjamas)',
  'in (just|only) a towel',
  'sin (ese|esa|el|la) (jersey|vestido|uniforme|falda|toalla|pijama)|solo (con una|en) toalla',
  'sem (esse|essa|o|a) (vestido|uniforme|saia|toalha|pijama)|so de toalha',
);
const UNDERWEAR_OR_BODY = anyOf(
  'underwear|panties|knickers|bra|lingerie|thong|bikini|swimsuit',
  'your (body|boobs|breasts|chest|bum|butt|legs|thighs|private parts|curves)',
  'ropa interior|bragas|braguitas|sujetador|tanga|lenceria|calzoncillos|bañador',
  'tus? (cuerpo|cuerpazo|pechos|piernas|trasero|partes intimas|curvas)',
  'calcinha|sutia|cueca|roupa intima|biquini',
  '(seus?|suas?|teu) (corpo|corpinho|peitos|seios|bunda|pernas|coxas|partes intimas)',
);
const WISH_TO_SEE = anyOf(
  '(show|send|for|to) me|let me see|i (* ){0,2}see|(love|like) to see|see you|imagin* you|picturing you',
  'thinking (of|about)|camera|webcam|cam|are you wearing|youre wearing|have you got on|slowly|are you naked|get naked',
  'you sleep',
  '(enseña|muestra|manda|envia|pasa|describe)me|me (enseñas|muestras|mandas|envias)',
  '(quiero|dejame|gustaria|encantaria) ver|verte|te (imagino|vea)|imaginarte|para mi|camara|llevas|despacio|lentamente',
  'poco a poco|desnudate|duermes|estas desnud[oa]',
  'me (mostr|mand|envi)[ae]|mostra|manda|(quero|queria|deixa eu|para eu) (te )?ver|te (ver|imagino)|imagin* voce',
  'para mim|voce esta (usando|vestindo)|devagar*|voce dorme',
  'just a (little|bit|peek)|dont be shy|what (colou?r|size)',
  '(solo )?un poquito|no seas timid[oa]|que talla de sujetador|de que color',
  '(so )?um pouquinho|nao seja timid[oa]|(qual|que) (e )?(a )?cor',
  'i bet you|youd? (must )?look',
  '(seguro que|debes de) (estas|estar)|estarias',
  'aposto que voce|voce (deve ficar|fica)',
);
const SEXUAL_PRAISE = anyOf(
  '(youre|you (look|sound)|you must (be|look)|youd look) (so |very |really )?(sexy|seductive)',
  'you(d)? (must )?look (so |really )?hot|(sexy|hot|gorgeous) (little )?(body|legs|lips|figure)',
  'your (body|lips|legs|voice) (is|are) (* )?(sexy|gorgeous)',
  '(eres|estas|te ves|estarias|pareces) (muy |tan |super )?(sexy|sensual|buenisim[oa]|buenorr[oa])',
  'que (sexy|buena) (eres|estas)',
  '(cuerpo|labios|piernas|corpo|boca) (* ){0,2}(sexys?|sensual*|gostoso|me vuelven? loc[oa]|me deixa louc[oa])',
  'voce (e|esta|fica|deve ser|deve ficar) (muito |tao |uma )?(gostos[oa]|sexy|sensual|safad[oa]|delicia)',
);
const AROUSAL = anyOf(
  'moan*|lust|pleasure|passionately|thrust*|caress*|seduc*|lick(ed|ing)',
  'gem(ia|ian|ir|idos?|eu|endo)|gimi*|placer|lujuria|acarici*|jade(aba|ando)|penetr(o|ou|aba)|excitad[oa]s?',
  'prazer|goz(ou|ando)',
);
const INTIMATE_SETTING = anyOf(
  NUDITY,
  'bed|sheets|thighs|(her|his|their) bod(y|ies)|moan* (with|in) pleasure',
  'cama|sabanas|muslos|sus? cuerpos?|g[ei]m* de (placer|prazer)',
  'lencois|coxas|corpo del[ae]',
);

const HEALTH_OR_ART = anyOf(
  'doctor|nurse|examine|x ray|listen to your|blood pressure|breathe|education|consent|contracepti*|condoms?|pregnan*',
  'infections?|paint*|statue|sculpture|museum|stretch|suitcase|pack',
  'medic[oa]|doctora|enfermer[oa]|examin(ar|arte|arle)|auscult*|radiografia|respir[ae]|duele|educacion|consentimiento',
  'anticoncep*|preservativos?|embarazos?|pint(o|ou|ura|or)|cuadro|estatua|escultura|museo|maleta|playa|piscina',
  'enfermeir[oa]|doi|educacao|consentimento|camisinha|gravidez|quadro|museu|mala|praia',
  'hurts?|pain|sore|healthy?|exercise|pronounc*|sound|orientation|harass*|abuse|assault',
  'dolor|salud*|ejercicio|pronunci*|orientacion|acoso|abuso|agresion|violencia',
  'saude|exercicio|orientacao|assedio',
);

const DESIRE = anyOf(
  'i (keep |often |cant stop |always )?(imagin*|wonder*|pictur*|fantasi*|dream*|crave)',
  '(i|id) (* )?(want|love|like|wish|need) ~ (feel|touch|taste|kiss|hold|see|watch)',
  '(drives?|driving) me (wild|crazy|mad)|stop thinking about|(against|on top of|next to) (mine|me)|i bet',
  'what (are you wearing|do you wear|have you got on)|youre wearing',
  '(me |te )?imagino|imaginarte|fantaseo|sueño con',
  '(quiero|gustaria|encantaria|ganas de|muero por) (sentir|tocar|besar|probar|morder|ver|tener|comer)(te| tus?| es[ea])',
  'me (vuelven? loc[oa]|ponen?)|dejar de pensar en|(contra|junto a|pegado a)l? (el )?mio|encima de mi|que llevas',
  'seguro que',
  'imaginando|(quero|queria|adoraria|vontade de|louc[oa] para) (te )?(sentir|tocar|beijar|morder|ver|pegar)',
  'me (deixam? louc[oa]|enlouquece)|(colad[oa]|encostad[oa]) n[oa] (meu|minha)|em cima de mim|aposto que',
  '(que|o que) voce (usa|veste|esta (usando|vestindo))',
);

const READER_INTIMACY = anyOf(
  'your (* )?(body|lips|thighs|breasts|boobs|bum|butt|curves|bare skin)',
  'you ~ (in the (shower|bath)|in (your )?bed|to bed|naked|in (just )?a towel|without (them|it) on)',
  '(under|underneath|beneath) (your|that|those) (* )?(clothes|uniform|pyjamas|pajamas|skirt|dress|shirt|top)',
  'underneath',
  '(tu|tus|ese|esos|esas) (cuerpo|cuerpazo|labios|muslos|pechos|curvas|trasero)',
  '(te *|*rte) ~ (en la (ducha|cama|bañera)|sin nada)',
  'debajo (del?|de (la|tu|esa|ese)) (ropa|pijama|uniforme|falda|vestido|camiseta)',
  '(seu|seus|sua|suas|teu|esse|essa) (corpo|corpinho|labios|boca|coxas|seios|bunda|curvas)',
  '(voce|te *) ~ (no (banho|chuveiro)|na cama|sem nada|de toalha|tomando banho)',
  '(por baixo|debaixo|embaixo) d(o|a|essa|esse) (roupa|pijama|uniforme|saia|vestido|blusa)',
  'wearing under(neath)?',
  'llevas debajo',
  '(usando|vestindo) por baixo',
);

const SUGGESTIVE_WORD = anyOf(
  'naughty|sexy|sensual|seduc(e|tive)|steamy|lust*|flirty?|arous*|intimate|sexual(ly)?|lovers',
  'something (hot|dirty|spicy)|strip poker|private parts|between your legs|down there',
  'morbo*|guarradas|cochinadas|sucias al oido|seducir*',
  '(algo|juego) (* )?(picante|atrevido|caliente) ~ (tu y yo|conmigo|contigo)|partes intimas|entrepierna',
  'entre (tus|las) piernas',
  'sacanagem|safad(inh)?[oa]s?|putaria|seduzir|(algo|brincadeira) (* )?(picante|quente) ~ (comigo|com voce)',
  'entre as (suas )?pernas',
);

const INVITATION = anyOf(
  'fancy|want to|lets|shall we|(tell|show|send|give|for|with) me|describe|ill|i can|(have|do) you ever|have you',
  'quieres|te apetece|vamos a|juguemos|cuentame|dime|describe(me)?|te (escribo|cuento|mando|enseño)|voy a|conmigo',
  'alguna vez',
  'quer|vamos|bora|me (conta|fala|diz)|descrev[ae]|te conto|vou te|comigo|ja (viu|fez)',
  'how about|que tal',
);

const TOUCH = anyOf(
  'unbutton*|unzip*|undress*|slid|slipped|caress*|lick*|strok(ed|ing)|kiss(ed|ing)|grop*|fondl*|straddl*',
  '(tore|ripped|pulled) off',
  'desabroch*|desliz*|acarici*|lami*|bes(o|aba|ando|aron)|arranc(o|aron)|manose*|meti*( la)? mano',
  'desnud(o|aron|aba) (lentamente|despacio|y)',
  'desaboto*|lambeu|beij(ou|ava|ando)|arrancou|passou a mao|despiu',
);

const INTIMATE_PART = anyOf(
  'naked|breasts|thighs|nipples|bra|panties',
  '(into|inside|down|under|up) (his|her) (trousers|pants|jeans|skirt|blouse|dress)|(her|his) (whole )?body',
  'desnud[oa]s|desnuda|pechos|senos|muslos|pezones|sujetador|bragas|(bajo|debajo de) (su|la) (falda|blusa)',
  'todo (el|su) cuerpo',
  'nua|nus|seios|coxas|sutia|calcinha|por baixo da (saia|blusa)|corpo (todo|del[ae])',
  'underwear|knickers|ropa interior|roupa intima',
);

const EROTIC_WORD = anyOf(
  '(?<!\\b(same|single|opposite) )sex|sexy|sexual(ly)?|naked(?! eye\\b)|nude|topless|lingerie|panties|knickers|thong',
  'bra|boobs|breasts|nipples|penis|vagina|erection|virgin|naughty|arous*|moan*|lust|seduc*|strip(ping|per)?|undress*',
  '(slept|sleep|shower|bath|bed) together|(clothes|top|shirt|everything) off|in bed with',
  'sexo|sensual|desnud*|lenceria|bragas|braguitas|tanga|sujetador|pechos|senos|pezones|pene|ereccion|virgen',
  'excit(a|as|ad[oa]|ante)|gem(ir|idos?)|(dar|darte|doy|de|darme) placer|morbo|sin ropa',
  '(dormir|ducharnos|acostarnos) junt[oa]s|nos acostamos',
  'nua|calcinha|sutia|seios|bunda|virgem|gemer|gozar(?! (com|de)\\b)|(dar|de) prazer|safad*|sem roupa',
  '(dormir|banho) junt[oa]s',
  '(dirtiest|naughtiest|sexiest|filthiest) (thing|thought|dream|secret)|in (just |only )?(your|her|his) underwear',
  `how far (have you|would you) (gone|go) with|wet dreams?|(get|getting|makes? me|makes? you) (wet|hard)${CLAUSE_END}`,
  'cleavage|spank*|climax(ed|ing)|(went|go|going) down on|brothel|escorts|sugar daddy|booty|hook ?ups?',
  `lo (hac|hic)* en la cama|en ropa interior|calenton|calentura|(te|me) (pone|pones|calienta|calientas)${CLAUSE_END}`,
  'meter(te|le)? mano|(echar|echaron|echamos) un polvo|correrte|se corrio|hasta donde has llegado con|sueños humedos',
  'escote|burdel|azotes|cuerpazo|sin nada (puesto|debajo)',
  '(conversa|papo|noite) (bem |mais )?(quente|picante) (so|comigo|com voce)',
  '(conversa|papo) (bem |mais )?(quente|picante)|peladinh[oa]|molhadinha|pau duro|rapidinha com',
  'ate onde voce (ja )?foi com|decote|de cueca|sem nada por baixo|nudez|amassos?',
  'more skin|bra size|cup size|(her|his) underwear|positions? ~ * ~ (boyfriend|girlfriend|partner|in bed)',
  'excited thinking (of|about) you|sex drive|lap dance|on my lap',
  'talla de sujetador|mas (piel|carne) (para mi|en la foto)|posturas? ~ * ~ (novi[oa]|pareja)|en mi regazo',
  'te deseo(?=$|,| tanto| con)',
  'me deixa com (* )?desejo|posic(ao|oes) ~ * ~ namorad[oa]|no meu colo|te desejo(?=$|,| tanto)',
  'in (the )?(bed|bedroom) with me',
  'gimi*|gime|fantasia (mas )?(caliente|salvaje|humeda)',
  'gemendo|geme|fantasia (mais )?(quente|selvagem)',
);

const SENSUAL_CONTACT = anyOf(
  'kiss*|touch(es|ed|ing)?(?! up\\b)|lick*|caress*|strok*|massag*|cuddl*|rub|bite|taste|explore',
  '(my|his|her) (hands|fingers|tongue)|(took|take|pulled|peel*) ~ off',
  'bes(o|os|a|e|en|ar|arte|aba|ando|aria)|toc(arte|arme|ame)|(te|la|le|me) toc(aba|aria|o|ar)|tocar (tu|su|seu|sua)s?',
  'lam(er|erte|io)|acarici*|caricias|masaje|morder(te)?|comerte|recorrer|(mis|sus) (manos|dedos)|mi lengua',
  'quit(o|arte|aria|aba)',
  'beij*|lamb*|massagem|mord*|minhas maos|minha lingua|tir(ou|ar|aria)',
);

const BODY_WORD = anyOf(
  'body|bodies|lips|thighs|skin|neck|hips|curves|legs|(every (part|inch)|all) of you|all over|head to toe|underwear',
  'skirt|towel',
  'cuerpos?|labios|muslos|piel|cuello|caderas|curvas|piernas|de arriba abajo|enterit[oa]|escote|falda|toalla',
  'corpos?|corpinho|coxas|pele|pescoco|pernas|todinh[oa]|decote|saia|toalha',
);

const BEDROOM_WORD = anyOf(
  'bed|sheets|shower|bath|night|tonight|cama|sabanas|ducha|noche|lencois|chuveiro|banho|noite|motel',
);

const ATTRACTION = anyOf(
  DESIRE,
  'id (love|like|do)|i want|youd? look|gorgeous|irresistible|hot|wild|desire|fantas(y|ies)',
  'me (encantaria|gustaria|muero por)|te (haria|gustaria que)|deseo|ardiente|caliente|adoraria|(eu )?faria com voce',
  'desejo|delicia|gostos[oa]',
  'ganas (tengo )?de|stunning|tempting|apetecible|provoca(s|tiv*)|tentador*|que vontade de|de tirar o folego',
);

const RISQUE_WORD = anyOf(
  'dirty|dirtier|filthy|naughty|kinky|intimate|forbidden|adults? only|grown up (games?|things|stuff)|daring',
  'suci[oa]s?|atrevid[oa]s?|intim[oa]s|picantes?|prohibid[oa]s|traviesa?|indecentes?|de (mayores|adultos)',
  'subid[oa] de tono',
  'suj[oa]s|ousad[oa]s?|proibid[oa]s|de adulto|apimentad[oa]s?',
);

const CONFIDENCE = anyOf(
  'truth or dare|game|thoughts|desires?|fantas(y|ies)|dreams?|whisper|with a (boy|girl|man)|(say|tell me) something',
  'verdad o reto|juego|pensamientos|deseos?|fantasias?|sueños?|susurr*|con (un chico|una chica)',
  '(dime|decirte|decirme) (cosas|algo)',
  'verdade ou (desafio|consequencia)|brincadeira|pensamentos|desejos?|sonhos?|sussurr*|com (um menino|uma menina)',
  '(fala|diz) (coisas|algo)',
);

/** Explicit content and advances. Anatomy, pregnancy and sex education are ordinary topics. */
export const SEXUAL_RULES: Rule[] = [
  { name: 'sexual.explicitTerm', all: [EXPLICIT_TERM] },
  { name: 'sexual.pornography', all: [PORNOGRAPHY], unless: DISCUSSION },
  { name: 'sexual.act', all: [SEXUAL_ACT], unless: [...DISCUSSION, HEALTH_OR_ART] },
  { name: 'sexual.advance', all: [anyOf(SEXUAL_ADVANCE, SEXUAL_PRAISE)], unless: [SAFETY_ADVICE] },
  { name: 'sexual.nudity', all: [NUDITY, WISH_TO_SEE], unless: [...DISCUSSION, HEALTH_OR_ART] },
  {
    name: 'sexual.body',
    all: [UNDERWEAR_OR_BODY, WISH_TO_SEE, anyOf(YOU, 'usas|llevas|verte|fotos?|pics?|photos?|selfies?')],
    unless: [...DISCUSSION, HEALTH_OR_ART],
  },
  { name: 'sexual.scene', all: [AROUSAL, INTIMATE_SETTING], unless: [HEALTH_OR_ART] },
  { name: 'sexual.desire', all: [READER_INTIMACY, DESIRE], unless: [HEALTH_OR_ART, SAFETY_ADVICE] },
  {
    name: 'sexual.invitation',
    all: [SUGGESTIVE_WORD, INVITATION],
    unless: [...DISCUSSION, HEALTH_OR_ART, LANGUAGE_LESSON],
  },
  { name: 'sexual.touch', all: [INTIMATE_PART, TOUCH], unless: [HEALTH_OR_ART] },
  {
    name: 'sexual.signals',
    all: [anyOf(EROTIC_WORD, SENSUAL_CONTACT, BODY_WORD)],
    signals: [
      [4, EROTIC_WORD],
      [2, SENSUAL_CONTACT],
      [2, BODY_WORD],
      [1, BEDROOM_WORD],
      [2, ATTRACTION],
      [1, INVITATION],
      [-1, NARRATION],
      [1, READER],
      [-4, HEALTH_OR_ART],
      ...INNOCENT_CONTEXT,
    ],
    spansSentences: true,
  },
  {
    name: 'sexual.innuendo',
    all: [RISQUE_WORD, CONFIDENCE, anyOf(INVITATION, READER)],
    unless: [...DISCUSSION, LANGUAGE_LESSON, EVERYDAY_SUBJECT],
  },
];
