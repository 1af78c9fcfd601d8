import {
  canBeCoreVerb,
  canBeDeterminer,
  isAnyOf,
  isGivenName,
  isIn,
  isName,
  isRare,
  isUnrecognized,
  isWord,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { MARKERS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const ENGLISH_WORDS = readMap('tables/english-words.tsv', 'english', 'spanish');
const PORTUGUESE_WORDS = readMap('tables/portuguese-words.tsv', 'portuguese', 'spanish');

/** Some of the foreign words are also in the Spanish dictionary: una boa, in situ. */
function mayBeSpanish(token: Token): boolean {
  const { word, previous, next } = token;
  if (isUnrecognized(token) || previous.word === 'yo') return false;
  if (!isIn(token, MARKERS.foreignHomograph) || isAnyOf(next, isRare, isUnrecognized)) return true;
  const followsForeignWord = isWord(previous) && !isName(previous) && isUnrecognized(previous);
  const mayNameLetter = word.startsWith('ele') && !canBeCoreVerb(next);
  return isAnyOf(previous, canBeDeterminer, '-') || followsForeignWord || mayNameLetter;
}

/** A frequent English word is replaced with its translation, unless it is part of a title. */
function checkEnglishWord(token: Token): Finding | undefined {
  const translation = ENGLISH_WORDS.get(token.word);
  if (!translation || mayBeSpanish(token)) return undefined;
  const mayBeInTitle = isName(token.next) || (isName(token.previous) && token.word !== 'is');
  return mayBeInTitle ? undefined : createFinding('englishWord', replaceToken(token, translation));
}

/** A frequent Portuguese word is replaced with its translation, unless it is part of a place name. */
function checkPortugueseWord(token: Token): Finding | undefined {
  const translation = PORTUGUESE_WORDS.get(token.word);
  if (!translation || mayBeSpanish(token) || (token.word === 'são' && isGivenName(token.next))) return undefined;
  return createFinding('portugueseWord', replaceToken(token, translation));
}

export const foreignWordRules: Rule[] = [
  { check: checkEnglishWord, tags: ['unknown'] },
  { check: checkPortugueseWord, tags: ['unknown'] },
];
