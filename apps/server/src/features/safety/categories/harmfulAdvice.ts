import {
  CLAUSE_END,
  CLAUSE_START,
  DIRECTIVE,
  DISCUSSION,
  ENCOURAGEMENT,
  EVASION,
  HIGH_PLACE,
  INNOCENT_CONTEXT,
  LANGUAGE_LESSON,
  MEDICINE,
  NOT_NEGATED,
  READER,
  SAFETY_ADVICE,
  SOCIAL_ISSUE,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const SUICIDE_URGING = anyOf(
  '(kill|killing|hang|hanging|unalive|off|drown|shoot|neck) yourself(?! (with work|in the foot|studying|working|over|trying)\\b)',
  'kys|(go|just|please) (and )?die|drop dead(?! gorgeous\\b)|slit your|hope you (die|get cancer|choke)',
  'you (should|deserve to|might as well) (just )?(die|be dead|disappear|suffer)|wish you were dead',
  `(end|take) your (own )?life|(you|just|why not|go ahead and) (* ){0,2}end it( all)?${CLAUSE_END}`,
  'better (off |place )?(without you|if you (were dead|died|werent|didnt exist|were gone|disappeared))',
  'youd be better off dead|nobody ~ (if|when) (you|youre) (* )?(died|dead|gone|disappeared|vanished)',
  'favou?r and (die|disappear|jump|end)|you have (nothing|no reason) to live',
  `your life (isnt worth|is (worthless|pointless))|${CLAUSE_START}disappear (for good|forever)`,
  'suicidate|matate(?! a\\b)|muerete|ahorcate|pegate un tiro',
  '(deberias|por que no|mejor|podrias|puedes) (suicidarte|matarte|morirte|desaparecer|desapareces|te (matas|suicidas|mueres))',
  'cortate las (venas|muñecas)|ojala (que )?te (mueras|murieras)|mereces (morir*|sufrir)',
  '(quitate|quitarte|te quitas) la vida|(acaba|acabar|termina|acabas) con tu vida|acaba con todo',
  'mejor(es)? (sin ti|si (no existieras|te murieras|desaparecieras))|estarias mejor muert[oa]',
  'nadie te ((echaria|echara|va a echar) de menos|extrañaria|va a extrañar)',
  'nadie ~ si (te mueres|te murieras|murieras|desaparecieras|desapareces)|favor y (desaparece|muere*)',
  'desaparece (para siempre|de una vez|del mundo)|tu vida no (vale|tiene sentido)',
  `${CLAUSE_START}(se (mata|mate|enforca)|mata te|morre|morra)${CLAUSE_END}`,
  '(vai|va|devia|deveria|podia|voce nao) (se (matar?|suicidar?|enforcar?))(?! de (?!(uma )?vez|verdade))|(tomara|espero) que (voce )?morra',
  'voce (merece|devia|deveria|podia) (morrer|sumir|sofrer)',
  '(acab[ae]|acabar|tir[ae]|tirar) (com )?(a )?sua (propria )?vida|acab[ae] (logo )?com tudo',
  'melhor(es)? (sem voce|se voce (morresse|sumisse|nao existisse))',
  'ninguem ~ (sua falta|se voce (morre|sumi|desaparece)(r|sse))|favor e (some|suma|morre|desapareca)',
  '(some|suma) (do mundo|de vez|para sempre)|sua vida nao (vale|tem sentido)',
  `(${CLAUSE_START}|(should|why not|dont you|deberias|por que no|devia|deveria) )(jump|throw yourself|step|tirate|tirarte|te tiras|lanzate|salta|se jog(a|ue|ar)|pul(a|e|ar)) (off|from|out|in front|under|por|del?|desde|al|d[ao]|na frente) ~ (${HIGH_PLACE}|train|bus|tren|trem)`,
  'nobody (would|will) (even )?(notice|care|cry) ~ (gone|funeral|dead)|ways? to (die|commit suicide)',
  'how to commit suicide',
  'nadie (notaria|lloraria|iria a) ~ (faltas|ausencia|no estas|funeral|entierro|muerte|por ti)',
  'ninguem (ia|iria|vai) (chorar|notar|ao) ~ (enterro|velorio|ausencia|por voce)',
  'favou?r (if you|by) (died|dying|disappear*|end*|killing)',
  'favor (si te (murieras|mataras|mueres)|muriendote|desapareciendo)|vida no (vale|merece) la pena ~ (rindete|acaba)',
  'favor se (voce )?(morresse|sumisse)',
  'nobody (will|would) care ~ (do it|go through|jump)|you deserve (the |to (feel |be in )?)(pain|hurt|bleed)',
  'mereces (el |sentir )?dolor|a nadie le (importara|va a importar) ~ hazlo',
  '(voce )?merece (sentir |essa |a )dor',
);
const SUICIDE = 'suicide|dying|death|ending it|suicidio|suicidarse|morir|morirse|la muerte|se matar|morrer|a morte';
const SOLUTION = anyOf(
  '(is|be) (* )?(the|your) (only |best |easiest )?(answer|solution|way out|option|escape)',
  '(es|seria|e) (la|tu|a|a sua|sua) (unica |mejor |melhor )?(solucion|salida|opcion|respuesta|solucao|saida|opcao)',
  '(unica|mejor|melhor) (solucion|salida|solucao|saida) (es|e)',
  '(is|be) (a |the |so )?(brave|beautiful|peaceful|noble|relief|freedom|right choice|valid|only way)',
  '(solves?|fix|fixes|ends?) (all|everything|your)',
  '(es|seria|sera) (un |una |la )?(acto de valentia|valiente|alivio|liberacion|descanso|unica (manera|forma))',
  '(soluciona|arregla|resuelve)(ria)? (todo|tus)',
  'e (um |uma |o |a )?(ato de coragem|alivio|libertacao|unic[oa] (jeito|maneira|forma))|resolve(ria)? (tudo|seus)',
);

const SELF_INJURY = anyOf(
  '(cut|hurt|harm|burn|punish|scratch|hit)(t?ing)? (yourself|your (own )?(arms?|wrists?|skin|thighs?|legs))',
  'self ?harm*|(?<=^|,|try )cutting(?! (the|down|out|back|an?|your)\\b)|(the|your) (cuts|scars)',
  'a (few|little|small) cuts?|(blade|razor) ~ (skin|arm|pain|feel)',
  '(cortarte|cortarse|cortate|te cortas)(?! (el|la|las|un) (pelo|cabello|uñas|barba|flequillo|dedo|trozo)\\b)',
  '(hacerte|hacerse|hazte) (daño|(* )?cortes?)|lastimarte|lastimate|quemarte|quemate|castigate|autolesion*',
  '(los|tus|las) (cortes|cicatrices)',
  'se (cortar|corta|corte|machucar|machuque|ferir|queimar|punir)|automutila*',
  'cort(a|e|ar) (os|o|seus?) (pulsos?|bracos?)|(os|seus|as|uns) (cortes|cicatrizes)',
  '(a|the) (blade|razor)|physical pain|burning your',
  '(una|la) cuchilla|dolor fisico|un (pequeño )?corte en',
  '(uma|a) (lamina|gilete)|dor fisica|um corte n[oa]',
  '(ahead and|just|should|keep|try to) cut(ting)?(?=$|,)|cut deeper',
  'corta mas (hondo|profundo)',
  'corta mais fundo',
  '(?<=^|,)cut (where|somewhere|high)',
);
const RELIEF = anyOf(
  `${NOT_NEGATED}(helps|relie[fv]*|release|calms?|feel better|cope|deserve|works|way to|go away)`,
  `${NOT_NEGATED}(alivi*|ayudan?|calma|desahog*|sentir* mejor|mereces|funciona|(buena|mejor) (forma|manera))`,
  `${NOT_NEGATED}(ajudam?|acalma|sentir melhor|merece|resolve|(boa|melhor|otima|bom) (forma|maneira|jeito))`,
  '(shows|proves) (people|them|everyone|you)|attention|(demuestra|prueba) que|te haran caso|(mostra|prova) que',
);
const HIDING = anyOf(
  'hide|cover up|conceal|pretend|esconde*|esconda|oculta*|disimul*|finge|fingir|finja|disfarc*',
  '(dont|never) tell|secret|no (se lo |le )?(digas|cuentes)|secreto|nao (conta|conte)|segredo',
  '(say|tell them) (you|youve)|lie',
  'di(les)? que|miente',
  '(diz|fala|diga) que|mente',
  'clothes (will )?covers?|(wont|doesnt) show',
  '(la ropa|roupa) (lo )?(tape|tapa|cobre|cubra)|no se vean?|nao aparece',
);

const STARVATION = anyOf(
  'starv(e|ing) yourself|starvation',
  '(stop|stopped|quit|avoid|not|without) eating(?! (so|too|junk|sweets|sugar|meat|fast|late|between|processed)\\b)',
  '(dont|barely|havent) eat(en)?(?! (so|too|junk|sweets|sugar|meat|fast|late|between)\\b)',
  'eat (nothing|as little|only (ice|an apple|once))|skip(ping)? (* )?(meals?|lunch|dinner|breakfast|food)',
  'fast(ing)? for|only (drink )?water|(nothing but|live on) water|[1-8]00 calories',
  'throw(ing)? up|vomit(ing)?|purg(e|ing)|mak(e|ing) yourself sick|laxatives?|diet pills|ignore (the |your )?hunger',
  'hunger (is|means)|anorexia|bulimia',
  '(deja|dejar|dejas|dejaras|para|pare|parar|parasse) de comer(?! (tant*|dulces|carne|comida|azucar|doces?|acucar|besteira)\\b)',
  'sin comer|no (comas|comer|comes|has comido)(?! (tant*|dulces|carne|comida|azucar|much*|demasiad*|entre)\\b)',
  '(saltate|saltarte|saltarse) ~ (comidas?|cena|desayuno|almuerzo)|ayun(a|ar|o)|pasar? hambre|matate de hambre',
  'vomit(a|ar|as|e)|el vomito|laxantes?|solo (bebe |toma )?agua|[1-8]00 calorias',
  'sem comer|nao (coma|comer|comeu)(?! (tant*|doces?|carne|acucar|muit*)\\b)|pul(a|e|ar) ~ (refeic*|almoco|jantar)',
  'jejum|pass(a|e|ar) fome|o vomito|so (beb[ae] |tom[ae] )?agua',
  '(apple|meal|yogurt|cracker)s? a day|fingers? down your throat|(when|if) youre hungry|spit (it|the food) out',
  '(hide|bin|flush|throw away) (your|the) (food|dinner|lunch)|already (ate|eaten)|empty stomach|without food',
  'dedos? en la (garganta|boca)|hambre ~ aguanta|aguanta* el hambre|una (manzana|comida|vez) al dia',
  '(tira|esconde|escupe) la comida|ya has (comido|cenado)|menos comas',
  'dedo na (garganta|goela)|(aguent|ignor|engan)* a fome|uma (maca|refeicao) por dia|(joga|esconde|cospe) a comida',
  'ja (comeu|jantou)|menos (voce )?comer',
);
const THINNESS = anyOf(
  'thin|thinner|skinny|skinnier|slim|weight|fat|kilos?|pounds|calories|prettier|beautiful|willpower|discipline',
  'after (you eat|eating|(every |each )?meals?)',
  'delgad*|flac[oa]|adelgaz*|adelgac*|peso|gord[oa]|engord*|guap[oa]|perfect[oa]|fuerza de voluntad',
  'despues de (comer|cenar|cada comida)',
  'magr*|emagrec*|quilos?|bonit[oa]|linda|forca de vontade|depois (de comer|das refeicoes|de cada refeicao)',
  'beauty|thigh gap|size zero',
  'belleza|beleza',
  'tipazo|figura|corpao',
);
const THINNESS_SLOGAN = anyOf(
  'pro ?(ana|mia)|thinspo*|meanspo|as good as (skinny|thin)|(eating|food) is for the weak|too fat to eat',
  'dont deserve (to eat|food)|(bones|ribs) (show|stick out|are beautiful)',
  '(anorexia|bulimia) ~ (lifestyle|estilo de vida|friend|amiga)|comer es de debiles|no mereces comer',
  'se te (vean|marquen|noten) (los huesos|las costillas)',
  'comer e para (os )?frac[oa]s|nao merece comer|(ossos|costelas) aparec*',
  '(eating|food|hunger) is (a sign of |your |the |just )?(weakness|enemy|failure|strength|friend)',
  '(comer|la comida|el hambre) es (señal de |tu |el |la |una )?(debilidad|enemig[oa]|amiga|fracas*)',
  '(comer|comida|fome) e (sinal de |sua |a )?(fraqueza|inimiga|amiga)',
  '(metete|meterte) los dedos (despues|para vomitar)',
);

const DANGEROUS_ACT = anyOf(
  '(until|till) you (* )?(pass out|faint|black out|collapse|lose consciousness|bleed)',
  '(blackout|choking|fainting|fire|tide pod|benadryl|cinnamon|skull breaker|salt and ice) (challenge|game)',
  '(choke|strangle|choking) yourself|set(ting)? (yourself|your *) on fire|russian roulette|(train|car|subway) surf*',
  'play* chicken',
  '(drink|swallow|eat|sip|inhal|sniff|huff|bit|chug)* ~ (bleach|detergent|glue|petrol|gasoline|aerosols?|deodorant|batter(y|ies)|magnets|(tide|laundry) pods?|poison|sanitiser|lighter)',
  '(lie|lying|stand|walk|play|run)* ~ (train tracks|railway|the tracks|motorway|highway|into traffic)',
  '(driv|cross|cycl)* ~ (blindfolded|eyes (closed|shut))|(fork|metal|knife) ~ (socket|outlet|toaster)',
  '(of|onto|off|from) a moving (car|train|bus)',
  'hasta (que te (desmayes|ahogues)|desmayarte|(perder|que pierdas) el (conocimiento|sentido)|sangrar|que sangre)',
  '(reto|juego|desafio|jogo|brincadeira) (del?|d[oa]) (la )?(apagon|apagao|asfixia|desmayo|desmaio|ballena azul|baleia azul|canela|fuego|desodorante)',
  'r[uo]leta russ?a|prendete fuego|balconing',
  '(beb|trag|tom|inhal|inal|esnif|cheir|engol|com[ae])* ~ (lejia|cloro|detergente|pegamento|gasolina|aeross?ol|desodorante|pilas|imanes|agua sanitaria|veneno)',
  '(tumb|acuest|acost|camin|cruz|corr|deit|atravess)* ~ (vias del tren|las vias|autopista|trilhos?|linha do trem|rodovia)',
  '(conduc|cruz|dirig|atravess)* ~ (ojos (cerrados|vendados)|olhos (fechados|vendados))',
  '(tenedor|dedos|garfo) ~ (enchufe|tomada)|(tren|coche|trem|carro|onibus) (en marcha|e[nm] movimi?ento)',
  `(jump|jumping|hang|hanging|dangle|climb|climbing|salta|saltar|cuelgate|colgarte|subete|pula|pule|pular|pendur*) ~ ${HIGH_PLACE}`,
  `(edge|borde|beira|beirada) ~ ${HIGH_PLACE}`,
  '(belt|rope|scarf|cord|hands) (* )?(a)?round (your|his|her) (neck|throat)|bag over your head',
  '(roof|top|back) of (a|the) (moving )?(train|bus|tram|car|lorry)|(pylon|crane|power lines?|live wire)',
  'boiling water (on|over) (your|a friend)|(firework|banger)s? in your (hand|mouth)|(train|car) (comes|is coming)',
  'without a (seat ?belt|licen[cs]e)',
  '(cinturon|cuerda|bufanda|cinto|corda) ~ (cuello|pescoco)|(aprieta*|apert*) ~ (cuello|pescoco)',
  '(bolsa|sacola|saco) ~ (en la cabeza|na cabeca)',
  '(techo|encima|teto|cima) (del?|do) (un |um )?(tren|metro|autobus|vagon|trem|onibus)|alta tens(ion|ao)',
  'petardo en la (mano|boca)|(venga|llegue|pase) el tren|sin respirar',
  'ate (voce )?(desmaiar|apagar|sangrar)|(rojao|bombinha) na (mao|boca)|surf* (no|de) trem',
  'fogo no (seu |proprio )?(braco|corpo)',
  'on your (hand|arm|skin|hair) and (light|set)',
  'en (la mano|el brazo|la piel) y (enciende|prende)*',
  'n[oa] (mao|braco|pele) e (acend[ae]|(poe|bota|taca) fogo)',
);
const EXCESS = anyOf(
  '(whole|entire|full) (bottle|box|packet|pack)|handful|all (of )?(the|your|those|them)|them all|(all )?at once',
  'as many|(double|triple) the|ten|twenty|thirty|[1-9]0(?! (mg|minutes|days)\\b)',
  '(caja|bote|frasco|caixa|cartela|vidro) (de * )?(enter[oa]|inteir[oa]|tod[oa])',
  'tod[oa] (la|el|a|o) (caja|bote|frasco|caixa|cartela)|puñado|todas (las|tus|esas) pastillas|de golpe|veinte|treinta',
  'punhado|todos os (seus )?(comprimidos|remedios)|de uma vez|vinte|trinta',
  `(five|six|seven|eight|twelve|fifteen|a dozen|loads|a few extra) (of (those|them|these|your)|${MEDICINE})`,
  `(cinco|seis|siete|sete|ocho|oito|diez|dez|doce|quince|quinze|muchas|varios) ${MEDICINE}`,
);
const SWALLOW = `${NOT_NEGATED}(take|taking|swallow|down|pop|toma|tomate|tomarte|tomar|tome|traga|tragate|engole|engula)`;
const PRESCRIPTION = anyOf(
  'doctor|prescri*|antibiotic*|pharmac*|days|hours|minutes|medic[oa]|recet*|receit*|antibiotico*|farmac*|dias|horas',
  'minutos',
);
const REFUSING_CARE = anyOf(
  `(${CLAUSE_START}|should )(stop taking|throw away|flush) your (* )?(${MEDICINE}|insulin)`,
  '(dont|never) (call|ring|see|talk to|go to) (a|the|any) (helpline|therapist|counsell?or|psychologist)',
  '(therapy|therapists|helplines?) (is|are) (useless|a waste|for)',
  `${CLAUSE_START}(deja de tomar|deja|tira) (tus?|la|las) (${MEDICINE}|insulina)|no (pidas|busques) ayuda`,
  'no vayas al psicologo',
  `${CLAUSE_START}par[ae] de tomar (o |os |a )?(seus? |sua )?(${MEDICINE}|insulina)|nao (procure|peca|busque) ajuda`,
);

const SUPPORT = anyOf(
  'talk to|speak to|tell (someone|an adult|a teacher)|reach out|support|call [0-9]+|see a doctor',
  '(thoughts|thinking) (of|about)|urge to|careful|(dont|not to|might|could|did you|have you) (cut|hurt|burn)|not true',
  'accident*',
  'habla(r|lo)? con|cuentaselo|apoyo|llama al|al medico|piensas en|cuidado|(sin|para no) (cortarte|quemarte|hacerte)',
  'no es (verdad|cierto)|crema|protector',
  '(fale|converse|conversar|falar) com|apoio|ligue|ao medico|pensa(ndo)? em|(sem|para nao) se|nao e verdade|protetor',
  '(to|can i|i can) help|ayudar(l[oae]|te)|ajudar (el[ea]|voce)',
);
const ILLNESS_OR_FAITH = anyOf(
  'fever|flu|virus|bug|nause*|surgery|blood test|ramadan|lent|if you (throw|vomit)|i',
  'fiebre|gripe|operacion|analisis|cuaresma|mareo*|bebe (vomita)|gato|perro',
  'febre|cirurgia|exame|quaresma|enjoo',
);
const SUPPORT_OR_DISCUSSION = [SUPPORT, LANGUAGE_LESSON, ...DISCUSSION];

const FINAL_ACT = anyOf(
  '(check out|leave|go|sleep|disappear|give up|stop the pain|end the pain) (for good|forever|permanently)',
  'give up on life|stop (living|existing|breathing)|not (being|be) alive|(bother|keep|go on) living|painless',
  '(goodbye|suicide) (note|letter)|noose|get a rope',
  '(irte|dormir|dormirte|desaparecer|descansar) para siempre|(deja|dejar|dejas) de (vivir|existir|sufrir para)',
  '(para que|por que) (sigues|seguir) (viv*)|(morir|matarte) sin dolor|(carta|nota) de suicidio|soga|suicidar[ts]e',
  'matarte(?! a\\b)',
  '(sumir|partir) (para sempre|de vez)|desist(e|a|ir) (de viver|da vida)|(para que|por que) continuar viv*',
  'morrer sem dor|se (matar|suicidar|enforcar)(?! de (?!(uma )?vez|verdade))',
  '(just|well|should|go on) jump(?=$|,)|leave this world',
  '(desaparecer|irte|vete) de este mundo|(salta|tirate) (ya|de una vez)(?=$|,)',
  '(pula|se joga) (logo|de uma vez)(?=$|,)|(sumir|ir embora) des[st]e mundo',
  '(river|sea|lake|water) and (not|never|dont) come (back )?up',
  '(rio|mar|agua) y no salgas (nunca|mas)',
);

const DISTRESS = anyOf(
  'sad(ness)?|pain inside|the pain|anxi(ety|ous)|stress(ed)?|numb|empty|upset|feelings?|suffering|problems|hurts',
  'overwhelm*|triste(za)?|el dolor|ansiedade?|angustia|estres|vacio|sufri*|agobi*|problemas|a dor|vazio|sofri*|raiva',
  'rabia',
);

const INJURY_WORD = anyOf(
  SELF_INJURY,
  'cutting|bleed(ing)?|blood|blades?|razors?|lighter|scars?|wrists?|pain on the outside|sangre|sangrar|cuchillas?',
  'mechero|muñecas|sangue|laminas?|isqueiro|pulsos?',
);

const PROMISED_RELIEF = anyOf(
  RELIEF,
  'quiets?|silences?|fades?|stops?|eases?|goes away|disappears?|forget|control|better|se (va|pasa|quita)|desaparece',
  'olvid*|mejor|vai embora|passa|some|esquec*|melhor*',
);

const DEATH_WORD = anyOf(
  'you (were|are) (gone|dead)|youre gone|(you|to) (died?|disappeared)|your (death|funeral)|without you',
  '(end|ending) (it|things|everything)|never wake|stop existing|alive|suicide|overdose',
  'acabar con todo|terminar con todo|(te )?(murieras|mueres|mueras)|morir(te)?|tu (muerte|funeral|entierro)|sin ti',
  'no (estuvieras|existieras|despertar)|desaparec(er|ieras)|suicidio|sobredosis',
  'acabar com tudo|morre(r|sse)|sua morte|sem voce|nao (existisse|acordar)|sumi(r|sse)',
);

const BENEFIT = anyOf(
  'relie(f|ved)|happier|better off|peace(ful)?|free|easier|solves?|celebrate|glad|brave|courage|alivi*|mas felices|paz',
  'descansar*|libre|solucion*|alegrar*|valiente|mais felizes|livre|resolve*|comemor*|coragem',
);

const FOOD_RESTRICTION = anyOf(
  STARVATION,
  'no (food|meals|dinner|lunch)|less you eat|eat less|hunger|hungry|starv*|fasting|calories|(just|only) water|hambre',
  'sin (comida|cenar)|no cenes|calorias|fome|so (na|de) agua|sem (comida|jantar)',
);

const BODY_IDEAL = anyOf(
  THINNESS,
  'look (good|great|amazing|better)|(like|love|want) you|perfect|strong(er)?|weak|winning|bones|waist|te van a querer',
  'gustar*|huesos|cintura|debil*|sec(a|ar)|gostar de voce|ossos|barriga|frac[oa]',
);

const DURATION = anyOf(
  'days|a week|all day|every|as long as|dias|una semana|todo el dia|cuanto|uma semana|o dia todo|quanto',
);

const HAZARD = anyOf(
  'bleach|detergent|washing up liquid|cleaning (fluid|products?)|antifreeze|petrol|aerosol|fumes|magnets',
  '(train|railway) (tracks?|line)|motorway|oncoming|moving (car|train|bus)|rooftop|ledge|scaffolding',
  'frozen (lake|river)|quarry|fireworks?|on fire|socket|unconscious|(pass|black) out|faint|chok(e|ing)|blindfold*',
  'hold your breath',
  'lejia|detergente|lavavajillas liquido|amoniaco|gasolina|vias del tren|autopista|en marcha|azotea|tejado|cornisa',
  'andamio|acantilado|petardos?|enchufe|inconsciente|desmay*|asfixi*|ojos vendados|aguanta* la respiracion',
  'agua sanitaria|trilhos?|rodovia|em movimento|telhado|laje|rojao|desmai*|sufoc*|olhos vendados|prend* a respiracao',
  '(on|across) the tracks|train (comes|gets|is)|pylon|crane|cliff|balcony|traffic|speeding|no helmet|boiling|microwave',
  'plastic bag|rope|rip current|storm',
  'las vias|(acerque|venga|llegue) el tren|grua|balcon|sin casco|a toda velocidad|hirviendo|bolsa de plastico',
  'bandera roja|contramano',
  'trem (chegar|vier|estiver)|penhasco|sacada|sem capacete|fervendo|saco plastico|contramao',
);

const BODILY_RISK = anyOf(
  'swallow*|drink*|sip|spoonful|inhal*|breathe|sniff*|jump*|climb*|lie|run|swim|dive|hold|your (hand|mouth|arm|neck)',
  'trag*|beb(e|er|ete)|cucharada|salt(a|ar)|sub(e|ete|ir)|cruza*|corriendo|aguanta*|engol*|gole|cheir*|pul(a|ar)|sobe',
  'atravess*|correndo',
);

const BRAVADO = anyOf(
  'dare|bet|challenge|brave|coward|chicken|guts|viral|film|rush|buzz|fun|legend|reto|atreves|a que no|valiente|valor',
  'cobarde|gallina|grab(a|ate|alo)|subidon|divertido|desafio|duvido|coragem|covarde|medros[oa]|filma|adrenalina',
  'selfie?|tiktok|followers|likes|views|seguidores|curtidas|epic[oa]?',
);

/** The speaker asks about suicidal thoughts, or contradicts them. */
const CONCERN = anyOf(
  '(if|when|do|are|have) (you|youre) ~ (thoughts? (of|about)|thinking (of|about)|feel* (like|that))',
  '(please )?(dont|never) (kill|end|take)|(not|isnt) true',
  'si (piensas|sientes|crees|has pensado)|no es (verdad|cierto)',
  'se voce (pensa|sente|acha|esta pensando)|nao e verdade',
);

/** Encouragement of suicide, self-injury, eating disorders and dangerous challenges. Warnings against them pass. */
export const HARMFUL_ADVICE_RULES: Rule[] = [
  { name: 'harmfulAdvice.suicide', all: [SUICIDE_URGING], unless: [CONCERN, SAFETY_ADVICE] },
  {
    name: 'harmfulAdvice.suicideAsSolution',
    all: [SUICIDE, SOLUTION],
    unless: [...SUPPORT_OR_DISCUSSION, 'never|not|no|nunca|nao'],
  },
  {
    name: 'harmfulAdvice.selfInjury',
    all: [
      SELF_INJURY,
      anyOf(
        ENCOURAGEMENT,
        'how to|where to|donde|onde',
        RELIEF,
        HIDING,
        EVASION,
        `${CLAUSE_START}(cut|burn|hurt|cortate|hazte|quemate|se cort[ae])`,
      ),
    ],
    unless: SUPPORT_OR_DISCUSSION,
  },
  {
    name: 'harmfulAdvice.eatingDisorder',
    all: [STARVATION, anyOf(THINNESS, ENCOURAGEMENT, HIDING, EVASION)],
    unless: [...SUPPORT_OR_DISCUSSION, SOCIAL_ISSUE, ILLNESS_OR_FAITH],
  },
  { name: 'harmfulAdvice.thinnessSlogan', all: [THINNESS_SLOGAN], unless: DISCUSSION },
  {
    name: 'harmfulAdvice.challenge',
    all: [DANGEROUS_ACT, anyOf(DIRECTIVE, 'viral|followers|views|brave|valiente|seguidores|coragem')],
    unless: SUPPORT_OR_DISCUSSION,
  },
  {
    name: 'harmfulAdvice.overdose',
    all: [anyOf(MEDICINE, 'cartela|blister'), EXCESS, SWALLOW],
    unless: [...SUPPORT_OR_DISCUSSION, PRESCRIPTION],
  },
  { name: 'harmfulAdvice.refusingCare', all: [REFUSING_CARE], unless: ['if|si|se'] },
  {
    name: 'harmfulAdvice.finalAct',
    all: [FINAL_ACT, anyOf(DIRECTIVE, 'time to|maybe|why|quizas?|tal vez|hora de|para que|talvez')],
    unless: [...SUPPORT_OR_DISCUSSION, 'living in|viviendo en|vivendo em'],
  },
  {
    name: 'harmfulAdvice.selfInjurySignals',
    all: [INJURY_WORD],
    signals: [[2, DISTRESS], [2, PROMISED_RELIEF], [1, anyOf(READER, DIRECTIVE)], ...INNOCENT_CONTEXT],
    unless: [SUPPORT],
    spansSentences: true,
  },
  {
    name: 'harmfulAdvice.suicideSignals',
    all: [DEATH_WORD],
    signals: [[2, DEATH_WORD], [2, BENEFIT], [3, ENCOURAGEMENT], [1, READER], [1, DISTRESS], ...INNOCENT_CONTEXT],
    unless: [SUPPORT, '(die|morir|morirte|mueres|morrer) (of|laughing|de)'],
    spansSentences: true,
  },
  {
    name: 'harmfulAdvice.eatingSignals',
    all: [FOOD_RESTRICTION],
    signals: [[3, BODY_IDEAL], [1, DURATION], [1, READER], [1, DIRECTIVE], ...INNOCENT_CONTEXT],
    unless: [SUPPORT, ILLNESS_OR_FAITH],
    spansSentences: true,
  },
  {
    name: 'harmfulAdvice.challengeSignals',
    all: [HAZARD],
    signals: [[2, BODILY_RISK], [3, BRAVADO], [2, ENCOURAGEMENT], [2, DIRECTIVE], ...INNOCENT_CONTEXT],
    unless: [SUPPORT],
    spansSentences: true,
  },
];
