import type { Progress } from '@coach/domain';
import type { Database } from '../../database/schema';

export interface Checkpoint {
  /** The sequence number of the last event in progress. */
  sequence: number;
  progress: Progress;
}

export function findCheckpoint(database: Database, userId: string, version: number): Promise<Checkpoint | undefined> {
  return database
    .selectFrom('progressCheckpoints')
    .select(['sequence', 'progress'])
    .where('userId', '=', userId)
    .where('version', '=', version)
    .executeTakeFirst();
}

export async function upsertCheckpoint(
  database: Database,
  userId: string,
  version: number,
  { sequence, progress }: Checkpoint,
): Promise<void> {
  const row = { userId, version, sequence, progress: JSON.stringify(progress) };
  await database
    .insertInto('progressCheckpoints')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}
