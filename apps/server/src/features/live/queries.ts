import type { endpoints, LiveSession, Output } from '@coach/contract';
import { sql } from 'kysely';
import { MAX_HISTORY_ENTRY_COUNT } from '../../database/historyLimit';
import type { Database } from '../../database/schema';
import type { Usage } from './pipeline/meter';
import type { StoredSession, StoredTurn } from './pipeline/storedSession';

/** The scenarioId of a session that belongs to the exam attempt with the same id. */
export const EXAM_SCENARIO_ID = 'exam';

const SUMMARY_COLUMNS = ['id', 'scenarioId', 'state', 'localDate', 'seconds'] as const;

interface ConnectionKey {
  userId: string;
  id: string;
  connectionId: string;
}

/** A session that is resumed on a later day counts for that day. */
export async function insertSession(
  database: Database,
  userId: string,
  session: Pick<LiveSession, 'id' | 'scenarioId' | 'localDate'>,
  now: Date,
): Promise<void> {
  await database
    .insertInto('liveSessions')
    .values({ ...session, userId, state: 'connecting', startedAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ localDate: session.localDate }))
    .execute();
}

export function findSession(database: Database, userId: string, id: string): Promise<StoredSession | undefined> {
  return database
    .selectFrom('liveSessions')
    .select([...SUMMARY_COLUMNS, 'turns', 'report'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Leaves out exams, and sessions in which the learner said nothing. */
export function listSessions(database: Database, userId: string): Promise<Output<typeof endpoints.listLiveSessions>> {
  return database
    .selectFrom('liveSessions')
    .select([...SUMMARY_COLUMNS, 'fluencyScore'])
    .where('userId', '=', userId)
    .where('scenarioId', '<>', EXAM_SCENARIO_ID)
    .where(sql<boolean>`json_array_length(turns) > 1`)
    .orderBy('startedAt', 'desc')
    .limit(MAX_HISTORY_ENTRY_COUNT)
    .execute();
}

export async function markSessionLive(
  database: Database,
  { userId, id, connectionId }: ConnectionKey,
  updatedAt: Date,
): Promise<void> {
  const userSessions = database.updateTable('liveSessions').where('userId', '=', userId);
  await userSessions.set({ state: 'paused', connectionId: null }).where('state', '=', 'live').execute();
  await userSessions.set({ state: 'live', connectionId, updatedAt }).where('id', '=', id).execute();
}

/** Negative seconds are a refund. */
export async function addUsage(
  database: Database,
  { userId, id, connectionId }: ConnectionKey,
  now: Date,
  { allowanceSeconds, extraSeconds }: Usage,
): Promise<void> {
  if (allowanceSeconds === 0 && extraSeconds === 0) return;
  await sql`
    with learner as (
      update users set extra_live_seconds = greatest(extra_live_seconds - ${extraSeconds}, 0)
      where id = ${userId} returning id
    ), charge as (
      insert into quota_charges (user_id, kind, idempotency_key, amount, created_at)
      select id, 'liveSeconds', ${connectionId}, ${allowanceSeconds}, ${now} from learner
      on conflict (user_id, kind, idempotency_key) do update set amount = quota_charges.amount + excluded.amount
    )
    update live_sessions set seconds = seconds + ${allowanceSeconds + extraSeconds}
    where user_id = (select id from learner) and id = ${id}`.execute(database);
}

/** Returns false when the session no longer belongs to the connection. */
export async function updateOwnedSession(
  database: Database,
  key: ConnectionKey,
  updatedAt: Date,
  { turns, state }: { turns?: StoredTurn[]; state: LiveSession['state'] },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('liveSessions')
    .set({ turns: turns && JSON.stringify(turns), state, updatedAt })
    .where((where) => where.and(key))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Saves session, and detaches it from its connection. */
export async function closeSession(
  database: Database,
  userId: string,
  { id, state, turns, report }: StoredSession,
): Promise<void> {
  await database
    .updateTable('liveSessions')
    .set({
      state,
      connectionId: null,
      turns: JSON.stringify(turns),
      report: report && JSON.stringify(report),
      fluencyScore: report?.fluency?.score,
    })
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function failSessionsIdleSince(database: Database, time: Date): Promise<void> {
  await database
    .updateTable('liveSessions')
    .set({ state: 'failed', connectionId: null })
    .where('state', '=', 'live')
    .where('updatedAt', '<', time)
    .execute();
}
