import { anyOf, findNextToken, findPreviousToken, hasPreviousToken } from '../analysis/patterns';
import { mayOpenClause, precedesClauseVerb } from '../analysis/taggingCues';
import { isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { hasTense, isFiniteReading, isOnlyFinite } from '../analysis/verbs';
import { DEGREE_ADVERBS, POSSESSIVES, STRESSED_A_NOUNS } from '../lexicon/functionWords';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { createWordSet } from '../text/wordLists';

// Tests for which member of an accent pair is meant. They run before tagging, so they read only lexicon entries.

const PREVERBAL_WORDS = createWordSet('yo él ella usted no ya nunca siempre también todavía me te se le nos les lo');
const PLACE_WORDS = createWordSet('en aquí allí ahí allá cerca lejos bien mal');
const PHRASE_OPENERS = createWordSet('el la los las un una mi mis su sus');
const CLAUSE_LINKS = createWordSet('y o porque pero cuando también siempre nunca');
const MASCULINE_DETERMINERS = createWordSet('un del al mi mis su sus tus unos este ese mucho nuestro');
const SABER_COMPLEMENTS = createWordSet(
  'que qué si como cómo donde dónde cuando cuándo cuál quien quién cuánto por mucho',
);

const isPreposition = ({ entry }: Token): boolean => entry.wordClass === 'preposition';
const isClitic = ({ entry }: Token): boolean => entry.wordClass === 'clitic';
const opensPhrase = ({ word }: Token): boolean => PHRASE_OPENERS.has(word);
const opensVerbGroup = (token: Token): boolean => isOnlyFinite(token) || isClitic(token);
const followsPreverbalWord = ({ previous }: Token): boolean => PREVERBAL_WORDS.has(previous.word);
const endsPhrase = ({ next }: Token): boolean => /^[.,;:!?)…]?$/.test(next.word);

function isNoun({ entry }: Token): boolean {
  return entry.noun !== undefined && !entry.wordClass && (entry.isListed || !entry.adjective);
}

function isOnlyNoun(token: Token): boolean {
  const { entry, tag } = token;
  const hasOtherReading = entry.adjective !== undefined || entry.hasCoreVerb || hasTense(token, 'infinitive');
  return isNoun(token) && entry.isListed && tag !== 'name' && !hasOtherReading;
}

function hasIndicativePerson({ entry }: Token, person: string): boolean {
  return entry.verbs.some(
    (reading) => reading.person === person && !/^(presentSubjunctive|imperative)/.test(reading.tense),
  );
}

/** Whether token stands between a determiner and its noun: el también actor, mi siempre fiel amigo. */
function opensInnerModifier({ word, next }: Token): boolean {
  const isUntilThen = word === 'hasta' && /^(ahora|entonces)$/.test(next.word);
  if (!isUntilThen && !/^(también|siempre)$/.test(word)) return false;
  const { isListed, noun, adjective, wordClass, verbs } = (isUntilThen ? next.next : next).entry;
  return isListed && (noun ?? adjective) !== undefined && !wordClass && !verbs.some(isFiniteReading);
}

/** Whether the word after token cannot continue a noun phrase. */
function lacksNoun(token: Token): boolean {
  const { next } = token;
  if (next.tag === 'name' || next.tag === 'foreign' || opensInnerModifier(next)) return false;
  const opensOtherPhrase = opensPhrase(next) || (isPreposition(next) && next.word !== 'de' && next.word !== 'sobre');
  return endsPhrase(token) || CLAUSE_LINKS.has(next.word) || isClitic(next) || opensOtherPhrase;
}

/** Whether the adjective after token is its predicate, and not the start of a noun phrase: esta vieja casa. */
function precedesPredicate(token: Token): boolean {
  const { previous, next } = token;
  if (isNoun(next.next) || next.next.tag === 'name') return false;
  const followsSubject = followsPreverbalWord(token) || previous.tag === 'name' || isNoun(previous);
  const mayBeNominalized = isNoun(next) || (next.next.word === ',' && next.next.next.word === 'que');
  return followsSubject || !mayBeNominalized || next.word.endsWith('o');
}

