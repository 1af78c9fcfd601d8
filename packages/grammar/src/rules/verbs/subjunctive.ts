import type { Tense } from '@coach/spanish';
import {
  anyOf,
  canBeSubjunctive,
  findMainVerb,
  findNextClauseVerb,
  findPreviousToken,
  findSubject,
  getFiniteReading,
  getTense,
  hasPerson,
  hasPreviousToken,
  hasTense,
  isAdverb,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isDerivedAdverb,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isLikelySubjunctive,
  isName,
  isNoun,
  isPerfectParticiple,
  isPrecededBy,
  listTokens,
  matchAfter,
  matchPhrase,
  mayOpenQuestion,
  noneOf,
  reconjugateVerb,
  skipBackward,
  skipForward,
  type FiniteReading,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, MARKERS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { getPhraseText, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** The tenses that put a dependent subjunctive in the imperfect. */
const PAST_TENSES = new Set<Tense | undefined>(['preterite', 'imperfect', 'conditional', 'imperfectSubjunctive']);

interface Trigger {
  firstToken: Token;
  lastToken: Token;
  /** The verb whose tense decides that of the subjunctive. */
  mainVerb: Token;
}

function findConjunctionTrigger(token: Token): Trigger | undefined {
  const conjunction = matchPhrase(token, PHRASES.subjunctiveTrigger);
  if (!conjunction) return undefined;
  // "Para que" may be the question "para qué" without its accent.
  const mayBeQuestion =
    token.previous.word === ',' ? mayOpenQuestion(token) : isAnyOf(token.previous, isDelimiter, 'saber');
  if (token.word === 'para' && mayBeQuestion) return undefined;
  return { firstToken: token, lastToken: conjunction.lastToken, mainVerb: findPreviousToken(token, isFiniteVerb) };
}

function findVerbTrigger(verb: Token): Trigger | undefined {
  const lastToken = isFormOf(verb, 'alegrar') ? skipForward(verb, 'de') : verb.next;
  if (lastToken.word !== 'que') return undefined;
  if (isIn(verb, VERBS.ownBelief) && isPrecededBy(verb, noneOf('¿'), 'no'))
    return { firstToken: verb.previous, lastToken, mainVerb: verb };

  const isDeniedDoubt = isFormOf(verb, 'dudar') && hasPreviousToken(verb, anyOf('no', MARKERS.negative, 'quién'), 5);
  const isTrigger = isIn(verb, VERBS.subjunctiveTrigger) && !isDeniedDoubt && !isIn(verb, VERBS.waitCommand);
  return isTrigger ? { firstToken: verb, lastToken, mainVerb: verb } : undefined;
}

function opensComparison(adjective: Token): boolean {
  const { word, previous } = adjective;
  if (isAnyOf(previous, ADVERBS.comparative, 'tan')) return true;
  return word === 'mejor' && (isFollowedBy(adjective, 'que', isDeterminer) || findSubject(previous) !== undefined);
}

function findAdjectiveTrigger(adjective: Token): Trigger | undefined {
  if (adjective.next.word !== 'que' || !isIn(adjective, ADJECTIVES.subjunctiveTrigger)) return undefined;
  const copula = skipBackward(adjective, isAdverb);
  if (!isFormOf(copula, 'ser') || opensComparison(adjective)) return undefined;
  return { firstToken: copula, lastToken: adjective.next, mainVerb: copula };
}

/** Whether a bare "que" after emotion gives its cause, unlike in "el miedo que tengo" and "tan feliz que lloro". */
function isFeltEmotion(emotion: Token): boolean {
  const verb = skipBackward(emotion, 'muy', 'mucho');
  return isAnyOf(verb, 'estar', 'tener') && !isLikelySubjunctive(verb);
}

function findEmotionTrigger(emotion: Token): Trigger | undefined {
  if (!isIn(emotion, MARKERS.emotionBeforeDeQue)) return undefined;
  const lastToken =
    matchAfter(emotion, 'de', 'que')[1] ?? (isFeltEmotion(emotion) ? matchAfter(emotion, 'que')[0] : undefined);
  return lastToken && { firstToken: emotion, lastToken, mainVerb: findPreviousToken(emotion, isFiniteVerb) };
}

function getIndicativeReading(verb: Token): FiniteReading | undefined {
  return canBeSubjunctive(verb) ? undefined : getFiniteReading(verb);
}

/** A clause of wish, doubt, evaluation or purpose takes the subjunctive: quiero que vienes. */
function checkTrigger(token: Token): Finding | undefined {
  const trigger =
    findConjunctionTrigger(token) ?? findVerbTrigger(token) ?? findAdjectiveTrigger(token) ?? findEmotionTrigger(token);
  const verb = trigger && findNextClauseVerb(trigger.lastToken);
  const reading = verb && getIndicativeReading(verb);
  if (!trigger || !verb || !reading) return undefined;
  // Esperar in the sense of "expect" takes the conditional: esperaba que vendría.
  if (isFormOf(token, 'esperar') && reading.tense === 'conditional') return undefined;

  const isPast = PAST_TENSES.has(reading.tense) || PAST_TENSES.has(getTense(trigger.mainVerb));
  const tense = isPast ? 'imperfectSubjunctive' : 'presentSubjunctive';
  const edit = replaceToken(verb, reconjugateVerb(reading, { tense }));
  return createFinding('subjunctiveTrigger', edit, { trigger: getPhraseText(trigger.firstToken, trigger.lastToken) });
}

/** A time clause about the future takes the present subjunctive: cuando tengo tiempo viajaré. */
function checkFutureTimeClause(conjunction: Token): Finding | undefined {
  if (conjunction.word !== 'cuando' || mayOpenQuestion(conjunction) || isFormOf(conjunction.previous, 'ser'))
    return undefined;
  const verb = findNextClauseVerb(conjunction);
  const reading = verb && getIndicativeReading(verb);
  if (!verb || (reading?.tense !== 'future' && reading?.tense !== 'present')) return undefined;
  if (getTense(findMainVerb(conjunction, verb)) !== 'future') return undefined;
  const form = reconjugateVerb(reading, { tense: 'presentSubjunctive' });
  return createFinding('futureTimeClause', replaceToken(verb, form));
}

/** A main clause that cannot be a command takes the indicative: mi madre trabaje mucho. */
function checkMainClauseSubjunctive(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (reading?.tense !== 'presentSubjunctive' || hasTense(verb, 'present')) return undefined;
  const subject = findSubject(verb);
  if (!subject?.isHuman || isNoun(subject.firstToken) || isAnyOf(subject.head, isName, PRONOUNS.commandSubject))
    return undefined;
  const opensSentence = isBoundary(skipBackward(subject.firstToken, isAdverb, ','));
  if (!opensSentence || hasPreviousToken(verb, MARKERS.subjunctiveLicensor)) return undefined;
  const form = reconjugateVerb(reading, { tense: 'present', person: subject.person });
  return createFinding('mainClauseSubjunctive', replaceToken(verb, form));
}

/** Whether conjunction follows a belief or a certainty that nothing earlier denies or questions. */
function followsAssertion(conjunction: Token): boolean {
  const { previous } = conjunction;
  const isAssertion =
    isIn(previous, VERBS.ownBelief) ||
    (isIn(previous, ADJECTIVES.certainty) && skipBackward(previous, 'muy').word === 'es');
  return isAssertion && !hasPreviousToken(previous, anyOf(MARKERS.negativeLicensor, isDerivedAdverb, 'menos'));
}

/** What the speaker holds true takes the indicative: creo que sea fácil. */
function checkAssertedClause(conjunction: Token): Finding | undefined {
  const verb =
    conjunction.word === 'que' && followsAssertion(conjunction) ? findNextClauseVerb(conjunction) : undefined;
  const reading = verb && getFiniteReading(verb);
  if (!verb || reading?.tense !== 'presentSubjunctive' || hasTense(verb, 'present')) return undefined;
  const isLicensed = listTokens(conjunction.next, verb).some(anyOf(MARKERS.subjunctiveLicensor));
  if (isLicensed || isAnyOf(verb.next, MARKERS.afterIndependentSubjunctive, 'cual') || verb.word === 'pese')
    return undefined;

  // The first and the third person share one subjunctive form, so with no subject either may be meant.
  const subject = findSubject(verb);
  const persons = !subject && hasPerson(verb, '1s') ? (['3s', '1s'] as const) : [subject?.person ?? reading.person];
  const [form, ...alternatives] = persons.flatMap(
    (person) => reconjugateVerb(reading, { tense: 'present', person }) ?? [],
  );
  const edit =
    form === 'ha' && !isPerfectParticiple(verb.next)
      ? replaceToken(verb, 'hay')
      : replaceToken(verb, form, alternatives);
  return createFinding('mainClauseSubjunctive', edit);
}

export const subjunctiveRules: Rule[] = [
  { check: checkTrigger },
  { check: checkFutureTimeClause, tags: ['conjunction'] },
  { check: checkMainClauseSubjunctive, tags: ['verb'] },
  { check: checkAssertedClause, tags: ['conjunction'] },
];
