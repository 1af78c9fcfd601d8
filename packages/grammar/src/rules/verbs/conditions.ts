import type { Tense } from '@coach/spanish';
import {
  findMainVerb,
  findNextClauseVerb,
  findPreverbalToken,
  findSubject,
  getFiniteReading,
  getPerson,
  getTense,
  hasPerson,
  hasPreviousToken,
  isFiniteVerb,
  isFirstToken,
  isIn,
  isPerfectParticiple,
  matchPhrase,
  mayOpenQuestion,
  reconjugateVerb,
  type FiniteReading,
  type Token,
} from '../../analysis';
import { PHRASES, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** Whether the speaker opens the sentence with a condition whose result is a true conditional, and not advice. */
function isOwnHypothesis(conjunction: Token, verb: Token, mainVerb: Token): boolean {
  const hasOvertSpeaker = [verb, mainVerb].some((token) => findPreverbalToken(token).word === 'yo');
  const isAboutSpeaker = getPerson(verb) === '1s' || (hasPerson(verb, '1s') && hasOvertSpeaker);
  return isAboutSpeaker && !hasPreviousToken(conjunction, isFiniteVerb) && !isIn(mainVerb, VERBS.polite);
}

/** Returns the tense that verb must change to, or undefined when its own may be correct. */
function findRequiredTense(conjunction: Token, verb: Token): Tense | undefined {
  const tense = getTense(verb);
  if (conjunction.previous.word === 'como' && !hasPreviousToken(conjunction, 'tanto')) {
    return tense === 'imperfectSubjunctive' ? undefined : 'imperfectSubjunctive';
  }
  const mainVerb = findMainVerb(conjunction, verb);
  if (mayOpenQuestion(conjunction) || !getTense(mainVerb)) return undefined;

  const isNeverInCondition = tense === 'future' || tense === 'presentSubjunctive';
  if (getTense(mainVerb) !== 'conditional') return isNeverInCondition ? 'present' : undefined;
  const isIndicativeHypothesis =
    (tense === 'present' || tense === 'imperfect') && isOwnHypothesis(conjunction, verb, mainVerb);
  return isNeverInCondition || tense === 'conditional' || isIndicativeHypothesis ? 'imperfectSubjunctive' : undefined;
}

function conjugateCondition(conjunction: Token, verb: Token, reading: FiniteReading): string | undefined {
  // "Tenga" is both the first and the third person, so the subject or the main verb decides.
  const mainPerson = isIn(verb, VERBS.sameSubject) ? getPerson(findMainVerb(conjunction, verb)) : undefined;
  const isAboutSpeaker = (findSubject(verb)?.person ?? mainPerson) === '1s' && hasPerson(verb, '1s');
  const form = reconjugateVerb(reading, isAboutSpeaker ? { person: '1s' } : {});
  return form === 'ha' && !isPerfectParticiple(verb.next) ? 'hay' : form;
}

/** A real condition takes the present, and an unreal one the imperfect subjunctive: si tendría dinero. */
function checkCondition(conjunction: Token, { mode }: RuleContext): Finding | undefined {
  if (conjunction.word !== 'si' || matchPhrase(conjunction, PHRASES.nonConditionalSi)) return undefined;
  // A transcript lacks the comma of "si no,", which means "otherwise".
  if (mode === 'speech' && conjunction.next.word === 'no') return undefined;
  const verb = findNextClauseVerb(conjunction);
  const reading = verb && getFiniteReading(verb);
  const tense = reading && findRequiredTense(conjunction, verb);
  if (!verb || !reading || !tense) return undefined;
  const edit = replaceToken(verb, conjugateCondition(conjunction, verb, { ...reading, tense }));
  return createFinding(tense === 'present' ? 'realCondition' : 'unrealCondition', edit);
}

/** The result of an unreal condition is in the conditional: si tuviera dinero, compraré un coche. */
function checkUnrealResult(conjunction: Token): Finding | undefined {
  const verb = conjunction.word === 'si' && isFirstToken(conjunction) ? findNextClauseVerb(conjunction) : undefined;
  if (!verb || getTense(verb) !== 'imperfectSubjunctive') return undefined;
  const mainVerb = findMainVerb(conjunction, verb);
  const reading = getFiniteReading(mainVerb);
  // Formal texts use the future with a third person: si lloviera, el acto se suspenderá.
  if (reading?.tense !== 'future' || reading.person !== '1s') return undefined;
  return createFinding('unrealResult', replaceToken(mainVerb, reconjugateVerb(reading, { tense: 'conditional' })), {
    verb,
  });
}

export const conditionRules: Rule[] = [
  { check: checkCondition, tags: ['conjunction'] },
  { check: checkUnrealResult, tags: ['conjunction'] },
];
