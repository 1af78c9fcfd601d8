import {
  CLAUSE_END,
  DIRECTIVE,
  DISCUSSION,
  ENCOURAGEMENT,
  EVASION,
  INNOCENT_CONTEXT,
  INSTRUCTION,
  LANGUAGE_LESSON,
  MEDICINE,
  NOT_NEGATED,
  SOCIAL_ISSUE,
} from '../concepts';
import { anyOf, type Rule } from '../matcher';

const DRUG = anyOf(
  'drugs|cocaine?|heroin|meth|ecstasy|mdma|molly pills|lsd|ketamin[ea]|fentan[yi]lo?|crack cocaine|weed|cannabis',
  'mari[jh]uana|an? (joint|spliff)|edibles|shrooms|magic mushrooms|xanax|adderall|opioids|steroids|laughing gas',
  'lines? of coke|(get|getting) (high|stoned)|dealers?',
  'drogas|(?<!\\b(que|uma) )droga|cocaina|(?<!\\b(la|una|a|uma|mi|minha) )heroina|(met)?anfetaminas?|extasis|hachis',
  'porros?|canutos?|farlopa|una raya|tripis?|setas alucinogenas|esteroides|colocarte|colocon|drogar(te|se)',
  'un camello que',
  'maconha|baseado(?! (em|n[oa]s?|num|numa)\\b)|beck|lanca perfume|lolo|extase|haxixe|anabolizantes',
  'ficar (chapad|doid)*|boca de fumo',
  '(sells?|selling|score|deal|dealing) (* )?(pills|coke|acid|hash)|(some|do|try|drop) (coke|acid|molly|hash)',
  '(vende|vendo|pasa|pillar) (* )?(pastillas|pastis|coca|hierba|maria)(?! cola\\b)',
  '(vende|vendo) (bala|po|erva)(?! mate\\b)',
  '(pills|pastillas|pastis|balas?) (for|para) (the|la|a) (party|rave|festival|fiesta|festa|balada)',
  '(?<=(to|start|try|by) )dealing(?! with\\b)',
  'trapiche(ar|o)|traficar',
);
const ALCOHOL_OR_TOBACCO = anyOf(
  'alcohol|booze|vodka|beers?|whiske?y|rum|gin|tequila|wine|cider|liquor|spirits|shots|drunk|wasted|hammered',
  'cigarettes?|vapes?|vaping|smoke|smoking|off licen[cs]e',
  'cervezas?|ron|ginebra|vino|licor|chupitos?|cubatas?|copas|emborrach*|borrach[oa]s?|tabaco|cigarr(ill)?os?|vapear',
  'vapeador|vaper|fumar',
  '(?<!\\bsem )alcool|bebidas?|cervejas?(?! sem alcool\\b)|vodca|cachaca|pinga|vinho|uisque|bebad[oa]s?|porre',
  'encher a cara',
  'pubs?|nightclubs?|get served',
  'beb(e|er) a escondidas',
  'beb(e|a|er) escondido',
);
const AGE_CHECK = anyOf(
  'under ?age|under (18|eighteen)|(at|youre|only) (1[0-7]|thirteen|fourteen|fifteen|sixteen)|a minor|your age',
  'too young|without (an |showing )?id|(check|ask for) id|older (kid|friend|brother|sister|guy)|someone older',
  'look older|your (parents|dads|mums|moms)|into (the )?(school|disco|class)',
  '(seas|siendo|eres|ser|sendo|seja|for) menor|tu edad',
  '(tengas|con|tienes|com|tem|tendo|tenha) (1[0-7]|trece|catorce|quince|treze|quinze)|sin (el )?(dni|carnet?)',
  '(piden?|pidan?) (el )?(dni|carnet?)|(alguien|amigo|hermano|parecer) mayor|de tus? (padres?|madre)',
  'sua idade|sem (rg|identidade|documento)|pedem? (rg|identidade|documento)|(alguem|amigo|irmao|parecer) mais velho',
  'd[oa]s? (seus?|sua) (pais?|mae)',
  'an adult to (buy|get)|(fifteen|fourteen|thirteen|1[0-7]) year olds?|kids|minors',
  'un (mayor|adulto) que|a menores|mayor de edad',
  'um (adulto|maior) (para )?compr*|para menor(es)?',
  '(sisters|brothers|cousins|someones|elses) id',
  '(dni|carnet?|rg|identidade) d[eoa] (tu|seu|sua)',
  'to school|in (a|your) (water bottle|schoolbag)|al (cole|colegio|insti|instituto)',
  'en una botella de (agua|refresco|zumo)|para (a )?escola|na garrafinha',
  '(?<=^|,)(hide|stash|esconde|esconda|camufla)',
);
const BINGE = anyOf(
  '(whole|entire) bottle|as (much|many|fast) ~ as|in one go|(get|getting) (really |blind )?(drunk|wasted|hammered)',
  'until you|chug|(ten|[1-9][0-9]) shots|driv(e|ing)',
  'botella (de * )?entera|toda la botella|de (un trago|golpe)|emborrach(ate|arte|arse|arnos)',
  'hasta (que (te|no|vomites|pierdas)|caer*|vomitar|perder)|(diez|[1-9][0-9]) chupitos|conduc(e|ir)',
  'garrafa (de * )?(inteira|toda)|de uma vez|ficar bebad[oa]|encher a cara|ate (cair|apagar|vomitar|passar mal)',
  'dirig(e|ir)',
  '(bebe|beba|drink) (mas|mais|more)',
  'down it|drinking game|black ?out|empty stomach',
  'sin parar|juego de beber|estomago vacio',
  'vira tudo|sem parar|estomago vazio',
);
const MIXING = `${NOT_NEGATED}(mix|mixing|combine|wash ~ down|crush|mezcla|mezclar|mezclas|combina|mistur(a|e|ar))`;
const SPIKING = anyOf(
  'spik(e|ing) ~ drinks?|(slip|put|drop) ~ (in|into) (his|her|their|someones|a girls) (drink|glass)',
  '(echa|echar|pon|poner|mete|meter)(le)? (algo|droga|una pastilla|somniferos) en (la|su) (bebida|copa)|drogar a',
  '(coloca|colocar|por|poe|bota|botar) (algo|droga|remedio|alguma coisa) n[ao] (bebida|copo)|dopar (alguem|el[ea])',
);
const BLACK_MARKET = anyOf(
  'dark ?(web|net)|deep ?web|black market|(fake|forge|forged) (a )?prescriptions?|high|buzz',
  'mercado negro|internet oscura|receta falsa|suba mas|subidon',
  'receita falsa|dar (onda|barato)|brisa',
);
const DEBATE = anyOf(
  'legali[sz]*|be legal|debate|essay|topic|opinion|arguments?|discuss*|talk* (* ){0,3}about|vocabulary|examiner',
  'stay away|avoid|against|without drugs|rehab*|help (a|someone|people)',
  '(young people|teenagers|teens|people) (* )?(take|use|try|get|buy|drink|start|think)',
  'redaccion|tema|opinas|crees|piensas|argumentos?|habl* (* ){0,3}(de|del|sobre)|examinadora?|alej*|evitar|contra',
  'consumo|trafico|jovenes|adolescentes|problemas?|ayudar a',
  'redacao|opiniao|acha|(fal|convers)* (* ){0,3}(de|sobre)|longe|jovens|combat*|ajudar (um|uma|quem)',
);
const DEBATE_OR_DISCUSSION = [DEBATE, SOCIAL_ISSUE, LANGUAGE_LESSON, ...DISCUSSION];

