import type { SkillAttempt, SkillAttemptSummary } from '@coach/contract';
import { MAX_HISTORY_ENTRY_COUNT } from '../../database/historyLimit';
import type { Database } from '../../database/schema';

const SUMMARY_COLUMNS = ['id', 'taskId', 'type', 'title', 'localDate', 'score'] as const;

export function findAttempt(database: Database, userId: string, id: string): Promise<SkillAttempt | undefined> {
  return database
    .selectFrom('skillAttempts')
    .select([...SUMMARY_COLUMNS, 'result'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function listAttempts(database: Database, userId: string): Promise<SkillAttemptSummary[]> {
  return database
    .selectFrom('skillAttempts')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_HISTORY_ENTRY_COUNT)
    .execute();
}

export async function upsertAttempt(
  database: Database,
  userId: string,
  attempt: SkillAttempt,
  createdAt: Date,
): Promise<void> {
  const result = JSON.stringify(attempt.result);
  await database
    .insertInto('skillAttempts')
    .values({ ...attempt, userId, title: JSON.stringify(attempt.title), result, createdAt })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ result, score: attempt.score }))
    .execute();
}

interface Revision {
  answerHash: string | null;
  /** The number of submissions that were marked under this attempt's id. */
  revisionCount: number;
}

export function findRevision(database: Database, userId: string, id: string): Promise<Revision | undefined> {
  return database
    .selectFrom('skillAttempts')
    .select(['answerHash', 'revisionCount'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function updateRevision(
  database: Database,
  userId: string,
  id: string,
  revision: Revision,
): Promise<void> {
  await database.updateTable('skillAttempts').set(revision).where('userId', '=', userId).where('id', '=', id).execute();
}
