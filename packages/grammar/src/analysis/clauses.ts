import { ADVERBS, CONJUNCTIONS, DETERMINERS, MARKERS, NOUNS, PRONOUNS, VERBS } from '../data/wordClasses';
import { isClauseBoundary, isDelimiter } from './boundaries';
import {
  anyOf,
  findNextToken,
  findPreviousToken,
  hasNextToken,
  hasPreviousToken,
  isAnyOf,
  isFollowedBy,
  isIn,
  skipForward,
} from './patterns';
import { isClitic, isConjunction, isNumeral, isPunctuation, isUnknown, isVerb } from './tags';
import type { Token } from './token';
import { isFiniteVerb } from './verbs';

export function isVerbOrClauseBoundary(token: Token): boolean {
  return isFiniteVerb(token) || isClauseBoundary(token);
}

/** Returns the conjugated verb before origin in its clause, or else the boundary of that clause. */
export function findPreviousClauseVerb(origin: Token): Token {
  return findPreviousToken(origin, isVerbOrClauseBoundary);
}

export function followsClauseVerb(token: Token): boolean {
  return isFiniteVerb(findPreviousClauseVerb(token));
}

/** Whether only pronouns and "no" separate token from a conjugated verb, so that it may belong to that verb. */
export function precedesOwnVerb(token: Token): boolean {
  return isFiniteVerb(skipForward(token, isClitic, 'no'));
}

/** Whether token may be part of an amount before its unit: más de dos, un par de, casi tres. */
export function isPartOfAmount(token: Token): boolean {
  return isAnyOf(token, isNumeral, ADVERBS.approximation, DETERMINERS.amount, ADVERBS.comparative, 'par', 'de', 'o');
}

/** Whether verb gives the time that has passed, and so is not the verb of its clause: hace dos años, hace poco. */
export function opensElapsedTime(verb: Token): boolean {
  if (!isIn(verb, VERBS.elapsedTime)) return false;
  const precedesClause = isFollowedBy(verb, DETERMINERS.adverbial, anyOf('que', 'no', isClitic, isFiniteVerb));
  return precedesClause || isAnyOf(skipForward(verb, 'ya', isPartOfAmount), NOUNS.timeUnit, 'tiempo');
}

/** Returns the first conjugated verb after origin, unless another clause may begin first. */
export function findNextClauseVerb(origin: Token): Token | undefined {
  const opensOtherClause = (token: Token): boolean =>
    (isConjunction(token) && token.word !== 'y') || isIn(token, PRONOUNS.personalRelative);
  const token = findNextToken(origin, anyOf(isVerb, isPunctuation, isUnknown, opensOtherClause));
  return isFiniteVerb(token) ? token : undefined;
}

/** Returns the verb of the clause that follows an opening adverbial, which ends at lastToken or at a comma after it. */
export function findVerbAfterAdverbial(lastToken: Token): Token | undefined {
  return findNextClauseVerb(lastToken.next.word === ',' ? lastToken.next : lastToken);
}

/** Returns the verb of the clause that the one from conjunction to verb depends on. */
export function findMainVerb(conjunction: Token, verb: Token): Token {
  const isVerbOrLink = anyOf(isFiniteVerb, 'que', CONJUNCTIONS.chaining);
  return isClauseBoundary(conjunction.previous)
    ? findNextToken(verb, isVerbOrLink)
    : findPreviousToken(conjunction, isVerbOrLink);
}

/** Returns the subordinator of the clause of token. Such a clause may end right before the main verb. */
export function findSubordinator(token: Token): Token | undefined {
  const opener = findPreviousToken(token, anyOf(isDelimiter, CONJUNCTIONS.subordinators));
  return isDelimiter(opener) ? undefined : opener;
}

/** Whether conjunction may open an indirect question, which takes any tense: no sé si vendrá. */
export function mayOpenQuestion(conjunction: Token): boolean {
  return (
    hasPreviousToken(conjunction, anyOf(VERBS.questionTaking, MARKERS.indirectQuestion), 4) ||
    hasNextToken(conjunction, '?')
  );
}
