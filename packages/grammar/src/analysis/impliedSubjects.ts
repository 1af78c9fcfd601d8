import { ADJECTIVES, ADVERBS, CONJUNCTIONS, NOUNS, PRONOUNS, VERBS } from '../data/wordClasses';
import { isSentenceEnd } from './boundaries';
import { findCopula, isInsidePredicate } from './copulas';
import { findPhraseEndingAt, findPhraseStart, isPlainDeterminer } from './nounPhrases';
import { findPreviousToken, isAnyOf, isFormOf, isIn, isPrecededBy, skipBackward, skipForward } from './patterns';
import { hasPerson } from './readings';
import { analyzeSubject, findSubject, type Subject } from './subjects';
import { isAdjective, isAdverb, isName, isPronoun, isUnknown } from './tags';
import { isPersonNoun, listTokens, type Token } from './token';
import { findPreverbalToken, getPerson, hasAttachedPronoun, isFiniteVerb, isThirdPersonClitic } from './verbs';

/** Returns the thing that the speaker or the listener likes in the clause that ends at clauseEnd. */
export function findLikedTheme(clauseEnd: Token): Subject | undefined {
  const lastToken = skipBackward(clauseEnd.next, ADVERBS.largeQuantity);
  const theme = findPhraseEndingAt(lastToken);
  const verb = theme ? skipBackward(theme.firstToken, isAdverb) : lastToken;
  if (!isIn(verb, VERBS.liking) || !isIn(verb.previous, PRONOUNS.participantClitic)) return undefined;
  return theme ? analyzeSubject(theme) : findSubject(verb);
}

/** Whether token may stand for a third person. The name of the subject is no other one: se llama Ana. */
export function mayBeThirdPerson(token: Token): boolean {
  if (isName(token)) return !isPrecededBy(token, 'se', 'llamar') && !isIn(token, NOUNS.placeName);
  const isParticipant = isAnyOf(token, PRONOUNS.stressedOnly, PRONOUNS.singularParticipant, 'conmigo');
  return (
    isAnyOf(token, isPersonNoun, NOUNS.sentient, isThirdPersonClitic, isUnknown, hasAttachedPronoun) ||
    (isPronoun(token) && !isParticipant)
  );
}

/** Returns the human subject of the clause before conjunction, when the sentence names no other person. */
export function findOnlyPerson(conjunction: Token): Subject | undefined {
  const verb = findPreviousToken(conjunction, (token) => isFiniteVerb(token) && findSubject(token) !== undefined);
  const subject = findSubject(verb);
  if (!subject?.isHuman || isIn(subject.head, NOUNS.epicene)) return undefined;
  const isOtherPerson = (token: Token): boolean =>
    mayBeThirdPerson(token) && !isFormOf(findPhraseStart(token).previous, 'ser');
  return listTokens(verb, conjunction).some(isOtherPerson) || isThirdPersonClitic(verb.previous) ? undefined : subject;
}

/** Whether the predicate of verb applies only to people. */
function hasPersonalPredicate(verb: Token): boolean {
  const predicate = skipForward(verb, isAdverb);
  return (
    isIn(predicate, ADJECTIVES.personal) ||
    (isFormOf(verb, 'estar') && isAnyOf(predicate, ADJECTIVES.mood, ADJECTIVES.emotion)) ||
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
