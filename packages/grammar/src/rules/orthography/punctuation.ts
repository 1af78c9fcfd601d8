import {
  ANY_TOKEN,
  anyOf,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isFirstToken,
  isFollowedBy,
  isForeign,
  isIn,
  isPreposition,
  isWord,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { MARKERS, PRONOUNS, PUNCTUATION } from '../../data/wordClasses';
import { deleteToken, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

const OPENING_MARKS = readMap('tables/inverted-marks.tsv', 'closing', 'opening');

function isClosingMark({ word }: Token): boolean {
  return OPENING_MARKS.has(word);
}

/** A question starts after a comma when it is a tag, an echo, or has a question word: Hola, ¿cómo estás? */
function opensQuestion(token: Token): boolean {
  if (token.previous.word !== ',') return false;
  const isTag = isIn(token, MARKERS.questionTag) && token.next.word === '?';
  const isEcho = token.word === 'y' && isFollowedBy(token, ANY_TOKEN, '?');
  return isTag || isEcho || isIn(isPreposition(token) ? token.next : token, PRONOUNS.interrogative);
}

function opensQuotation({ previous, start }: Token): boolean {
  return previous.word === ':' || (isIn(previous, PUNCTUATION.openingQuote) && previous.end === start);
}

/** A question or an exclamation opens with an inverted mark. Runs on the first token, so it scans a passage once. */
function checkOpeningMark(token: Token, { passage: { tokens, isQuotation } }: RuleContext): Finding | undefined {
  const closingMark = isFirstToken(token) && !isQuotation ? tokens.find(isClosingMark) : undefined;
  if (!closingMark || tokens.some(anyOf(PUNCTUATION.inverted)) || isAnyOf(closingMark.previous, isForeign, '('))
    return undefined;

  const words = tokens.filter((word) => !isDelimiter(word) && word.start < closingMark.start);
  const isInsideQuotation = isIn(closingMark.next, PUNCTUATION.closingQuote);
  const firstWord = (isInsideQuotation ? words.findLast(opensQuotation) : words.find(opensQuestion)) ?? words[0];
  const openingMark = OPENING_MARKS.get(closingMark.word);
  if (!firstWord || !openingMark) return undefined;
  const edit = replaceToken(firstWord, openingMark + firstWord.text);
  return createFinding('openingMark', edit, { closingMark, openingMark });
}

/** A sentence that opens with "¿" ends with "?", and not with a full stop. */
function checkClosingMark(token: Token, { passage: { tokens } }: RuleContext): Finding | undefined {
  const { word, previous: lastWord, next } = token;
  if (word !== '.' || !isBoundary(next) || !isWord(lastWord)) return undefined;
  if (tokens[0]?.word !== '¿' || tokens.some(isClosingMark)) return undefined;
  return createFinding('closingMark', replaceTokens(lastWord, token, `${lastWord.text}?`));
}

/** A function word is not written twice: fui a a casa. */
function checkRepeatedWord(token: Token): Finding | undefined {
  const isRepeated = token.word === token.previous.word && isIn(token, MARKERS.neverRepeated);
  return isRepeated ? createFinding('repeatedWord', deleteToken(token), { word: token }) : undefined;
}

export const punctuationRules: Rule[] = [
  { check: checkOpeningMark },
  { check: checkClosingMark, tags: ['punctuation'] },
  { check: checkRepeatedWord, tags: ['conjunction', 'preposition', 'clitic', 'determiner'] },
];
