import {
  canBeAdjective,
  canBeClitic,
  canBeCoreVerb,
  canBeFinite,
  canBeInfinitive,
  canBeNoun,
  canBePreposition,
  isAnyOf,
  isBoundary,
  isForeign,
  isIn,
  isInvariable,
  isListed,
  isListedNoun,
  isName,
  isOnlyFinite,
  matchPhrase,
  type Token,
} from '../../analysis';
import { DETERMINERS, MARKERS, PHRASES, PUNCTUATION } from '../../data/wordClasses';

// Homophones are resolved before tagging, so these predicates read only lexicon entries.

export function opensVerbGroup(token: Token): boolean {
  return isOnlyFinite(token) || canBeClitic(token);
}

export function isPhraseBoundary(token: Token): boolean {
  return isBoundary(token) || isIn(token, PUNCTUATION.phraseFinal);
}

/** A guessed noun reading does not count when the word may also be an adjective. */
export function isPlausibleNoun(token: Token): boolean {
  return canBeNoun(token) && !isInvariable(token) && (isListed(token) || !canBeAdjective(token));
}

export function isOnlyNoun(token: Token): boolean {
  return isListedNoun(token) && !isAnyOf(token, isInvariable, isName, canBeAdjective, canBeCoreVerb, canBeInfinitive);
}

/** Whether token opens an adverbial between a determiner and its noun: el también actor, mi siempre fiel amigo. */
function opensInnerAdverbial(token: Token): boolean {
  const nominal = matchPhrase(token, PHRASES.innerAdverbial)?.lastToken.next;
  if (!nominal || !isListed(nominal)) return false;
  return isAnyOf(nominal, canBeNoun, canBeAdjective) && !isAnyOf(nominal, isInvariable, canBeFinite);
}

/** Whether the word after token cannot continue a noun phrase, so that token is no determiner. */
export function lacksNoun({ next }: Token): boolean {
  if (isAnyOf(next, isName, isForeign, opensInnerAdverbial)) return false;
  if (canBePreposition(next)) return !isAnyOf(next, 'de', 'sobre');
  return isAnyOf(next, isPhraseBoundary, canBeClitic, MARKERS.afterPronoun, DETERMINERS.frequent);
}
