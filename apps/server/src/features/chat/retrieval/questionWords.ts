import type { Tense } from '@coach/spanish';

/** Words that frame a question in English, Spanish or Portuguese and say nothing of its subject, without accents. */
export const FRAMING_WORDS = new Set(
  `a about actually an and are as be between book call can come comes conjugate could did difference do does else example
  explain for form from get give go goes have how i if in instead is it its keep know m me mean meaning means my never
  not of okay on or please rather s same say see sentence should so some something spanish t tell tense than that the
  there this to translate use used verb vs versus what whats when where whether which why with word words would you
  al como con conjuga cual cuando dame de del dice diferencia ejemplo el en entiendo entre es espanol funciona la las
  los necesito no o palabra que se significa un una usa va verbo y
  conjugue da depois diferenca digo diz dizer e em espanhol eu exemplos falo frase na onde os ou palavra qual quando
  quer sao traducao um uma uso vem`.split(/\s+/),
);

export const LANGUAGE_QUESTION_PATTERN =
  /\b(how|wh?at|whats|why|when|where|which|is|does|do|can|vs|spanish|english|means?|meaning|defin\w+|word|phrase|understand|translat\w+|conjug\w*|tense|explain|difference|signific\w*|sentido de|dice|diz|dizer|digo|fal[ao]r?|diferenc\w*|verbos?|palabra|palavra|expres(ion|sao)|usar?|uso|enti?end[oie]|utiliza|explica\w*|funciona|forma|escribe|escrev[eo]|pronunci\w+|tradu[cz]\w*|gramatica|ejemplos?|exemplos?|frases?|plural|subjun\w*|preterit\w*|imperativ\w*|pronom\w*|masculin\w*|qual|espanhol|(pasado|futuro) de \w*[aei]r|termo|como (\w+ )?(decir|diria|fica|e)|dizem|^q(ue)? (es|son)|o ?q(ue)? (e|sao|seria)|quieren? decir|dont get|cuesta entender)\b/;

/** Plain Spanish has these words too, so they count only with their accent or question mark. */
export const SPANISH_QUESTION_PATTERN =
  /(qué|([¿,]|hola|oye) ?que) (es|son)\b|^¿?\p{L}+ ?\?+$|en (español|inglés|portugués) ?\?|["”] en español/iu;

export const TENSE_PATTERNS: [RegExp, Tense[]][] = [
  [/\b(imperfect|past) subjunctive|imperfe\w+ d[eo] subjuntivo/, ['imperfectSubjunctive']],
  [/\bsubjun/, ['presentSubjunctive']],
  [/\b(pluperfect|pluscuamperfecto|mais que perfeito)/, ['pluperfect']],
  [/\b(perfect|perfeito composto|particip)/, ['presentPerfect']],
  [/\bimperfe/, ['imperfect']],
  [/\b(preterit|indefinido)/, ['preterite']],
  [/\b(past|pasado|passado)\b/, ['preterite', 'imperfect']],
  [/\bfutur/, ['future']],
  [/\bcondi[tc]ional/, ['conditional']],
  [/\b(command|imperativ)/, ['imperativeAffirmative', 'imperativeNegative']],
  [/\bpresente?\b/, ['present']],
];
