import type { AnswerImprovement, ExamAttemptSummary, ExamPrompt, ExamReport } from '@coach/contract';
import { sql, type Insertable, type Selectable } from 'kysely';
import { MAX_HISTORY_ENTRY_COUNT } from '../../database/historyLimit';
import type { Database, Tables } from '../../database/schema';

export type Attempt = Selectable<Tables['examAttempts']>;

export async function insertAttempt(database: Database, attempt: Insertable<Tables['examAttempts']>): Promise<void> {
  await database
    .insertInto('examAttempts')
    .values(attempt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateAttemptHomework(
  database: Database,
  { userId, id }: Attempt,
  homeworkId: string,
): Promise<void> {
  await database
    .updateTable('examAttempts')
    .set({ homeworkId })
    .where((where) => where.and({ userId, id }))
    .execute();
}

export function findAttempt(database: Database, userId: string, id: string): Promise<Attempt | undefined> {
  return database
    .selectFrom('examAttempts')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function listLastMockPrompts(database: Database, userId: string): Promise<ExamPrompt[]> {
  const attempt = await database
    .selectFrom('examAttempts')
    .select('prompts')
    .where('userId', '=', userId)
    .where('mode', '=', 'mock')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return attempt?.prompts ?? [];
}

export function listAttempts(database: Database, userId: string): Promise<ExamAttemptSummary[]> {
  const hasAnswers = sql<boolean>`result is not null or exists (
    select from live_sessions
    where (user_id, id) = (exam_attempts.user_id, exam_attempts.id) and user_id = ${userId} and json_array_length(turns) > 1
  )`;
  return database
    .selectFrom('examAttempts')
    .select(['id', 'mode', 'contentId', 'localDate', 'result', hasAnswers.as('hasAnswers')])
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(MAX_HISTORY_ENTRY_COUNT)
    .execute();
}

export async function updateReport(
  database: Database,
  { userId, id, completedAt }: Attempt,
  report: ExamReport,
  reportedTurnCount: number,
  now: Date,
): Promise<void> {
  const { isComplete, estimatedMark, promptCount, answers, criteria } = report;
  const result = {
    isComplete,
    estimatedMark,
    promptCount,
    answerCount: answers.length,
    scores: Object.fromEntries(criteria.map(({ name, score }) => [name, score])),
  };
  await database
    .updateTable('examAttempts')
    .set({
      report: JSON.stringify(report),
      result: JSON.stringify(result),
      reportedTurnCount,
      completedAt: completedAt ?? (isComplete ? now : null),
    })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function findImprovement(
  database: Database,
  userId: string,
  id: string,
): Promise<AnswerImprovement | undefined> {
  const query = database.selectFrom('examImprovements').select('improvement');
  return (await query.where((where) => where.and({ userId, id })).executeTakeFirst())?.improvement;
}

export async function insertImprovement(
  database: Database,
  userId: string,
  id: string,
  improvement: AnswerImprovement,
): Promise<void> {
  await database
    .insertInto('examImprovements')
    .values({ userId, id, improvement: JSON.stringify(improvement) })
    .execute();
}
