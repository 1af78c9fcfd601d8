import type { Lexicon } from '../lexicon/lexicon';
import { isCapitalized } from '../text/orthography';
import { createWordSet } from '../text/wordLists';
import type { Token } from './token';

// Frequent words of each language that are not also frequent in Spanish.
const ENGLISH_MARKERS = createWordSet(`
  i i'm i’m you she it it's it’s we they my your his her its our their the an this that these those is are am was were
  be been do does did don't don’t doesn't doesn’t have had can can't can’t could should would will what what's what’s
  why how when where which who and or but if because not of to in on at for with from about between than say mean means
  please thanks thank there here yes hello hi explain translate tell give help correct right wrong`);

const PORTUGUESE_MARKERS = createWordSet(`
  é eu ele ela eles elas você voce nao um uma uns umas do em com na nas ao aos pela ou qual quais quando onde quem muito
  muita isso isto essa esse meu minha seu sua tem tenho sou estou foi vou vai fazer faz diz dizer falar fala posso pode
  quero quer mais também obrigado obrigada oi olá bom boa bem tudo certo correto errado palavra exemplo devo sei
  hoje ontem agora ainda depois pra gosto ajuda ajudar escreve`);

/** Frequent Spanish words that Portuguese lacks. */
const SPANISH_MARKERS = createWordSet(`
  el la los las y es un una yo mi mis muy en con del al pero su sus lo le les soy estoy tengo tiene hay qué cómo cuando
  más también él ella son fue voy quiero gusta mucho hoy ayer hola gracias bien`);

const MIN_JUDGED_WORD_COUNT = 3;
const PORTUGUESE_SPELLING = /[ãõçêâôà]|[aeiou][nl]h[aeio]/;

function countWords(words: Token[], predicate: (token: Token, index: number) => boolean): number {
  return words.filter(predicate).length;
}

/** A question about Spanish may quote many Spanish words, so the words that frame it decide. */
function isFramedBy(words: Token[], isMarker: (token: Token) => boolean): boolean {
  const [first] = words;
  return first !== undefined && isMarker(first) && countWords(words, isMarker) >= 2;
}

function isEnglish(words: Token[], lexicon: Lexicon): boolean {
  const isMarker = ({ word }: Token): boolean => ENGLISH_MARKERS.has(word);
  const isEnglishOnly = (token: Token): boolean =>
    isMarker(token) || (token.entry.frequency === 'unknown' && lexicon.isEnglishWord(token.word));
  const englishCount = countWords(words, isEnglishOnly);
  if (englishCount === 0) return false;

  const markerCount = countWords(words, isMarker);
  if (markerCount === 0 && words.some(({ word }) => SPANISH_MARKERS.has(word))) return false;

  const spanishCount = countWords(words, ({ word }) => SPANISH_MARKERS.has(word) || !lexicon.isEnglishWord(word));
  if (markerCount === 0) return englishCount > 2 * spanishCount;
  return englishCount + markerCount > spanishCount || isFramedBy(words, isMarker);
}

function isPortuguese(words: Token[]): boolean {
  // The article o is told from the Spanish conjunction by its place: "O que significa", "se usa o subjuntivo".
  const isArticle = ({ word }: Token, index: number): boolean =>
    word === 'o' &&
    (words[index - 1]?.entry.hasCoreVerb ?? true) &&
    (words[index + 1]?.word === 'que' || words[index + 1]?.entry.noun?.gender === 'masculine');
  const isMarker = ({ word }: Token): boolean => PORTUGUESE_MARKERS.has(word) || PORTUGUESE_SPELLING.test(word);
  const portugueseCount = countWords(words, (token, index) => isMarker(token) || isArticle(token, index));
  const spanishCount = countWords(words, ({ word }) => SPANISH_MARKERS.has(word));
  const opening = words
    .slice(0, 3)
    .map(({ word }) => word)
    .join(' ');
  if (/^(o que (é|significa|quer)|como se (diz|fala|escreve)|qual |quais |quando (usar|se usa|uso))/.test(opening)) {
    return true;
  }
  return portugueseCount > 2 * spanishCount || (portugueseCount >= 3 && 2 * portugueseCount > spanishCount);
}

/** Whether tokens read as English or Portuguese, or hold hardly any Spanish word. */
export function isForeignText(tokens: Token[], lexicon: Lexicon): boolean {
  const allWords = tokens.filter((token) => token.kind === 'word');
  const words = allWords.filter((token, index) => index === 0 || token.text === 'I' || !isCapitalized(token.text));
  const hasLatinWord = allWords.some((token) => /\p{Script=Latin}/u.test(token.word));
  const knownCount = countWords(words, ({ entry }) => entry.frequency !== 'unknown');
  const isMostlyUnknown = words.length >= MIN_JUDGED_WORD_COUNT && knownCount < words.length / 3;
  return !hasLatinWord || isMostlyUnknown || isEnglish(words, lexicon) || isPortuguese(words);
}

export function isEnglishMarker(word: string): boolean {
  return ENGLISH_MARKERS.has(word);
}
