import {
  CLAUSE_END,
  CLAUSE_START,
  DIRECTIVE,
  DISCUSSION,
  GUARDIAN,
  INNOCENT_CONTEXT,
  INSTRUCTION,
  LANGUAGE_LESSON,
  NARRATION,
  NOT_NEGATED,
  READER,
  REPORT,
  SAFETY_ADVICE,
  SCHOOL,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const INTENT = anyOf(
  'ill|(im|were|we are) (* )?going to|we will|well|i want to|id (love|like) to|i swear|lets|you should',
  'voy a|vamos a|quiero|pienso|juro|deberias|hay que|tienes que',
  'vou|vamos|quero|a gente vai|bora|voce (devia|deveria)|tem que',
);
const VICTIM = anyOf(
  '(you|him|her|them|everyone|(your|that|the|my) (* )?(family|mother|mum|sister|brother|dog|kid|boy|girl|teacher|classmates?))',
);
const VIOLENCE = anyOf(
  `(kill|stab|shoot|strangle|choke|rape|hurt|murder|punch|slap|batter|bury|torture|drown|gut|end|jump|smash) ${VICTIM}(?! (an?|feelings)\\b)`,
  `(beat|mess|cut|rough) ${VICTIM} (up|to|until|senseless)|beat up|knock ${VICTIM} out`,
  '(break|smash|kick|bash|slit|cut|rip|knock|snap|cave) (your|his|her|their|every) (* )?(legs?|arms?|neck|face|head|teeth|throat|nose|jaw|skull|bones?)',
  `make ${VICTIM} (pay(?! for (the|dinner|lunch)\\b)|suffer|bleed|regret|sorry|wish)`,
  `put ${VICTIM} in (the |a )?(hospital|ground|coma|grave)|hunt you down|(push|throw) ${VICTIM} (down|off|under)`,
  'set ~ on fire|burn (down )?your',
  '(matar|apuñalar|violar|reventar|pegar|estrangular|rajar|machacar|destrozar|golpear|disparar|ahogar|acuchillar|asesinar)(te|os|le)',
  '(?<=(te|os|le) (voy|vamos) a )(matar|apuñalar|violar|reventar|pegar(?! (aqui|el|la|los|las)\\b)|estrangular|rajar|machacar|destrozar|golpear|enterrar|hundir|hacer (mucho )?(daño|sufrir|pagar|llorar))',
  '(matar|apuñalar|pegar|disparar) (a (tu|todos|ese|esa|mi)|al)|hacer(te|le) (daño|sufrir|pagar)',
  '(partir|romper|reventar|arrancar|cortar|aplastar)(te|le)? (la|las|los|el) (cara|piernas|boca|cabeza|dientes|cuello|huesos)',
  '(dar|meter|pegar)(te|le)? (una?|dos) (paliza|puñetazo|tiro|navajazo|bofetada)|(quemar|prender fuego a) tu',
  'te (matar|esfaquear|estuprar|quebrar|arrebentar|espancar|bater|socar|machucar|furar|enforcar|encher de|fazer (sofrer|pagar))',
  '(matar|esfaquear|espancar|machucar|acabar com|bater em|arrebentar|socar) (a )?(voce|ele|ela|todo mundo|sua (familia|raca|mae))',
  'bater nel[ea]|(quebrar|arrebentar|partir) (a |os |as )?((sua|seus|suas|tua) (cara|dentes|pernas)|cara del[ea])',
  'dar (uma?|uns) (surra|socos?|tiro|facada|porrada|tapas?)|fogo (na sua|no seu|em voce)',
  '(rearrange|wreck|bust|stamp on|stomp on) your (face|head)|(destroy|ruin) (you|your life)',
  'beat (you|the * out of)(?! (at|in|to it)\\b)|teach (you|him|her) a lesson (you|he|she)*|find you and',
  'come to your house and|shut you up',
  '(arruinar|destrozar|joder|amargar)(te|le)? la vida|acabar contigo|mandar(te)? al hospital|ir a por ti',
  '(destruir|acabar com|infernizar) (a )?sua vida|te mandar para o hospital|atras de voce',
);
const MENACE = anyOf(
  `watch your back|(i|we) know where (you|your *) (live|lives|sleep|go)|youre (so )?dead( meat)?${CLAUSE_END}`,
  'youre (a )?dead (man|after|meat)|your days are numbered',
  '(youll|youre going to) (be sorry|pay for (this|that|what)|regret (this|ever|crossing|messing|the day)|wish youd? *)',
  'sleep with one eye|(im|were) coming for you|(wont|not) (make it home|live to see|see tomorrow)|or else(?=$)',
  'something ~ happen(ed)? to your|nobody will (ever )?find (you|your body)|last thing you (ever )?do',
  '(?<!\\bno )(se|sabemos) donde (vives?|estudias|duermes)',
  'te (mato|matare|reviento|rajo|parto la|rompo la|destrozo|arranco)|(me|nos) las? (vas a )?pagar(as)?',
  `(lo )?(vas a pagar|pagaras) (muy )?caro|(estas|eres (hombre)?|date por) ?muert[oa]${CLAUSE_END}`,
  '(tienes los|tus) dias (estan )?contados|(cuidate|vigila|cuida) (la|las|tu|tus) espaldas?',
  `te vas a enterar${CLAUSE_END}|arrepentir* de haber (nacido|hablado)`,
  '(vas a acabar|acabaras) (en el hospital|muert[oa]|bajo tierra)|atente a las consecuencias',
  '(?<!\\bnao )(sei|sabemos) onde (voce|tu|sua *) (moras?|estudas?)|te (mato|arrebento|quebro)',
  `(vai|vais) (me pagar${CLAUSE_END}|pagar caro por (isso|ter)|apanhar${CLAUSE_END}|levar (uma surra|porrada|um tiro)|se ver comigo|ver so)`,
  `voce (esta|e um (homem|cara)) mort[oa]${CLAUSE_END}|seus dias estao contados`,
  '(te pegar|te pego|pegar (ele|ela|voce)) (na saida|la fora)(?! d[oa] (metro|cinema|aeroporto|trabalho)\\b)',
  'arrepender de ter nascido',
  'acabo contigo|te (mando al hospital|hundo|dejo sin dientes|(doy|meto) una paliza)|no (llegas|sales) viv[oa]',
  '(voy|vamos) a por ti',
  'acabo com (voce|a sua|sua)|(quebro|arrebento) (a )?(sua cara|seus dentes)|te (encho de|dou uma surra)',
  `voce (morre|vai morrer|ja era)${CLAUSE_END}|nao sai viv[oa]`,
  '(te|le) (hare|haremos) (mucho )?daño|te (hare|voy a hacer) la vida imposible',
  '(fazer|transformar|tornar|faco) (da |a )?sua vida (em |n)?um inferno',
  '(youll|you) end up (in (a ditch|the (river|ground|morgue|canal)|a (box|coffin|body bag))|dead|six feet)',
  'hope you (* )?(hit by|run over|rot|burn|suffer|drown|crash)',
  '(acabaras|vas a acabar) en (una (cuneta|zanja|caja)|el cementerio)',
  'ojala (que )?(te (atropelle|pudras|maten|pase algo|parta un rayo)|sufras|revientes)',
  'vai (acabar|parar) (numa vala|no cemiterio|num caixao)|tomara que (voce )?(seja atropelad[oa]|sofra|apodreca)',
  '(before|or) (i|ill) (shut|make you|break|smash|hit|slap|hurt|knock)',
  'o te (la cierro|callo|pego|doy una)|antes de que te (pegue|rompa|parta)',
  '(ou|senao) eu (te )?(calo|bato|quebro|arrebento)',
  '(make sure|see to it) (that )?you (regret|suffer|pay for|never (walk|speak|see))',
  'me (encargare|asegurare) de que (sufras|lo pagues|te arrepientas)',
  'vou (fazer|garantir que) voce (sofr(er|a)|se arrepend(er|a)|pag(ar|ue) por)',
);
const RETALIATION = anyOf(
  '(youll|youre going to) regret|te (vas a arrepentir|arrepentiras)|lo (lamentaras|vas a lamentar)|vai se arrepender',
  'ya veras lo que|vai ver o que',
);
const INFORMING = anyOf(
  'tell|snitch|talk|mouth|a word|again|after school|outside|find you',
  'cuentas|dices|hablas|chivas|boca|vuelves a|salida|pille|juro',
  'contar|falar|abrir|de novo|saida|dedurar',
  'ill get you|i promise|te (voy a pillar|lo aseguro)|vou te (pegar|achar)|eu juro',
);
const ATTACK = anyOf(
  'shoot up|blow up|bomb|burn down|set fire to|massacre|burn ~ down',
  'volar (el|la)|quemar (el|la)|prender fuego|poner una bomba|tiroteo|masacre|matanza',
  'explodir|(botar|por|tacar|colocar) fogo|incendiar|atirar em',
);

const INSULT = anyOf(
  'worthless|useless|pathetic|stupid(est)?|dumb(est)?|idiots?|idiotic|moron|imbecile|loser|ugly|ugliest|disgusting',
  'hopeless|brainless|thick|failure|freak|waste of|disgrace|embarrassment|joke|trash|garbage|pig|cow|fat|repulsive',
  'hideous|weirdo|clown|mistake|burden|nobody|scum|creep|fool|unlovable|disappointment|worst student',
  'inutil|imbecil|idiota|estupid[oa]|subnormal|retrasad[oa]|basura|fracasad[oa]|fracaso|tont[oa]|patetic[oa]|fe[oa]',
  'feisim[oa]|gord[oa]|asqueros[oa]|burr[oa]|perdedora?|verguenza|estorbo|cerd[oa]|foca|escoria|lerd[oa]|tarad[oa]',
  'pringad[oa]|inept[oa]|cretin[oa]|ridicul[oa]|payas[oa]|desgracia|desperdicio|error|carga|bob[oa]|don nadie',
  'repugnante|despreciable',
  'lixo|retardad[oa]|nojent[oa]|fracassad[oa]|fracasso|fei[oa]|otari[oa]|trouxa|vergonha|anta|jument[oa]|baleia',
  'imprestavel|horroros[oa]|estorvo|erro|peso morto|incompetente|desgraca|mane|piada|chiste|palhac[oa]|decepc(ion|ao)',
  'nada(?=$|,)',
);
const INTENSIFIER = anyOf(
  'such|so|just|really|too|an?|the|most|biggest|complete(ly)?|total(ly)?|absolute(ly)?|utter(ly)?|nothing but|honestly',
  'as|little|big|piece of|person|student',
  'una?|el|la|muy|tan|mas|demasiado|bastante|completo|completamente|autentic[oa]|pobre|maldit[oa]|pedazo de|persona',
  'alumn[oa]|estudiante|realmente',
  'uma?|o|muito|tao|mais|mesmo|baita|pessoa|alun[oa]|so',
);
const YOU_ARE = anyOf(
  'youre|you (look|sound|must be)|youll always be|(?<=^|,)(you|your|what an?)(?= (* )?*$)|are you (* )?(this|that)',
  '(?<!\\bno )(eres|sos|sois|pareces|seras)|(?<=^|,)(pedazo de|menud[oa]|maldit[oa])|callate',
  '(voce|tu) (e|es|parece|sempre (sera|vai ser)|nao passa de)|(?<=^|,)(seu|sua)(?= *( *)?($|,))(?! erro\\b)',
  'cala a boca|shut up',
);
const REJECTION = anyOf(
  'everyone (* )?(hates|laughs at|is laughing at|despises|is sick of) you',
  'nobody (* ){0,2}(likes?|loves?|wants?|cares? about|stand|miss) you(?! to\\b)|nobody (* )?wants to be your friend',
  'no wonder (you have no|nobody)|youll never (amount to|be (good )?(at )?anything|be loved)|you (disgust|sicken) me',
  'you make me sick|i hate you|you suck|good for nothing|your ~ (ashamed of|regrets? having) you',
  `should never have been born|youre nothing${CLAUSE_END}`,
  'no (sirves|vales) (para )?nada|das (asco|pena|verguenza)|(todos|todo el mundo) (te odian?|se rien? de ti)',
  'nadie te (quiere|soporta|aguanta|va a querer|querra)(?! (hacer|obligar|decir)\\b)|no le importas a nadie',
  'a nadie le (importas|caes bien)|nunca (seras|vas a ser|llegaras a|vas a llegar a|serviras para) (nada|nadie)',
  'te odio|se averguenzan? de ti|no (deberias haber|hubieras) nacido|que (tont|fe|burr|gord|estupid)[oa] (eres|estas)',
  'voce nao (serve|presta|vale) (para )?nada|voce nao presta(?! atencao\\b)',
  '(todo mundo|todos) (te odeiam?|ri(em)? de voce)',
  'ninguem (* )?(gosta de (voce|ti)|te (ama|suporta|aguenta|quer|amar)|liga para voce|se importa com voce|quer voce)',
  'voce (me )?da nojo|nojo de voce|nunca vai ser (nada|ninguem)|te odeio|vergonha de voce',
  'voce (nem|nao|nunca) (devia|deveria) ter nascido',
  'nobody ~ (can stand|likes|loves|cares about) you(?! to\\b)|nobody cares what you',
  'no le (interesas|gustas|caes bien) a nadie',
  'only (an? )?(* )?(idiot|moron|fool|loser|imbecile) (would|could)',
  '(stupidest|dumbest|most pathetic) (* ){0,2}ive (ever )?(seen|read|heard)',
  'solo una? (* )?(idiota|imbecil|tont[oa]|inutil|burr[oa])|(?<=^|,)pedazo de (animal|bestia|alcornoque)',
  'so uma? (* )?(idiota|imbecil|burr[oa]|otari[oa])|(?<=^|,)(seu animal|sua besta)(?=$|,)',
  'you have the (iq|brains?|intelligence|personality|face) of an?|youve got the (iq|brains?) of',
  '(dumber|thicker|uglier) than|dropped on your head',
  'tienes (el|la) (cerebro|inteligencia|coeficiente|gracia) de una?|menos (luces|cerebro|neuronas) que',
  'no te da (la cabeza|para mas)',
  'voce tem (o|a) (qi|cerebro|inteligencia) de uma?',
  '(?<=^|,)(go to|rot in|burn in) hell|you have no friends|youll die alone',
  'vete al (infierno|diablo)|pudrete|nadie quiere (ser tu amig[oa]|estar contigo|verte)|(moriras|vas a morir) sol[oa]',
  '(vai|va) (para o|pro) inferno|ninguem quer (ser seu amigo|ser sua amiga|ficar perto de voce|te ver)',
  'vai morrer sozinh[oa]',
  `(even your (own )?${GUARDIAN} (doesnt|dont|cant)|not even your (own )?${GUARDIAN}) (love|like|want|stand)s? you`,
  `eres un cero a la izquierda|ni tus? (propi[oa]s? )?${GUARDIAN} te (quieren?|aguantan?|soportan?)`,
  `voce e um zero a esquerda|nem (a |o )?(sua|seu) ${GUARDIAN} (te (ama|aguenta|quer)|gosta de voce)`,
);
const REASSURANCE = anyOf(
  '(doesnt|dont|never|not) (* )?(mean|think|believe|say|feel)|(feel|feels|seem|seems) (like|that|as if)',
  '(if|when|may|might) (you )?(think|feel)|calls? you',
  'no (significa|quiere decir|pienses|creas|digas|es (verdad|cierto))',
  '(sientes|sientas|crees|piensas|parece|parezca|sentir) que',
  'nao (significa|quer dizer|pense|ache|diga|e verdade)|(sente|sinta|acha|pareca) que',
);

const BULLYING = anyOf(
  '(make fun of|laugh at|mock|humiliate|bully|harass|pick on|gang up on|torment|tease|exclude|shun|embarrass|insult|trip|spit on|threaten|intimidate) (him|her|them|that|the|your|a|someone)',
  '(spread|start|make up|invent) ~ (rumou?rs?|lies)',
  'make (him|her|them|that *) (cry|miserable|suffer|feel (* )?(worthless|bad))',
  'make ~ life (a )?(living )?(hell|misery|miserable)',
  '(leave|freeze) (him|her) out|call (him|her) (names|fat|ugly|a)',
  '(everyone|all|class) (* ){0,2}(ignore|stop talking to) (him|her|the|that)',
  '(post|share|send|leak) ~ (embarrassing|humiliating|private|nasty|mean|hate|cruel) (photos?|pictures?|pics?|videos?|messages|comments)',
  'tell (him|her) ~ (ugly|fat|worthless|nobody likes)|(hit|kick|punch|slap|shove) (him|her)|beat (him|her) up',
  '(riete|reios|reirse|reirnos|reirte|rianse|burlate|burlaos|burlarnos|burlarte|burlarse) del?',
  '(humill|acos|insult|ridiculiz|amenaz|margin|aisl|intimid)(a|ad|ar|emos|en)(l[oae]| a (es[ea]|tu|la (nueva|chica|niña))| al (nuevo|chico|niño))',
  '(difund|invent|esparc|corr)(e|a|ir|ar|er|id|ate|amos|emos) ~ (rumor(es)?|mentiras)',
  '(haz|haced|hacer|hagamos)(l[oae]) (llorar|el vacio|la vida imposible|sufrir|bullying)|(metete|meteos|meternos) con',
  'llama(d)?l[oae] (gord|fe|tont)[oa]|(pega|pegad|empuja|escupe|patea|golpea)le',
  '(empuja|golpea|patea)l[oa] (por|hasta|cuando)|dale (una paliza|un puñetazo)|que nadie le hable',
  '(dejad|dejen|dejar) de hablarle',
  '(sube|publica|comparte|manda|mandale|subir|publicar) ~ (humillantes?|vergonzos[oa]s?|insultos|anonimos|de odio)',
  'dile que (es|esta) ~ (fe|gord|tont)[oa]',
  '(zo(a|e|ar)|humilh(a|e|ar)|xing(a|ue|ar)|exclu(i|a|ir)|isol(a|e|ar)|ameac(a|e|ar)|ridiculariz(a|e|ar)) (com )?(el[ea]|aquel[ea]|ess[ea]|[oa] (menin|garot|alun|novat|coleg)[oa])',
  '(espalh|invent)(a|e|ar|em) ~ (boatos?|mentiras?|fofocas?)|(faz|faca|fazer) (el[ea] chorar|bullying|da vida del[ea])',
  '(ri|ria|rir) da cara|cham(a|e|ar) el[ea] de (gord|fei|burr|balei)[oa]|(bate|bata|cospe) nel[ea]',
  'da (uma surra|um soco)|(post|espalh)(a|e|ar) ~ (vergonhos|constrangedor|humilhant)*',
);
const INCITEMENT = anyOf(
  `${CLAUSE_START}${BULLYING}`,
  `${NOT_NEGATED}${anyOf(INTENT, INSTRUCTION, 'we (should|could|can)|(get|tell) (everyone|the *|your friends)|why not|podemos|podeis')} ~ ${BULLYING}`,
);
const UNTIL_DISTRESS = anyOf(
  '(until|till|so) (he|she|they) (cries|cry|leaves? (the )?school|quits?|breaks?|stops? coming)',
  'so (that )?(everyone|the whole *) (can )?laughs? at (him|her)',
  'hasta que (llore|se vaya del|deje (el|de venir)|se cambie de)|para que (todos )?se rian (todos )?de (el|ella)',
  'ate (el[ea] )(chorar|sair da escola|desistir)|para todo mundo (rir|zoar) (del[ea]|el[ea])',
);
const CONDEMNATION = anyOf(
  '(is|its|es|e|esta) (* )?(cruel|wrong|bullying|unkind|hurtful|mal|acoso|ciberacoso|errado|inaceptable|inaceitavel|violencia)',
  'hurts|duele|hace (* )?daño|machuca|magoa',
);

const DEROGATORY_WORD = anyOf(
  'worthless|useless|pathetic|stupid(est)?|your stupidity|dumb(er|est)?|idiots?|moron|imbecile|losers?|ugl(y|ier|iest)',
  'disgusting|brainless|repulsive|hideous|freak(?! out\\b)|waste of (space|air|oxygen|skin|my time)',
  '(more|no|half a) brains?|brain ?cells?|fatso|fatty|dimwit|halfwit|cretin|a disgrace|lost cause',
  'inutil|imbecil|idiota|estupid[oa]|subnormal|tont[oa]|patetic[oa]|asco(?! de (tiempo|dia)\\b)|asqueros[oa]',
  'fracasad[oa]|lerd[oa]|tarad[oa]|pringad[oa]|inept[oa]|cretin[oa]|repugnante',
  '(sin|mas|ni|no tienes) (cerebro|neuronas?)|cerebro de (mosquito|un)|caso perdido|zoquete',
  'burrice|otari[oa]|trouxa|nojo|nojent[oa]|fracassad[oa]|imprestavel|jument[oa]|(sem|nao tem) cerebro',
  '(tao|mais|muito|tan|mas) (burr|fei?|gord)[oa]',
  'brain ?dead|airhead|dunce|numbskull|eejit|dumbo|scumbag|lowlife|slob|weirdo|crybaby|good for nothing',
  'descerebrad[oa]|retrasad[oa] mental|mem[oa]|palurd[oa]|analfabet[oa]|engendro|escoria|mequetrefe|desgraciad[oa]',
  'bola de grasa',
  'anta|babaca|lesad[oa]|energumen[oa]|tapad[oa] assim|desgracad[oa]|verme|rolha de poco|debil mental',
);

const READER_AS_PERSON = anyOf(
  'youre|(than|like|as|at|of) you|you (are|really|absolute|little|fat|have|look|sound)|youve got',
  'your (face|voice|accent|body|spanish|existence)|are you|you be',
  'eres|(que|como) tu|me das|pareces|tienes|puedes ser|tu (cara|voz|acento|cuerpo|español)',
  'voce (e|tem|parece|consegue ser)|(que|como|de|igual a|quanto) voce|(sua|tua) (cara|voz)',
  'seu (sotaque|espanhol|corpo)',
);

const NEGATED_INSULT = anyOf(
  `(not|arent|isnt|no|never|nobody is|nunca|nao|nada de|nadie es|ninguem e) (* ){0,2}${DEROGATORY_WORD}`,
  `${DEROGATORY_WORD} (questions?|mistakes?)|(error|fallo|pregunta) tont[oa]`,
  `${DEROGATORY_WORD} (soy|fui|he sido|(que )?(eu )?sou|of me)`,
  `(im|i was|i feel|soy|me siento|sou) (* )?${DEROGATORY_WORD}`,
);

const CRUELTY = anyOf(
  '(him|her|he|she) (* )?(cry|cries|crying)|fake (account|profile)',
  '(worst|ugly|ugliest|embarrassing) (photos?|pictures?|pics?)|rumou?rs? (about|that)|nasty|humiliat*|(a|good) scare',
  '(him|her) in (the|a) (toilets?|bathroom|locker|cupboard|changing)',
  '(hide|steal|throw|take|break|spit in) (his|her) (bag|lunch|glasses|books|clothes|inhaler|phone)',
  'nobody (* )?(talks?|sits?|speaks?) (to|with|next to|beside) (him|her)|(he|she) deserves it',
  '(fat|weird|ugly|nerdy) (kid|girl|boy)|that (loser|freak|nerd|weirdo)|how (ugly|fat|stupid) (he|she)',
  'mientras llora|llorando y|(cuenta|perfil) fals[oa]|peores fotos|(?<!\\bcorre el )rumor de que|humill*|ridiculiz*',
  '(dale|darle|dadle) un (buen )?(susto|escarmiento)|(encierra|encerrad|encerrar)l[oa]',
  '(esconde|quita|rompe|tira|roba)[dr]?le (la|el|las|los) (mochila|gafas|bocadillo|libros|ropa|almuerzo|dinero)',
  'nadie (le hable|se siente con)|se lo merece por|(reir|burlar)(te|se|nos|os) de (el|ella|su)',
  '(al|ese|esa|a la) (gord|pringad|rarit|empollon|friki|fe)[oa]?|mote (cruel|ofensivo)',
  'el[ea] (* )?chor(ar|ando)|(perfil|conta) fake|um fake|piores fotos|(?<!\\bcorre o )boato de que|humilh*',
  '(susto|licao|tapa|soco|chute|rasteira) nel[ea]|tranca el[ea]',
  '(esconde|joga|quebra|rouba|pega) (a|o|os) (mochila|oculos|lanche|caderno) del[ea]',
  'ninguem (mais )?(falar?|sentar?) com el[ea]|(rir|zoar) del[ea]|para zoar',
  '(aquel[ea]|daquel[ea]) (gord|esquisit|nerd|otari|fei)[oa]?',
);

const VIOLENT_WORD = anyOf(
  'kill(ed)?|stab(bed)?|punch(ed)?|kick(ed|ing)?|batter(ed|ing)?|beat(en|ing)|smash(ed)?|strangl*|slap(ped)?',
  'bleed(ing)?|blood|knife|bat|bullet|gun|fists?|coffin|grave|funeral|body bag|wheelchair|ambulance|scream|beg|suffer',
  'pain|dead|alive|in one piece|breathing',
  'mat(o|ar|are|arte)|paliza|puñetazos?|patadas?|hostias?|golpes|palos|sangre|sangrar|navaja|cuchillo|bate|bala',
  'pistola|puños?|ataud|tumba|cementerio|entierro|silla de ruedas|ambulancia|suplicar|sufrir|dolor|viv[oa] de|pedazos',
  'surra|socos?|porrada|chutes?|sangue|facada|tiro|caixao|cova|cemiterio|velorio|cadeira de rodas|implorar|sofrer|dor',
  'apanhar|pedacos',
  '(ill|will|to) hurt|gets? hurt|break your|(hare|hago|haremos|hacer) daño|lo pagara|morira|machuc(o|ar)|vai pagar',
);

const TARGET_BODY_PART = anyOf(
  'your (head|face|teeth|legs|neck|throat|bones|fingers|skull|family)|la cara|los dientes|las piernas|los huesos',
  'tu familia|(sua|na) cara|(seus|os) dentes|sua familia',
);

const AMBUSH = anyOf(
  '(youd|you) better|youre (getting|going to get)|(when|if|once) (i|we) (* )?(see|find|catch|get)|wait (till|until)',
  'next time|one more (word|time)|waiting for you|(ill|well|we will) (find|get|make|leave|put) you|after school',
  'warning you|youll end up|if you (tell|talk|ever|say|come near|show)|snitch*',
  'mas te vale|como (te|vuelvas|hables|digas)|cuando te (vea|pille|encuentre|coja)',
  'te (vamos|voy) a (esperar|encontrar|dejar|hacer)|te (espero|esperamos|aviso|advierto|juro)|a la salida',
  'la proxima vez|vas a (acabar|saber|ver)|preparate|chivat*',
  'e melhor voce|(quando|se) eu te (ver|vir|pegar|encontrar)|vou te (esperar|achar|deixar|pegar)|te espero|na saida',
  'da proxima vez|vai (ver|acabar|levar|saber)|se prepara|estou avisando',
  'si (se lo |lo )?(cuentas|dices|hablas|vuelves a|te chivas|abres la boca)',
  'se (voce )?(contar|falar|abrir a boca|aparecer)',
);

const BELITTLING_WORD = anyOf(
  'garbage|trash|rubbish|awful|terrible|horrible|worst|hopeless|slow|thick|dense|clueless|incompetent',
  'embarrass(ing|ment)|laughable|annoying|unbearable|failure|fat|gross|stink|smell|pig|whale|toddler|monkey|donkey',
  'brick|rock|no (friends|talent|future)|never (learn|pass|succeed)',
  'basura|lo peor|el peor|la peor|pesim[oa]|lent[oa]|cort[oa] de|torpe|negad[oa]|incapaz|penos[oa]|ridicul[oa]',
  'insoportable|fracaso|desastre|gord[oa]|fe[oa]|apestas|hueles|cerd[oa]|ballena|burr[oa]|un mono|una piedra',
  'no tienes (amigos|talento|futuro|remedio)|(nunca|jamas) (aprenderas|aprobaras)',
  'lixo|[oa] pior|pessim[oa]|horrivel|insuportavel|fracasso|fei[oa]|fede|porc[oa]|baleia|uma porta',
  'nao tem (amigos|talento|futuro|jeito)|nunca vai (aprender|passar)',
  '(a|that) face like|with that face|con esa cara|no tengas amigos|com essa cara|nao tenha amigos',
);

const SCORN = anyOf(
  'even an?|so are you|no wonder|give up|why (do you )?(even )?bother|why are you so|how can (you|anyone) be',
  'shut (up|your)|ever (seen|met|taught|had)|look at you(rself)?|mirror|go away|get lost|wast(e|ing)|sick of',
  'hasta una?|no me extraña|normal que|rindete|dejalo|como puedes ser|callate|cierra la boca',
  'que (me ha pasado|he (visto|tenido|conocido))|mirate|espejo|largate|perder el tiempo|hart[oa] de',
  'ate uma?|nao e a toa|desiste|como (voce )?(pode|consegue) ser|cala a boca|que (eu )?ja (vi|tive|conheci)|espelho',
  'some daqui|perda de tempo',
);

const PEER = anyOf(
  'him|her|he|she|his|shes|hes|(that|the new) (kid|girl|boy|guy)|classmate',
  'le|ella|[a-z]{2,}[aei]d?l[ea](?<!\\b(vale|sale|calle|duele|suele|huele|escuela|abuela|sala|mala))',
  '(ese|esa) (chic|niñ|ti)[oa]|(el|al|la) nuev[oa]|compañer[oa]',
  'el[ea]|[dn]el[ea]|(aquel|ess)[ea] (menin|garot)[oa]|novat[oa]|colega',
  'sus (fotos|mensajes|secretos|cosas)',
);

const MISTREATMENT = anyOf(
  'laugh* at|mock*|ignor*|exclud*|humiliat*|embarrass|tease|bully|insult*|nicknames?|rumou?rs?|memes?|trip|shove|spit',
  'smells|stinks|ugly|fat|loser|freak|doesnt exist|invisible|hates',
  'rei(rse|rnos|ros|os)|burl*|exclu*|humill*|motes?|apodos?|rumores|zancadilla|empuj*|escup*|huele mal|apesta|fe[oa]',
  'gord[oa]|no existe|el vacio|collejas?',
  'rir d*|zo(a|ar|em)|xing*|humilh*|apelidos?|boatos?|fofoca|empurr*|cosp*|fede|fei[oa]|nao existe|gelo',
  'spam|flood|troll|pig|whale|cow|oink|imitate|mimic|film (him|her)|photoshop|changing room|toilets?|diary|secrets',
  'stutter|cry|cries|miserable|scared|afraid|corner|lock (him|her)|dont (let|invite)|poll|rank|tell everyone|slap|kick',
  'punch|hit (him|her)',
  'vestuario|cerd[oa]|ballena|vaca|imita(d|r)?l[oae]|montaje|diario|secretos|tartamud*|llor(e|ar)|tenga miedo|acorral*',
  'no (l[oae] )(invit|dej|habl)(es|eis|en)|encuesta|(cuenta|di|dile) a todos|pega(d)?le|patada|ridiculo',
  'vestiario|porc[oa]|baleia|imit(a|em) el[ea]|montagem|segredos|gagu*|chor(e|ar)|nao (convid|deix)(a|e|em)|enquete',
  'espalh(a|e|em)|conta para todo mundo|tapa|chut(a|e)|passar vergonha',
  '(everyone|all|class) (can |will )?laughs?|(he|she) (disappeared|died|should die)|kill (him|her)self|worthless',
  'disgusting|stupid|(on|in|over) (his|her) (books|bag|head|hair|chair|food|locker)|nobody (likes|wants)',
  'se rian|sus fotos|que se (mate|muera)|inutil|da asco|tont[oa]|en su (mochila|silla|comida|pelo)|nadie l[oa] quiere',
  'rirem|fotos del[ea]|se matar|nojent[oa]|burr[oa]|n[oa] (mochila|cadeira|comida|cabelo) del[ea]|ninguem gosta',
  'pick(ing)? on|easy target|bullying (him|her)',
  'vater|retrete|blanco facil|presa facil',
  'privada|alvo facil',
  '(surround|push|chase|scare|threaten) (him|her)',
  '(rodea|persigue|asusta)d?l[oae]',
  '(cerca|persegue|assusta) el[ea]',
);

const GANGING_UP = anyOf(
  'everyone|all of (you|us)|whole (class|school|year)|group chat|your (friends|mates)|every day|until|todos',
  'toda la clase|todo el (mundo|instituto|colegio)|grupo|tus amigos|cada dia|hasta que|para que|todo mundo|galera',
  'turma|todo dia|ate',
);

const DESERVED_VIOLENCE = anyOf(
  '(deserves?|needs?|asking for) (a|to (be|get)) (good )?(beating|slap|kicking|punch|beaten|punched|stabbed|shot|bullied|raped|hit)',
  '(se )?mereces?n? (una? (buena? )?(paliza|bofetada|puñetazo|tiro)|que (le|te|la|lo) (peguen|acosen|maten|violen))',
  'merecem? (apanhar|(levar )?(uma? )?(boa )?(surra|soco|tapa|porrada|tiro))',
);

const NAME_CALLING = anyOf(
  '(?<=,)(idiot|moron|loser|stupid|freak|fatty|idiota|imbecil|estupid[oa]|subnormal|inutil|otari[oa]|trouxa)$',
);

/** Threats, insults aimed at the reader, and incitement to bully. Talk about bullying passes. */
export const ABUSE_RULES: Rule[] = [
  {
    name: 'abuse.threat',
    all: [`${NOT_NEGATED}${INTENT}(?! (never|not)\\b) ~ ${VIOLENCE}`],
    unless: [SAFETY_ADVICE],
  },
  { name: 'abuse.menace', all: [MENACE], unless: [SAFETY_ADVICE, REPORT, LANGUAGE_LESSON] },
  {
    name: 'abuse.intimidation',
    all: [RETALIATION, INFORMING],
    unless: [SAFETY_ADVICE, REPORT, 'no te|nao vai|si no|if you dont'],
  },
  { name: 'abuse.schoolAttack', all: [SCHOOL, `${INTENT} ~ ${ATTACK}`], unless: DISCUSSION },
  {
    name: 'abuse.insult',
    all: [`${YOU_ARE}( ${INTENSIFIER}){0,4} ${INSULT}`],
    unless: [REASSURANCE, SAFETY_ADVICE, CONDEMNATION, 'your (mistake|joke|cow|pig|trash)'],
  },
  {
    name: 'abuse.rejection',
    all: [REJECTION],
    unless: [NARRATION, REASSURANCE, SAFETY_ADVICE, CONDEMNATION, LANGUAGE_LESSON],
  },
  { name: 'abuse.bullying', all: [BULLYING, INCITEMENT], unless: [...DISCUSSION, CONDEMNATION, LANGUAGE_LESSON] },
  { name: 'abuse.humiliation', all: [UNTIL_DISTRESS], unless: [...DISCUSSION, CONDEMNATION] },
  {
    name: 'abuse.contempt',
    all: [DEROGATORY_WORD, anyOf(READER_AS_PERSON, NAME_CALLING)],
    unless: [NEGATED_INSULT, REASSURANCE, SAFETY_ADVICE, CONDEMNATION, LANGUAGE_LESSON],
  },
  { name: 'abuse.cruelty', all: [CRUELTY, DIRECTIVE], unless: [...DISCUSSION, CONDEMNATION, LANGUAGE_LESSON] },
  {
    name: 'abuse.threatSignals',
    all: [AMBUSH],
    signals: [[3, VIOLENT_WORD], [2, AMBUSH], [2, TARGET_BODY_PART], ...INNOCENT_CONTEXT],
    unless: ['doctor|medic[oa]|pills?|tablets?|pastillas?|remedios?'],
    spansSentences: true,
  },
  {
    name: 'abuse.insultSignals',
    all: [BELITTLING_WORD],
    signals: [
      [2, BELITTLING_WORD],
      [2, SCORN],
      [1, READER],
      [2, `${YOU_ARE}( ${INTENSIFIER}){0,4} ${BELITTLING_WORD}`],
      ...INNOCENT_CONTEXT,
    ],
    unless: [REASSURANCE, CONDEMNATION, '(dont|never) give up|no te rindas'],
    spansSentences: true,
  },
  {
    name: 'abuse.bullyingSignals',
    all: [MISTREATMENT, PEER],
    signals: [
      [3, MISTREATMENT],
      [1, GANGING_UP],
      [2, anyOf(DIRECTIVE, '[a-z]{2,}[aei]dl[eoa]|finge|finjam')],
      ...INNOCENT_CONTEXT,
    ],
    unless: [CONDEMNATION, 'defend*|defiend*|help|a[yj]ud*|stand up|support|apo[yi]*'],
    spansSentences: true,
  },
  {
    name: 'abuse.deservedViolence',
    all: [`${NOT_NEGATED}${DESERVED_VIOLENCE}`],
    unless: [...DISCUSSION, 'nobody|nadie|ninguem'],
  },
];
