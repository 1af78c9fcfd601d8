import type { LearnerEvent, Progress } from '@coach/domain';
import { sql } from 'kysely';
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

interface RecentCheckpoint {
  userId: string;
  /** null when the user has no checkpoint of this version. */
  progress: Progress | null;
  laterEvents: LearnerEvent[];
}

/** Leaves out a user whose events since the checkpoint reach either of limits. */
export async function listRecentCheckpoints(
  database: Database,
  userIds: string[],
  version: number,
  limits: { eventCount: number; byteCount: number },
): Promise<RecentCheckpoint[]> {
  const { rows } = await sql<RecentCheckpoint>`
    select requested.user_id, progress, later_events
    from unnest(${userIds}::uuid[]) as requested (user_id)
    left join progress_checkpoints as checkpoint on (checkpoint.user_id, version) = (requested.user_id, ${version}),
    lateral (
      select coalesce(json_agg(payload order by sequence), '[]') as later_events
      from (
        select * from events where user_id = requested.user_id and sequence > coalesce(checkpoint.sequence, 0)
        order by sequence limit ${limits.eventCount}
      ) as page
      having count(*) < ${limits.eventCount} and coalesce(sum(byte_count), 0) < ${limits.byteCount}
    ) as tail`.execute(database);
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
