import { createWordMap, createWordSet, splitWords } from '../text/wordLists';
import type { PartOfSpeech } from '../types';
import type { Paradigm } from './inflection';

const WORDS_BY_CLASS: [PartOfSpeech, string][] = [
  [
    'preposition',
    'a ante con contra de desde durante en entre excepto hacia hasta mediante para por según sin sobre tras',
  ],
  ['conjunction', 'aunque como cuando donde adonde e mas mientras ni o pero porque pues que si sino u y'],
  ['clitic', 'me te se nos os le les lo'],
  [
    'pronoun',
    `yo tú vos él ella ello usted nosotros nosotras vosotros vosotras ellos ellas ustedes mí ti conmigo contigo
     esto eso aquello éste ésta éstos éstas ése ésa ésos ésas aquél aquélla algo alguien nada nadie cualquiera
     qué quién quiénes quien quienes cuál cuáles cual cuales quienquiera`,
  ],
  [
    'numeral',
    `cero dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciséis diecisiete
     dieciocho diecinueve veinte veintiún veintiuno veintiuna veintidós veintitrés veinticuatro veinticinco veintiséis
     veintisiete veintiocho veintinueve treinta cuarenta cincuenta sesenta setenta ochenta noventa cien ciento mil`,
  ],
  ['interjection', 'hola adiós chao chau oh ay ah huy guau caray caramba amén ja'],
];

export const FUNCTION_WORDS: ReadonlyMap<string, PartOfSpeech> = new Map(
  WORDS_BY_CLASS.flatMap(([wordClass, words]) => splitWords(words).map((word) => [word, wordClass] as const)),
);

const REGULAR_DETERMINER_STEMS = splitWords(`
  nuestr vuestr otr tod much poc tant cuánt cuant cuy demasiad algun ningun un
  doscient trescient cuatrocient quinient seiscient setecient ochocient novecient`);

export const DETERMINER_PARADIGMS: Paradigm[] = [
  ['el', 'la', 'los', 'las'],
  ['al', 'a la', 'a los', 'a las'],
  ['del', 'de la', 'de los', 'de las'],
  ['este', 'esta', 'estos', 'estas'],
  ['ese', 'esa', 'esos', 'esas'],
  ['aquel', 'aquella', 'aquellos', 'aquellas'],
  ['mi', 'mi', 'mis', 'mis'],
  ['tu', 'tu', 'tus', 'tus'],
  ['su', 'su', 'sus', 'sus'],
  ['tal', 'tal', 'tales', 'tales'],
  ['bastante', 'bastante', 'bastantes', 'bastantes'],
  ['demás', 'demás', 'demás', 'demás'],
  // An empty cell is a form that does not exist.
  ['cada', 'cada', '', ''],
  ['cualquier', 'cualquier', '', ''],
  ['', '', 'varios', 'varias'],
  ['', '', 'ambos', 'ambas'],
  ...REGULAR_DETERMINER_STEMS.map((stem): Paradigm => [`${stem}o`, `${stem}a`, `${stem}os`, `${stem}as`]),
];

/** The forms that a word takes before a singular noun: masculine only, except for gran. */
export const SHORT_FORMS = createWordMap(
  'uno:un alguno:algún ninguno:ningún bueno:buen malo:mal primero:primer tercero:tercer grande:gran',
);

/** The form that a preposition takes together with the article el. */
export const CONTRACTIONS = createWordMap('a:al de:del');

export const DEFINITE_ARTICLES = createWordSet('el la los las al del');
export const INDEFINITE_ARTICLES = createWordSet('un una unos unas');
export const POSSESSIVES = createWordSet('mi mis tu tus su sus nuestro nuestra nuestros nuestras');
export const DEMONSTRATIVES = createWordSet('este esta estos estas ese esa esos esas aquel aquella aquellos aquellas');
export const DEGREE_ADVERBS = createWordSet('muy tan más menos bastante demasiado poco súper super');
export const DATIVE_CLITICS = createWordSet('me te le nos os les');
export const ACCUSATIVE_CLITICS = createWordSet('lo la los las');

/** Feminine nouns that begin with a stressed a, and so take el and un. */
export const STRESSED_A_NOUNS = createWordSet(`
  acta agua águila ala alba alga álgebra alma alta alza ama ancla ánima ansia arca área arma arpa asa asma asta aula
  aura ave haba habla hacha hada hambre hampa`);
