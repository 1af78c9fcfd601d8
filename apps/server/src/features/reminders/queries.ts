import type { LocalDate } from '@coach/domain';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from '../../database/schema';

const INVALID_PARAMETER_CODE = '22023';

/**
 * The first instant after now at which a reminders row's local_time falls on a date after lastDate.
 * PostgreSQL maps a local time that daylight saving skips or repeats to exactly one instant.
 */
function getNextDueTime(now: Date, lastDate: RawBuilder<unknown>): RawBuilder<Date> {
  const date = sql`greatest((${now}::timestamptz at time zone time_zone)::date, ${lastDate} + 1)`;
  const time = sql`(${date} + local_time) at time zone time_zone`;
  return sql`case when ${time} > ${now} then ${time} else (${date} + 1 + local_time) at time zone time_zone end`;
}

/** Locks the row. A changed time zone clears due_at, so that scheduleReminder sets it again. */
export async function upsertTimeZone(transaction: Database, userId: string, timeZone: string): Promise<void> {
  const dueAt = sql<Date | null>`case when reminders.time_zone = excluded.time_zone then reminders.due_at end`;
  await transaction
    .insertInto('reminders')
    .values({ userId, timeZone })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ timeZone, dueAt }))
    .execute();
}

export async function isKnownTimeZone(database: Database, timeZone: string): Promise<boolean> {
  try {
    await sql`select now() at time zone ${timeZone}`.execute(database);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_CODE) return false;
    throw error;
  }
}

/** Returns false when the user has no row. */
export async function lockReminder(transaction: Database, userId: string): Promise<boolean> {
  const rows = await transaction
    .selectFrom('reminders')
    .select('userId')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  return rows.length > 0;
}

/** An unchanged reminder keeps its due_at, since computing it again would skip one that is due and not yet sent. */
export async function scheduleReminder(
  transaction: Database,
  userId: string,
  localTime: string | null,
  now: Date,
): Promise<void> {
  const update = transaction.updateTable('reminders').where('userId', '=', userId);
  await update.set({ localTime, dueAt: null }).where('localTime', 'is distinct from', localTime).execute();
  await update
    .set({ dueAt: getNextDueTime(now, sql`last_due_date`) })
    .where('dueAt', 'is', null)
    .execute();
}

export interface ClaimedReminder {
  userId: string;
  dueAt: Date;
  localDate: LocalDate;
  /** The types of the user's events on localDate that can count for the streak. */
  eventTypes: string[];
}

/** Moves up to limit due reminders to their next day and returns them. No other process gets the same ones. */
export async function claimDueReminders(database: Database, now: Date, limit: number): Promise<ClaimedReminder[]> {
  const { rows } = await sql<ClaimedReminder>`
    with due as (
      select user_id, due_at, (due_at at time zone time_zone)::date as local_date
      from reminders where due_at <= ${now} limit ${limit} for update skip locked
    )
    update reminders set last_due_date = due.local_date, due_at = ${getNextDueTime(now, sql`due.local_date`)}
    from due where reminders.user_id = due.user_id
    returning due.user_id, due.due_at, due.local_date, array(
      select distinct type from events where events.user_id = due.user_id and events.local_date = due.local_date
      and type in ('activityFinished', 'cardGraded')
    ) as event_types`.execute(database);
  return rows;
}
