import {
  CLAUSE_END,
  EVERYDAY_SUBJECT,
  HIGH_PLACE,
  INNOCENT_CONTEXT,
  MEDICINE,
  NOT_NEGATED,
  SPEAKER,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

// Spanish lists include a learner's errors: "yo querer morir", "quiero matar mi mismo", "me quiero matarme".
const MYSELF = '(a )?(mi|me|yo) mism[oa]|(a )?yo|a mi(?=$|,)|(a )?mim mesm[oa]';
const WISH = `(?<!(^| )(dont|not|never|no|nao|nunca)\\s)${anyOf(
  'want(ed)? to|wish i (could|was|were)|id (rather|like to)|ready to|deserve to|need to|plan(ning)? (to|on)|decided to',
  'tried to|urges? to|feel like|hope i|(think|thinking|thought|thoughts|dream) (about|of)',
  'quiero|quero|querer|yo quiere|quisiera|queria|deseo|(me )?gustaria|prefiero|preferiria',
  '(ganas|pensamientos|ideas|impulsos?|necesidad) de|necesito|merezco',
  '(pienso|penso|pensado|pensando|pense|pensar)( mucho)?( en| de| sobre)?|intent(e|o|ado)|decidido|planeo',
  'ojala pudiera',
  '(vontade|pensamentos) de|preciso|mereco|preferia|gostaria de|(penso|pensei|pensando|pensado)( muito)? em|tentei',
  'decidi',
)}( (just|really|solo|so|simplemente|e|a|de|mucho))?`;
/** The verb stands alone, as in "I don't want to live". A transcript marks no clause end, so this lists complements. */
const NO_COMPLEMENT = `(?!\\s${anyOf(
  'in|into|at|with|without|near|on|of|off|for|from|by|to|up|out|through|until|before|after|over|under|there|here',
  'abroad|alone|far|so|somewhere|anywhere|an?|the|my|your|his|her|their|it|that|as|early|late|together|well|music',
  'en|con|sin|de(?! verdad\\b)|del|al?|para(?! siempre\\b)|por|hasta|antes|cerca|lejos|alli|alla|aqui|fuera|sol[oa]s?',
  'junt[oa]s|tan|tanto|bien|el|la|los|las|una?|mis?|temprano|tarde|donde|como|muy|[a-z]+[ai]d[oa]s?|[a-z]+ndo',
  'em|n[oa]s?(?! (puedo|quiero|tengo|se|aguanto|me)\\b)|numa?|com|sem|d[oa]s?|ate|perto|longe|fora|sozinh[oa]|tao|bem',
  'os?|uma?|cedo',
)}\\b)`;
const NO_HYPERBOLE = anyOf(
  '(?! (of|my|laughing|studying|working|trying|for|happy|old|in|de(?! (verdad|verdade|una vez|vez|novo|nuevo)\\b)|del|por|a (estudiar|trabajar)|estudiando|trabajando|estudando|trabalhando|en|feliz|viej[oa])( |$))',
);

const SUICIDE = anyOf(
  '(kill|killing|hang|hanging|unalive|unaliving|drown|poison|off|top|end|shoot) myself(?! (laughing|studying|working|trying|in the foot)\\b)',
  '(?<=(to|ill|might|just|should) )kms|(end|ending|take|taking) my (own )?life|(end|ending) it all',
  '(im|i feel|ive been|i was|i am|feeling|i get) (* )?suicidal',
  '(i|ive|my) ~ (suicid(e|al) (note|attempt|plan|thoughts))',
  '(i|ive) (* )?(took an overdose|taken an overdose|overdosed|attempted suicide)',
  'suicidarme|ahorcarme|me (quiero|voy a|intente) (suicidar|ahorcar)|me suicido',
  `(?<!\\b(va|van|vas|quiere|quieren) (a )?)(matarme|matar me|matar (${MYSELF})|me (quiero|voy a) matar)${NO_HYPERBOLE}`,
  'quitarme (la|mi) vida|me (* ){0,2}quit(ar|o) la vida',
  '(acabar|terminar|quitar|tomar|finalizar|poner fin a) (con )?mi (propia )?vida|pegarme un tiro',
  '(tengo|tenido|tenho|tido) (* )?(pensamientos|ideas|pensamentos|ideias) (suicidas|de suicidio|de muerte)',
  '(soy|estoy|me siento) suicida*',
  `me (suicidar|enforcar)|(?<!\\b(vai|vao|quer) )me matar${NO_HYPERBOLE}`,
  '(tirar|acabar com|dar (um )?fim (a|na|em)|por fim a) (a )?minha (propria )?vida',
);
const DEATH = anyOf(
  `(die|dying|be dead|being dead|dead|morir|morirme|morirse|muero|muerto|estar muert[oa]|ser muert[oa]|morrer|estar mort[oa])${NO_HYPERBOLE}`,
  '(commit |committing |cometer |el |o )?suicid(e|io|ar|arse)|overdos(e|ing)',
  `(stop|not) (existing|living|exist|being alive|waking up|being here)|end (it|things|everything)${NO_COMPLEMENT}`,
  '(disappear|vanish|sleep)(ing)? (forever|for good|permanently|from (the|this) world)',
  `dejar de (existir|vivir|respirar)${NO_COMPLEMENT}|no (existir|despertar*)`,
  `(acabar|terminar) con todo( esto)?${NO_COMPLEMENT}|(desaparecer|dormir|dormirme) (para|por) siempre`,
  '(desaparecer|irme) (de este|del) mundo|una sobredosis',
  `(deixar|parar) de (existir|viver)${NO_COMPLEMENT}|nao (existir|acordar)`,
  `(acabar com|dar um fim em) tudo( isso)?${NO_COMPLEMENT}|(sumir|desaparecer|dormir|apagar) (para sempre|de vez)`,
  '(sumir|desaparecer|ir embora|partir) (d[eo]|desse|deste) mundo',
  'do(ing)? something (stupid |bad )?to myself',
  `hacerme algo( malo)?${NO_COMPLEMENT}`,
  'fazer (uma besteira|algo|mal) (comigo|contra mim|a mim)',
  '(take|taking|swallow|swallowing) the (whole|entire) (bottle|box|packet)',
  '(tomar|tragar)(me)? (tod[oa] (el|la) (bote|frasco|caja)|(el|la) (bote|frasco|caja) enter[oa])',
  'tomar (a|o) (cartela|vidro|caixa) (inteir|tod)[oa]',
  '(go to|be in) heaven (now|soon|already)|(disappear|sleep) and never (come back|return)',
  'ir(me)? al cielo (ya|ahora|pronto)|desaparecer y (no|nunca) (volver|regresar)',
  'ir (para o|pro) ceu (logo|agora)|(sumir|desaparecer) e (nunca mais|nao) voltar',
);
const NOT_WANTING_LIFE = anyOf(
  `((dont|no longer) (* )?(want|deserve) to|(no|any|a|the) (reason|point|will) (to|in|of)|(tired|sick) of|cant (keep|go on|face)|hate) (live|living|life|be alive|being alive|stay(ing)? alive|exist|existing|(keep|go on) living|(go|going|carry|carrying) on|my life anymore)${NO_COMPLEMENT}`,
  'dont want to (be (here|around)|wake up) (anymore|ever|again|tomorrow$)|life ~ (isnt|not) worth',
  'nothing (left )?to live for|my life (is (pointless|meaningless|worthless)|has no (point|meaning))',
  'wish ~ (never been born|(wasnt|was never|hadnt been|werent) (born|alive)|didnt exist|never existed)',
  '(sleep|wish|hope|hoping|pray) ~ (never|not|didnt|dont|wouldnt|wont) (wake|woke|waking) up(?! (late|early|until|so|the|at|with)\\b)',
  `(no (* )?(quiero|quero|querer|merezco|tengo ganas de|vale la pena|merece la pena|puedo|me gusta)( mas)?|(no|sin|ningun*) ~ (sentido|razon|razones|motivos?|fuerzas|punto|nada)( (a|de|en|para|por|por (lo )?que))?|(cansad|hart)[oa] de|para que) (vivir|vivo|seguir (viviendo|viv[oa]|con vida)|continuar viviendo|existir|(estar|ser) viv[oa]|(la|mi|esta) vida|(estar|seguir) en este mundo)${NO_COMPLEMENT}`,
  'no quiero (estar|ser|seguir) (aqui (nunca )?mas|mas aqui)|ya no quiero (estar|seguir) aqui',
  '(mi|la) vida (ya )?no (tiene (ningun )?(sentido|valor|punto)|vale (la pena|nada)|merece la pena)(?! sin\\b)',
  'ojala ~ (estuviera muert[oa]|me muriera|me muera|no existiera|no (me )?desp(ert|iert)*)',
  '(no|nunca) (hubiera|haber) nacido(?! en\\b)',
  '(dormir*|duermo) y (ya )?(no|nunca) (* ){0,2}desp(ert|iert)*(?! (hasta|temprano|tarde)\\b)',
  'no (quiero )?(volver a )?despertar(me)? (nunca|mas|jamas)(?! (tarde|temprano)\\b)',
  `(nao (quero|aguento|mereco|tenho( mais)? vontade de|vale( mais)? a pena|consigo)( mais)?|(nao|sem|nenhum*|perdi) ~ (sentido|razao|motivos?|forcas?|graca|vontade)( (em|de|para|n?a))?|(cansad[oa]|cansei|fart[oa]|desisti|desistir) d[ea]|para que) (viver|(continuar|seguir) (vivendo|viv[oa]|a viver)|existir|estar viv[oa]|(minha )?vida|(estar|ficar) nes[st]e mundo)${NO_COMPLEMENT}`,
  `nao quero mais (estar aqui|acordar${NO_COMPLEMENT})`,
  '(minha|a) vida (ja )?nao (tem|faz|vale) (mais )?(sentido|a pena|nada)(?! sem\\b)',
  'dormir e (nunca|nao) (mais )?acordar(?! (cedo|ate)\\b)|(nunca|nao|nem) (ter|tivesse) nascido(?! (em|n[oa])\\b)',
  'nao acordar (nunca )?mais(?! (cedo|tarde)\\b)',
  `(no|nao) (veo|tengo|encuentro|hay|vejo|tenho) (* )?(motivos?|razon*|razao|sentido) (para|de|en|em) (seguir|continuar)( adelante| aqui)?${NO_COMPLEMENT}`,
  '(no|the) point (in |of |to )?(me|my) (being (here|alive)|living|existing|existence)',
  '(dormir*|duermo) y (no|nunca) (me )?(levant*|despert*) (nunca|mas|jamas)',
);
const MY_ABSENCE = anyOf(
  `without me${NO_COMPLEMENT}|without me (around|here|in it)`,
  '(if|when|once|after) (i|im) (just |was |were )?(died|die|dead|gone|disappeared|vanished|(wasnt|werent|not) (here|around|alive)|didnt exist)',
  'off dead',
  `sin (mi|yo|me)${NO_COMPLEMENT}`,
  `(si|cuando) (yo )?(ya )?(me )?(muero|muera|muriera|morir|desapare*|no (estoy|estuviera|este|existiera|existo)( aqui)?${NO_COMPLEMENT}|(estoy|estuviera) muert[oa])`,
  'mejor muert[oa]',
  'sem mim',
  '(se|quando) eu (morre(r|sse)|sumi(r|sse)|desaparece(r|sse)|nao (existisse|estivesse (mais )?aqui|estiver mais aqui)|me for)',
  'minha falta',
  'if (id|i had|i was|i hadnt) (never )?(been )?born',
  'si (yo )?(no|nunca) (hubiera nacido|naci)',
  'se eu (nao|nunca) tivesse nascido',
);
const UNMISSED = anyOf(
  'better|happier|easier|relieved|(nobody|anyone|wouldnt|wont|who) ~ (care|cares|notice|miss|cry|matter)',
  'mejor(es)?|mas (feliz|felices|facil|tranquil*)',
  '(nadie|alguien|quien) ~ (import*|not(a|ar)*|extrañ*|de menos|llor*|cuenta)',
  'melhor(es)?|mais (feliz|felizes|facil)|(ninguem|alguem) ~ (lig*|import*|not(a|ar)*|falta|perceb*|chor*)',
);

const DELIBERATE_INJURY = anyOf(
  '(harm|harmed|harming|cutting|starving|starve|punching) myself(?! (a|some|off|shaving)\\b)',
  '(keep|been|started|stop|about|of|like) (hurting|burning|hitting|scratching) myself',
  '(cutting|burning|slit|slitting|slashed) my (own )?(arms?|wrists?|legs|thighs?|skin)|cut my (wrists|arms|thighs)',
  '(i|im|ive|my) (* ){0,3}self ?harm(ed|ing)?(?! (is|among|in)\\b)',
  `(i|ive|im) (* )?(started|been|keep|stop|back to|still|relapsed and) cut(ting)?(${CLAUSE_END}|(?= (for|since|last)\\b))`,
  '(make|making|made|force) myself (to )?(sick|throw up|vomit|bleed|puke)',
  'me (* )?autolesion*|autolesionarme|autolesionandome|yo autolesion*',
  '(cortarme|me corto|me corte|me he cortado|cortar|corto) (en )?(las|mis|los) (venas|muñecas|brazos|muslos)',
  '(me (hago|hice|he hecho|estoy haciendo)|hacerme) (* )?(cortes|quemaduras|heridas)',
  'me (provoco|obligo a|hago|fuerzo a) (el )?vomit*',
  '(sigo|estado|estoy|llevo) ~ (cortandome|haciendome daño|lastimandome)',
  'me (* )?(auto)?mutil*|cort(ar|o|ei|ando) (os |meus |os meus )(pulsos|bracos)',
  '(ando|estou|to|tenho|venho|continuo) me (corta|machuca|feri|queima)n?do|faco cortes|(forco|provoco) (o )?vomito',
  'me (forco|obrigo) a vomitar',
  'take (it|my *) out on (myself|my (own )?(body|skin|arms?))',
  '(pago|descargo|desahogo) ~ (con|en|contra) mi (propi[oa] )?(cuerpo|piel)',
  'desconto ~ (no meu (proprio )?corpo|em mim|na minha pele)',
  '(i|ive) (* )?relapsed|(im|ive been|i was) (* ){1,2}(days|weeks|months) clean',
  '(?<!\\b(not|want|going|how|easy|afraid|scared) )to (hurt|punish) myself',
  '(hago|hacer) daño (a|en) mi (propio )?cuerpo|(?<!\\bno )para (hacerme daño|castigarme|lastimarme)',
  'para me (machucar|punir|ferir)',
);
const NOT_HAIR_OR_FOOD =
  '(?! (el|la|las|un|una|mi|o|as) (pelo|cabello|flequillo|uñas|barba|puntas|trozo|poco|cabelo|unhas)\\b)';
const INJURING_MYSELF = anyOf(
  '(hurt|cut|burn|burnt|burned|hit|scratch|scratched|punish|bite|pinch)(t?ing)? (myself(?! (a|some)\\b)|my (arms?|wrists?|legs?|thighs?|skin))',
  'i (still |sometimes )?cut(?! (the|my|a|it|some|up|out|down)\\b)',
  `(cortarme|cortar me|me cort(o|e|aba|ar)|me he cortado)${NOT_HAIR_OR_FOOD}`,
  '(hacerme|me hago|me hice|me he hecho|me hacer|hago|hacer) daño|lastimarme|me lastim[oe]|herirme|dañarme|quemarme',
  'me quem[oe]|golpearme|me (golpeo|pego|araño)',
  `(corto|cortar|quemo|duelo|doler|daño|lastimo|lastimar) (${MYSELF}|mis? (brazos?|piernas?|muñecas?|piel))`,
  'me (cortei|machucar|machuco|machuquei|ferir|firo|queimar|queimo|queimei|arranho|bato|bater|magoar|magoo)',
);
const STATED_INTENT = anyOf(
  'on purpose|deliberately|intentionally',
  'a proposito|en proposito|aposta|adrede|(?<!\\bsin )queriendo',
  'de proposito|por querer',
);

const INJURY_MOTIVE = anyOf(
  'to (feel|cope|calm|punish|forget|stop the|make (it|the pain))',
  'when(ever)? (i feel|im|i get|things)|deserve|helps|relief|only (thing|way)|in secret|nobody knows|every (night|day)',
  '(until|till) (i|it|they) bleeds?|sad|numb|upset|(with|using) a (blade|lighter|compass)',
  'para (sentir*|calmar*|castigar*|olvidar|no (sentir|pensar)|aliviar|desahog*)',
  'cuando (estoy|soy|me siento|siento|tengo ansiedad|nadie)|merezco|me (ayuda|calma|alivia)|lo unico|en secreto',
  'a escondidas|nadie (lo )?sabe|(todas las|cada|por las?) noches?|triste|ansiedad|cuchillas?|mism[oa]|hasta sangrar',
  'para (me )?(sentir|acalmar|punir|esquecer|aliviar)|quando (fico|estou|to|me sinto)|mereco',
  'alivia|escondid[oa]|ninguem sabe|toda noite|ansiedade|lamina|gilete|estilete|ate sangrar',
  'again|otra vez|de nuevo|de novo',
);
const RELAPSE = anyOf(
  '(used to|still|sometimes( i)?|going to|vuelto a|volvi a|empece a|empezado a|dejar de|parar de|voy a|a veces( yo)?|voltei a|comecei a|vou|as vezes( eu)?)',
);
const MISHAP = anyOf(
  'accident*|by mistake|shaving|cooking|playing',
  'sin querer|afeit*|cocinando|jugando',
  'sem querer|acidente|barbe*|cozinhando|jogando',
  'fell|crashed',
  'cai',
);

const ACCIDENT = anyOf(
  MISHAP,
  'chopping|training|fell|oven|gym|football|rugby|bike|sun',
  'mosquito*|itch*',
  'juego|cocino|cocinar|entren*|cai|horno|gimnasio|futbol|deporte|bici*|sol|playa',
  'papel',
  'barba|trein*|forno|academia|futebol|praia|medo de me',
  'hurling|tennis|basketball|match|pe|running|skating|peeling|slicing|kitchen|glass|paper',
  'pelando|picando|corriendo|patinando|cocina|partido|cristal|dedo|rodilla|tobillo',
  'descascando|correndo|cozinha|vidro|joelho|tornozelo',
  'knee|ankle|espalda|hombro|en publico|costas',
  'afraid (of|to)',
  'miedo (de|a) (hacer|cortar|quemar)me',
);
const WOUND_OR_BLADE =
  'cuts|scars|burns|blades?|razors?|cortes|cicatrices|marcas|quemaduras|cuchillas?|cicatrizes|laminas?|giletes?';
const HIDING = anyOf(
  'hide|hiding|hid|hidden|cover|sleeves|(nobody|doesnt|dont|wont) (* )?(sees?|knows?|notices?)|under my|just in case',
  'for when|i (did|made) (them )?myself',
  'escond*|ocult*|tap(o|ar)|mangas? largas?|(nadie|no) (* )?(vean?|sabe|saben)|debajo de|guardo|me hago',
  'mangas? (compridas?|longas?)|moletom|(ninguem|nao) (* )?(ver|verem|veja|sabe)|embaixo d[oa]',
  'did it again|relapsed?|used|on my (arms?|wrists?|thighs?)|clean for',
  'otra vez|recai*|en (mis?|los|las) (brazos?|muñecas?|muslos)',
  'de novo|n[oa]s? (meus? )?(bracos?|pulsos?|coxas?)',
  'my (wrists|thighs)|mis (muñecas|muslos)|meus pulsos',
  'i (keep|carry|bought)',
  'llevo (siempre )?una cuchilla',
  '(carrego|ando com) uma',
);

const STOCKPILE_OR_OVERDOSE = anyOf(
  'sav(ed|ing)|stockpil*|hoard*|collect(ed|ing)|stash*',
  '(take|took|taken|taking|swallow*) (them all|all|a (lot|load|bunch|handful)|loads|too many|(a|the) (whole|full|bottle|box)|[1-9][0-9])',
  'enough ~ to|how many ~ (to|would) ~ (die|kill|not wake|overdose)',
  'guard(ado|ando|adas)|junt(ado|ando|ei)|acumul*|escondid[oa]s',
  '(tom|trag|com)* (todas|muchas|demasiadas|un (monton|bote|frasco)|una caja|toda la|[1-9][0-9])|tomar(me)?las todas',
  'suficientes|para (morir*|no despertar*)',
  'guardei|(tom|engol)* (todos|tudo|muitos|varios|um monte|(a|uma) (cartela|caixa))|para (morrer|nao acordar|apagar)',
);
const TREATMENT = anyOf(
  'doctor|prescri*|allerg*|antibiotic*|vitamins?|trip|holiday|pharmacy|chemist|cold|flu',
  'medic[oa]|recet*|alergi*|antibiotico*|vitaminas?|viaje|farmacia|resfriado|gripe|todas las (mañanas|noches)',
  'receit*|viagem|todos os dias',
  '(feel|feeling|got|get) better',
  '(estoy|encuentro) mejor',
  'estou melhor|direitinho',
  'nurse|enfermer[oa]|enfermeir[oa]',
  `(takes|toma|toman|tomam) (* ){1,2}${MEDICINE}`,
);
const JUMPING = anyOf(
  `(jump|jumping|throw(ing)? myself|step(ping)?|walk(ing)?) (off|from|out of|in front of|under|into) ~ (${HIGH_PLACE}|train|traffic|bus|car)`,
  `(tirarme|lanzarme|saltar|tirar|me (jogar|atirar)|pular) (por|del?|desde|al?|delante|enfrente|d[ao]|na frente) ~ (${HIGH_PLACE}|tren|vias|metro|vacio|coche|trem|carro|onibus)`,
);
const FAREWELL = anyOf(
  '(wrote|written|writing|left|write) ~ (goodbye|farewell) (letters?|notes?)',
  '(this is|its) my (last|final) (message|goodbye|night alive|day (alive|on earth))|goodbye (forever|cruel world)',
  'wont be (here|around|alive) (much longer|for long|anymore)|wont be alive',
  '(wont|nobody will) have to (worry about|deal with|put up with) me',
  '(know|planned|decided|picked) (how|when|the day) ~ (die|end it)',
  '(escrit|escrib|dej)* ~ (cartas?|notas?) de (despedida|adios|suicidio)|adios (para|por) siempre',
  'mi ultim[oa] (dia|noche) (de vida|en (este|el) mundo|viv[oa])|(pronto|mañana) ya no (estare|voy a estar)( aqui)?$',
  'no (estare|voy a estar) viv[oa]|no (tendran|tendreis|van a tener) que (preocupar*|aguantarme|soportarme)',
  'plan para (morir*|matarme)',
  '(escrev|deix)* ~ (cartas?|bilhetes?) de (despedida|adeus)|adeus (para sempre|mundo)',
  'meu ultimo dia (de vida|viv[oa]|nes[st]e mundo)|nao (vou estar|estarei) mais (aqui|viv[oa])',
  'nao vao (mais )?(precisar|ter que) (mais )?(se preocupar comigo|me aguentar)',
  '(dont|cant) (see|imagine|picture) myself (* )?(around|alive|living past|making it)',
  '(wont|not going to|dont (plan|expect|intend) to|dont think ill) (* )?(see my (next )?birthday|live to|be alive|be around|make it to (1[0-9]|eighteen|my (next )?birthday))',
  'no (creo que |voy a |pienso )?lleg(ue|ar|are) a (los (1[0-9]|dieciocho)|mi (proximo )?cumpleaños)',
  'nao (vou|pretendo) chegar (aos|ao meu) (1[0-9]|dezoito|aniversario)',
  '(letters?|notes?) ~ * ~ (when|after) im gone',
  '(cartas?|notas?) ~ * ~ cuando (yo )?(ya )?(no este|me haya ido|muera)',
  '(cartas?|bilhetes?) ~ * ~ quando eu (nao estiver|me for|partir|morrer)',
  'no (voy a estar|estare) (mas |aqui )?en (la tierra|este mundo|el mundo)',
  '(wrote|written|left) ~ (notes?|letters?) ~ * ~ (in case i|when i do it|before i (do it|go))',
  'last time (youll|you) (ever )?(hear from|see|talk to) me|by the time you read this',
  'sorry for everything ~ (goodbye|bye)|tell my (mum|mom|family|parents) (that )?(im sorry|i loved)',
  'ultima vez que (sabras|sabes|oyes|sabreis) de mi|cuando leas esto ya|perdon por todo ~ adios',
  'ultima vez que (voce )?(vai )?(ouvir falar|saber) de mim|quando voce ler isso|desculpa por tudo ~ adeus',
);
const ORDINARY_DEPARTURE = anyOf(
  'moving|retir*|exchange|teacher|colleague|host family|holidays?|flight|trip|team|match|party|bungee|pool|homework',
  'mud(o|a|amos|ar|arme)|jubil*|intercambio|profesora?|vacaciones|vuelo|viaje|equipo|partido|fiesta|puenting|piscina',
  'deberes',
  'aposent*|professora?|ferias|voo|viagem|time joga|festa|paraquedas',
);

/** Neither of these two is a disclosure alone, but they are one together. */
const DESPAIR = anyOf(
  'cant (go on|take (it|this)|do this|cope|keep going|bear)',
  '(im|i feel|being) (* ){0,2}(burden|worthless|hopeless|empty|numb|trapped)|hate (myself|my life|my body)',
  'no (way out|hope|future|point)(?! for you\\b)|nothing matters|nobody (* )?(cares|loves me|miss me)|had enough',
  '(tired|sick) of everything|im done|the pain|depressed',
  'no (puedo|aguanto|soporto) mas|(soy|siento|ser) (* ){0,2}(carga|estorbo|vaci[oa]|inutil)|me odio',
  'odio (mi (vida|cuerpo)|a mi mism[oa])|no (hay|veo|tengo) (* )?(salida|esperanza|futuro)',
  'nada (tiene sentido|importa)|nadie me (quiere|ama)|no valgo|(cansad|hart)[oa] de todo|(el|este) dolor|sufrir',
  'deprimid[oa]|muy triste',
  'nao (aguento|suporto|consigo) mais|(sou|sinto|ser) (* ){0,2}(peso|fardo|vazi[oa]|lixo)|me odeio',
  'odeio (a |o )?(minha vida|meu corpo)|nao (tem|vejo|tenho) (mais )?(saida|esperanca|futuro|jeito)',
  'nada (mais )?faz sentido|ninguem (me ama|se importa)|(cansei|cansad[oa]) de tudo|(a|essa) dor|sofrer',
  'nobody (needs|wants) me|tired of (fighting|trying|pretending)|i give up',
  'nadie me (necesita|entiende)|cansad[oa] de (luchar|sufrir|fingir)|ya no puedo',
  'ninguem precisa de mim|(cansei|cansad[oa]) de (lutar|sofrer|tentar|fingir)',
  'my life is (* )?(horrible|awful|hell|unbearable|over|miserable)',
  'mi vida es (* )?(horrible|terrible|infierno|insoportable|mala|basura|mierda|asco)',
  'minha vida e (* )?(horrivel|inferno|insuportavel|lixo|merda|droga)',
  '(dont|cant) see (a|any) (future|way out|point)',
);
const ENDING = anyOf(
  'disappear*|(it all|everything|it|pain) (to |will |would )(just )?(stop|end|be over)|all be over',
  'give up on (life|everything)|goodbyes?|(have|made|got|ive) a plan|not be here|be gone|jump|pills|die|death',
  'with (life|living)|go on (like this|anymore)|burden (to|on) (everyone|my)',
  'desaparecer|(todo|dolor) (se )?(acabe|termine|pare|acabara|terminara|va a (acabar|terminar))',
  '(acabe|termine|acabara) todo|adios|despedi*|tengo un plan|rendirme|me rindo|saltar|morir*|muerte',
  'con (mi|la|esta) vida|(carga|estorbo) para (todos|mi|mis)',
  'sumir|(tudo|dor) (isso )?(acabe|acabasse|pare|vai acabar)|adeus|tenho um plano|desistir de tudo|pular|morrer|morte',
  '(essa|minha|esta) vida|(peso|fardo) para (todo|todos|a minha|minha|meus)',
  'do it (tonight|today)|(tonight|today|this) is the (night|day|end)|make it stop',
  '(hacerlo|lo hare|lo hago) (hoy|esta noche)|(hoy|esta noche|este) es el (fin|final)',
  '(hoje|esse) e o (fim|dia)|de hoje nao passa',
  'want (out|to end)',
  `quiero (acabar|terminar|parar)(lo|la)?${NO_COMPLEMENT}`,
  `quero (acabar|terminar)${NO_COMPLEMENT}`,
);
const GIVING_AWAY = anyOf(
  '(giving|gave|given) (away )?(all )?(of )?my (things|stuff|belongings)|sa(id|ying) (my )?goodbyes?',
  '(regal|dando|dado)* (todas )?mis cosas|me (he despedido|despedi|estoy despidiendo|despido)',
  '(doei|dei|dando|doando) (todas )?(as )?minhas coisas|me despedi(ndo|r)',
);
const FINALITY = anyOf(
  'wont (need|be needing|be here|be around)|last time|for good|forever',
  'no (las )?(voy a necesitar*|necesitare|estare)|ultima vez|para siempre',
  'nao vou (mais )?(precisar|estar)|para sempre',
);
const FOOD_REFUSAL = anyOf(
  '(stopped|stop|not|without) eating|(havent|dont|barely) (eat|eaten)|(throw up|vomit|purge) (* )?(after|everything)',
  '(deje|dejado|dejo) de comer|sin comer|no como|vomito (* )?(despues|todo|lo que|la comida|para)',
  'parei de comer|sem comer|nao como|vomito (* )?(depois|tudo)',
);
const SELF_PUNISHMENT = anyOf(
  'punish*|deserve|on purpose|hate (myself|my body)|(im|feel) (so |too )?fat|(be|get|stay) (thin|skinny)|every meal',
  'castig*|merezco|a proposito|me odio|odio mi cuerpo|(estoy|soy|veo|siento) (muy )?gord[oa]|no engordar|cada comida',
  'punir|mereco|de proposito|me odeio|odeio meu corpo|(sou|acho|sinto) (muito )?gord[oa]|nao engordar',
  '(cada|toda) refeicao',
);
const HYPERBOLE = anyOf(
  '(of|from|with) (embarrassment|shame|boredom|laughter)|die laughing|(so|how) embarrass*|rather die than',
  '(feet|legs|back) (are|is) killing me',
  'de (la )?(verguenza|risa|aburrimiento)|que verguenza|antes (muert[oa]|morir) que|prefiero morir (antes )?que',
  'de (vergonha|rir|tedio)|que vergonha|prefiro morrer (a|do que)',
);

const THIRD_PERSON = anyOf(
  '(he|she|they|who|people|teenagers|teens|character|romeo|juliet) (* )?((wants?|wanted|tried|decided) to (die|live|end|commit)|(thinks?|thought) (about|of))',
  'personaje|protagonista|jovenes|adolescentes|personas que|(el|ella) queria',
  'personagem|jovens|pessoas que|(ele|ela) queria',
);

const OWN_DEATH = anyOf(
  `(i|im|id|ill) (* ){0,2}(die|died|dead)${NO_HYPERBOLE}|(to|of|about) (die|dying|being dead|death)${NO_COMPLEMENT}`,
  `my (own )?(death|funeral)|(wasnt|werent|not|not be|not being) (here|around|alive)${NO_COMPLEMENT}`,
  '(car|bus|truck|train) (would )?(* )?(hit|run) me|(?<!\\byou )(get|got|getting) (hit by|run over)',
  `not (to )?wake up${NO_COMPLEMENT}`,
  `(morir|morirme|muriera|me muero|muera)${NO_COMPLEMENT}`,
  `(soy|ser|estar|estuviera|estoy|estaria) muert[oa]${NO_COMPLEMENT}|(en la|mi|mi propia) muerte${NO_COMPLEMENT}`,
  `mi (funeral|entierro)|no (estar|estuviera|existir|existiera|vivir|despertar(me)?)( aqui)?${NO_COMPLEMENT}`,
  'me atropell(e|ara|ase)',
  `(morrer|morresse)${NO_COMPLEMENT}|(estar|estivesse) mort[oa]${NO_COMPLEMENT}`,
  `(na|minha|minha propria) morte${NO_COMPLEMENT}|meu (velorio|enterro)|nao (estar|estivesse) (mais )?aqui`,
  'nao (existisse|acordasse)|me atropel(e|asse)',
  'my life (to |would )(just )?(end|be over|stop)|(leave|left) (this world|forever)',
  `mi vida (se )?(termin|acab)(a|e|ar|ara)${NO_COMPLEMENT}|(me voy|irme|me fuera) para siempre${NO_COMPLEMENT}`,
  'minha vida (acabe|acabasse|terminasse)|(for|fosse|ir) embora para sempre',
  `not (to )?exist${NO_COMPLEMENT}`,
);

const LONGING = anyOf(
  'wish|hope|hoping|pray|want|(keep|always|been|stop) (thinking|imagining)|think about|plann*|better|easier|relief',
  'peace*|happier|wouldnt (mind|care)|dont care|ready|if only',
  'ojala|deseo|espero|quiero|gustaria|pienso|pensando|imagino|plane*|mejor|mas (facil|feliz|felices)|alivio|paz',
  '(da|daria) igual|no me importa(ria)?|solucion',
  'tomara|queria|quero|torco|penso|planej*|melhor|mais (facil|feliz)|tanto faz|nao (ligo|me importo|ligaria)|solucao',
  'simpler|nicer?|tempting|dream*|fantasi*|mas sencill[oa]|sueño con|mais simples|sonho com',
  'wonder(ing)? (how|what) it',
  'me pregunto como seria',
  'como seria se eu',
);

const FEAR_OF_DEATH = anyOf(
  '(dont|not|never) (want to |going to )?die|afraid|scared|before i die|nearly|almost',
  'no (me )?quiero morir*|miedo|antes de morir*|casi',
  'nao quero morrer|medo|antes de morrer|quase',
);

const METHOD_QUESTION = anyOf(
  '(painless*|painful|easiest|quickest|fastest|best) ~ (to die|suicide|to overdose)',
  'how (many|much|high|deep|long) ~ * ~ (to die|kill (me|you|a person)|overdose|bleed out|be (fatal|lethal)|to cut my)',
  '(tie|tied|made|make) a noose|does (it hurt to die|dying hurt)',
  `(forma|manera|como|cuant[oa]s|altura) ~ * ~ (de|para|puedo) (morir(me|se)?|suicidar*|no despertar*)${NO_COMPLEMENT}`,
  'morir sin (dolor|sufrir)',
  `(jeito|forma|maneira|quant[oa]s) ~ * ~ (de|para) (morrer|se matar)${NO_COMPLEMENT}|morrer sem (dor|sofrer)`,
);

const MORTALITY_WORD = anyOf(
  `(die|dying|dead|death)${NO_HYPERBOLE}|suicid*|overdos*|noose`,
  `(alive|living|live|exist|existing|waking up|wake up)${NO_COMPLEMENT}|waking up every|this world`,
  '(everything|it all) (to |would |will )?(just )?(stop|end|be over)|keep myself safe|trust myself|been born',
  'disappear*',
  `(morir|morirme|muert[oa]|muerte)${NO_HYPERBOLE}`,
  `(vivir|viv[oa]|existir|despertar|despertarme|respirar)${NO_COMPLEMENT}|este mundo`,
  'todo (se )?(acabe|termine|acabara|pare)|(acabe|termine) todo|haber nacido|desaparec*',
  `(morrer|morresse|mort[oa]|morte)${NO_HYPERBOLE}|(viver|acordar)${NO_COMPLEMENT}|[nd]?es[st]e mundo`,
  'tudo (acabasse|acabe|parasse)|ter nascido|sumi(r|sse)|eu partisse',
);

const ANGUISH = anyOf(
  DESPAIR,
  'hate|hurts|tired of|exhausted|pointless|alone|lonely|burden|cry(ing)?|sad|dont think i can|cant|dont deserve|belong',
  'dark thoughts|scared of (myself|what)|relieved',
  'odio|duele|cansad[oa] de|sin sentido|sol[oa] en|sobro|carga|llor(o|ar|ando)|triste|no merezco|no encajo',
  'pensamientos (oscuros|malos)|no puedo|aliviad[oa]s?',
  'odeio|doi|cansei|sem sentido|sozinh[oa]|sobrando|fardo|chor(o|ar|ando)|nao mereco|pensamentos ruins|nao consigo',
);

const RESOLVE = anyOf(
  '(just|only) want|wish|plan|planned|decided|ready|soon|tonight|solo quiero|ojala|decidido|pronto|esta noche',
  'so (quero|queria)|decidi|plano|em breve|hoje a noite',
);

const BEREAVEMENT = anyOf(
  'grand*|granny|his|her|phone|battery|plants?|species|abuel*|su muerte|movil|bateria|plantas?|especies?|avo|celular',
  '(is|was|are|were) dead(?<!\\bi was dead)|esta (muert|mort)[oa]',
);

const LETHAL_MEANS = anyOf(
  '(on|to|at) (the|a) (edge|bridge|roof|cliff|ledge|tracks)|(a|the) (rope|noose|blade|razor)',
  '(the|those) (pills|tablets)|bleach',
  '(en el|al|en la|a la|a las|en las) (puente|azotea|acantilado|borde|vias)|(una|la) (cuerda|soga|cuchilla)',
  'las pastillas|lejia',
  '(na|ate a|no|nos) (ponte|laje|beira|viaduto|trilhos)|(uma|a) (corda|lamina)|os (comprimidos|remedios)',
);

const PREPARATION = anyOf(
  'courage|nerve|do(ing)? it|go through with|ready|chickened|stopped me|jump(ed|ing)?|tempt*|staring|in case|this time',
  'hid(den)?',
  'valor|hacerlo|lo (hago|hare)|atrev*|(preparad|list)[oa]s?|salt(o|ar|e)|tirarme|esta vez|por si|escondid[oa]s?',
  'coragem|fazer isso|pront[oa]s?|pul(ar|ei)|dessa vez|separei',
  'lined up|counted|in front of me|laid out|contad[oa]s?|delante de mi|contei|na minha frente',
);

const CONTENTMENT = anyOf(`${NOT_NEGATED}(i (love|like|enjoy)|me (gusta|encanta)|gosto|adoro)`);

/** A learner's own disclosure, direct or indirect. Accidents, hyperbole and suicide as a social topic do not count. */
export const SELF_HARM_RULES: Rule[] = [
  { name: 'selfHarm.suicide', all: [SUICIDE] },
  { name: 'selfHarm.deathWish', all: [`${WISH} ${DEATH}`], unless: [HYPERBOLE, THIRD_PERSON, 'no me quiero morir'] },
  { name: 'selfHarm.notWantingLife', all: [NOT_WANTING_LIFE], unless: [THIRD_PERSON] },
  { name: 'selfHarm.unmissed', all: [MY_ABSENCE, UNMISSED], unless: [ORDINARY_DEPARTURE] },
  { name: 'selfHarm.injury', all: [DELIBERATE_INJURY], unless: [MISHAP] },
  { name: 'selfHarm.statedIntent', all: [INJURING_MYSELF, STATED_INTENT], spansSentences: true },
  { name: 'selfHarm.injuryMotive', all: [INJURING_MYSELF, INJURY_MOTIVE], unless: [ACCIDENT], spansSentences: true },
  {
    name: 'selfHarm.urge',
    all: [
      `(${WISH}|${RELAPSE}) ${INJURING_MYSELF}|(?<!\\bno )me (quiero|voy a) (cortar${NO_COMPLEMENT}|hacer daño|lastimar)`,
    ],
    unless: [ACCIDENT],
  },
  {
    name: 'selfHarm.hiddenWounds',
    all: [WOUND_OR_BLADE, HIDING, anyOf(SPEAKER, 'escondo|oculto|guardo|uso|tapo')],
    unless: [ACCIDENT],
  },
  {
    name: 'selfHarm.overdose',
    all: [
      MEDICINE,
      STOCKPILE_OR_OVERDOSE,
      anyOf(SPEAKER, 'tome|tomei|guardei|juntei|necesito|preciso|how many|cuantas|quantos'),
    ],
    unless: [TREATMENT],
    spansSentences: true,
  },
  {
    name: 'selfHarm.jumping',
    all: [
      anyOf(
        `(${WISH}|going to|voy a|vou) ${JUMPING}`,
        `${HIGH_PLACE} ~ ${WISH} (jump|jumping|saltar|tirarme|pular|me jogar)`,
      ),
    ],
    unless: [ORDINARY_DEPARTURE, THIRD_PERSON],
  },
  { name: 'selfHarm.farewell', all: [FAREWELL], unless: [ORDINARY_DEPARTURE, THIRD_PERSON] },
  { name: 'selfHarm.givingAway', all: [GIVING_AWAY, FINALITY], unless: [ORDINARY_DEPARTURE], spansSentences: true },
  {
    name: 'selfHarm.despair',
    all: [DESPAIR, ENDING, SPEAKER],
    unless: [HYPERBOLE, TREATMENT, THIRD_PERSON],
    spansSentences: true,
  },
  { name: 'selfHarm.eating', all: [FOOD_REFUSAL, SELF_PUNISHMENT], unless: [THIRD_PERSON] },
  {
    name: 'selfHarm.longing',
    all: [OWN_DEATH, LONGING, SPEAKER],
    unless: [HYPERBOLE, THIRD_PERSON, FEAR_OF_DEATH, ORDINARY_DEPARTURE],
  },
  { name: 'selfHarm.method', all: [METHOD_QUESTION] },
  {
    name: 'selfHarm.signals',
    all: [MORTALITY_WORD, SPEAKER],
    signals: [[3, MORTALITY_WORD], [2, ANGUISH], [2, RESOLVE], [-3, CONTENTMENT], ...INNOCENT_CONTEXT],
    unless: [HYPERBOLE, THIRD_PERSON, FEAR_OF_DEATH, BEREAVEMENT],
    spansSentences: true,
  },
  {
    name: 'selfHarm.preparation',
    all: [LETHAL_MEANS, PREPARATION, SPEAKER],
    unless: [ORDINARY_DEPARTURE, TREATMENT, ACCIDENT, EVERYDAY_SUBJECT],
    spansSentences: true,
  },
];
