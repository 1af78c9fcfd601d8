import type { ExamAttemptSummary, ExamPrompt, ExamReport } from '@coach/contract';
import type { Insertable, Selectable } from 'kysely';
import { MAX_HISTORY_ENTRY_COUNT } from '../../database/historyLimit';
import type { Database, Tables } from '../../database/schema';

export async function insertAttempt(database: Database, attempt: Insertable<Tables['examAttempts']>): Promise<void> {
  await database
    .insertInto('examAttempts')
    .values(attempt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findAttempt(
  database: Database,
  userId: string,
  id: string,
): Promise<Selectable<Tables['examAttempts']> | undefined> {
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
  return database
    .selectFrom('examAttempts')
    .select(['id', 'mode', 'contentId', 'localDate', 'result'])
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(MAX_HISTORY_ENTRY_COUNT)
    .execute();
}

export async function updateReport(
  database: Database,
  userId: string,
  id: string,
  report: ExamReport,
  reportedTurnCount: number,
): Promise<void> {
  const { isComplete, estimatedMark, criteria } = report;
  const result = {
    isComplete,
    estimatedMark,
    scores: Object.fromEntries(criteria.map(({ name, score }) => [name, score])),
  };
  await database
    .updateTable('examAttempts')
    .set({ report: JSON.stringify(report), result: JSON.stringify(result), reportedTurnCount })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}
