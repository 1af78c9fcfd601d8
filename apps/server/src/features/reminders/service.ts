import { ApiError } from '@coach/contract';
import { getProfile, type LearnerEvent } from '@coach/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { loadProgress } from '../progress/service';
import { isKnownTimeZone, lockReminder, scheduleReminder, upsertTimeZone } from './queries';

/** The caller holds the reminder's row lock, so the last transaction reads the latest setting. */
async function deriveReminder(transaction: Database, userId: string, now: Date): Promise<void> {
  const { reminderTime } = getProfile((await loadProgress(transaction, userId)).profile);
  await scheduleReminder(transaction, userId, reminderTime, now);
}

export async function setReminderTimeZone(
  { database, clock }: Dependencies,
  userId: string,
  timeZone: string,
): Promise<void> {
  if (!(await isKnownTimeZone(database, timeZone)))
    throw new ApiError('invalid_request', 'timeZone is not an IANA time zone');
  await database.transaction().execute(async (transaction) => {
    await upsertTimeZone(transaction, userId, timeZone);
    await deriveReminder(transaction, userId, clock.now());
  });
}

/** Call once events are stored. */
export async function applyReminderSetting(
  { database, clock }: Dependencies,
  userId: string,
  events: LearnerEvent[],
): Promise<void> {
  if (!events.some((event) => event.type === 'profileUpdated' && 'reminderTime' in event.changes)) return;
  await database.transaction().execute(async (transaction) => {
    if (await lockReminder(transaction, userId)) await deriveReminder(transaction, userId, clock.now());
  });
}
