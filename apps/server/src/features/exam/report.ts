import type { ExamPrompt, ExamReport } from '@coach/contract';
import {
  computeAttainment,
  computeCriterionScores,
  computeRolePlayMark,
  estimateMark,
  listWeightedScores,
  ROLE_PLAY_MARKS,
  type ExamLevel,
} from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { countErrors, measureFluency, measureTurns } from '../live/turnAnalysis';
import type { Answer } from './answers';
import { buildTips, collectEvidence } from './feedback';

const UNSEEN_ANSWER_WORD_COUNT = 12;

function markRolePlay(dependencies: Dependencies, answers: Answer[]): number {
  const turns = answers.flatMap((answer) => answer.turns);
  const turnResults = answers.map(({ points, newWordCount }) =>
    points.length > 0
      ? points.filter(({ isConveyed }) => isConveyed).length / points.length
      : computeAttainment(newWordCount, UNSEEN_ANSWER_WORD_COUNT),
  );
  return computeRolePlayMark(turnResults, measureTurns(dependencies, turns), countErrors(turns));
}

/** No model is involved, so the same answers always give the same report. */
export function buildReport(
  dependencies: Dependencies,
  allAnswers: Answer[],
  examLevel: ExamLevel,
): Omit<ExamReport, 'isComplete'> & { estimatedMark: number } {
  const answers = allAnswers.filter(({ prompt }) => !prompt.rolePlayId);
  const rolePlayAnswers = allAnswers.filter(({ prompt }) => prompt.rolePlayId);
  const rolePlayMark = rolePlayAnswers.length > 0 ? markRolePlay(dependencies, rolePlayAnswers) : null;
  if (answers.length === 0) {
    return {
      estimatedMark: Math.round((100 * (rolePlayMark ?? 0)) / ROLE_PLAY_MARKS),
      rolePlayMark,
      criteria: [],
      answers: allAnswers,
      tips: [],
    };
  }

  const turns = answers.flatMap((answer) => answer.turns);
  const scores = computeCriterionScores({
    examLevel,
    answers,
    text: measureTurns(dependencies, turns),
    errorCount: countErrors(turns),
    fluencyScore: measureFluency(dependencies, turns)?.score,
  });
  const evidence = collectEvidence(answers);
  return {
    estimatedMark: estimateMark(scores, rolePlayMark),
    rolePlayMark,
    criteria: listWeightedScores(scores).map(({ name, score }) => ({ name, score, evidence: evidence[name] })),
    answers: allAnswers,
    tips: buildTips(answers, scores, examLevel, rolePlayMark === null ? 1 : 1 - ROLE_PLAY_MARKS / 100),
  };
}

/** A mark for part of an attempt would read as one for all of it, so an unfinished attempt has none. */
export function buildAttemptReport(
  dependencies: Dependencies,
  answers: Answer[],
  { prompts, examLevel }: { prompts: ExamPrompt[]; examLevel: ExamLevel },
): ExamReport {
  const isComplete = answers.length === prompts.length;
  const report = { ...buildReport(dependencies, answers, examLevel), isComplete, promptCount: prompts.length };
  return isComplete ? report : { ...report, estimatedMark: null, rolePlayMark: null };
}
