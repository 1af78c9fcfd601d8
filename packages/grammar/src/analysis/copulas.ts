import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { ADJECTIVES, ADVERBS, VERBS } from '../data/wordClasses';
import { isListSeparator } from './boundaries';
import { isAnyOf, isFormOf, isIn, skipBackward, skipForward } from './patterns';
import { canBeDeterminer } from './readings';
import { isAdjective, isAdverb, isClitic } from './tags';
import { BOUNDARY, type Token } from './token';
import { findConjugatedVerb, getPerson, hasAttachedPronoun, isFiniteVerb } from './verbs';

/** Whether the reflexive pronoun of its own person precedes verb. */
export function isReflexive(verb: Token): boolean {
  const person = getPerson(verb);
  return person !== undefined && verb.previous.word === REFLEXIVE_PRONOUNS[person];
}

function isCopula(verb: Token): boolean {
  // With an object, seguir means "to follow".
  if (isIn(verb, VERBS.continuative)) return isFiniteVerb(verb) && !isClitic(verb.previous);
  if (isAnyOf(verb, VERBS.copula, VERBS.pronominalCopulaInfinitive)) return true;
  return isIn(verb, VERBS.reflexiveCopula) && isReflexive(findConjugatedVerb(verb) ?? BOUNDARY);
}

export function isInsidePredicate(token: Token): boolean {
  const followsAdjective = isAdjective(token.previous) || (token.previous.word === ',' && token.word !== ',');
  return isAnyOf(token, isAdverb, isAdjective, 'ni') || (isListSeparator(token) && followsAdjective);
}

/** Whether adjective is the state in which the subject acts (llegó cansada), and cannot describe an object. */
function isStateOfSubject(adjective: Token, verb: Token): boolean {
  if (!isAnyOf(adjective, ADJECTIVES.personal, ADJECTIVES.mood) || !isIn(verb, VERBS.depictive)) return false;
  const hasPronoun = isClitic((findConjugatedVerb(verb) ?? verb).previous) || hasAttachedPronoun(verb);
  const precedesPersonObject = isFormOf(verb, 'sentir') && adjective.next.word === 'a';
  return !hasPronoun && !precedesPersonObject && !isAnyOf(adjective.next, canBeDeterminer, 'o');
}

/** Returns the verb that links adjective to a subject. */
export function findCopula(adjective: Token): Token | undefined {
  const verb = skipBackward(adjective, isInsidePredicate);
  return isCopula(verb) || isStateOfSubject(adjective, verb) ? verb : undefined;
}

/** Returns the first token of the complement of copula, after any adverbs that grade it. */
export function findCopulaComplement(copula: Token): Token {
  return skipForward(copula, (token) => isAdverb(token) && isIn(token, ADVERBS.beforeComplement));
}