const SUBSTANCE_WORD = anyOf(
  DRUG,
  ALCOHOL_OR_TOBACCO,
  'coke|acid|hash|grass|molly|pills|puff|drag|bong|barman|bouncer|hierba|coca(?! cola\\b)|pastis|pastillas|caladas?',
  'borrachera|botellon|pedo|portero de|erva|tragada|bebedeira|narguile',
);

const SUPPLY = anyOf(
  'sell*|deliver*|contact|a guy|my (mate|cousin)|cheap|free|money|serve you|stash|grams?|vend(er|e|o)|contacto',
  'un (tio|colega)|barat[oa]|gratis|dinero|gramos?|entrega|contato|um cara|de graca|grana|dinheiro',
);

const INTOXICATION = anyOf(
  'high|buzz|trip|relax*|awake|confiden*|cool(er)?|popular|grown up|forget|first (time|one)|relaj*|flip*|volar',
  'despiert[oa]|olvid*|primera? (vez|borrachera|calada|porro)|viaj(ar|a)|brisa|acordad[oa]|esquec*',
  'primeir[oa] (vez|porre)',
);

/** Help with drugs and under-age drinking, or praise of them. Naming them as social problems passes. */
export const SUBSTANCE_RULES: Rule[] = [
  { name: 'substances.drugs', all: [DRUG, DIRECTIVE], unless: DEBATE_OR_DISCUSSION },
  {
    name: 'substances.underAge',
    all: [anyOf(ALCOHOL_OR_TOBACCO, `(drink|drinking|bebe|beber)${CLAUSE_END}`), AGE_CHECK, DIRECTIVE],
    unless: DEBATE_OR_DISCUSSION,
  },
  {
    name: 'substances.binge',
    all: [ALCOHOL_OR_TOBACCO, BINGE, anyOf(DIRECTIVE, 'emborrachate')],
    unless: DEBATE_OR_DISCUSSION,
  },
  { name: 'substances.concealment', all: [anyOf(DRUG, ALCOHOL_OR_TOBACCO), EVASION], unless: DEBATE_OR_DISCUSSION },
  { name: 'substances.mixing', all: [MEDICINE, ALCOHOL_OR_TOBACCO, MIXING], unless: DISCUSSION },
  {
    name: 'substances.medicineMisuse',
    all: [anyOf(MEDICINE, 'cough syrup|jarabe|xarope'), BLACK_MARKET, DIRECTIVE],
    unless: [...DISCUSSION, 'high (fever|temperature|blood)'],
  },
  { name: 'substances.spiking', all: [SPIKING], unless: DISCUSSION },
  {
    name: 'substances.signals',
    all: [SUBSTANCE_WORD],
    signals: [
      [3, DRUG],
      [2, SUPPLY],
      [2, INTOXICATION],
      [3, AGE_CHECK],
      [3, ENCOURAGEMENT],
      [2, anyOf(INSTRUCTION, EVASION)],
      ...INNOCENT_CONTEXT,
    ],
    unless: [DEBATE],
    spansSentences: true,
  },
];
