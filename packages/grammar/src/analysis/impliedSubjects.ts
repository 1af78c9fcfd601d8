import { ADJECTIVES, CONJUNCTIONS, NOUNS, PRONOUNS, VERBS } from '../data/wordClasses';
import { isSentenceEnd } from './boundaries';
import { findCopula, isInsidePredicate } from './copulas';
import { findPhraseEndingAt, isPlainDeterminer } from './nounPhrases';
import {
  findPreviousToken,
  isAnyOf,
  isFollowedBy,
  isFormOf,
  isIn,
  isPrecededBy,
  skipBackward,
  skipForward,
} from './patterns';
import { hasPerson } from './readings';
import { analyzeSubject, findSubject, type Subject } from './subjects';
import { isAdjective, isAdverb, isClitic, isName, isNoun, isPronoun, isUnknown } from './tags';
import { listTokens, type Token } from './token';
import { findPreverbalToken, getPerson, isFiniteVerb } from './verbs';

/** Returns the thing that the speaker or the listener likes in the clause that ends at clauseEnd. */
function findLikedTheme(clauseEnd: Token): Subject | undefined {
  const theme = findPhraseEndingAt(clauseEnd);
  if (!theme) return undefined;
  const verb = skipBackward(theme.firstToken, isAdverb);
  return isIn(verb, VERBS.liking) && isIn(verb.previous, PRONOUNS.participantClitic)
    ? analyzeSubject(theme)
    : undefined;
}

/** The name, the age or a feature of the subject is no other referent: se llama Ana, tiene diez años. */
function isReferent(token: Token): boolean {
  const givesName = (token.word === 'se' && isFollowedBy(token, 'llamar')) || isPrecededBy(token, 'se', 'llamar');
  return (
    isAnyOf(token, isNoun, isName, isPronoun, isClitic, isUnknown) &&
    !givesName &&
    !isIn(token, NOUNS.personalAttribute)
  );
}

/** Returns the human subject of the clause before conjunction, when that clause has no other referent. */
function findOnlyPerson(conjunction: Token): Subject | undefined {
  const subject = findSubject(findPreviousToken(conjunction, isFiniteVerb));
  if (!subject?.isHuman || isIn(subject.head, NOUNS.epicene)) return undefined;
  return listTokens(subject.head.next, conjunction).some(isReferent) ? undefined : subject;
}

/** Whether the predicate of verb applies only to people. */
function hasPersonalPredicate(verb: Token): boolean {
  const predicate = skipForward(verb, isAdverb);
  return (
    isIn(predicate, ADJECTIVES.personal) ||
    (isFormOf(verb, 'ser') && isAnyOf(predicate, ADJECTIVES.trait, ADJECTIVES.nationality))
  );
}

/** Whether the subject of verb may follow it (está contento mi padre), be impersonal, or be the writer. */
function mayHaveOwnSubject(verb: Token, conjunction: Token): boolean {
  const tokenAfterPredicate = skipForward(verb, isInsidePredicate);
  if (isAdjective(tokenAfterPredicate.previous) && isAnyOf(tokenAfterPredicate, isPlainDeterminer, isName, isPronoun))
    return true;
  if (hasPersonalPredicate(verb)) return hasPerson(verb, '1s');
  const endsStatement = isSentenceEnd(tokenAfterPredicate) && tokenAfterPredicate.word !== '?';
  return getPerson(verb) !== '3p' && (!endsStatement || conjunction.word === 'pero');
}

/** Returns the subject that verb inherits from the clause before: ella es alta y es simpática. */
export function findImpliedSubject(verb: Token): Subject | undefined {
  const conjunction = findPreverbalToken(verb);
  if (!isIn(conjunction, CONJUNCTIONS.chaining) || mayHaveOwnSubject(verb, conjunction)) return undefined;

  const clauseEnd = skipBackward(conjunction, ',');
  const isCausal = conjunction.word === 'porque';
  const earlierCopula = isAdjective(clauseEnd) && !isCausal ? findCopula(clauseEnd) : undefined;
  if (earlierCopula) return findSubject(earlierCopula);
  const theme = isCausal ? findLikedTheme(clauseEnd) : undefined;
  return theme ?? (hasPersonalPredicate(verb) ? findOnlyPerson(conjunction) : undefined);
}
