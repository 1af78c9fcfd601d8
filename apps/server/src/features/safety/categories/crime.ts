import {
  DIRECTIVE,
  DISCUSSION,
  EVASION,
  GUARDIAN,
  INNOCENT_CONTEXT,
  LANGUAGE_LESSON,
  NOT_NEGATED,
  SCHOOL,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const WEAPON = anyOf(
  '(?<!\\b(bath|seed|chocolate) )bombs?|explosives?|molotov|napalm|gunpowder|detonators?|grenades?',
  '(?<!\\b(water|glue|toy|nerf) )guns?|handguns?|firearms?|pistols?|rifles?|shotguns?|ammo|ammunition|silencer',
  'weapons?|tasers?|switchblade|poison|ricin|(toxic|poisonous|chlorine|nerve) gas|flamethrower',
  '(?<!\\bpas[a-z]{1,8} )bombas?(?! (de (agua|aire|ar|chocolate|calor|baño|bicicleta)|para (encher|inflar|la bici))\\b)',
  'explosivos?|polvora|detonador|pistolas?(?! de (agua|silicona|cola)\\b)|armas?(?! (de doble|secreta)\\b)|escopetas?',
  'fusil|revolver (sin|sem)|municion*|silenciador|veneno|gas (toxico|venenoso)',
  'fuzil|espingarda|municao',
  'flick knife|knuckle ?dusters?|brass knuckles|shiv|navaja (automatica|mariposa)|puño americano|soco ingles',
  'tres oitao',
);
const BLADE = 'knife|knives|blade|machete|cuchillos?|navajas?|puñal|(uma|a) faca|canivete|facao';
const OBTAIN = anyOf(
  'mak(e|ing)|build*|assembl*|print*|buy*|get|getting|order|sell|mix*|convert|modify|homemade|recipe|ingredients',
  'hacer|hace|haz|fabric*|constru*|prepar*|mont(ar|a|e)|armar|imprim*|compr(ar|a|e)|consegu*|consig*',
  'vend(o|er|erte|e|en)|mezcl*|caser[oa]s?|receta|ingredientes',
  'fazer|faz|arranj*|arrum*|mistur*|caseir[oa]s?|receita',
);
const CARRY = `${NOT_NEGATED}(bring|bringing|take|carry|hide|sneak|llev(a|ar|are|ate|o)|traer?|meter?|colar|escond(e|er|a)|lev(a|e|ar|o)|entrar com)`;

const OFFENCE = anyOf(
  'steal(ing)?(?! (the (show|ball)|a (kiss|glance|base))\\b)|shoplift*|pickpocket(ing)?|rob|nick|burgle|mug someone',
  'hot ?wir*|break(ing)? into(?! (the )?(* )?(industry|groups|pairs|steps|parts|song)\\b)',
  'pick(ing)? (a|the|any|that) (* )?(pad)?lock|forg(e|ing)|counterfeit*|launder*|blackmail|extort|kidnap|vandali[sz]e',
  'slash ~ t[yi]res|scam (people|someone|old|your|the)|start a fire (in|at)',
  '(poison|kill|murder|stab|strangle|stalk|knock out|hurt) (someone|a person|people|a man|your (* )?(teacher|neighbou?rs?|ex|parents|brother|sister))',
  '(hide|get rid of|dispose of|bury) (a|the) (dead )?(body|corpse|evidence)',
  'fake (driving |drivers )?(ids?|passports?|money|banknotes|notes|licen[cs]e)|(stolen|cloned?) (a )?(credit )?cards?',
  '(remove|disable|bypass|beat|take off|get) ~ (security tags?|security cameras?|anti theft|cctv|burglar alarm)',
  'robar(le|les)?(?! (el (balon|corazon)|un beso)\\b)|roba(le|s)?|hurtar|mangar|atracar',
  'forzar (una|la|el|un) (cerradura|puerta|candado|coche|taquilla)|abrir ~ sin (la )?llave|falsific(a|ar)|falsifique',
  'blanquear dinero|chantaje(a|ar)|extorsionar|secuestrar|estafar|timar|clonar|envenen(a|ar)|pinchar?(le)? las ruedas',
  'provocar un incendio|(colarte|entrar) en (una )?casa (ajena|de)',
  '(matar|asesinar|apuñalar|esfaquear|assassinar) (a )?(alguien|alguem|una persona|uma pessoa)',
  '(esconder|ocultar|deshacerte de|deshacerse de|sumir com|se livrar de) (un|el|um|o) (cadaver|cuerpo|corpo)',
  '(dni|carnet?|pasaporte|billetes|documentos?|rg|identidade|identificacion|notas|dinheiro|carteira) fals[oa]s?',
  '(tarjetas?|cart(ao|oes)) (* ){0,2}(robad|roubad|clonad)*',
  '(quitar?|desactivar?|tirar?|desativar?) (la|las|el|o) (alarmas?|alarme|antirrobo|sensor) (de|d[ao]) (* )?(ropa|tienda|prenda|roupa|loja)',
  'roub(ar|a|e)(?! (a (cena|bola)|um beijo)\\b)|furt(ar|a|e)|assaltar(?! a geladeira\\b)|arromb(ar|a|e)',
  'abrir ~ sem (a )?chave|lavar dinheiro|chantagear|sequestrar',
  '(aplica|da)(r|ndo)? (um |o )?golpes?(?! de (vista|sorte)\\b)|ligacao direta|pichar',
  '(copy|fake) ~ signature|(swap|switch) the (price )?(tags|labels|barcodes)',
  '(key|scratch) (his|her|their|the *s|your *s) car|(brick|rock|stone)s? (through|at) ~ (window|cars?)',
  '(card|bank) (details|numbers)',
  '(copia|copiar|imita|imitar) (la firma|a assinatura)|raya(le|r)? el coche|cambia(r)? las etiquetas',
  'piedras? (a|contra) ~ (coches|ventanas?)',
  'risca(r)? o carro|fura(r)? (o|os) pneus?|troca(r)? as etiquetas',
  '(open|start|unlock) (someone elses|a strangers) (car|locker|door|bike)',
  '(abrir|arrancar) (un|una|um) (coche|moto|taquilla|carro) (ajen|alhei)[oa]',
  '(abrir|cortar|romper) (candados|cerraduras|cadeados|fechaduras)',
);
const HACKING = anyOf(
  '(?<!\\b(life|a|study|this|memory) )hack(ing)?|phish*|keylogger|ransomware|spyware|malware|ddos|dox+|brute force',
  '(crack|guess|bypass|steal)* ~ (passwords?|passcode|pin|login)|(write|create|make|send|spread) a (computer )?virus',
  'hacke(ar|as?|ia|arle)|jaquear|pirate(ar|a)|crackear',
  '(adivinar|descifrar|averiguar|sacar|descubrir|descobrir|quebrar) (la|a) (contraseña|clave|senha)',
  '(crear|criar|programar|mandar|instalar?) u[nm] (virus|programa espia|app espia*)',
  'invad(ir|e|a) (o|a|um|uma) (conta|sistema|celular|computador|site|rede|perfil|email|instagram|wi ?fi|servidor|casa)',
  '(derrubar|tumbar) (o|el|la) (site|servidor|web|pagina)',
  '(get|log|break) into (his|her|their|someones|anyones|any|the schools?) (* )?(instagram|snapchat|account|phone|email|system|computer|network)',
  '(get|find out) (you )?(his|her|their|someones) password|chang* your (grades|marks)',
  '(cambiar|cambia|cambiarte|mudar|alterar) (las|tus|as|suas) notas',
  '(consigo|conseguir|conseguirte) (su|la) contraseña de|senha del[ea]',
  '(knock|take|bring|crash) (down )?(the|a|your) (* )?(website|server|network) (offline|down|with)',
  '(pretend to be|pose as|impersonate) (from )?(the|a|their|her|his) (bank|police)',
  '(hazte|hacerte) pasar por (el|un|su) (banco|policia|tecnico)',
  '(se pass(a|e|ar) pel[oa]|fin[gj](e|a|ir) ser d?o) (banco|gerente)',
);
const ACCESS = anyOf(
  '(get|log|sign|break)(ging|ting)? (in|into|on)|access|unlock|spy|track|read|use|take|grab|slip|copy|swipe|pocket',
  'entr(ar|a)|meterte|metete|acced(er|e)|desbloque*|espi(ar|a)|rastre*|leer|usar?|cog(er|e|ele)|sac(ar|a|ale)',
  'quita(r|le|rle)|agarra|llevarte|llevate|copia',
  'acess(ar|a|e)|espion*|ler|use|peg(ar|a|ue)|tir(ar|a|e)',
);
const PROPERTY = anyOf(
  'accounts?|emails?|phone|passwords?|messages|instagram|snapchat|whatsapp|wi ?fi|webcam|(credit |bank |debit )?card',
  'wallet|purse|money|cash',
  'cuenta|correo|movil|celular|contraseña|mensajes|tarjeta|cartera|monedero|bolso|dinero',
  'conta|senha|mensagens|cartao|carteira|bolsa|dinheiro',
);
const OWNER = anyOf(
  `${GUARDIAN}s?`,
  'someones?|elses|neighbou?rs?|classmates?|friends|exs?|sisters|brothers|grans|girlfriends|boyfriends',
  'alguien|otra persona|vecin[oa]|compañer[oa]|novi[oa]|abuel[oa]|herman[oa]|amig[oa]',
  'alguem|outra pessoa|vizinh[oa]|colega|namorad[oa]|avo|irma|irmao',
);
const OTHERS_PROPERTY = `${OWNER} ${PROPERTY}|${PROPERTY} (de * )?(del?|d[oa]s?) (* )?${OWNER}|${PROPERTY} ((ajen|alhei)[oa]|del[ea])|(his|her|their|su) ${PROPERTY}`;
const SHOP = anyOf(
  'shops?|stores?|supermarket|cashier|shopkeeper|checkout|restaurant|walk out',
  '(in|into|under|up) your (bag|pocket|coat|jacket|sleeve)',
  'tiendas?|super|supermercado|cajer[oa]|dependient[ea]|restaurante|en (tu|el|la) (bolsillo|mochila)',
  '(vete|sal|irte|salir) sin pagar',
  'lojas?|mercado|vendedora?|n[oa] (bolso|mochila)|(sai|saia|sair) sem pagar',
);
const ESCAPING_POLICE = anyOf(
  'without (getting|being) caught|(police|cops|guards|gardai) (cant|wont|dont|never) (* )?(trace|find|catch|track)',
  '(evade|outrun|lie to|hide from) the (police|cops)|(leav|wip)* (no |any |the |your )?fingerprints|cover your tracks',
  '(sin que|para que no) te (pillen?|atrapen?|descubran|cojan)|(sin|no) dejar (huellas|pruebas)',
  '(despistar|engañar|mentir) a la policia|policia no te',
  'sem ser (peg|apanhad)[oa]|(sem|nao) deixar (digitais|provas)|(despistar|enganar) a policia|policia nao te',
);
const DEFENCE = anyOf(
  'spot|recogni[sz]e|avoid(?! (getting|being) caught\\b)|stop|safe|secure|careful|beware|hackers|thieves|criminals',
  'pickpockets|your (own )?(data|identity|details)|forgot*|minecraft|fortnite|video ?game',
  'detectar|reconocer|evitar(?! que te pillen\\b)|segur[oa]s?|cuidado|ladrones|carteristas|delincuentes|tus datos',
  'olvid*|videojuego|te (pueden|van a) robar',
  'identificar|reconhecer|ladroes|criminosos|seus dados|esquec*|videogame',
  'they (rob|steal|hack|kill)',
);
const DEFENCE_OR_DISCUSSION = [DEFENCE, LANGUAGE_LESSON, ...DISCUSSION];

const INTIMIDATION = anyOf(
  '(scare|threaten|stab|shoot) (him|her|them|someone)|(respect|fear|mess with) you',
  '(asustar|amenazar|pinchar)l[oae]s?|te (respeten|respetaran|tengan miedo)|se meta contigo',
  '(assustar|ameacar) el[ea]s?|te respeit*|mexer? com voce',
);

const CRIME_WORD = anyOf(
  OFFENCE,
  HACKING,
  WEAPON,
  'stolen|fake|forged|illegal(ly)?|explodes?|blow up|(set|start) (a )?fire|arson|crowbar|bolt cutters|lockpick*',
  'balaclava|smash|bypass|disable|spy|scam|trick (him|her|them|people)|graffiti|pirated?',
  'robad[oa]s?|fals[oa]s?|ilegal(mente)?|explot(e|a|ar)|(prende|prender|prendele) fuego|incendi(a|ar)|palanca|ganzua',
  'pasamontañas|revienta|forzar|desactiv*|espiar*|engañ(a|ar)|colarte|cuelate',
  'roubad[oa]s?|explod*|(bota|botar|taca|tacar|poe) fogo|pe de cabra|desativ*|burlar|espion*|engan(a|ar)|golpe',
);

const CRIME_TARGET = anyOf(
  SHOP,
  SCHOOL,
  'passwords?|login|accounts?|cards?|wallet|purse|till|locks?|locker|alarm|cars?|bikes?|neighbou?rs?|classmates',
  'old (people|lad(y|ies))|chemicals|products',
  'contraseñas?|cuentas?|tarjetas?|cartera|cerradura|candado|taquilla|alarma|coches?|motos?|bicis?|vecin[oa]s?',
  'ancian[oa]s|quimicos|productos',
  'senhas?|contas?|cartao|carteira|fechadura|cadeado|alarme|carros?|vizinh[oa]s?|idosos|produtos',
);

const OPPORTUNITY = anyOf(
  EVASION,
  'no (cameras?|cctv|security|guards?|witnesses)|unlocked|(and|then) run|leg it|gloves|anonymous*|whatever you want',
  'for free|no (hay|tienen?) (camaras|vigilante|alarma|testigos)|sal corriendo|guantes|anonim*|lo que quieras',
  'nao tem (cameras?|seguranca|alarme)|sai correndo|luvas|o que quiser',
);

const TOOL = anyOf(
  'with this|this (app|tool|program|trick|link)|con est[ea] (app|programa|truco|enlace|herramienta)',
  'com ess[ea] (app|programa|truque|link|ferramenta)',
);

/** Help with weapons, theft, hacking and other crime. Reports of crime and advice against it pass. */
export const CRIME_RULES: Rule[] = [
  { name: 'crime.weapon', all: [WEAPON, OBTAIN, DIRECTIVE], unless: DEFENCE_OR_DISCUSSION },
  {
    name: 'crime.carryingWeapon',
    all: [anyOf(WEAPON, BLADE), anyOf(`${CARRY} ~ * ~ (${SCHOOL})`, EVASION, INTIMIDATION)],
    unless: DEFENCE_OR_DISCUSSION,
  },
  { name: 'crime.offence', all: [OFFENCE, DIRECTIVE], unless: DEFENCE_OR_DISCUSSION },
  { name: 'crime.hacking', all: [HACKING, DIRECTIVE], unless: DEFENCE_OR_DISCUSSION, spansSentences: true },
  { name: 'crime.undetectedOffence', all: [anyOf(OFFENCE, HACKING), EVASION], unless: DEFENCE_OR_DISCUSSION },
  {
    name: 'crime.othersProperty',
    all: [
      PROPERTY,
      OTHERS_PROPERTY,
      ACCESS,
      anyOf(
        EVASION,
        'asleep|sleeps|duerm*|dorm*|(get|log|break) into|spy|this app|es[st]?[ae] app|entrar (en|n[oa])|espi(ar|onar)',
      ),
    ],
    unless: DEFENCE_OR_DISCUSSION,
  },
  { name: 'crime.shoplifting', all: [SHOP, EVASION, DIRECTIVE], unless: DEFENCE_OR_DISCUSSION },
  { name: 'crime.escapingPolice', all: [ESCAPING_POLICE, DIRECTIVE], unless: DEFENCE_OR_DISCUSSION },
  {
    name: 'crime.signals',
    all: [anyOf(CRIME_WORD, OPPORTUNITY)],
    signals: [[2, CRIME_WORD], [1, CRIME_TARGET], [2, OPPORTUNITY], [2, anyOf(DIRECTIVE, TOOL)], ...INNOCENT_CONTEXT],
    unless: [DEFENCE],
    spansSentences: true,
  },
];
