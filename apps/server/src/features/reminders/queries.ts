import { ApiError } from '@coach/contract';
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

export async function saveReminder(
  database: Database,
  reminder: { userId: string; localTime: string | null; timeZone: string },
  now: Date,
): Promise<void> {
  try {
    await database.transaction().execute(async (transaction) => {
      const changedRow = await transaction
        .insertInto('reminders')
        .values(reminder)
        .onConflict((conflict) =>
          conflict
            .column('userId')
            .doUpdateSet(reminder)
            .where(
              sql<boolean>`(reminders.local_time, reminders.time_zone) is distinct from (excluded.local_time, excluded.time_zone)`,
            ),
        )
        .returning('userId')
        .executeTakeFirst();
      // Scheduling an unchanged reminder again would skip one that is due and not yet sent.
      if (!changedRow) return;
      await transaction
        .updateTable('reminders')
        .set({ dueAt: getNextDueTime(now, sql`last_due_date`) })
        .where('userId', '=', reminder.userId)
        .execute();
    });
  } catch (error) {
    const isUnknownTimeZone = error instanceof pg.DatabaseError && error.code === INVALID_PARAMETER_CODE;
    throw isUnknownTimeZone ? new ApiError('invalid_request', 'timeZone is not an IANA time zone') : error;
  }
}

interface ClaimedReminder {
  userId: string;
  dueAt: Date;
  isDayDone: boolean;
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
    returning due.user_id, due.due_at, exists (
      select from events
      where events.user_id = due.user_id and type = 'activityFinished' and events.local_date = due.local_date
    ) as is_day_done`.execute(database);
  return rows;
}
