import type { PersonOrVos } from '@coach/spanish';
import { ACCUSATIVE_CLITICS, DEFINITE_ARTICLES, INDEFINITE_ARTICLES, POSSESSIVES } from '../lexicon/functionWords';
import type { Features } from '../lexicon/inflection';
import { getGivenNameGender } from '../lexicon/names';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { PARTITIVE_NOUNS, PERSONAL_ADJECTIVES, QUALITY_PARTICIPLES, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { followsMainClause, startsClause, startsRunOnClause } from './clauseStarts';
import {
  findPhraseEndingAt,
  findPreposition,
  getPhraseFeatures,
  listPhraseChain,
  type NounPhrase,
} from './nounPhrases';
import { findNextToken, findPreviousToken, hasPreviousToken, isFormOf } from './patterns';
import {
  getLemma,
  getNominal,
  isClauseBoundary,
  isDelimiter,
  isPersonNoun,
  listTokens,
  skipAdverbsAfter,
  skipCommaBefore,
  type Token,
} from './token';
import {
  findBeforeVerbGroup,
  findConjugatedVerb,
  getFiniteReading,
  hasTense,
  isFiniteVerb,
  isFormOfAny,
} from './verbs';

export interface Subject extends NounPhrase, Features {
  person: PersonOrVos;
  isHuman: boolean;
  isCoordinated: boolean;
  /** The phrase follows "y" or a comma, and may be only the last part of a plural subject. */
  mayBeCoordinated: boolean;
}

/** Nouns that take a clause with its own subject: es una pena que estén cansados. */
const CLAUSE_NOUNS = createWordSet(
  'pena lástima verdad cuenta hecho idea suerte razón manera forma modo sorpresa milagro',
);
/** These take no clause as their object, so que after their prepositional complement is a relative. */
const CLAUSELESS_VERBS = createWordSet('vivir trabajar viajar salir ir venir estar jugar cenar estudiar casar');
const NEUTER_PRONOUNS = createWordSet('esto eso aquello');
const PERSON_PRONOUNS = createWordSet('nadie alguien');
const NON_SUBJECT_DETERMINERS = createWordSet('cuánto cuanto tanto cuyo');
const MAX_RELATIVE_CLAUSE_LENGTH = 9;

/** Returns the phrase that governs the one ending at last, unless a preposition introduces it too. */
function findTopPhrase(last: Token): NounPhrase | undefined {
  const nearest = /^(quien|cual)/.test(last.word) ? undefined : findPhraseEndingAt(last);
  const top = nearest && listPhraseChain(nearest).at(-1);
  return top && !findPreposition(top) ? top : undefined;
}

function createSubject({ first, head }: NounPhrase, { gender, number }: Features, isHuman: boolean): Subject {
  const person = SUBJECT_PRONOUNS.get(head.word)?.person ?? (number === 'plural' ? '3p' : '3s');
  return { first, head, gender, number, person, isHuman, isCoordinated: false, mayBeCoordinated: false };
}

/** Returns the features that phrase would have as a subject. */
export function describePhrase(phrase: NounPhrase): Subject | undefined {
  const { head, first } = phrase;
  const pronoun = SUBJECT_PRONOUNS.get(head.word);
  if (pronoun) return createSubject(phrase, pronoun, true);
  if (NEUTER_PRONOUNS.has(head.word)) return createSubject(phrase, { gender: 'masculine', number: 'singular' }, false);
  if (PERSON_PRONOUNS.has(head.word)) return createSubject(phrase, { number: 'singular' }, true);
  if (head.tag === 'name') {
    const gender = first === head ? getGivenNameGender(head.word) : undefined;
    return createSubject(phrase, { gender, number: gender && 'singular' }, gender !== undefined);
  }
  if (!getNominal(head) || NON_SUBJECT_DETERMINERS.has(getLemma(first))) return undefined;
  return createSubject(phrase, getPhraseFeatures(head), isPersonNoun(head));
}

function coordinateSubjects(left: Subject, right: Subject): Subject {
  const persons = [left.person, right.person];
  const genders = [left.gender, right.gender];
  return {
    ...right,
    first: left.first,
    person: persons.some((person) => person.startsWith('1')) ? '1p' : '3p',
    number: 'plural',
    gender: genders.includes('masculine') ? 'masculine' : left.gender && right.gender,
    isCoordinated: true,
  };
}

function resolveCoordination(subject: Subject): Subject | undefined {
  const conjunction = subject.first.previous;
  if (hasPreviousToken(conjunction, ({ word }) => word === 'entre', 5)) return undefined;

  const leftEnd = skipCommaBefore(conjunction);
  const leftPhrase = findTopPhrase(leftEnd);
  const left = leftPhrase && describePhrase(leftPhrase);
  const mayEndObjectList =
    left?.first.previous.word === ',' && hasPreviousToken(left.first, (token) => token.tag === 'verb');
  if (left && startsClause(left.first) && !mayEndObjectList && !TIME_NOUNS.has(getLemma(left.head))) {
    // The conjunction may join two complements instead: el comercio entre Irlanda y España.
    const mayJoinComplements = findPhraseEndingAt(leftEnd)?.head !== left.head && subject.head.tag !== 'pronoun';
    return mayJoinComplements ? undefined : coordinateSubjects(left, subject);
  }

  const followsClause = subject.first.tag !== 'noun' && hasPreviousToken(conjunction, isFiniteVerb);
  const followsPredicate = ['adjective', 'verb', 'adverb'].includes(leftEnd.tag) && !findPhraseEndingAt(leftEnd);
  // Two people may open a sentence that runs on from the one before: hace sol mi hermano y yo salimos.
  const joinsPeople = left?.isHuman === true && subject.isHuman && left.first.previous.tag !== 'verb';
  const mayBeCoordinated = joinsPeople || (!followsPredicate && !followsMainClause(conjunction));
  return followsClause ? { ...subject, mayBeCoordinated } : undefined;
}

function mayOpenRelativeClause(token: Token): boolean {
  return isClauseBoundary(token) || (/^(qu[ié]|cu[aá]l|cuánto|cómo|dónde)/.test(token.word) && token.tag !== 'verb');
}

/** Returns the token before que, donde, or a preposition with its relative: con la que. */
function findAntecedentEnd({ word, previous }: Token): Token {
  if (word === 'que' && /^(al|del)$/.test(previous.word)) return previous.previous;
  const hasArticle = word === 'que' && DEFINITE_ARTICLES.has(previous.word) && previous.previous.tag === 'preposition';
  return hasArticle ? previous.previous.previous : previous;
}

/** Returns the phrase that is described by a relative clause ending at last: la fruta que compré ayer. */
function findPhraseBeforeRelativeClause(last: Token): NounPhrase | undefined {
  const relative = findPreviousToken(last.next, mayOpenRelativeClause, MAX_RELATIVE_CLAUSE_LENGTH);
  if (relative.word !== 'que' && relative.word !== 'donde') return undefined;
  if (listTokens(relative, last).filter(isFiniteVerb).length !== 1) return undefined;
  const phrase = findTopPhrase(findAntecedentEnd(relative));
  const isDescribed = phrase?.head.tag === 'noun' && phrase.first.tag === 'determiner';
  return isDescribed && !CLAUSE_NOUNS.has(getLemma(phrase.head)) && !TIME_NOUNS.has(getLemma(phrase.head))
    ? phrase
    : undefined;
}

/** Returns the person that is named or described between two commas: mi tía, que vive en Lima, … */
function findPhraseBeforeAside(closingComma: Token): NounPhrase | undefined {
  const openingComma = findPreviousToken(closingComma, isDelimiter);
  if (closingComma.word !== ',' || openingComma.word !== ',') return undefined;
  const isName = listTokens(openingComma.next, closingComma.previous).every(
    ({ tag, word }) => tag === 'name' || word === 'y',
  );
  const phrase =
    isName || /^(que|quien|quienes)$/.test(openingComma.next.word) ? findTopPhrase(openingComma.previous) : undefined;
  return phrase?.first.tag === 'determiner' && isPersonNoun(phrase.head) ? phrase : undefined;
}

/** Como mi casa es pequeña, … With another verb form, como may compare: como mi padre soy alto. */
function startsCausalClause({ first, person }: Subject, verb: Token): boolean {
  const { word, previous } = first.previous;
  if (word !== 'como' || previous.tag !== 'boundary' || first.tag !== 'determiner') return false;
  return getFiniteReading(verb)?.person === person && findNextToken(verb, isDelimiter).word === ',';
}

/** Returns the phrase before verb in subject position, even when the grammar gives it another role. */
export function findPreverbalPhrase(verb: Token): Subject | undefined {
  const last = findBeforeVerbGroup(verb);
  // Hace opens a time phrase inside the relative clause: los libros que compré hace un año.
  const mayBeMainVerb = isFiniteVerb(verb) && !/^hac(e|ía)$/.test(verb.word);
  const isThirdPerson = verb.entry.verbs[0]?.person?.startsWith('3');
  const phrase =
    (mayBeMainVerb && findPhraseBeforeRelativeClause(last)) ||
    (isThirdPerson && findPhraseBeforeAside(last)) ||
    findTopPhrase(last);
  const subject = phrase && describePhrase(phrase);
  if (!subject) return undefined;

  const { previous } = subject.first;
  if (previous.word === 'y' || previous.word === 'e') return resolveCoordination(subject);
  if (!startsClause(subject.first) && !startsRunOnClause(subject, verb) && !startsCausalClause(subject, verb))
    return undefined;
  const mayEndList = previous.word === ',' && findTopPhrase(previous.previous) !== undefined;
  return { ...subject, mayBeCoordinated: mayEndList };
}

/** A time noun is the subject of ser when the verb or its adjective agrees with it: los días es largos. */
function isDescribedPeriod(subject: Subject, verb: Token): boolean {
  if (!isFormOf(verb, 'ser') || getLemma(subject.head) === 'vez') return false;
  const predicate = skipAdverbsAfter(verb);
  // The phrase may only date what is said of a person: esa noche fue detenido.
  const lemma = getLemma(predicate);
  const isPassive = hasTense(predicate, 'pastParticiple') && !QUALITY_PARTICIPLES.has(lemma) && lemma !== 'aburrido';
  if (isPassive || PERSONAL_ADJECTIVES.has(lemma)) return false;
  const hasAgreeingAdjective =
    predicate.tag === 'adjective' &&
    getNominal(predicate)?.number === subject.number &&
    verb.entry.verbs[0]?.person?.startsWith('3');
  return hasAgreeingAdjective || verb.entry.verbs.some(({ person }) => person === subject.person);
}

/** Returns the explicit subject before verb, when the sentence leaves little doubt about it. */
export function findSubject(verb: Token): Subject | undefined {
  const subject = findPreverbalPhrase(verb);
  if (!subject || SUBJECT_PRONOUNS.has(subject.head.word)) return subject;

  const lemma = getLemma(subject.head);
  const mayBeFrontedObject =
    !subject.isHuman && verb.previous.tag === 'clitic' && ACCUSATIVE_CLITICS.has(verb.previous.word);
  const mayBeAdverbial =
    subject.head.word === 'gracias' || (TIME_NOUNS.has(lemma) && !isDescribedPeriod(subject, verb));
  const isPartitive =
    PARTITIVE_NOUNS.has(lemma) &&
    subject.number === 'singular' &&
    lemma !== 'clase' &&
    !POSSESSIVES.has(subject.first.word);
  return mayBeFrontedObject || mayBeAdverbial || isPartitive ? undefined : subject;
}

export function hasHumanSubject(verbForm: Token): boolean {
  const verb = findConjugatedVerb(verbForm);
  if (!verb) return false;
  const readings = verb.entry.verbs.filter(({ person }) => person !== undefined);
  return (
    (readings.length > 0 && readings.every(({ person }) => !person?.startsWith('3'))) ||
    findSubject(verb)?.isHuman === true
  );
}

/** Returns the noun that a relative clause describes: las personas que son famosas. */
export function findAntecedent(verb: Token): Subject | undefined {
  const relative = findBeforeVerbGroup(verb);
  const phrase = relative.word === 'que' ? findPhraseEndingAt(relative.previous) : undefined;
  // The clause may describe either noun of a compound: un coche bomba.
  if (phrase?.head.tag !== 'noun' || phrase.head.previous.tag === 'noun') return undefined;
  const preposition = findPreposition(phrase);
  // After a definite place, que may give a reason: vamos a la mesa que está listo.
  const takesRelativeClause = preposition?.word === 'con' || INDEFINITE_ARTICLES.has(phrase.first.word);
  if (preposition && !(takesRelativeClause && isFormOfAny(preposition.previous, CLAUSELESS_VERBS))) return undefined;
  const lemma = getLemma(phrase.head);
  return CLAUSE_NOUNS.has(lemma) || TIME_NOUNS.has(lemma) ? undefined : describePhrase(phrase);
}