export function isEstarIndicative(token: Token): boolean {
  const { word, previous, next } = token;
  if (word === 'estas' && /^t[uú]$/.test(previous.word)) return true;
  if (isPreposition(previous) || /^todas?$/.test(previous.word)) return false;
  if (/^(dónde|cómo)$/.test(previous.word) && (!isNoun(next) || next.tag === 'name')) return true;
  if (next.tag === 'name' || isOnlyFinite(previous) || hasTense(previous, 'infinitive')) return false;
  if (isClitic(previous) || hasTense(next, 'gerund')) return true;

  const clauseEnd = findNextToken(
    token,
    (other) => isOnlyFinite(other) || isDelimiter(other) || other.entry.wordClass === 'conjunction',
    3,
  );
  const isSingledOut = next.word === 'en' && /^(particular|concreto|especial)$/.test(next.next.word);
  if (isOnlyFinite(clauseEnd) || previous.word === 'como' || isSingledOut) return false;
  if (next.entry.adjective) return precedesPredicate(token);
  if (isNoun(next)) return false;
  if (PLACE_WORDS.has(next.word) || DEGREE_ADVERBS.has(next.word) || opensPhrase(next)) return true;
  return (
    /^(a|al|con|.+mente)$/.test(next.word) ||
    (SUBJECT_PRONOUNS.has(previous.word) && next.entry.frequency !== 'unknown')
  );
}

export function isEstarSubjunctive(token: Token): boolean {
  const { previous, next } = token;
  if (isPreposition(previous) || previous.entry.determiner || isOnlyFinite(previous)) return false;
  const precedesComplement = hasTense(next, 'gerund') || (PLACE_WORDS.has(next.word) && next.word !== 'mal');
  return precedesComplement && hasPreviousToken(token, ({ word }) => word === 'que', 4);
}

export function isDemonstrative({ previous, next }: Token): boolean {
  const isSingularNoun =
    next.entry.isListed &&
    next.entry.noun?.number === 'singular' &&
    !next.entry.adjective &&
    !next.entry.wordClass &&
    next.tag !== 'name';
  const opensSubjectOrDate = /^¡?$/.test(previous.word) && isSingularNoun && precedesClauseVerb(next);
  return opensSubjectOrDate || (isPreposition(previous) && isOnlyNoun(next));
}

export function isElPronoun(token: Token): boolean {
  const { previous, next } = token;
  // Te, porque and bebe may be the nouns té, porqué and bebé without their accents.
  if (next.word === 'te' || next.word === 'porque') return opensVerbGroup(next.next);
  if (next.word === 'bebe') return isNoun(next.next);
  if (lacksNoun(token) || next.word === 'esta') return true;
  if (/^(no|ya|todavía)$/.test(next.word)) return opensVerbGroup(next.next);
  if (
    isPreposition(previous) ||
    next.tag === 'name' ||
    (STRESSED_A_NOUNS.has(next.word) && opensVerbGroup(next.next))
  ) {
    return false;
  }
  if (!hasIndicativePerson(next, '3s')) return false;
  if (isOnlyFinite(next)) {
    return next.entry.frequency !== 'rare' && !(next.word === 'habla' && /^del?$/.test(next.next.word));
  }

  const mayHeadSubject = isOnlyFinite(next.next) || next.next.word === 'de' || next.next.entry.adjective !== undefined;
  return (
    next.entry.hasCoreVerb && next.entry.noun?.gender === 'feminine' && isSentenceInitial(token) && !mayHeadSubject
  );
}

export function isElArticle({ next }: Token): boolean {
  const { noun, verbs } = next.entry;
  return (
    isOnlyNoun(next) &&
    noun?.gender === 'masculine' &&
    noun.number === 'singular' &&
    !verbs.some(({ person }) => person === '1s')
  );
}

export function isTuPronoun(token: Token): boolean {
  const { previous, next } = token;
  if (isPreposition(previous)) return false;
  const precedesVerb =
    ((isOnlyFinite(next) || next.entry.hasCoreVerb) && next.word.endsWith('s')) ||
    (isOnlyFinite(next) && next.word.endsWith('ste'));
  return lacksNoun(token) || /^(no|qué|ya)$/.test(next.word) || precedesVerb;
}

export function isTuPossessive({ previous, next }: Token): boolean {
  const isSubjectAfterVerb = hasIndicativePerson(previous, '2s') || hasTense(previous, 'presentSubjunctive');
  return isOnlyNoun(next) && next.entry.noun?.number === 'singular' && next.word !== 'mañana' && !isSubjectAfterVerb;
}

export function isMiPronoun(token: Token): boolean {
  const { previous, next } = token;
  const isReflexive = /^mism[oa]$/.test(next.word) && !isNoun(next.next);
  const precedesClause = /^(no|que|de|como)$/.test(next.word) || (isOnlyFinite(next) && next.entry.hasCoreVerb);
  return isPreposition(previous) && (lacksNoun(token) || isReflexive || precedesClause);
}

