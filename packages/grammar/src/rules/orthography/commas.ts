import {
  anyOf,
  findNextToken,
  findPreviousClauseVerb,
  findPreviousToken,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isIn,
  isInfinitive,
  isName,
  isNoun,
  isPersonNoun,
  isPrecededBy,
  isPreposition,
  isUnknown,
  isVerb,
  isVerbOrClauseBoundary,
  matchPhrase,
  skipForward,
  type Token,
} from '../../analysis';
import { ADVERBS, CONJUNCTIONS, MARKERS, PHRASES, PREPOSITIONS, PUNCTUATION, VERBS } from '../../data/wordClasses';
import { deleteToken, getInlineText, replaceToken, replaceTokens, type Edit } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** Writers commonly omit the comma after a shorter clause. */
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_LIST_ITEM_WORD_COUNT = 4;

function appendComma(token: Token): Edit {
  return replaceToken(token, `${getInlineText(token)},`);
}

/** A connector that opens a sentence takes a comma after it: Sin embargo no fui. */
function checkCommaAfterConnector(token: Token): Finding | undefined {
  const connector = isFirstToken(token) ? matchPhrase(token, PHRASES.openingConnector) : undefined;
  if (!connector || isAnyOf(connector.lastToken.next, isDelimiter, PREPOSITIONS.formsOfDe, 'que')) return undefined;
  return createFinding('commaAfterConnector', appendComma(connector.lastToken), { connector: connector.text });
}

/** "Pero" between a long clause and another clause takes a comma before it. */
function checkCommaBeforePero(token: Token): Finding | undefined {
  if (token.word !== 'pero') return undefined;
  const followsShortClause =
    hasPreviousToken(token, isDelimiter, MIN_CLAUSE_WORD_COUNT) ||
    hasPreviousToken(token, isFirstToken, MIN_CLAUSE_WORD_COUNT - 1);
  const joinsClauses =
    hasPreviousToken(token, isFiniteVerb) && isFiniteVerb(findNextToken(token, anyOf(isDelimiter, isFiniteVerb)));
  if (followsShortClause || !joinsClauses || isAdjective(skipForward(token, isAdverb))) return undefined;
  return createFinding('commaBeforeConnector', appendComma(token.previous), { connector: token });
}

/** The "que" of a connector may belong to an earlier word: demostró el juez así que era inocente. */
function mayAwaitQue(connectorStart: Token): boolean {
  return (
    isIn(findPreviousClauseVerb(connectorStart), VERBS.clauseTaking) ||
    hasPreviousToken(connectorStart, MARKERS.consecutive, 6)
  );
}

/** A connector between two main clauses takes a comma before it: hacía frío por eso no salí. */
function checkCommaBeforeConnector(token: Token): Finding | undefined {
  const connector = matchPhrase(token, PHRASES.clauseConnector);
  if (!connector || !isAnyOf(token.previous, isNoun, isAdjective, isName, ADVERBS.clauseFinal)) return undefined;
  if (connector.lastToken.word === 'que' && mayAwaitQue(token)) return undefined;

  const firstVerb = findPreviousClauseVerb(token);
  const secondVerb = findNextToken(connector.lastToken, isVerbOrClauseBoundary);
  const mayBeSubordinate = hasPreviousToken(firstVerb, CONJUNCTIONS.subordinators, 5);
  if (!isFiniteVerb(firstVerb) || !isFiniteVerb(secondVerb) || mayBeSubordinate) return undefined;
  return createFinding('commaBeforeConnector', appendComma(token.previous), { connector: connector.text });
}

function canEndListItem(token: Token): boolean {
  return isAnyOf(token, isNoun, isAdjective, isUnknown);
}

function enclosesListItem(openingComma: Token, closingComma: Token): boolean {
  const { previous: earlierItemEnd, next: itemStart } = openingComma;
  const itemEnd = closingComma.previous;
  // The commas may enclose an apposition or an aside instead: mi amigo, el médico, y su mujer.
  const isAside = isPreposition(itemStart) || (isAdverb(itemStart) && !isAdjective(itemEnd));
  const isDescription =
    isNoun(earlierItemEnd) && isAdjective(itemEnd) && !isAnyOf(itemStart, isNoun, isDeterminer, isInfinitive);
  if (isPersonNoun(itemEnd) || isAside || isDescription) return false;
  return isInfinitive(itemStart) || (canEndListItem(earlierItemEnd) && canEndListItem(itemEnd));
}

/** Whether the conjunction after comma adds the last item of a list, and no clause. */
function precedesLastItem(comma: Token): boolean {
  const itemBoundary = findNextToken(comma.next, isVerbOrClauseBoundary);
  if (isIn(itemBoundary, PUNCTUATION.terminal)) return true;
  const endsClause = isAnyOf(itemBoundary, CONJUNCTIONS.contrastOrCause, 'cuando', ')');
  if (endsClause && canEndListItem(itemBoundary.previous)) return true;
  // A list of single words may end inside the sentence: es alto, rubio, y simpático, y vive aquí.
  const isItem = ({ tag }: Token): boolean => tag === comma.previous.tag;
  return (
    isPrecededBy(comma, isItem, ',', isItem) &&
    isFollowedBy(comma, CONJUNCTIONS.listing, isItem, anyOf(',', 'y', isBoundary))
  );
}

/** The last item of a list takes no comma before its conjunction: pan, queso, y vino. */
function checkSerialComma(comma: Token): Finding | undefined {
  const conjunction = comma.next;
  if (comma.word !== ',' || !isIn(conjunction, CONJUNCTIONS.listing)) return undefined;
  const earlierComma = findPreviousToken(comma, isVerbOrClauseBoundary, MAX_LIST_ITEM_WORD_COUNT + 1);
  if (earlierComma.word !== ',' || !enclosesListItem(earlierComma, comma) || !precedesLastItem(comma)) return undefined;
  return createFinding('serialComma', replaceTokens(comma, conjunction, ` ${conjunction.word}`), { conjunction });
}

/** No comma follows a conjunction, unless it opens an aside or a question: Pero, era tarde. */
function checkCommaAfterConjunction(comma: Token): Finding | undefined {
  const conjunction = comma.previous;
  if (comma.word !== ',' || !isIn(conjunction, CONJUNCTIONS.withoutComma) || !hasNextToken(comma, isVerb))
    return undefined;
  if (hasNextToken(comma, (token) => isDelimiter(token) && token.word !== '.')) return undefined;
  return createFinding('commaAfterConjunction', deleteToken(comma), { conjunction });
}

export const commaRules: Rule[] = [
  { check: checkCommaAfterConnector },
  { check: checkCommaBeforePero, tags: ['conjunction'] },
  { check: checkCommaBeforeConnector, tags: ['preposition', 'pronoun', 'adverb', 'conjunction'] },
  { check: checkSerialComma, tags: ['punctuation'] },
  { check: checkCommaAfterConjunction, tags: ['punctuation'] },
];
