import { findExamQuestion } from '@coach/content';
import {
  ApiError,
  requireFound,
  type endpoints,
  type ExamPrompt,
  type ExamReport,
  type Output,
  type ParsedInput,
} from '@coach/contract';
import type { EventDraft, ExamLevel } from '@coach/domain';
import { lockUser } from '../../database/lockUser';
import type { Dependencies } from '../../dependencies';
import { buildMistakeDrafts, findCorrections } from '../corrections/service';
import { closeSession, EXAM_SCENARIO_ID, findSession, insertSession } from '../live/queries';
import { SESSIONS_PER_USER } from '../live/service';
import { recordEvents } from '../progress/service';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { analyzeAnswers, type Answer } from './answers';
import { planPrompts } from './planPrompts';
import { findAttempt, insertAttempt, updateReport } from './queries';
import { buildReport } from './report';

const CHECKS_PER_USER: RateLimit = { name: 'answerChecksPerUser', maxCount: 300, windowMinutes: 60 };

export async function createExamAttempt(
  dependencies: Dependencies,
  userId: string,
  input: ParsedInput<typeof endpoints.createExamAttempt>,
): Promise<ExamPrompt[]> {
  const { database, clock } = dependencies;
  const { id, contentId, localDate } = input;
  await consumeRateLimit(dependencies, SESSIONS_PER_USER, userId);

  const prompts = await planPrompts(database, userId, input);
  const createdAt = clock.now();
  return database.transaction().execute(async (transaction) => {
    await insertSession(transaction, userId, { id, scenarioId: EXAM_SCENARIO_ID, localDate }, createdAt);
    await insertAttempt(transaction, {
      ...input,
      userId,
      topicId: findExamQuestion(contentId)?.topic,
      prompts: JSON.stringify(prompts),
      createdAt,
    });
    return requireFound(await findAttempt(transaction, userId, id)).prompts;
  });
}

/** The events for the turns from firstTurnIndex on. Each question is scored by itself too, for topic readiness. */
function buildAnswerDrafts(
  dependencies: Dependencies,
  answers: Answer[],
  examLevel: ExamLevel,
  firstTurnIndex: number,
): EventDraft[] {
  return answers.flatMap((answer): EventDraft[] => {
    const newTurns = answer.turns.filter(({ turnIndex }) => turnIndex >= firstTurnIndex);
    if (newTurns.length === 0) return [];
    const { questionId, rolePlayId } = answer.prompt;
    const score = buildReport(dependencies, [answer], examLevel).estimatedMark;
    return [
      ...newTurns.flatMap(({ text, corrections }) => buildMistakeDrafts(text, corrections)),
      { type: 'activityFinished', kind: 'exam', contentId: questionId ?? rolePlayId, score },
    ];
  });
}

export function saveExamReport(
  dependencies: Dependencies,
  userId: string,
  { id, uiLang }: ParsedInput<typeof endpoints.getExamReport>,
): Promise<ExamReport> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const attempt = requireFound(await findAttempt(transaction, userId, id));
    const session = requireFound(await findSession(transaction, userId, id));
    if (attempt.report && attempt.reportedTurnCount === session.turns.length) return attempt.report;

    const answers = await analyzeAnswers(dependencies, attempt.prompts, session.turns, uiLang);
    const isComplete =
      session.turns.some(({ prompt }) => prompt?.kind === 'closing') || answers.length === attempt.prompts.length;
    const report = { ...buildReport(dependencies, answers, attempt.examLevel), isComplete };
    if (answers.length === 0) return report;

    await updateReport(transaction, userId, id, report, session.turns.length);
    if (isComplete) await closeSession(transaction, userId, { ...session, state: 'ended' });
    const drafts = buildAnswerDrafts(dependencies, answers, attempt.examLevel, attempt.reportedTurnCount);
    await recordEvents(transaction, userId, drafts, { now: dependencies.clock.now(), localDate: session.localDate });
    return report;
  });
}

export async function checkWrittenAnswer(
  dependencies: Dependencies,
  userId: string,
  { text, uiLang }: ParsedInput<typeof endpoints.checkExamAnswer>,
): Promise<Output<typeof endpoints.checkExamAnswer>> {
  await consumeRateLimit(dependencies, CHECKS_PER_USER, userId);
  const corrections = await findCorrections(dependencies, text, { uiLang, mode: 'writing' });
  if (!corrections) throw new ApiError('coach_unavailable');
  return { text, corrections };
}
