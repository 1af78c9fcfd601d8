import { ApiError } from '@coach/contract';
import { getProfile, type LearnerEvent } from '@coach/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { loadProgress } from '../progress/service';
import { isKnownTimeZone, lockReminder, scheduleReminder, upsertTimeZone } from './queries';

/** lockRow locks the reminder's row, so the last transaction reads the latest setting. It returns false for no row. */
async function deriveReminder(
  { database, clock }: Dependencies,
  userId: string,
  lockRow: (transaction: Database) => Promise<boolean>,
): Promise<void> {
  // Replays a long history before the transaction holds a connection.
  await loadProgress(database, userId);
  await database.transaction().execute(async (transaction) => {
    if (!(await lockRow(transaction))) return;
    const { reminderTime } = getProfile((await loadProgress(transaction, userId)).profile);
    await scheduleReminder(transaction, userId, reminderTime, clock.now());
  });
}

export async function setReminderTimeZone(dependencies: Dependencies, userId: string, timeZone: string): Promise<void> {
  if (!(await isKnownTimeZone(dependencies.database, timeZone)))
    throw new ApiError('invalid_request', 'timeZone is not an IANA time zone');
  await deriveReminder(dependencies, userId, async (transaction) => {
    await upsertTimeZone(transaction, userId, timeZone);
    return true;
  });
}

/** Call once events are stored. */
export async function applyReminderSetting(
  dependencies: Dependencies,
  userId: string,
  events: LearnerEvent[],
): Promise<void> {
  if (!events.some((event) => event.type === 'profileUpdated' && 'reminderTime' in event.changes)) return;
  await deriveReminder(dependencies, userId, (transaction) => lockReminder(transaction, userId));
}
