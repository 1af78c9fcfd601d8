import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  canBeClitic,
  canBeConjunction,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFormOf,
  canBeGerund,
  canBeInfinitive,
  canBePerfectParticiple,
  canBePreposition,
  findNextToken,
  hasPreviousToken,
  isAnyOf,
  isDelimiter,
  isDerivedAdverb,
  isFollowedBy,
  isIn,
  isName,
  isOnlyFinite,
  isPrecededBy,
  isSubjectPronoun,
  isUnrecognized,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { isPhraseBoundary, isPlausibleNoun } from './homophoneCues';

/** Whether the adjective after token is its predicate, and not the start of a noun phrase: esta vieja casa. */
function precedesPredicate({ word, previous, next: adjective }: Token): boolean {
  if (isAnyOf(adjective.next, isPlausibleNoun, isName)) return false;
  // "Estás" takes a singular predicate, while the demonstrative agrees with a plural: estas pisadas.
  if (word === 'estas' && adjective.entry.adjective?.number === 'plural') return false;
  const mayBeNominalized = isPlausibleNoun(adjective) || isFollowedBy(adjective, ',', 'que');
  return (
    isAnyOf(previous, MARKERS.beforeVerb, isName, isPlausibleNoun) || !mayBeNominalized || adjective.word.endsWith('o')
  );
}

/** A demonstrative may be the subject of a later verb, a term of comparison or singled out: esta en concreto. */
function mayBeDemonstrativePronoun(token: Token): boolean {
  const precedesVerb = isOnlyFinite(findNextToken(token, anyOf(isOnlyFinite, isDelimiter, canBeConjunction), 3));
  return precedesVerb || token.previous.word === 'como' || isFollowedBy(token, 'en', ADJECTIVES.singlingOut);
}

function opensEstarComplement(token: Token): boolean {
  const opensAdjectivePhrase = isAnyOf(token, ADVERBS.degree, isDerivedAdverb);
  return (
    opensAdjectivePhrase || isAnyOf(token, MARKERS.estarComplement, DETERMINERS.frequent, PREPOSITIONS.formsOfA, 'con')
  );
}

function isEstarIndicative(token: Token): boolean {
  const { word, previous, next } = token;
  if (word === 'estas' && isAnyOf(previous, 'tú', 'tu')) return true;
  if (isAnyOf(previous, canBePreposition, 'toda', 'todas')) return false;
  if (isAnyOf(previous, 'dónde', 'cómo') && (!isPlausibleNoun(next) || isName(next))) return true;
  if (isName(next) || isAnyOf(previous, isOnlyFinite, canBeInfinitive)) return false;
  if (canBePerfectParticiple(previous) && canBeFormOf(previous.previous, 'haber')) return false;
  if (canBeClitic(previous) || canBeGerund(next)) return true;
  if (mayBeDemonstrativePronoun(token)) return false;
  if (canBeAdjective(next)) return precedesPredicate(token);
  if (isPlausibleNoun(next)) return false;
  return opensEstarComplement(next) || (isSubjectPronoun(previous) && !isUnrecognized(next));
}

function isEstarSubjunctive(token: Token): boolean {
  const { previous, next } = token;
  if (isAnyOf(previous, canBePreposition, canBeDeterminer, isOnlyFinite) || next.word === 'mal') return false;
  return isAnyOf(next, canBeGerund, MARKERS.estarComplement) && hasPreviousToken(token, 'que', 4);
}

function isSaberPresent({ previous, next }: Token): boolean {
  const lacksVerb = isAnyOf(next, isPhraseBoundary, canBeInfinitive, 'nada');
  return isIn(next, MARKERS.saberComplement) || (isIn(previous, MARKERS.beforeSaber) && lacksVerb);
}

function isSaberImperfect(token: Token): boolean {
  const mayBeAdjective = isIn(token.previous, ADVERBS.degree) || isPrecededBy(token, 'una', isPlausibleNoun);
  return isIn(token.previous, MARKERS.beforeVerb) || (isIn(token.next, MARKERS.saberComplement) && !mayBeAdjective);
}

function isSerConditional(token: Token): boolean {
  const { previous, next } = token;
  if (isAnyOf(previous, MARKERS.beforeVerb, PRONOUNS.neuter, 'que')) return true;
  const mayBeAdjective =
    isAnyOf(previous, ADVERBS.degree, canBeCoreVerb) || isPrecededBy(token, VERBS.serSingular, 'una', ANY_TOKEN);
  return !mayBeAdjective && isAnyOf(next, DETERMINERS.frequent, 'muy', canBeInfinitive, canBeAdjective);
}

function isHacerImperfect({ previous, next }: Token): boolean {
  return canBeClitic(previous) || isIn(next, MARKERS.hacerComplement);
}

/** The auxiliary may lack its silent "h" too: e echo. */
function isHacerParticiple({ previous }: Token): boolean {
  return canBeFormOf(previous, 'haber') || isIn(previous, VERBS.haberWithoutH);
}

/** After an article, "tenia" is a tapeworm. */
function isTenerImperfect({ previous }: Token): boolean {
  return !isAnyOf(previous, 'la', 'una');
}

function isSerPresent({ previous, next }: Token): boolean {
  return previous.word === 'yo' || isAnyOf(next, 'muy', DETERMINERS.indefiniteSingular);
}

/** The contexts in data/tables/homophones.tsv that call for a verb form. */
export const VERB_CONTEXTS = {
  isEstarIndicative,
  isEstarSubjunctive,
  isHacerImperfect,
  isHacerParticiple,
  isSaberImperfect,
  isSaberPresent,
  isSerConditional,
  isSerPresent,
  isTenerImperfect,
};