export function isMiPossessive({ previous, next }: Token): boolean {
  const { noun, adjective } = next.entry;
  if (adjective) return !isPreposition(previous) && isOnlyNoun(next.next);
  return isOnlyNoun(next) && noun?.number === 'singular' && (!isPreposition(previous) || noun.isPerson);
}

export function isSaberPresent(token: Token): boolean {
  const { previous, next } = token;
  const lacksVerb = endsPhrase(token) || hasTense(next, 'infinitive') || next.word === 'nada';
  return SABER_COMPLEMENTS.has(next.word) || (/^(yo|no|lo)$/.test(previous.word) && lacksVerb);
}

/** Mas without its accent is a literary "but" at the start of a clause. */
export function isMasComparative({ previous, next }: Token): boolean {
  const opensClause = next.word === 'no' || isOnlyFinite(next) || opensPhrase(next) || SUBJECT_PRONOUNS.has(next.word);
  return !(isDelimiter(previous) && opensClause);
}

export function isStressedSi(token: Token): boolean {
  const { previous, next } = token;
  if (isSentenceInitial(token)) return /^[,.!]$/.test(next.word);
  return previous.word === 'que'
    ? /^[.!]?$/.test(next.word)
    : isPreposition(previous) && /^mism[oa]s?$/.test(next.word);
}

export function isTea({ previous, next }: Token): boolean {
  const isDrunk = previous.entry.verbs.some(({ infinitive }) => infinitive === 'beber' || infinitive === 'tomar');
  return (isDrunk || /^(el|un|de|del)$/.test(previous.word)) && !opensVerbGroup(next) && !next.entry.hasCoreVerb;
}

export function isParent(token: Token): boolean {
  const { word, previous, next } = token;
  const isCoordinated = previous.word === 'y' && /^(mam|pap)[aá]$/.test(previous.previous.word);
  const isMother = word === 'mama' && (isSentenceInitial(token) || (previous.word === 'la' && next.word === 'de'));
  const isPotato = word !== 'mama' && next.entry.adjective?.gender === 'feminine' && !next.entry.hasCoreVerb;
  return (POSSESSIVES.has(previous.word) || isCoordinated || isMother) && !isPotato;
}

export function isBaby({ previous, next }: Token): boolean {
  return (
    MASCULINE_DETERMINERS.has(previous.word) || previous.word === 'una' || (previous.word === 'el' && !isNoun(next))
  );
}

export function isDream({ previous }: Token): boolean {
  return MASCULINE_DETERMINERS.has(previous.word) || /^(el|tengo|tiene)$/.test(previous.word);
}

/** Frio without its accent is the preterite of freír. */
export function isCold({ previous, next }: Token): boolean {
  return !opensPhrase(next) && !isNoun(next) && !isClitic(previous);
}

export function isStill({ next }: Token): boolean {
  return (next.word === 'no' && !hasTense(next.next, 'gerund')) || opensVerbGroup(next) || /^m[aá]s$/.test(next.word);
}

export function isSaberImperfect(token: Token): boolean {
  const { previous, next } = token;
  const mayBeAdjective = DEGREE_ADVERBS.has(previous.word) || (isNoun(previous) && previous.previous.word === 'una');
  return followsPreverbalWord(token) || (SABER_COMPLEMENTS.has(next.word) && !mayBeAdjective);
}

export function isSerConditional(token: Token): boolean {
  const { previous, next } = token;
  if (followsPreverbalWord(token) || /^(eso|esto|que)$/.test(previous.word)) return true;
  const precedesComplement =
    opensPhrase(next) || next.word === 'muy' || hasTense(next, 'infinitive') || next.entry.adjective !== undefined;
  const describesPredicate =
    previous.previous.word === 'una' && /^(es|era|soy|eres)$/.test(previous.previous.previous.word);
  return precedesComplement && !describesPredicate && !DEGREE_ADVERBS.has(previous.word) && !previous.entry.hasCoreVerb;
}

export function isHacerImperfect({ previous, next }: Token): boolean {
  return isClitic(previous) || /^(mucho|calor|frío|sol|que|buen)$/.test(next.word);
}

/** An auxiliary cannot follow the verb of its clause, so "ha" between that verb and an infinitive is the preposition. */
export function isPrepositionA(token: Token): boolean {
  const canBeVerb = (candidate: Token): boolean => isOnlyFinite(candidate) || hasTense(candidate, 'infinitive');
  return hasTense(token.next, 'infinitive') && canBeVerb(findPreviousToken(token, anyOf(canBeVerb, mayOpenClause)));
}

export function isHacerParticiple({ previous }: Token): boolean {
  return previous.entry.verbs.some(({ infinitive }) => infinitive === 'haber');
}
