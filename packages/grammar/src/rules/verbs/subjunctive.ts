import type { Tense } from '@coach/spanish';
import {
  anyOf,
  BOUNDARY,
  canBeFormOf,
  canBeSubjunctive,
  findConjugatedVerb,
  findCopulaComplement,
  findHeadNoun,
  findMainVerb,
  findNextClauseVerb,
  findNextToken,
  findPhraseEndingAt,
  findPreviousClauseVerb,
  findPreviousToken,
  findSubject,
  getFiniteReading,
  getPerson,
  getTense,
  isClauseBoundary,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isLikelySubjunctive,
  isPastTense,
  isPerfectAuxiliary,
  isPlural,
  isVerb,
  matchPhrase,
  matchSequence,
  mayOpenQuestion,
  opensElapsedTime,
  reconjugateVerb,
  skipBackward,
  type FiniteReading,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { getPhraseText, replaceToken, type Edit } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { findTrigger } from './subjunctiveTriggers';

/** The tenses that put a dependent subjunctive in the imperfect. */
const PAST_TENSES = new Set<Tense | undefined>(['preterite', 'imperfect', 'conditional', 'imperfectSubjunctive']);

function getIndicativeReading(verb: Token): FiniteReading | undefined {
  const mayBeSubjunctive = canBeSubjunctive(verb) && !canBeFormOf(verb, VERBS.rareSubjunctiveHomograph);
  return mayBeSubjunctive || isLikelySubjunctive(verb) ? undefined : getFiniteReading(verb);
}

function conjugateSubjunctive(verb: Token, mainVerb: Token): Edit {
  const reading = getIndicativeReading(verb);
  const isPast = PAST_TENSES.has(reading?.tense) || PAST_TENSES.has(getTense(mainVerb));
  return replaceToken(
    verb,
    reading && reconjugateVerb(reading, { tense: isPast ? 'imperfectSubjunctive' : 'presentSubjunctive' }),
  );
}

/** Returns the verb of the clause after conjunction, which an adverbial with a comma may open: que, algún día, … */
function findDependentVerb(conjunction: Token): Token | undefined {
  // "Sí" or "no" may stand for the whole clause: puede que sí.
  if (isFollowedBy(conjunction, ADVERBS.answer, isClauseBoundary)) return undefined;
  const adverbialEnd = findNextToken(conjunction.next, anyOf(isFiniteVerb, isClauseBoundary), 6);
  const hasAdverbial = adverbialEnd.word === ',' && !isVerb(conjunction.next);
  return findNextClauseVerb(conjunction) ?? (hasAdverbial ? findNextClauseVerb(adverbialEnd) : undefined);
}

/** Esperar also means "to expect" (esperaba que vendría), and hacer with one subject "to pretend" (hago que leo). */
function mayTakeIndicative(mainVerb: Token, verb: Token): boolean {
  if (isFormOf(mainVerb, 'esperar')) return getTense(verb) === 'conditional';
  return (
    isFormOf(mainVerb, 'hacer') &&
    getPerson(verb) === getPerson(findConjugatedVerb(mainVerb) ?? verb) &&
    !findSubject(verb)
  );
}

/** A clause of wish, doubt, evaluation or purpose takes the subjunctive: quiero que vienes. */
function checkTrigger(token: Token): Finding | undefined {
  const trigger = findTrigger(token);
  const verb = trigger && findDependentVerb(trigger.lastToken);

  if (!trigger || !verb || opensElapsedTime(verb) || mayTakeIndicative(token, verb)) return undefined;

  const edit = conjugateSubjunctive(verb, trigger.mainVerb);
  return createFinding('subjunctiveTrigger', edit, { trigger: getPhraseText(trigger.firstToken, trigger.lastToken) });
}

/** Whether the object of verb does not exist: no tengo amigos, no hay nadie. */
function deniesObject(verb: Token, { firstToken, head }: NounPhrase): boolean {
  const isNonspecific = isIn(firstToken, MARKERS.negative) || (firstToken === head && isPlural(head));
  return isNonspecific && isIn(verb, VERBS.existence) && isIn(verb.previous, ADVERBS.negative);
}

/** Whether the object of verb is only wished for: quiero tener un piso. */
function wishesForObject(verb: Token, { firstToken }: NounPhrase): boolean {
  return (
    verb.word === 'tener' && isIn(firstToken, DETERMINERS.indefinite) && isIn(skipBackward(verb, 'a'), VERBS.wishing)
  );
}

/** A relative clause about something denied or wished for takes the subjunctive: no hay nadie que sabe. */
function checkUnrealAntecedent(relative: Token): Finding | undefined {
  const antecedent = relative.word === 'que' ? findPhraseEndingAt(relative.previous) : undefined;
  const governor =
    antecedent && skipBackward(antecedent.firstToken, (token) => token.word === 'a' && token.next.word === 'nadie');
  if (!antecedent || !governor || !(deniesObject(governor, antecedent) || wishesForObject(governor, antecedent)))
    return undefined;
  const verb = isIn(antecedent.head, NOUNS.clauseTaking) ? undefined : findNextClauseVerb(relative);
  if (!verb || getTense(verb) === 'preterite' || isPerfectAuxiliary(verb)) return undefined;
  const edit = conjugateSubjunctive(verb, findPreviousToken(relative, isFiniteVerb));
  return createFinding('unrealAntecedent', edit, { antecedent: antecedent.head });
}

function statesWish(verb: Token): boolean {
  return isIn(verb, VERBS.wishing) || (isIn(verb, VERBS.liking) && getTense(verb) === 'conditional');
}

/** Whether mainVerb states a plan, and verb an event that happens once, so that the two describe no habit. */
function plansAfterMilestone(mainVerb: Token, verb: Token): boolean {
  if (getPerson(verb) !== '1s' || isPastTense(mainVerb)) return false;
  // School also ends each day, so "ir a" may be a habit: voy a nadar cuando termino la escuela.
  const endsSchool = isIn(verb, VERBS.schooling) && isIn(findHeadNoun(verb.next) ?? BOUNDARY, NOUNS.education);
  if (endsSchool) return statesWish(mainVerb);
  const isPlan = statesWish(mainVerb) || matchSequence(mainVerb, ['ir', 'a', isInfinitive]) !== undefined;
  return isPlan && (isIn(verb, VERBS.milestone) || isIn(findCopulaComplement(verb), ADJECTIVES.grownUp));
}

/** A time clause about the future takes the present subjunctive: cuando tengo tiempo viajaré. */
function checkFutureTimeClause(firstToken: Token): Finding | undefined {
  const conjunction = matchPhrase(firstToken, PHRASES.timeConjunction);
  if (!conjunction || mayOpenQuestion(firstToken) || isFormOf(firstToken.previous, 'ser')) return undefined;
  const verb = isIn(conjunction.lastToken.next, PREPOSITIONS.formsOfA)
    ? undefined
    : findNextClauseVerb(conjunction.lastToken);
  const reading = verb && getIndicativeReading(verb);
  if (!verb || (reading?.tense !== 'future' && reading?.tense !== 'present')) return undefined;
  const mainVerb = findMainVerb(firstToken, verb);
  // A future in a subordinate clause may be a conjecture about a habit.
  const isPrediction = getTense(mainVerb) === 'future' && findPreviousClauseVerb(mainVerb).word !== 'que';
  if (!isPrediction && !plansAfterMilestone(mainVerb, verb)) return undefined;
  const form = reconjugateVerb(reading, { tense: 'presentSubjunctive' });
  return createFinding('futureTimeClause', replaceToken(verb, form), { conjunction: conjunction.text });
}

export const subjunctiveRules: Rule[] = [
  { check: checkTrigger },
  { check: checkFutureTimeClause },
  { check: checkUnrealAntecedent, tags: ['conjunction'] },
];
