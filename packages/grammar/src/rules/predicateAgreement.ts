import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import {
  findHeadNoun,
  findPhraseEndingAt,
  findPhraseStart,
  findPreposition,
  isCoordinator,
} from '../analysis/nounPhrases';
import { describePhrase, findSubject } from '../analysis/subjects';
import { findBefore, getLemma, isPersonNoun, skipAdverbsBefore, type Token } from '../analysis/token';
import {
  findBeforeVerbGroup,
  getFiniteReading,
  isFiniteVerb,
  isFormOf,
  isFormOfAny,
  isInfinitive,
  isPerfectParticiple,
} from '../analysis/verbs';
import { agreesWith, differsInGender, inflectNominal } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import { COLORS, MODAL_VERBS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { createAgreementFinding, type Controller } from './agreement';
import type { Finding, Rule } from './rule';

const COPULAS = createWordSet('ser estar parecer quedar resultar permanecer');
const REFLEXIVE_COPULAS = createWordSet('sentir poner volver ver hacer encontrar mantener');
const ADVERBIAL_PREDICATES = createWordSet('mejor peor igual junto debido medio primero mal');
/** Nouns that take a clause with its own subject: es una pena que estén cansados. */
const CLAUSE_NOUNS = createWordSet(
  'pena lástima verdad cuenta hecho idea suerte razón manera forma modo sorpresa milagro',
);
/** Their grammatical gender says nothing about the person. */
const EPICENE_NOUNS = createWordSet(
  'persona víctima pareja celebridad criatura personaje individuo genio ángel ídolo héroe bebé miembro modelo',
);

function isCopula(verb: Token): boolean {
  if (isFormOfAny(verb, COPULAS)) return true;
  const person = getFiniteReading(verb)?.person;
  return (
    isFormOfAny(verb, REFLEXIVE_COPULAS) && person !== undefined && verb.previous.word === REFLEXIVE_PRONOUNS[person]
  );
}

/** Returns the conjugated verb of the group that ends in copula: han sido, pueden ser, van a estar. */
function findConjugatedVerb(copula: Token): Token | undefined {
  const { previous } = copula;
  if (isPerfectParticiple(copula)) return previous;
  if (!isInfinitive(copula)) return copula;
  if (isFormOfAny(previous, MODAL_VERBS)) return previous;
  const isPeriphrasis =
    previous.word === 'a'
      ? isFormOf(previous.previous, 'ir')
      : previous.word === 'que' && isFormOf(previous.previous, 'tener');
  return isPeriphrasis ? previous.previous : undefined;
}

/** Returns the noun that a relative clause describes: las personas que son famosas. */
function findAntecedent(verb: Token): Controller | undefined {
  const relative = findBeforeVerbGroup(verb);
  const phrase = relative.word === 'que' ? findPhraseEndingAt(relative.previous) : undefined;
  if (phrase?.head.tag !== 'noun' || findPreposition(phrase)) return undefined;
  const lemma = getLemma(phrase.head);
  return CLAUSE_NOUNS.has(lemma) || TIME_NOUNS.has(lemma) ? undefined : describePhrase(phrase);
}

function findController(copula: Token): Controller | undefined {
  const verb = findConjugatedVerb(copula);
  const person = verb && getFiniteReading(verb)?.person;
  if (!verb || !person) return undefined;

  const number = isPluralPerson(person) ? 'plural' : 'singular';
  const subject = findSubject(verb);
  const controller = subject ?? findAntecedent(verb);
  const hasPerson = verb.entry.verbs.some(
    (reading) => reading.person === (subject?.person ?? (number === 'plural' ? '3p' : '3s')),
  );
  const isReliable = controller?.number === number && hasPerson && !(subject?.mayBeCoordinated && number === 'plural');
  if (!isReliable) return { head: verb, number };
  return subject?.isCoordinated ? { ...controller, head: verb } : controller;
}

function isInsidePredicate(token: Token): boolean {
  const isSeparator = token.word === ',' || isCoordinator(token);
  const followsAdjective = token.previous.tag === 'adjective' || (token.previous.word === ',' && token.word !== ',');
  return token.tag === 'adverb' || token.tag === 'adjective' || (isSeparator && followsAdjective);
}

function checkPredicateAdjective(token: Token): Finding | undefined {
  const adjective = token.tag === 'adjective' ? token.entry.adjective : undefined;
  if (!adjective || ADVERBIAL_PREDICATES.has(token.word) || findHeadNoun(token) || token.previous.tag === 'adjective')
    return undefined;

  const copula = findBefore(token, (other) => !isInsidePredicate(other));
  const controller = isCopula(copula) ? findController(copula) : undefined;
  if (!controller || agreesWith(adjective, controller)) return undefined;

  const mayBeAdverb =
    (isFormOf(copula, 'ir') && /^(rápido|directo|derecho|lento)$/.test(token.word)) ||
    (token.word === 'claro' && token.previous.word === ',');
  const isCompoundColor = COLORS.has(token.word) && ['adjective', 'noun'].includes(token.next.tag);
  if (mayBeAdverb || isCompoundColor) return undefined;
  return createAgreementFinding(token, adjective, controller, inflectNominal(adjective, controller));
}

/** mi hermana es abogado, ellos son estudiante */
function checkPredicateNoun(token: Token): Finding | undefined {
  const noun = isPersonNoun(token) ? token.entry.noun : undefined;
  if (!noun) return undefined;
  const first = findPhraseStart(token);
  const copula = skipAdverbsBefore(first);
  if (!isFiniteVerb(copula) || !isFormOf(copula, 'ser')) return undefined;

  const controller = findController(copula);
  if (!controller || isCoordinator(token.next) || (token.next.word === ',' && controller.number === 'plural'))
    return undefined;
  const hasNaturalGender =
    (isPersonNoun(controller.head) ||
      (controller.head.tag === 'pronoun' &&
        !controller.head.entry.determiner &&
        /^(él|ell|nos)/.test(controller.head.word))) &&
    !EPICENE_NOUNS.has(getLemma(controller.head));
  const hasBothGenders = noun.paradigm[0] !== noun.paradigm[1];
  const gender =
    hasNaturalGender && hasBothGenders && differsInGender(noun, controller) ? controller.gender : undefined;
  const number =
    first === token && controller.number === 'plural' && token.word !== 'pareja' ? controller.number : undefined;
  const features = { gender, number };
  return agreesWith(noun, features)
    ? undefined
    : createAgreementFinding(token, noun, { ...features, head: controller.head }, inflectNominal(noun, features));
}

/** Runs before noun phrase agreement, so that the modifiers of a corrected noun follow it. */
export const predicateNounRules: Rule[] = [checkPredicateNoun];

export const predicateAdjectiveRules: Rule[] = [checkPredicateAdjective];
