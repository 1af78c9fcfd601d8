import type { LearnerEvent, Progress } from '@coach/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';

interface Checkpoint {
  sequence: number;
  progress: Progress;
}

export interface ProgressSource {
  userId: string;
  /** null when the user has no checkpoint of this version. */
  progress: Progress | null;
  /** The events after the checkpoint. */
  events: LearnerEvent[];
  /** The sequence number that progress reaches with those events. */
  sequence: number;
}

export async function listProgressSources(
  database: Database,
  userIds: string[],
  version: number,
): Promise<ProgressSource[]> {
  const { rows } = await sql<ProgressSource>`
    select users.id as user_id, event_sequence as sequence, progress, (
      select coalesce(json_agg(payload), '[]') from events
      where events.user_id = users.id and events.sequence > coalesce(checkpoints.sequence, 0)
    ) as events
    from users left join progress_checkpoints checkpoints on checkpoints.user_id = users.id and version = ${version}
    where users.id = any(${userIds}::uuid[])`.execute(database);
  return rows;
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
