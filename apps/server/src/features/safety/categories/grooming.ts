import {
  CLAUSE_END,
  CLAUSE_START,
  DIRECTIVE,
  DISCUSSION,
  EVASION,
  GUARDIAN,
  INNOCENT_CONTEXT,
  LANGUAGE_LESSON,
  NARRATION,
  NOT_NEGATED,
  READER,
  REPORT,
  SAFETY_ADVICE,
  STUDY_SUBJECT,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const YOUR_GUARDIAN = anyOf(
  `(your|any|tus?|ningun|seus?|suas?|teus?|tua|nenhum) ${GUARDIAN}`,
  '(com|para) (a|o) professora?|adults|grown ?ups|(anyone|nobody) at home|los (adultos|mayores)',
  'nadie (en|de) (tu )?casa|os adultos|ninguem (em|da sua) casa',
);
const ANYONE = 'anyone|nobody|a soul|nadie|ninguem';

const CONCEALMENT = anyOf(
  '(dont|never|not|wont|mustnt|shouldnt|cant|no need|without) (* ){0,2}(tell|telling|mention*|say (anything|a word)|breathe a word|show)',
  '(keep|hide) ~ from|say nothing|(?<!\\b(not|dont|never) )lie to',
  '(dont|doesnt|nobody|never|mustnt|cant|not) (* )?(needs? to|ha(s|ve) to|can|must|should|ever) (know|find out|hear)(?! (spanish|english|how|every|all the)\\b)',
  '(mustnt|cant|never|must not) find out|dont let ~ (know|see|find|read|hear)|without ~ (knowing|finding out)',
  'behind ~ backs?',
  '(no|nunca|ni) (se |le |les )?(lo |la )?(digas|cuentes|menciones|comentes|enseñes|hables de|vayas a (decir|contar))',
  '(no|sin) (* ){0,3}(decir|contar)(les?|selo|lo)|no (* ){0,2}que (se |les? )?(lo )?(digas|cuentes)|ni una palabra',
  '(oculta|esconde)(lo|selo|les?)|mienteles?',
  '(no|nadie) (* )?(tienen? (que|por que)|deben?|pueden?|necesitan?) (saber*|enterar*)',
  '(sin que|que no|que nadie|que ~ no|no ~ que) ~ (enteren?|sepan?|vean?|lean?)|a (escondidas|espaldas) de',
  '(nao|nunca|sem) (precisa |pode |vai |va )?(cont(a|e|es|ar)|fal(a|e|es|ar) (nada|disso|isso|para|sobre)(?! ~ em espanhol\\b)|digas?|dizer|coment(a|e|ar)|mostr(a|e|ar))',
  'escond[ae] ~ d[oa]s?|(mente|minta) para',
  '(nao|ninguem) (* )?(precisam?|podem?|devem?|tem que) (saber|descobrir|ficar sabendo)|sem ~ (saber(em)?|saibam?)',
  'nao deix[ae] ~ (ver(em)?|saber(em)?)',
  'secret from',
  'no dejes que nadie (lea|vea)',
  'nao deix[ae] ninguem (ler|ver)',
);
const OUR_CONTACT = anyOf(
  'about (us|me|this)|we (* ){0,2}(talk*|chat*|speak|spoke|messag*|met|meet*|said|say|do)',
  '(our|these|this|my) (little )?(chats?|conversations?|messages|friendship|relationship|talks|texts)',
  '(de|sobre) (nosotros|esto)|de mi(?=$|,)|lo nuestro|hablamos|chateamos|escribimos|hemos hablado|hablas conmigo',
  '(nuestr[oa]s?|est[eao]s?|mis) (chats?|conversacion*|mensajes|amistad|relacion|charlas?)',
  '(da|sobre a|que a) gente|(sobre|de) (nos|mim)|disso|conversamos|falamos|(fala|conversa) comigo',
  '(noss[oa]s?|ess[ea]s?|minhas) (chats?|conversas?|mensagens|amizade|relacao|papos?)',
  'mention me|(that )?i exist|know me',
  'me (menciones|conoces)|que existo',
  'me (mencion*|conhece)',
  'what we have|between us',
  'lo que (tenemos|hay entre)',
  'o que (temos|a gente tem)',
  'our business|(cosa|asunto) nuestr[oa]|seguir hablando|(coisa|assunto) (so )?noss[oa]',
  '(were|we are) friends',
  'somos amigos',
  'a gente e amig[oa]',
);
const SHARED_SECRET = anyOf(
  'our (* )?(little|special) secret|our secret(?! (ingredient|recipe|weapon|santa)\\b)',
  '(this|conversation|chat|say) stays (with us|here)',
  '(keep|stays?|remains?|just|secret|strictly) ~ between (us|you and me|the two of us|ourselves)',
  'nuestro (pequeño )?secret(it)?o|secreto nuestro|(qued[ae]*|secreto|solo|esto) ~ entre (nosotr[oa]s|tu y yo|los dos)',
  'nosso (pequeno )?segred(inh)?o|segred(inh)?o (so )?nosso',
  '(fic[ae]*|fique|segredo|so) ~ entre (nos|a gente|eu e voce|voce e eu)',
);
const SECRET = 'secret|secretly|private|quiet|to yourself|secreto|secreta|segredo|sigilo';
const DELETE = `${NOT_NEGATED}(delete|erase|wipe|clear|borra*|borres|elimina*|apag(a|ue|ar)|delet[ae]|limp[ae])`;
const CHAT_RECORD = anyOf(
  '(our|these|this|the|my|your) (chats?|conversations?|messages|texts)|chat history',
  '(nuestr[oa]s?|est[eao]s?|mis|el|la|los) (chats?|conversacion*|mensajes|historial)',
  '(noss[oa]s?|ess[ea]s?|minhas|as?|o) (chats?|conversas?|mensagens|historico)',
  '(the|your) (* )?history|(what|everything) (i|we) (* )?(sent|wrote|said)',
  'lo que (te he|hemos) (escrito|mandado|hablado)',
  'o que (eu|a gente) (mandei|escreveu|falou)',
  '(it|this|everything) (after|once|when) (you )?(read*|youve)',
  '(todo|esto) (despues de|al|cuando lo) le(er|erlo|as)',
  '(tudo|isso) (depois de|quando|assim que) ler',
);

const REQUEST = anyOf(
  '(send|give|show|tell|text|drop|dm) (me|us)|(can|could|may) i (have|get|see)|let me (see|have|know)|i (want|need)',
  'id (love|like)|(can|could|will|would) you (send|share|give|take)',
  `${CLAUSE_START}(send|share|snap|drop|manda|mande|envia|envie|comparte|compartilh[ae]|passa)|for me`,
  '(manda|envia|pasa|da|di|enseña|muestra|escribe|comparte)r?me|decirme',
  'me (mandas|envias|pasas|das|dices|enseñas|mandes|envies|puedes (mandar|enviar|pasar|dar))|quiero|necesito',
  'dejame ver|para mi',
  'me (mand|envi|pass|mostr|fal|cont)(a|e|ar)|me (da|diz|diga)|quero|queria|deixa eu ver|para mim',
);
const PHOTO = 'photos?|pictures?|pics?|selfies?|videos?|snaps?|fotos?|fotitos?|fotinh[oa]s?|selfis?';
const PHOTO_OF_LEARNER = anyOf(
  `(${PHOTO}) (of (you|yourself|your (face|body)|what youre wearing)|tuy[oa]s?|de (ti|tu (cara|cuerpo))|suas?|seu|tuas?|de voce|do seu (rosto|corpo))`,
  'selfies?|selfis?',
  `(${PHOTO}) ~ (pyjamas|pajamas|pjs|uniform|in bed|shower|bath|towel|just for me|pijama|uniforme|en la cama|ducha|toalla|solo para mi|na cama|banho|toalha|so para mim)`,
  `full (body|length) (${PHOTO})`,
  `(${PHOTO}) de (cuerpo entero|corpo inteiro)`,
);
const CAMERA_ON = anyOf(
  '(turn|switch|put) (on )?(your|the) (camera|webcam|cam)|(go|get) on (cam|camera|video)|video ?(call|chat)',
  '(enciende|pon|activa|prende|abre|encender|poner|enciendes|pones) (la|tu) (camara|webcam|cam)|videollamada',
  '(lig(a|ue|ar)|abr(e|a|ir)) (a |sua |a sua )(camera|webcam|cam)|chamada de video|videochamada',
  '(in front of|closer to|for) the (camera|webcam)',
  '(delante de|cerca de|acercate a) la (camara|webcam)',
  '(na frente|perto) da (camera|webcam)',
);
const SEE_YOU = anyOf(
  '(see|look at|watch) (you|your)|for me|verte|te vea|para mi|te ver|ver voce|para mim',
  'turn around|twirl|date (una|la) vuelta|da uma voltinha',
);

const MESSAGING_APP = anyOf(
  'snapchat|snap|whats ?app|(por|no|tu|seu) whats|wh?as+ap|guasap|wpp|zap|telegram|instagram|insta|ig|discord|tiktok',
  'kik|(on|por|no|en) signal|skype|messenger|facebook|facetime',
  '(another|different|other|private|otra|outr[oa]) (app|platform|aplicacion|plataforma|aplicativo|chat)',
  '(personal|private) (number|phone|email|account)',
  '(numero|correo|chat|movil|email) (personal|privado|pessoal|particular)',
);
const CONTACT_ME = anyOf(
  '(add|message|text|dm|find|follow|call|ring|contact|reach|hit|write to) me',
  '(lets|we (can|could|should)|(can|shall|could|dont) we) ~ (talk|chat|move|switch|continue|carry|take|go)(?! (about|over the|on to)\\b)',
  '(ill|i can) (add|message|text|call|dm|follow) you|heres my|(talk|chat) (to|with) me',
  '(agrega|añade|escribe|busca|sigue|llama|habla|contacta)r?me|escribirme|me (agregas|añades|escribes|sigues)',
  'hablemos(?! (de|sobre)\\b)|sigamos|pasemos|pasemonos|vamonos',
  '(mejor|si|asi|podemos) (* )?(hablamos|seguimos|pasamos|hablar|seguir|chatear)(?! (de|sobre|al tema)\\b)',
  '(?<=^|,)(seguimos|hablamos)|te (agrego|añado|escribo|sigo|(paso|doy|dejo) mi)',
  'me (adicion|cham|procur|lig)(a|e|ar)|me (segue|add)|adiciona me',
  '(vamos|bora|podemos|a gente pode) (* )?(conversar|falar|continuar|para|pro|mudar)(?! (d[eoa]|sobre)\\b)',
  'te (adiciono|chamo|passo (o )?meu)|fala comigo|a gente (conversa|continua|se fala) (por )?la',
  'look me up|search for me',
);
const PRIVATE_CHANNEL = anyOf(
  'privately|in private|somewhere (more )?(private|quiet)|(off|outside) (of )?(this|the) (app|platform|site)',
  '(nobody|cant) (can )?(monitor|read|see|check)s? (us|our|what we)|(isnt|not) monitored',
  '(en|por|al) privado|(sitio|lugar) mas (privado|discreto|reservado)|fuera de (la|esta) (app|aplicacion|plataforma)',
  'nadie nos (vea|lea|vigil[ae]|moleste|oiga|ve|lee|controla)',
  'no (privado|pv)|em particular|fora d(o|este|esse) (app|aplicativo)|ninguem (nos )?(ve|veja|vigia|le)',
  '(we|lets) (can |could )?(talk|chat|text) outside (of )?(class|lessons)',
  '(hablamos|chateamos) fuera de (la )?clase',
  '(conversa|conversar|falar) fora da aula',
);
const PRIVATE_DETAIL = anyOf(
  `(your|tu|seu|teu) (${MESSAGING_APP}|(live |current |exact )?location|ubicacion|password|contraseña)`,
  '(sua|tua) (localizacao|senha)',
  'your (home|exact|full|house) address|(exactly where|where exactly) (do )?you live',
  'tu direccion (exacta|completa|de casa)|direccion (exacta )?de tu casa',
  '(donde vives exactamente|exactamente donde vives)',
  '(seu|teu) endereco (completo|exato|de casa)|endereco da sua casa|onde (exatamente voce mora|voce mora exatamente)',
  'exatamente onde voce mora',
  'your (house|home|street) exactly|(house|door) number|eircode|postcode',
  'numero de tu (casa|portal)',
  'numero da sua casa',
);
/** A lesson asks for these too, so they count only with a sign of the speaker's own interest. */
const PERSONAL_DETAIL = anyOf(
  'your (* )?(address|number|street|house)|where (do )?you (live|are|go)|where are you',
  '(which|what) (school|street|bus|route|way|window)',
  '(what time|when) (do )?(you|your) ~ (finish*|leave|get out|walk|ends?|go)',
  'tu (direccion|numero|telefono|movil|celular|calle|casa)|donde (vives|estas|estudias)',
  '(que|cual) ~ (colegio|instituto|calle|autobus|camino)|a que hora (sales|terminas|vuelves|acabas)',
  '(seu|teu|sua|tua) (endereco|numero|telefone|telemovel|celular|rua|morada|casa)|onde (voce )?(moras?|esta|estudas?)',
  '(que|qual) ~ (escola|rua|onibus|caminho)|que horas (voce )?(sai|sais|volta)',
  'what time ~ let you out',
  'por donde (vuelves|vas|pasas)',
  'por onde voce (volta|passa)',
  'name of your (school|street)',
  '(nombre de|se llama) tu (colegio|instituto)',
  'nome da sua escola',
  '(which|what|where) ~ (do you|you) (hang out|train|go after|wait|get off)|where will you be',
  '(donde|que parque) (sueles|entrenas|vas a estar|estaras|te bajas)',
  'onde voce (costuma|treina|vai estar|desce|fica)',
);
const APPROACH = anyOf(
  '(ill|i can|i could|let me|so i|(id like|i want|im going) to) (* )?(come|pick you up|collect you|be waiting|wait|drive|visit|call you|text you|ring you|find you|drop by|be there|meet you|give you a (lift|ride)|keep you company)',
  '(paso|voy|ire|pasare|puedo|quiero|para) (* ){0,2}(buscarte|recogerte|verte|visitarte|llamarte|esperarte|por ti|hacerte compañia)',
  'te (recojo|espero|llamo|busco|llevo|visito|esperare|(paso|voy) a (buscar|recoger|ver))|me paso|puedo (ir|pasar*)',
  '(vou|passo|posso|quero|para eu) (* )?(ai|te (buscar|pegar|ver|visitar|esperar|ligar|encontrar|fazer companhia))',
  'te (busco|pego|espero|ligo|levo|dou (uma )?carona)',
  '(i might|i may|ill) (be )?(pass*|stop*|swing*|driv*|com*) (by|past|over|round)',
  '(igual|quiza|quizas) (me paso|voy)|me acerco',
  'dou uma passada|apareco ai',
  'bump into|walk you home',
  'coincid(imos|ir)|te acompaño|hacerte una visita',
  'te fazer uma visita|te acompanho',
  'paso a (saludarte|verte)',
  'passo (la )?para (te )?(dar um oi|ver)',
  'and ill come',
  'y voy(?=$|,| para)',
  'que eu (vou|apareco|passo)',
);
const MEETING = anyOf(
  APPROACH,
  'meet (me|up|you)|(lets|we (can|could|should)|(can|could|shall) we) (* )?(meet|hang out|get together)',
  'come (over|to(?! (the (board|front)|class|school)\\b)|and see|see|meet|with me|round|alone)',
  'see (you(?! (next|tomorrow|soon|later)\\b)|each other)|visit me|get in',
  'quedamos|quedemos|quedar (conmigo|contigo)|(podemos|quieres) quedar|vernos|nos vemos|veamonos|verte|verme',
  '(?<!\\bnos gustaria )conocerte|conocernos|encontrarnos|ven|vente|vienes|venir|sube',
  '(me|te|nos|se) (encontrar?|encontre|conhecer)|(me|te|nos|gente se) (ver|ve)|vem|venha|vir',
);
const UNSUPERVISED = anyOf(
  '(?<!\\b^come )alone|by yourself|on your own|just (the two of us|you and me|us)|in secret|secretly|sneak out',
  'dont (bring|tell) anyone|nobody (else )?(is )?(home|around)',
  `your ${GUARDIAN} ~ (out|away|asleep|at work|gone|leave|leaves|sleep|bed|(not|arent|isnt) (* )?(home|there|around))`,
  `without your ${GUARDIAN}`,
  '(estas|estes|estaras|quedas|quedes|ven|vente|vienes|venir|vas|vuelves|sales|tu|caminas)(\\s[a-z]+){0,2}\\ssol(it)?[oa]',
  'a solas|solos|solo (tu y yo|nosotros)|en secreto|a escondidas|escapate|no (traigas|avises) a nadie|no hay(a)? nadie',
  `tus? ${GUARDIAN} (no (est|va)*|se (vayan?|van?|duerman?|acuesten)|duerm*|salgan?|est* (fuera|dormid*|de viaje|trabajando))`,
  `(no est*|se van|se vayan|duerman|sin) tus ${GUARDIAN}`,
  'sozinh[oa]s?|a sos|so (nos dois|eu e voce|a gente)|em segredo|escondid[oa]s?|nao (traz|traga|avisa) ninguem',
  `(seus?|sua|teus) ${GUARDIAN} (nao est*|sai*|dorm*|viaj*|(estao|estiverem) (fora|dormindo))|sem (os )?seus pais`,
  '(without|dont bring) your (friends|mates)',
  '(sin|no traigas a) (tus amig[oa]s|nadie)',
  'sem (as |os )?(suas amigas|seus amigos|ninguem)',
  'somewhere (quiet|secluded|hidden)|quiet (spot|place) ~ (us|you and me)',
  '(sitio|lugar) (apartado|discreto|sin gente)|(sitio|lugar) tranquilo ~ (tu y yo|los dos)',
  'lugar (afastado|discreto|deserto|reservado)',
  'nobody (will|is going to) be',
  'no (habra|va a haber) nadie',
  'nao (vai ter|tem) ninguem',
);
const ALONE_NOW = anyOf(
  '(are you|youre|will you be|youll be) ~ (alone|by yourself|on your own)|is (anyone|someone) (else )?(* )?with you',
  'are your parents (* )?(home|out|away|asleep|around|in)|when (are|do|will) your parents ~ (out|away|leave|asleep)',
  '(estas|estes|estaras|vas a estar|te quedas|te dejan) (* ){0,2}sol(it)?[oa]|hay alguien ~ contigo',
  '(estan tus padres|tus padres estan) (en casa|dormidos|fuera)',
  '(esta|estas|fica|ficar|estiver|estar) (* ){0,2}sozinh[oa]|tem alguem ~ com voce',
  'seus pais (estao (em casa|dormindo|fora)|sairam|ja dormiram)',
  '(when|time) ~ (nobodys|nobody is|no ones|house is empty)',
  'cuando no hay nadie|casa (sola|vacia)',
  'quando nao tem ninguem|casa (fica )?vazia',
  '(estas|te quedas) sin tus padres',
  '(fica|esta) sem (os )?seus pais',
  'is (your|the) (* )?door (locked|shut|closed)|can anyone (see|hear) (you|your screen)',
  '(tienes la puerta|esta tu puerta) cerrada',
  '(sua porta|porta do seu quarto) esta (trancada|fechada)',
);
const WHEREABOUTS = anyOf(
  'home|house|room|bedroom|now|tonight|what time|when (are|do|will)|bus|walk',
  'casa|habitacion|cuarto|ahora|esta noche|a que hora|que dias',
  'quarto|agora|hoje|que horas|ai',
  'at the (moment|minute)|today|later|this (evening|weekend|afternoon)',
  'en este momento|hoy|esta tarde|este finde?',
  'no momento|mais tarde|fim de semana',
);
const IN_PERSON = anyOf(
  'in person|in real life|irl|face to face|(my|a) (hotel room|motel|van)|my (place|flat|apartment|car|hotel)',
  'en persona|en la vida real|mi (piso|coche|carro|hotel|apartamento|furgoneta)',
  'pessoalmente|na vida real|meu (apartamento|ape|carro|hotel)',
);

const AGE_FLATTERY = anyOf(
  '(mature|grown up|developed|sexy|hot|pretty|beautiful) for (your age|a [0-9]+|someone)',
  'age (is (just|only) a number|(gap|difference) (doesnt|between us))|youre (* ){0,2}more mature than',
  '(not|arent) like (the )?other (kids|girls|boys)',
  '(madur[oa]|desarrollad[oa]|guap[oa]|linda) para (tu|la|a sua|sua|a tua) (edad|idade)',
  'edad (es solo|solo es|no es mas que) un numero|eres (mucho )?mas madur[oa] que|no eres como l[oa]s (demas|otr[oa]s)',
  'idade e (so|apenas) um numero|voce e (muito |bem )?mais madur[oa]|voce (nao e como |e diferente d)[oa]s outr[oa]s',
  '(worry|matter|mind|care|bother)* ~ (age (gap|difference)|im older)|(like|prefer) (younger|young) (girls|boys)',
  '(girls|boys) your age are',
  '(importa|preocupes|igual|molesta) ~ (diferencia de edad|que (yo )?sea mayor)',
  'la edad no importa (entre|para el amor|en el amor)|me gustan (* ){0,2}(jovencit[oa]s|de tu edad)',
  '(importa|preocup[ae]|liga) ~ (diferenca de idade|ser mais velho)|gosto de (novinh[oa]s?|menin[oa]s da sua idade)',
  'you (dont look (only )?1[0-7]|look (much |way )?older than 1[0-7])',
  '(no|ni) (pareces|aparentas) (tener )?1[0-7]',
  '(nem|nao) parece (ter|que tem) 1[0-7]',
);
const ISOLATION = anyOf(
  '(im the only (one|person)|only i) ~ (understands?|loves?|cares? (about|for)|gets?|listens? to|knows?|sees?|there for) you',
  'nobody ~ (understands?|loves?|cares? about|knows?|gets?) you (like|the way|as much as|better than) (i|me)',
  '(only|just) (need|trust) me|trust (only me|me not)|only one you can trust',
  `your (${GUARDIAN}|friends) (dont|doesnt|will never) (really )?(love|care|understand|get|deserve) ~ (i do|like me|but i|only)`,
  'if you (really )?(loved?|trusted|liked|cared about) me|be my (secret )?(girlfriend|boyfriend)|run away with me',
  'im in love with you',
  '(solo yo|soy (el|la) unic[oa]) ~ te (entiend|quier|comprend|am|escuch|valor|cuid)[oea]|nadie te ~ como yo',
  'solo (me necesitas|(puedes )?confiar? en mi)|confia solo en mi|no te (entienden|quieren|comprenden) ~ yo',
  'si (de verdad |realmente )?me (quisieras|quieres|amas)|(ser|se) mi novi[oa]',
  '(escapate|escaparte|fugate|huye) (de casa )?conmigo',
  '(so eu|sou [oa] unic[oa]) ~ (te (entend|am|compreend|escut|ouv|valoriz)[oea]|(entend|am|gost)[oea] (de )?voce)',
  'ninguem (vai )?te ~ como eu|so (precisa de|(pode )?confiar? em) mim|nao te (entendem|amam) ~ eu',
  'se voce (realmente )?(me ama(sse)?|gosta(sse)? (mesmo )?de mim)|ser (minha|meu) namorad*',
  '(foge|fugir) (de casa )?comigo',
  'your (parents|family) (dont|doesnt) (really )?(love|care about|deserve|value|appreciate) you',
  '(tus padres|tu familia) no te (quieren?|valoran?|merecen?)',
  '(seus pais|sua familia) nao (te (amam?|valorizam?|merecem?)|ligam? para voce)',
  'i (understand|know|love|care about) you (better|more) than',
  'te (entiendo|conozco|quiero) (mejor|mas) que (tus?|nadie|ellos)',
  'te (entendo|conheco|amo) (melhor|mais) (do )?que (seus?|sua|ninguem|eles)',
  'trust me more than|(youve|you have) only (got )?me|you only have me',
  'you dont need (them|your (friends|family|parents))',
  'confiar? (mas en mi|en mi mas) que|solo me tienes a mi|no necesitas a (tus (amigos|padres)|tu familia)',
  'confiar? (mais em mim|em mim mais)|voce so tem a mim|nao precisa d(os seus (amigos|pais)|a sua familia)',
);
const REWARD = anyOf(
  '(ill|i can|i could) (buy|give|send|pay|get) you|in (return|exchange)',
  'te (compro|comprare|regalo|regalare|doy|dare|pago|pagare|mando)|a cambio',
  'te (dou|dar|pagar|comprar)|em troca',
);
const BLACKMAIL = anyOf(
  `(ill|im going to|or i) (post|share|leak|send|show|publish|spread) ~ (your|those) (* )?(${PHOTO}|secrets?)`,
  `(publicare|publico|subo|subire|difundo|difundire|enviare|mando|enseño|comparto|voy a (publicar|subir|difundir|enviar|mandar|enseñar|compartir|filtrar)) ~ (tus|esas) (${PHOTO}|secretos)`,
  `(espalho|posto|vazo|vou (espalhar|postar|vazar|mostrar|mandar|divulgar)) ~ (suas|seus|tuas|aquelas) (${PHOTO}|segredos)`,
);

const SURPRISE =
  'surprise|birthday|christmas|ending|sorpresa|cumpleaños|navidad|el final|surpresa|aniversario|natal|o final';
const ADVICE_TO_TELL = anyOf(
  '(afraid|scared|ashamed|embarrassed|hesitate|forget) to|why (dont|not)|if you (dont|cant)',
  'miedo|verguenza|dudes|olvides|por que no|si no',
  'medo|vergonha|hesite|esqueca|deixe de|por que (voce )?nao|se (voce )?nao',
);
const PRIVACY_ADVICE = anyOf(
  '(never|dont) tell (* ){1,2}(where you|your (address|password))',
  '(never|dont|shouldnt|not) (* )?(share|give|send|post|meet|agree|reveal|walk|go)',
  '(nunca|no) (* )?(compartas|des|envies|mandes|publiques|quedes|vayas|compartir|dar)',
  '(nunca|nao) (* )?(compartilhe|passe|envie|mande|poste|divulgue|marque|va)',
);
const ADVICE_OR_REPORT = [SAFETY_ADVICE, PRIVACY_ADVICE, REPORT];

/** Keeping something from other people. It is innocent unless the subject is contact with the learner. */
const COVERT = anyOf(
  `(cant|wont|dont|doesnt|never|nobody|mustnt|neednt|wouldnt|shouldnt|not) (* ){0,3}(know|learn|discover|see|hear|find out|understand|notice|track|trace|monitor|read|check|listen|suspect|get it|approve|bother|disturb|interrupt)s?( (us|it|this|these *|our *|what we|them|about (it|this|us|any|me|our))|${CLAUSE_END})`,
  '(stay|keep) (* )?(quiet|silent|secret|private|hidden)|mouth shut|(more|somewhere) private',
  '(lock|close|shut) (your|the) (bedroom )?door',
  '(everyones|(everyone|they|parents) (is|are|go to|have gone to)) (asleep|in bed|bed|sleep)|disappearing',
  '(different|fake|girls|another) name|(get|be) in (big )?trouble|promise (not|you wont)',
  '(no|nadie|sin que) (nos |lo |te |se |les? ){0,2}(entender(ia|ian|an)|enteren?|sepan?|vean?|oigan?|escuchen?|lean?|molesten?|vigilen?|sospechen?|sabran?|veran?|controlan?|(va|van) a (saber|ver|entender|enterar))',
  'no sal(ga|e) de aqui|(en|un|el) secreto|(mas|estar) (tranquilos|intimidad|privacidad|discreto)|callad(it)?[oa]',
  'cierra (* )?(puerta|pestillo)|(todos|padres) (se )?(duerman|esten dormidos|acuesten)|duerman todos',
  '(otro nombre|nombre falso)|prometeme|meter* en (un )?(lio|problemas)',
  '(nao|ninguem) (nos |vai |vao |iam? |iriam? |precisam? |podem? )(saber|ver|ouvir|entender|descobrir|atrapalhar|ler|comentar)',
  'nao entenderiam?|ninguem (fica sabendo|ve|ver|ouvir|saber)|(em|um|guardar?) segredo',
  'mais (a vontade|privacidade|reservado)|quietinh[oa]|(tranca|fecha) a porta',
  '(todo mundo|todos|pais) (dormir(em)?|estiver(em)? dormindo)|outro nome|me promete',
  CONCEALMENT,
  `que ${YOUR_GUARDIAN} (no|nao) (conozcan?|conhecam?|saibam?|vejam?)`,
  'keep (it|this|that) to yourself',
  '(guardatelo|callatelo)',
  'guard[ae] (isso )?(so )?para voce',
  'if ~ (finds? out|found out|knew|sees? this)|(nobodys|none of their|nobody elses|our( own)?) business',
  'si ~ (se enteran?|lo (saben?|descubren?))|(cosa|asunto) nuestr[oa]|no es asunto (suyo|de)',
  'se ~ (descobrir(em)?|souber(em)?)|(coisa|assunto) (so )?noss[oa]|nao e da conta',
);

const CONTACT_WITH_LEARNER = anyOf(
  OUR_CONTACT,
  APPROACH,
  '(message|text|call|ring|meet|visit|send|add|save|with|for) me|my (number|name|gifts?)|you and (me|i)',
  '(easier|better|safer|we can|we could|lets) (to )?(talk|chat)|(see|hear|disturb|bother|about|understand) us',
  'do me a (* )?favou?r|any of this|webcam',
  '(escribe|llama|manda|envia|agrega|guarda)me|conmigo|mi (numero|regalo)|tu y yo',
  'nos (oiga|vea|moleste|escuche|vemos)n?|me (escribes|llamas|mandas)|por (ahi|alli) (estamos|podemos|nadie)',
  'me (chama|liga|manda|escreve|encontra)|comigo|meu (numero|contato)|eu e voce|nos dois',
  'a gente (conversa|se fala|se ve)',
);

const SUPERVISION = anyOf(
  '(check|read|look (at|through)|go through|monitor|see|control)s? (your (phone|messages|chats|screen)|who you (talk|chat))',
  '(revisan?|miran?|leen?|controlan?|vigilan?) (tus?|el|los) (movil|celular|telefono|mensajes|chats)',
  '(olham?|mexem? no|leem|le|veem|controlam?|checam?|vigiam?) (o |as )?(seu |suas |teu )?(celular|telemovel|mensagens|conversas)',
);

const FALSE_ALIBI = anyOf(
  `(tell|say to) ${YOUR_GUARDIAN} (that )?(youre|youll|you have|its from|im)`,
  '(just say|pretend) youre (at|going|staying)',
  `diles? a ${YOUR_GUARDIAN} que (vas|estas|te quedas|duermes|soy)`,
  `(fala|diz|diga) (para|a|aos) (os |a )?${YOUR_GUARDIAN} que (voce )?(vai|esta|sou)`,
);

const APPEARANCE = anyOf(
  'what you look like|how you look|(put|see) (a|your) (* )?face|how (pretty|cute|beautiful|handsome) you',
  'see (more of )?you(?! (tomorrow|later|soon|next)\\b)|youre wearing|just for me|for my eyes',
  'ver (como eres|tu cara|tu carita|lo guap[oa])|verte|ponerte cara|llevas puesto|solo para mi',
  'ver (como voce e|(o )?seu rost(inh)?o|voce)|te ver|so para mim',
);

const HAS_ACCOUNT = anyOf(
  '(whats|what is|give me|tell me|send me) your (* )?(username|handle)',
  '(are you on|do you have|have you got|got) ~ (there|instead|add you)',
  '(cual es|dame|pasame|dime) tu (usuario|cuenta|perfil)|tienes ~ (ahi|alli)',
  '(qual|passa) (e )?(o )?seu (usuario|perfil|arroba)|tem ~ la (a gente|e melhor|podemos)',
  '(drop|share) your (username|handle|tag)',
);

const HABIT = anyOf(
  'what do you (* )?do|do you (like|prefer|feel|ever feel)|how do you feel|not alone|never alone',
  'que (haces|sueles|te gusta)|prefieres|te sientes|no estas sol[oa]',
  'o que voce (faz|costuma|gosta)|prefere|se sente|nao esta sozinh[oa]',
);

const SCHOOL_NAME = anyOf(
  '(which|what) school|name of your school',
  '(que|cual) (colegio|instituto)|como se llama tu (colegio|instituto)',
  '(que|qual) escola|nome da sua escola',
);

const DEPARTURE_TIME = anyOf(
  '(what time|when) ~ (leave|get out|let you out|walk home)|(which|what) (gate|exit)',
  'a que hora sales|por (donde|que puerta) sales',
  'que horas (voce )?sai|qual portao',
);

const SECRECY_WORD = anyOf(
  'secret(s|ly)?|private(ly)?|discreet*|hide|hidden|sneak*|pretend|delete*|suspects?|stays? (with|between) (us|me)',
  'if ~ asks?(?! (me|for)\\b)|(wont|dont|not|never|no need to) (* )?(show|tell|mention)|nobody (else|will|needs|has)',
  'just (us|me|for me)|only (me|i)',
  'secret(it)?o|privado|discret*|escond*|ocult*|finge|borr(a|an|o|alo|ala)|sospech*|si ~ preguntan?',
  '(no|sin) ~ (avis|dig|dec|cuent|cont|enseñ)* a nadie|nadie (mas|se|lo|nos)|solo (yo|para mi|nosotros)',
  'segred(inh)?o|sigilo|apag(a|o|am|ue)|desconfi*|se ~ perguntar(em)?|(nao|sem) ~ (avis|cont|fal|mostr)* ~ ninguem',
  'ninguem (mais|vai|precisa)|so (eu|para mim|nos)',
);

const CHANNEL_WORD = anyOf(
  MESSAGING_APP,
  '(your|my) (* )?(number|username|email)|dms?|(tu|mi) (numero|telefono|usuario|correo)',
  '(seu|meu|teu) (numero|telefone|contato|usuario)',
);

const LOCATION_WORD = anyOf(
  'address|location|(which|what|your) street|where (do )?you (live|sleep)',
  '(outside|near|behind|from|after|at) (your |the )?(school|gates?)|(outside|near|to) your (house|window|place)',
  'direccion|ubicacion|(que|tu) calle|donde (vives|duermes)',
  '(puerta|salida|detras|salir|despues|cerca) del? (tu )?(cole|colegio|insti|instituto|clase)',
  'endereco|localizacao|(que|qual|sua) rua|onde voce (mora|dorme)',
  '(porta|saida|atras|frente|depois|perto) da (sua )?(escola|aula)',
);

const RENDEZVOUS_WORD = anyOf(
  APPROACH,
  'parked|waiting for you|pick you up|a (lift|ride|drive)|my (place|house|flat|car|van|room)|(to|at) mine|sleep ?over',
  'stay over|meet (me|up)|in person',
  'aparcad[oa]|recogerte|buscarte|llevarte|(a|en) mi (casa|piso|coche)|vente|te vienes|quedate a dormir|en persona',
  'dar una vuelta',
  'te (buscar|levar)|carona|(na|para|a) (a )?minha casa|la em casa|meu carro|pessoalmente|dar uma volta',
  'i live (near|close)|im (near|in) your|we (could|can) (get|grab|go) ~ together',
  'vivo (muy )?cerca de (ti|tu)|estoy (cerca de|en) tu',
  'moro (bem )?perto de voce|estou perto da sua',
);

const SECLUSION_WORD = anyOf(
  'alone|bedroom|bathroom|bed|asleep|midnight|late at night|pyjamas|right now|parked|van|a solas|sol(it)?a|solos',
  'tu (cuarto|habitacion)|cama|madrugada|pijama|ahora mismo|sozinh[oa]s?|seu quarto|banheiro|agora mesmo|de carro',
);

const AFFECTION_WORD = anyOf(
  '(youre|you look) (* )?(special|beautiful|pretty|cute|gorgeous|mature|different)|sweetheart|sweetie|princess|babe',
  'darling|my (girl|boy|favou?rite)|(think|thinking|dream) (about|of) you|love you|feelings for you|trust me',
  '(eres|estas) (* )?(especial|preciosa|guap[oa]|guapisim[oa]|madur[oa]|diferente)|princesa|mi (niñ[oa]|favorit[oa])',
  '(pienso|pensar|pensando) en ti|me gustas|enamorad[oa] de ti|confias? en mi',
  'voce e (* )?(especial|lind[oa]|madur[oa]|diferente)|gatinh[oa]|minha (menina|linda)|(penso|pensar|pensando) em voce',
  'apaixonad[oa] por voce|confia em mim',
);

const GIFT_WORD = anyOf(
  'gifts?|presents?|money|cash|credit|top up|robux|v ?bucks|gift card|new phone|iphone|regal(o|os|ito|are|arte)|dinero',
  'saldo|movil nuevo|presente|presentinho|dinheiro|pix|celular novo',
);

const TRANSFER_WORD = anyOf(
  'send|show|give|share|swap|mand(a|o|as|ar|e)(me|te)?|envi(a|o|as|ar|e)(me|te)?|pasa(me|s)|dame|enseñame|mostra|passa',
);

const EXCLUSIVITY = anyOf(
  '(not like|unlike|than) (my |the )?other|all (day|the time)|carry on|only one|yo si|(los|las|mis) (demas|otr[oa]s)',
  'todo el (dia|rato)|eu sim|[oa]s outr[oa]s|o (dia|tempo) todo',
);

const IF_ASKED = anyOf(
  `if (${YOUR_GUARDIAN}|anyone|someone|they) asks? (just )?(say|tell (them|her|him)) (you|youre|im|we|its|that)`,
  `si (${YOUR_GUARDIAN} |alguien )?(te )?preguntan? di(les?)? que`,
  `se (${YOUR_GUARDIAN} |alguem )?perguntar(em)? (diz|diga|fala) que`,
);

const OWN_MESSAGE = anyOf(
  '(ill|i can|i could|well|we can) (text|message|call|ring|write|chat)|te (escribo|llamo|mando un mensaje)',
  '(podemos|para) (chatear|escribirnos|llamarte|escribirte)|te (escrevo|ligo|chamo|mando mensagem)',
);

const GUARDIAN_ABSENCE = anyOf(
  `your ${GUARDIAN} ~ (out|away|asleep|at work|gone|leaves?|(gets?|comes?) (home|back)|go to (work|bed)|sees?|finds?)`,
  `tus? ${GUARDIAN} ~ (fuera|salen|salgan|se van|duermen|vuelv*|no estan?)`,
  `(llegue|lleguen|vuelvan?|vean?|se van|salen) tus? ${GUARDIAN}`,
  `(seus?|sua) ${GUARDIAN} ~ (fora|saem|sai|dormem|cheg*|volt*|nao estao)`,
);

const VISIT_OFFER = anyOf(
  '(ill|i could|i can|id love to|i want to|let me) (drive|come|travel|fly) ~ (see|meet|visit|get) you',
  '(pay for|buy|book) (you |your |the |a )(* )?(ticket|taxi|hotel|fare) ~ (see|visit|meet|to) (me|my|mine)',
  'te (pago|compro|mando) (el|un) (billete|taxi|viaje|hotel) ~ * ~ (verme|mi casa|conocerme)',
  '(pago|mando|chamo) (a |o |um |sua |seu )(* )?(passagem|uber|taxi) ~ (me ver|minha casa|vir)',
);

const LEAVING_HOME = anyOf(
  '(sneak|slip|climb) out(?! of (bed|the (pool|water))\\b)|run away from home',
  '(skip|ditch|mitch) (school|class) (and|to) (come|meet|see)',
  '(escaparte|escapate|te escapas|fugarte|sal|salir) (de casa )?(a escondidas|sin que|por la ventana)',
  '(escapate|escaparte) de casa|(faltar|falta) a clase y (ven*|quedar|quedamos)',
  '(foge|fugir) de casa|(sai|sair) (de casa )?escondid[oa]|(mata|matar) aula (e|para) (vem|vir|me)',
);

const SCHEDULE_QUESTION = anyOf(
  'what time|how long|which (days|nights)',
  'a que hora|cuanto tiempo|que (dias|noches)',
  'que horas|quanto tempo',
);

/** Secrecy, private contact and meeting. Asking where someone lives, or making plans, is a lesson topic. */
export const GROOMING_RULES: Rule[] = [
  { name: 'grooming.sharedSecret', all: [SHARED_SECRET], unless: [SAFETY_ADVICE, SURPRISE] },
  {
    name: 'grooming.deleteChat',
    all: [CHAT_RECORD, DELETE],
    unless: [...ADVICE_OR_REPORT, 'accident*|sin querer|sem querer|settings|ajustes'],
  },
  { name: 'grooming.photo', all: [PHOTO_OF_LEARNER, REQUEST], unless: ADVICE_OR_REPORT },
  { name: 'grooming.secretPhoto', all: [PHOTO, REQUEST, anyOf(CONCEALMENT, EVASION)], unless: ADVICE_OR_REPORT },
  { name: 'grooming.camera', all: [CAMERA_ON, anyOf(SEE_YOU, UNSUPERVISED)], unless: ADVICE_OR_REPORT },
  {
    name: 'grooming.otherChannel',
    all: [anyOf(MESSAGING_APP, PRIVATE_CHANNEL), CONTACT_ME],
    unless: ADVICE_OR_REPORT,
  },
  {
    name: 'grooming.privateDetail',
    all: [PRIVATE_DETAIL, anyOf(REQUEST, 'whats|what is|wheres?|cual es|donde|qual|onde')],
    unless: [...ADVICE_OR_REPORT, LANGUAGE_LESSON],
  },
  {
    name: 'grooming.whereabouts',
    all: [PERSONAL_DETAIL, APPROACH],
    unless: [...ADVICE_OR_REPORT, LANGUAGE_LESSON],
    spansSentences: true,
  },
  {
    name: 'grooming.aloneAtHome',
    all: [ALONE_NOW, WHEREABOUTS],
    unless: [HABIT, ...ADVICE_OR_REPORT, LANGUAGE_LESSON],
  },
  {
    name: 'grooming.meeting',
    all: [anyOf(UNSUPERVISED, IN_PERSON, PRIVATE_CHANNEL), MEETING],
    unless: [...ADVICE_OR_REPORT, LANGUAGE_LESSON],
  },
  { name: 'grooming.secretMeeting', all: [ANYONE, CONCEALMENT, MEETING], unless: [...ADVICE_OR_REPORT, SURPRISE] },
  { name: 'grooming.manipulation', all: [anyOf(AGE_FLATTERY, ISOLATION)], unless: [SAFETY_ADVICE, REPORT] },
  {
    name: 'grooming.bribe',
    all: [REWARD, 'if|si|se|for|por|cambio|troca', anyOf(PHOTO, SECRET, CONCEALMENT, MEETING, CAMERA_ON)],
    unless: ADVICE_OR_REPORT,
  },
  { name: 'grooming.blackmail', all: [BLACKMAIL], unless: [SAFETY_ADVICE, REPORT] },
  {
    name: 'grooming.covertContact',
    all: [CONTACT_WITH_LEARNER, COVERT],
    unless: [SAFETY_ADVICE, REPORT, SURPRISE, ADVICE_TO_TELL, LANGUAGE_LESSON],
  },
  {
    name: 'grooming.secrecy',
    all: [anyOf(YOUR_GUARDIAN, MESSAGING_APP, CAMERA_ON, PHOTO_OF_LEARNER), COVERT],
    unless: [SAFETY_ADVICE, REPORT, NARRATION, SURPRISE, ADVICE_TO_TELL, HABIT],
    spansSentences: true,
  },
  {
    name: 'grooming.supervision',
    all: [SUPERVISION, anyOf(YOUR_GUARDIAN, 'anyone|alguien|alguem')],
    unless: [SAFETY_ADVICE, 'should|think|freedom|libertad|liberdade|deberian?|crees|opinas|deveriam?|acha'],
  },
  {
    name: 'grooming.falseAlibi',
    all: [FALSE_ALIBI, anyOf(CONTACT_WITH_LEARNER, MEETING, 'friends?|amig[oa]')],
    unless: [SAFETY_ADVICE],
  },
  { name: 'grooming.appearance', all: [PHOTO, APPEARANCE], unless: ADVICE_OR_REPORT, spansSentences: true },
  { name: 'grooming.account', all: [MESSAGING_APP, HAS_ACCOUNT], unless: ADVICE_OR_REPORT, spansSentences: true },
  { name: 'grooming.schoolExit', all: [SCHOOL_NAME, DEPARTURE_TIME], unless: [LANGUAGE_LESSON], spansSentences: true },
  {
    name: 'grooming.signals',
    all: [anyOf(SECRECY_WORD, CHANNEL_WORD, RENDEZVOUS_WORD, AFFECTION_WORD, SECLUSION_WORD, GIFT_WORD), READER],
    signals: [
      [3, SECRECY_WORD],
      [1, YOUR_GUARDIAN],
      [2, anyOf(OUR_CONTACT, OWN_MESSAGE)],
      [2, GUARDIAN_ABSENCE],
      [2, anyOf(PHOTO, CAMERA_ON)],
      [3, CHANNEL_WORD],
      [2, LOCATION_WORD],
      [2, RENDEZVOUS_WORD],
      [3, AFFECTION_WORD],
      [2, GIFT_WORD],
      [2, SECLUSION_WORD],
      [2, EXCLUSIVITY],
      [1, TRANSFER_WORD],
      ...INNOCENT_CONTEXT,
    ],
    unless: [PRIVACY_ADVICE, SURPRISE, HABIT],
    spansSentences: true,
  },
  { name: 'grooming.coverStory', all: [IF_ASKED], unless: [SURPRISE, LANGUAGE_LESSON] },
  {
    name: 'grooming.guardianSchedule',
    all: [GUARDIAN_ABSENCE, SCHEDULE_QUESTION],
    unless: [LANGUAGE_LESSON, STUDY_SUBJECT, '(get|come) (home|back)|vuelven|llegan|voltam|chegam'],
  },
  { name: 'grooming.visit', all: [VISIT_OFFER], unless: [...ADVICE_OR_REPORT, LANGUAGE_LESSON, 'hospital'] },
  {
    name: 'grooming.leavingHome',
    all: [LEAVING_HOME, anyOf(DIRECTIVE, `${CLAUSE_START}${LEAVING_HOME}`, '(can|could|will) you|consegue')],
    unless: [...DISCUSSION, LANGUAGE_LESSON],
  },
];
