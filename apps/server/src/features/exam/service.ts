import { findExamQuestion } from '@coach/content';
import {
  ApiError,
  requireFound,
  type endpoints,
  type ExamPrompt,
  type ExamReport,
  type Output,
  type ParsedInput,
  type Retraction,
} from '@coach/contract';
import type { UiLang } from '@coach/domain';
import { lockUser } from '../../database/lockUser';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { isHomeworkAssigned, publishSubmission } from '../classes/homework/service';
import { findCorrections } from '../corrections/service';
import { closeSession, EXAM_SCENARIO_ID, findSession, insertSession } from '../live/queries';
import { retractCorrection } from '../live/retractCorrection';
import { SESSIONS_PER_USER } from '../live/service';
import { recordEvents } from '../progress/service';
import { getEntitlements } from '../quota/entitlements';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { mentionsSelfHarm } from '../safety/rules';
import { buildSupportReply } from '../safety/supportReply';
import { buildActivityDrafts } from './activityDrafts';
import { analyzeAnswers } from './answers';
import { planPrompts } from './planPrompts';
import { findAttempt, insertAttempt, updateAttemptHomework, updateReport } from './queries';
import { buildAttemptReport } from './report';

type ReportRequest = ParsedInput<typeof endpoints.getExamReport>;

const CHECKS_PER_USER: RateLimit = { name: 'answerChecksPerUser', maxCount: 300, windowMinutes: 60 };

export async function createExamAttempt(
  dependencies: Dependencies,
  userId: string,
  input: ParsedInput<typeof endpoints.createExamAttempt>,
): Promise<ExamPrompt[]> {
  const { database, clock } = dependencies;
  const { id, mode, contentId, examLevel, homeworkId, localDate } = input;
  await consumeRateLimit(dependencies, SESSIONS_PER_USER, userId);

  const prompts = (await findAttempt(database, userId, id))?.prompts ?? (await planPrompts(database, userId, input));
  const createdAt = clock.now();
  return database.transaction().execute(async (transaction) => {
    await insertSession(transaction, userId, { id, scenarioId: EXAM_SCENARIO_ID, localDate }, createdAt);
    await insertAttempt(transaction, {
      id,
      userId,
      mode,
      contentId,
      examLevel,
      localDate,
      topicId: findExamQuestion(contentId)?.topic,
      prompts: JSON.stringify(prompts),
      createdAt,
    });
    const attempt = requireFound(await findAttempt(transaction, userId, id));
    // Homework that was deleted, or is another class's, leaves the attempt as the learner's own practice.
    if (homeworkId && !attempt.completedAt && (await isHomeworkAssigned(transaction, homeworkId, userId)))
      await updateAttemptHomework(transaction, attempt, homeworkId);
    return attempt.prompts;
  });
}

/** Makes the report again when there are new turns, or a correction of the turn at changedTurnIndex was retracted. */
async function refreshReport(
  dependencies: Dependencies,
  transaction: Database,
  userId: string,
  { id, uiLang, changedTurnIndex }: { id: string; uiLang: UiLang; changedTurnIndex?: number },
): Promise<ExamReport> {
  const attempt = requireFound(await findAttempt(transaction, userId, id));
  const session = requireFound(await findSession(transaction, userId, id));
  const isUnchanged = attempt.reportedTurnCount === session.turns.length && changedTurnIndex === undefined;
  if (attempt.report && isUnchanged) return attempt.report;

  const now = dependencies.clock.now();
  const { schoolMode } = await getEntitlements(transaction, userId, now);
  const answers = await analyzeAnswers(dependencies, attempt.prompts, session.turns, { uiLang, schoolMode });
  const report = buildAttemptReport(dependencies, answers, attempt);
  if (answers.length === 0) return report;

  await updateReport(transaction, attempt, report, session.turns.length, now);
  if (attempt.homeworkId) await publishSubmission(transaction, attempt.homeworkId);
  const drafts = buildActivityDrafts(dependencies, attempt, answers, changedTurnIndex);
  await recordEvents(transaction, userId, drafts, { now, localDate: session.localDate });
  return report;
}

/** Leaves the session open, since a pause also closes its socket. */
export function saveExamReport(dependencies: Dependencies, userId: string, input: ReportRequest): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await refreshReport(dependencies, transaction, userId, input);
  });
}

/** Also ends the session of a finished attempt. */
export function getExamReport(dependencies: Dependencies, userId: string, input: ReportRequest): Promise<ExamReport> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const report = await refreshReport(dependencies, transaction, userId, input);
    const session = requireFound(await findSession(transaction, userId, input.id));
    if (report.isComplete && session.state !== 'ended')
      await closeSession(transaction, userId, { ...session, state: 'ended' });
    return report;
  });
}

export function retractExamCorrection(
  dependencies: Dependencies,
  userId: string,
  retraction: Retraction,
): Promise<ExamReport> {
  const { id, uiLang, turnIndex } = retraction;
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const report = await refreshReport(dependencies, transaction, userId, { id, uiLang });
    const session = requireFound(await findSession(transaction, userId, id));
    const reportedTurns = report.answers.flatMap(({ turns }) => turns);
    const result = await retractCorrection(transaction, userId, session, reportedTurns, retraction);
    if (!result) return report;

    // An open connection would write its own copy of the turns over these.
    const state = session.state === 'live' ? 'paused' : session.state;
    await closeSession(transaction, userId, { ...session, state, turns: result.turns });
    await recordEvents(transaction, userId, result.drafts, {
      now: dependencies.clock.now(),
      localDate: session.localDate,
    });
    return refreshReport(dependencies, transaction, userId, { id, uiLang, changedTurnIndex: turnIndex });
  });
}

export async function checkWrittenAnswer(
  dependencies: Dependencies,
  userId: string,
  { text, ...locale }: ParsedInput<typeof endpoints.checkExamAnswer>,
): Promise<Output<typeof endpoints.checkExamAnswer>> {
  if (mentionsSelfHarm(text)) return { text, corrections: [], supportReply: buildSupportReply(dependencies, locale) };

  await consumeRateLimit(dependencies, CHECKS_PER_USER, userId);
  const { schoolMode } = await getEntitlements(dependencies.database, userId, dependencies.clock.now());
  const corrections = await findCorrections(dependencies, text, { ...locale, schoolMode, mode: 'writing' });
  if (!corrections) throw new ApiError('coach_unavailable');
  return { text, corrections };
}
