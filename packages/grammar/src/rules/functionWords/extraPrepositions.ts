import {
  anyOf,
  findFollowingNoun,
  hasAttachedPronoun,
  hasPreviousToken,
  isAnyOf,
  isClitic,
  isFormOf,
  isIn,
  isInfinitive,
  isPronoun,
  matchPhrase,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { deleteToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** "Deber de" gives a probability, and "de" after gustar may select an aspect: ¿qué te gusta de bailar? */
function mayTakeDe(verb: Token): boolean {
  if (!isIn(verb, VERBS.liking)) return isFormOf(verb, 'deber');
  return !isClitic(verb.previous) || hasPreviousToken(verb, PRONOUNS.neuterSubject, 6);
}

/** Decidirse and deberse take "a". */
function mayBePronominal(verb: Token): boolean {
  return isAnyOf(verb, 'decidir', 'deber') && (hasPreviousToken(verb, isClitic, 2) || hasAttachedPronoun(verb));
}

function excludesPreposition(governor: Token, preposition: string): boolean {
  if (isAnyOf(governor, VERBS.modal, VERBS.liking))
    return !mayBePronominal(governor) && !(preposition === 'de' && mayTakeDe(governor));
  const isImpersonal = hasPreviousToken(governor, 'ser', 2) && !isPronoun(governor.previous);
  return preposition === 'a' && isIn(governor, ADJECTIVES.evaluative) && isImpersonal;
}

/** A modal or an impersonal adjective takes its infinitive with no preposition: quiero a comer. */
function checkPrepositionBeforeInfinitive(preposition: Token): Finding | undefined {
  const { word, previous: governor, next: infinitive } = preposition;
  if (!isInfinitive(infinitive) || !isAnyOf(preposition, 'a', 'de')) return undefined;
  if (!excludesPreposition(governor, word) || matchPhrase(infinitive, PHRASES.setInfinitive)) return undefined;
  return createFinding('bareInfinitive', deleteToken(preposition), { infinitive, governor });
}

/** Buscar takes its object with no preposition: busco por mis llaves. */
function checkPrepositionBeforeObject(preposition: Token): Finding | undefined {
  const verb = preposition.previous;
  if (!isFormOf(verb, 'buscar') || !isAnyOf(preposition, 'por', 'para')) return undefined;
  const noun = findFollowingNoun(preposition, anyOf(DETERMINERS.indefiniteSingular, DETERMINERS.shortPossessive));
  const followsObject = isClitic(verb.previous) || hasPreviousToken(verb, PRONOUNS.formsOfQue, 3);
  if (!noun || !isIn(noun, NOUNS.sought) || followsObject) return undefined;
  return createFinding('bareObject', deleteToken(preposition), { noun });
}

export const extraPrepositionRules: Rule[] = [
  { check: checkPrepositionBeforeInfinitive, tags: ['preposition'] },
  { check: checkPrepositionBeforeObject, tags: ['preposition'] },
];
