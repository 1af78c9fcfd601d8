import type { PersonOrVos } from '@coach/spanish';
import {
  ADJECTIVES,
  CONJUNCTIONS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PHRASES,
  PREPOSITIONS,
  PRONOUNS,
  VERBS,
} from '../data/wordClasses';
import { MASCULINE_SINGULAR, type Features } from '../lexicon/inflection';
import { getGivenNameGender } from '../lexicon/names';
import { getThirdPerson, isFirstPerson, isThirdPerson, SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { isClauseBoundary, isDelimiter, isFirstToken } from './boundaries';
import { findSubordinator, opensElapsedTime } from './clauses';
import { followsMainClause, startsClause, startsRunOnClause } from './clauseStarts';
import { getPhraseFeatures } from './nounFeatures';
import {
  findOutermostPhrase,
  findPhraseEndingAt,
  findPreposition,
  isMentionedWord,
  listPhraseChain,
  type NounPhrase,
} from './nounPhrases';
import {
  ANY_TOKEN,
  anyOf,
  findNextToken,
  findPreviousToken,
  hasPreviousToken,
  isAnyOf,
  isFormOf,
  isIn,
  isPrecededBy,
  matchBefore,
  matchPhrase,
  noneOf,
  skipBackward,
  skipForward,
} from './patterns';
import {
  canBeParticiple,
  canBeThirdPerson,
  hasPerson,
  isFiniteReading,
  isInflectionOf,
  isLikelySubjunctive,
  isSubjectPronoun,
} from './readings';
import {
  isAdjective,
  isAdverb,
  isBoundary,
  isClitic,
  isDeterminer,
  isName,
  isNoun,
  isPreposition,
  isPronoun,
  isVerb,
} from './tags';
import { BOUNDARY, getFeatures, getLemma, getNominal, isPersonNoun, listTokens, type Token } from './token';
import { findConjugatedVerb, findPreverbalToken, getPerson, isFiniteVerb, isInfinitive, isSerOrEstar } from './verbs';

export interface Subject extends NounPhrase, Features {
  person: PersonOrVos;
  isHuman: boolean;
  isCoordinated: boolean;
  /** The phrase follows "y" or a comma, and may be only the last part of a plural subject. */
  mayBeCoordinated: boolean;
}

const MAX_RELATIVE_CLAUSE_LENGTH = 9;

/** Returns the outermost phrase that ends at lastToken, unless a preposition introduces it. */
function findIndependentPhrase(lastToken: Token): NounPhrase | undefined {
  const phrase = isIn(lastToken, PRONOUNS.inflectedRelative) ? undefined : findOutermostPhrase(lastToken);
  return phrase && !findPreposition(phrase) ? phrase : undefined;
}

function createSubject({ firstToken, head }: NounPhrase, { gender, number }: Features, isHuman: boolean): Subject {
  const person = SUBJECT_PRONOUNS.get(head.word)?.person ?? getThirdPerson(number);
  return { firstToken, head, gender, number, person, isHuman, isCoordinated: false, mayBeCoordinated: false };
}

/** Returns the features that phrase would have as a subject. */
export function analyzeSubject(phrase: NounPhrase): Subject | undefined {
  const { head, firstToken } = phrase;
  const pronoun = SUBJECT_PRONOUNS.get(head.word);
  if (pronoun) return createSubject(phrase, pronoun, true);
  if (isIn(head, PRONOUNS.neuter)) return createSubject(phrase, MASCULINE_SINGULAR, false);
  if (isIn(head, PRONOUNS.indefinitePerson)) return createSubject(phrase, { number: 'singular' }, true);
  if (isName(head)) {
    const gender = firstToken === head ? getGivenNameGender(head.word) : undefined;
    return createSubject(phrase, { gender, number: gender && 'singular' }, gender !== undefined);
  }
  if (!getNominal(head) || isIn(firstToken, DETERMINERS.correlative)) return undefined;
  return createSubject(phrase, getPhraseFeatures(head), isPersonNoun(head));
}

function coordinateSubjects(leftSubject: Subject, rightSubject: Subject): Subject {
  const hasMasculine = leftSubject.gender === 'masculine' || rightSubject.gender === 'masculine';
  return {
    ...rightSubject,
    firstToken: leftSubject.firstToken,
    person: isFirstPerson(leftSubject.person) || isFirstPerson(rightSubject.person) ? '1p' : '3p',
    number: 'plural',
    gender: hasMasculine ? 'masculine' : leftSubject.gender && rightSubject.gender,
    isCoordinated: true,
  };
}

/** Whether comma closes an opening clause with a copula, which has no list of objects: Cuando era niño, … */
function endsOpeningClause(comma: Token): boolean {
  const subordinator = findSubordinator(comma);
  return (
    subordinator !== undefined &&
    isFirstToken(subordinator) &&
    isPrecededBy(comma, isSerOrEstar, noneOf(isName, isPronoun))
  );
}

function opensCoordinatedSubject({ firstToken, head }: Subject): boolean {
  const mayEndObjectList =
    firstToken.previous.word === ',' && hasPreviousToken(firstToken, isVerb) && !endsOpeningClause(firstToken.previous);
  return startsClause(firstToken) && !mayEndObjectList && !isIn(head, NOUNS.time);
}

/** Decides whether the "y" before subject joins it to another noun phrase or opens its clause. */
function resolveCoordination(subject: Subject): Subject | undefined {
  const conjunction = subject.firstToken.previous;
  if (isFirstToken(conjunction)) {
    // An indefinite phrase may be a fronted object: Y muchas cosas dijo.
    return isAnyOf(subject.firstToken, DETERMINERS.specific, isSubjectPronoun, isName) ? subject : undefined;
  }
  if (hasPreviousToken(conjunction, 'entre', 5)) return undefined;

  const leftEnd = skipBackward(conjunction, ',');
  const leftPhrase = findIndependentPhrase(leftEnd);
  const leftSubject = leftPhrase && analyzeSubject(leftPhrase);
  if (leftSubject && opensCoordinatedSubject(leftSubject)) {
    // The conjunction may join two complements instead: el comercio de Irlanda y España.
    const mayJoinComplements = findPhraseEndingAt(leftEnd)?.head !== leftSubject.head && !isPronoun(subject.head);
    return mayJoinComplements ? undefined : coordinateSubjects(leftSubject, subject);
  }
  if (isNoun(subject.firstToken) || !hasPreviousToken(conjunction, isFiniteVerb)) return undefined;

  const followsPredicate = isAnyOf(leftEnd, isAdjective, isVerb, isAdverb) && !findPhraseEndingAt(leftEnd);
  // Two people may open a sentence that runs on from the one before: hace sol mi hermano y yo salimos.
  const joinsPeople = leftSubject?.isHuman === true && subject.isHuman && !isVerb(leftSubject.firstToken.previous);
  return { ...subject, mayBeCoordinated: joinsPeople || (!followsPredicate && !followsMainClause(conjunction)) };
}

/** Returns the token before relative, or before the preposition and article that introduce it: con la que. */
function findAntecedentEnd(relative: Token): Token {
  if (relative.word !== 'que') return relative.previous;
  const preposition =
    matchBefore(relative, DETERMINERS.contracted)[0] ?? matchBefore(relative, isPreposition, DETERMINERS.definite)[0];
  return (preposition ?? relative).previous;
}

/** Whether "que" after head is surely a relative, and opens no complement or time clause. */
function canBeAntecedent(head: Token): boolean {
  return isNoun(head) && !isAnyOf(head, NOUNS.clauseTaking, NOUNS.time);
}

/** Returns the antecedent of a relative clause that ends at lastToken: la fruta que compré ayer. */
function findPhraseBeforeRelativeClause(lastToken: Token): NounPhrase | undefined {
  const mayOpenClause = anyOf(isClauseBoundary, PRONOUNS.interrogative, PRONOUNS.inflectedRelative);
  const relative = findPreviousToken(lastToken.next, mayOpenClause, MAX_RELATIVE_CLAUSE_LENGTH);
  if (!isAnyOf(relative, 'que', 'donde') || listTokens(relative, lastToken).filter(isFiniteVerb).length !== 1)
    return undefined;
  const phrase = findIndependentPhrase(findAntecedentEnd(relative));
  return phrase && isDeterminer(phrase.firstToken) && canBeAntecedent(phrase.head) ? phrase : undefined;
}

/** Returns the person that is named or described between two commas: mi tía, que vive en Lima, … */
function findPhraseBeforeAside(closingComma: Token): NounPhrase | undefined {
  if (closingComma.word !== ',') return undefined;
  const openingComma = findPreviousToken(closingComma, isDelimiter);
  if (openingComma.word !== ',') return undefined;
  const givesName = listTokens(openingComma.next, closingComma.previous).every(anyOf(isName, 'y'));
  if (!givesName && !isAnyOf(openingComma.next, 'que', PRONOUNS.personalRelative)) return undefined;
  const phrase = findIndependentPhrase(openingComma.previous);
  return phrase && isDeterminer(phrase.firstToken) && isPersonNoun(phrase.head) ? phrase : undefined;
}

/** Whether an opening "como" gives a cause (Como mi casa es pequeña, …) and not a comparison. */
function startsCausalClause({ firstToken, person }: Subject, verb: Token): boolean {
  if (!isPrecededBy(firstToken, isBoundary, 'como') || !isDeterminer(firstToken)) return false;
  return getPerson(verb) === person && findNextToken(verb, isDelimiter).word === ',';
}

/** Returns the end of the phrase before a time adverbial that ends at lastToken: mis padres cada día. */
function skipTimeAdverbial(lastToken: Token): Token {
  const adverbial = findIndependentPhrase(lastToken);
  if (!adverbial || !isIn(adverbial.head, NOUNS.time) || !isDeterminer(adverbial.firstToken)) return lastToken;
  const { previous } = adverbial.firstToken;
  return findIndependentPhrase(previous) ? previous : lastToken;
}

/** Returns the phrase before verb in subject position, even when the grammar gives it another role. */
export function findPreverbalPhrase(verb: Token): Subject | undefined {
  const lastToken = skipTimeAdverbial(findPreverbalToken(verb));
  // "Hace" opens a time phrase inside the relative clause: los libros que compré hace un año.
  const mayBeMainVerb = isFiniteVerb(verb) && !isIn(verb, VERBS.elapsedTime);
  const phrase =
    (mayBeMainVerb ? findPhraseBeforeRelativeClause(lastToken) : undefined) ??
    (isThirdPerson(verb.entry.verbs[0]?.person) ? findPhraseBeforeAside(lastToken) : undefined) ??
    findIndependentPhrase(lastToken);
  const subject = phrase && analyzeSubject(phrase);
  if (!subject) return undefined;

  const { firstToken } = subject;
  if (isIn(firstToken.previous, CONJUNCTIONS.additive)) return resolveCoordination(subject);
  if (!startsClause(firstToken) && !startsRunOnClause(subject, verb) && !startsCausalClause(subject, verb))
    return undefined;
  const [earlierItemEnd = BOUNDARY] = matchBefore(firstToken, ANY_TOKEN, ',');
  return { ...subject, mayBeCoordinated: findIndependentPhrase(earlierItemEnd) !== undefined };
}

/** A time noun is the subject of ser when the verb or its adjective agrees with it: los días es largos. */
function isDescribedPeriod(subject: Subject, verb: Token): boolean {
  if (!isFormOf(verb, 'ser') || getLemma(subject.head) === 'vez') return false;
  const predicate = skipForward(verb, isAdverb);
  // Before a predicate about a person, the phrase is an adverbial: esa noche fue detenido.
  const isPassive =
    canBeParticiple(predicate) && !isIn(predicate, ADJECTIVES.qualityParticiple) && getLemma(predicate) !== 'aburrido';
  if (isPassive || isIn(predicate, ADJECTIVES.personal)) return false;
  const hasAgreeingAdjective = isAdjective(predicate) && getFeatures(predicate).number === subject.number;
  return (hasAgreeingAdjective && isThirdPerson(getPerson(verb))) || hasPerson(verb, subject.person);
}

/** The phrase may say when, how long (todo el viaje) or why (gracias a ti). */
function mayBeAdverbial(subject: Subject, verb: Token): boolean {
  const { firstToken, head } = subject;
  if (isIn(head, NOUNS.time)) return !isDescribedPeriod(subject, verb);
  const isDuration = isInflectionOf(firstToken, 'todo') && isIn(head, NOUNS.period) && !isFormOf(verb, 'ser');
  return isDuration || head.word === 'gracias';
}

function isPartitive({ firstToken, head }: Subject): boolean {
  const isStatistic = firstToken.word === 'el' && isAnyOf(head, 'número', 'porcentaje');
  return (
    isIn(head, NOUNS.partitive) && !isStatistic && head.word !== 'clase' && !isIn(firstToken, DETERMINERS.possessive)
  );
}

/** Whether verb has no subject, so that a phrase before it belongs to a later verb: yo hace años que no voy. */
function isImpersonal(verb: Token): boolean {
  return opensElapsedTime(verb) || matchPhrase(verb, PHRASES.impersonal) !== undefined;
}

/** Returns the explicit subject before verb, unless the phrase has another plausible role. */
export function findSubject(verb: Token): Subject | undefined {
  const subject = isImpersonal(verb) ? undefined : findPreverbalPhrase(verb);
  if (!subject || isSubjectPronoun(subject.head)) return subject;

  const mayBeFrontedObject = !subject.isHuman && isClitic(verb.previous) && isIn(verb.previous, PRONOUNS.accusative);

  if (mayBeFrontedObject || mayBeAdverbial(subject, verb)) return undefined;
  return isPartitive(subject) || isMentionedWord(subject.head) ? undefined : subject;
}

export function hasHumanSubject(verbForm: Token): boolean {
  const followsFeeling =
    isAnyOf(verbForm.previous, VERBS.liking, 'querer', 'preferir') || isPrecededBy(verbForm, ADJECTIVES.emotion, 'de');
  if (isInfinitive(verbForm) && followsFeeling) return true;
  const verb = findConjugatedVerb(verbForm);
  if (!verb) return false;
  const subject = findSubject(verb);
  const isParticipant = verb.entry.verbs.some(isFiniteReading) && !canBeThirdPerson(verb);
  return isParticipant || (subject !== undefined && (subject.isHuman || isIn(subject.head, NOUNS.humanGroup)));
}

/** Whether phrase may evaluate the clause of verb: es una vergüenza que esté sucio, qué alegría que estén aquí. */
function mayEvaluateClause({ firstToken }: NounPhrase, verb: Token): boolean {
  return isLikelySubjunctive(verb) && isAnyOf(skipBackward(firstToken, isAdverb), 'qué', VERBS.evaluating);
}

/** Whether "que" after the prepositional phrase can only be a relative that refers to its noun. */
function takesRelativeClause(phrase: NounPhrase, preposition: Token): boolean {
  // After a recipient or a destination, "que" may open an object or a reason: vamos a la mesa que está listo.
  const isIndefinite = isIn(phrase.firstToken, DETERMINERS.indefinite);
  if (isIn(preposition, PREPOSITIONS.formsOfA)) return isIndefinite && isIn(preposition.previous, VERBS.clauseless);
  const verb = findPreviousToken(preposition, isVerb);
  const mayOpenResult = hasPreviousToken(preposition, MARKERS.consecutive);
  return listPhraseChain(phrase).length === 1 && isIn(verb, VERBS.clauseless) && !mayOpenResult;
}

/** Returns the antecedent of the relative "que" before verb: las personas que son famosas. */
export function findAntecedent(verb: Token): Subject | undefined {
  const relative = findPreverbalToken(verb);
  const phrase = relative.word === 'que' ? findPhraseEndingAt(relative.previous) : undefined;
  // The clause may describe either noun of a compound: un coche bomba.
  if (!phrase || !canBeAntecedent(phrase.head) || isNoun(phrase.head.previous)) return undefined;
  const preposition = findPreposition(phrase);
  if (mayEvaluateClause(phrase, verb) || (preposition && !takesRelativeClause(phrase, preposition))) return undefined;
  return analyzeSubject(phrase);
}
