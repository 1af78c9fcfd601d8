import {
  anyOf,
  canBeAdjectiveOf,
  findFollowingNoun,
  findPreviousToken,
  getFeatures,
  getLemma,
  hasAttachedPronoun,
  hasPreviousToken,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isFormOf,
  isIn,
  isInfinitive,
  isPlainDeterminer,
  isPrecededBy,
  isPronoun,
  isVerb,
  matchPhrase,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { deleteToken, replaceTokens } from '../edits';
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
  if (governor.word === 'que') return isPrecededBy(governor, anyOf('tener', 'hay'));
  if (isAnyOf(governor, VERBS.modal, VERBS.liking))
    return !mayBePronominal(governor) && !(preposition === 'de' && mayTakeDe(governor));
  const isImpersonal = hasPreviousToken(governor, 'ser', 2) && !isPronoun(governor.previous);
  // "De" makes the subject the object of the infinitive: es fácil de leer.
  const isExcluded = isIn(governor, preposition === 'a' ? ADJECTIVES.evaluative : ADJECTIVES.necessity);
  return isExcluded && isImpersonal;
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
  if (!noun || !isIn(noun, NOUNS.sought) || followsObject || isPlainDeterminer(noun.next)) return undefined;
  return createFinding('bareObject', deleteToken(preposition), { noun });
}

/** An adjective joins its noun with no preposition: tengo el pelo de negro. */
function checkDeBeforeAdjective(preposition: Token): Finding | undefined {
  const { word, previous: noun, next: token } = preposition;
  const { adjective } = token.entry;
  if (word !== 'de' || !adjective || !isIn(noun, NOUNS.personalAttribute) || noun.word === 'años') return undefined;
  // After teñir or pintar, "de" gives the result.
  const isDescription = isAnyOf(findPreviousToken(noun, isVerb), 'tener', 'ser');
  if (!isDescription || !canBeAdjectiveOf(token, ADJECTIVES.appearance) || !isClauseBoundary(token.next))
    return undefined;
  const edit = replaceTokens(preposition, token, inflectNominal(adjective, getFeatures(noun)));
  return createFinding('bareAdjective', edit, { adjective: token, noun });
}

/** What is liked is the subject, and takes no preposition: me gusta a la playa. */
function checkPrepositionBeforeTheme(preposition: Token): Finding | undefined {
  const verb = preposition.previous;
  const head =
    preposition.word === 'a' && isIn(verb, VERBS.liking)
      ? findFollowingNoun(preposition, DETERMINERS.identifying)
      : undefined;
  if (!head || !isIn(verb.previous, PRONOUNS.participantClitic) || !isAnyOf(head, NOUNS.place, NOUNS.count, NOUNS.mass))
    return undefined;
  return isIn(head, NOUNS.time) || head.word === 'manera'
    ? undefined
    : createFinding('gustarConstruction', deleteToken(preposition), { verb: getLemma(verb) });
}

export const extraPrepositionRules: Rule[] = [
  { check: checkPrepositionBeforeInfinitive, tags: ['preposition'] },
  { check: checkPrepositionBeforeObject, tags: ['preposition'] },
  { check: checkDeBeforeAdjective, tags: ['preposition'] },
  { check: checkPrepositionBeforeTheme, tags: ['preposition'] },
];
