import { MOCK_ID, type EventDraft } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { buildMistakeDrafts } from '../corrections/service';
import { measureFluency } from '../live/turnAnalysis';
import type { Answer } from './answers';
import type { Attempt } from './queries';
import { buildReport } from './report';

const EXAM_ACTIVITY = { type: 'activityFinished', kind: 'exam' } as const;

/** The events for the answers that are new since the attempt's last report, or hold the turn at changedTurnIndex. */
export function buildActivityDrafts(
  dependencies: Dependencies,
  attempt: Attempt,
  answers: Answer[],
  changedTurnIndex: number | undefined,
): EventDraft[] {
  const { mode, contentId, examLevel, prompts, reportedTurnCount } = attempt;
  const scoreAnswers = (scoredAnswers: Answer[]): number =>
    buildReport(dependencies, scoredAnswers, examLevel).estimatedMark;
  const fluency = measureFluency(
    dependencies,
    answers.flatMap(({ turns }) => turns),
  )?.score;

  const drafts = answers.flatMap((answer): EventDraft[] => {
    const newTurns = answer.turns.filter(({ turnIndex }) => turnIndex >= reportedTurnCount);
    if (newTurns.length === 0 && !answer.turns.some(({ turnIndex }) => turnIndex === changedTurnIndex)) return [];
    const { questionId } = answer.prompt;
    return [
      ...newTurns.flatMap(({ text, corrections }) => buildMistakeDrafts(text, corrections)),
      // A question is also scored by itself, for its topic. A role-play is scored only as a whole.
      { ...EXAM_ACTIVITY, fluency, ...(questionId && { contentId: questionId, score: scoreAnswers([answer]) }) },
    ];
  });
  if (drafts.length === 0 || answers.length < prompts.length) return drafts;

  if (mode === 'mock') drafts.push({ ...EXAM_ACTIVITY, contentId: MOCK_ID });
  if (mode !== 'single' && contentId) {
    drafts.push({
      ...EXAM_ACTIVITY,
      contentId,
      score: scoreAnswers(answers.filter(({ prompt }) => prompt.rolePlayId)),
    });
  }
  return drafts;
}
