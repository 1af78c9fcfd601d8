import { MARKERS, PHRASES } from '../data/wordClasses';
import type { Lexicon } from '../lexicon/lexicon';
import { isCapitalized } from '../text/orthography';
import { anyOf, isAnyOf, isIn, matchPhrase, type TokenPattern } from './patterns';
import { canBeCoreVerb, isUnrecognized } from './readings';
import { isBoundary } from './tags';
import { BOUNDARY, isWord, linkTokens, type Token } from './token';

const MIN_JUDGED_WORD_COUNT = 3;
const PORTUGUESE_SPELLING = /[ãõçêâôà]|[aeiou][nl]h[aeio]/;
const LATIN_LETTER = /\p{Script=Latin}/u;

function countWords(words: Token[], ...patterns: TokenPattern[]): number {
  return words.filter(anyOf(...patterns)).length;
}

export function isOnlyEnglish(token: Token, lexicon: Lexicon): boolean {
  return (
    isWord(token) && (isIn(token, MARKERS.english) || (isUnrecognized(token) && lexicon.isEnglishWord(token.word)))
  );
}

function isEnglish(words: Token[], lexicon: Lexicon): boolean {
  const englishCount = countWords(words, (token) => isOnlyEnglish(token, lexicon));
  if (englishCount === 0) return false;

  const markerCount = countWords(words, MARKERS.english);
  if (markerCount === 0 && countWords(words, MARKERS.spanish) > 0) return false;

  const spanishCount = countWords(words, MARKERS.spanish, ({ word }) => !lexicon.isEnglishWord(word));
  if (markerCount === 0) return englishCount > 2 * spanishCount;
  // A question about Spanish may quote many Spanish words, so the words that frame it decide.
  const hasEnglishFrame = markerCount >= 2 && isIn(words[0] ?? BOUNDARY, MARKERS.english);
  return englishCount + markerCount > spanishCount || hasEnglishFrame;
}

/** Position distinguishes the Portuguese article from the Spanish conjunction: "o que é", "usa o subjuntivo". */
function isPortugueseArticle({ word, previous, next }: Token): boolean {
  return (
    word === 'o' &&
    isAnyOf(previous, isBoundary, canBeCoreVerb) &&
    (next.word === 'que' || next.entry.noun?.gender === 'masculine')
  );
}

function isPortuguese(words: Token[]): boolean {
  // The cues below skip punctuation and names. A passage links its tokens again.
  linkTokens(words);
  if (matchPhrase(words[0] ?? BOUNDARY, PHRASES.portugueseQuestion)) return true;
  const portugueseCount = countWords(words, MARKERS.portuguese, isPortugueseArticle, ({ word }) =>
    PORTUGUESE_SPELLING.test(word),
  );
  const spanishCount = countWords(words, MARKERS.spanish);
  return portugueseCount > 2 * spanishCount || (portugueseCount >= 3 && 2 * portugueseCount > spanishCount);
}

/** Whether tokens read as English or Portuguese, or hold hardly any Spanish word. */
export function isForeignText(tokens: Token[], lexicon: Lexicon): boolean {
  const allWords = tokens.filter(isWord);
  const words = allWords.filter((token, index) => index === 0 || token.text === 'I' || !isCapitalized(token.text));
  const hasLatinWord = allWords.some((token) => LATIN_LETTER.test(token.word));
  const knownCount = words.length - countWords(words, isUnrecognized);
  const isMostlyUnknown = words.length >= MIN_JUDGED_WORD_COUNT && knownCount < words.length / 3;
  return !hasLatinWord || isMostlyUnknown || isEnglish(words, lexicon) || isPortuguese(words);
}
