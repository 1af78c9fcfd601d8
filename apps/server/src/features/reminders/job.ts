import { isActiveDay } from '@coach/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { runExclusively } from '../../database/runExclusively';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { notifyUsers } from '../push/service';
import { loadProgress } from '../progress/service';
import { claimDueReminders, type ClaimedReminder } from './queries';
import reminderTexts from './reminderTexts.json';

const BATCH_SIZE = 5000;
/** After an outage, a reminder that is later than this is dropped, so that none arrives in the night. */
const MAX_DELAY_MINUTES = 60;

/** Progress is loaded only for a day with grades and no finished activity. */
async function hasPractised(
  { database }: Dependencies,
  { userId, localDate, eventTypes }: ClaimedReminder,
): Promise<boolean> {
  if (eventTypes.includes('activityFinished')) return true;
  return (
    eventTypes.includes('cardGraded') && isActiveDay((await loadProgress(database, userId)).activityLog[localDate])
  );
}

/** A reminder is claimed before it is sent, so a failed send is dropped and none is sent twice. */
async function sendDueReminders(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  let hasMore = true;
  while (hasMore) {
    const reminders = await claimDueReminders(dependencies.database, now, BATCH_SIZE);
    const userIds: string[] = [];
    for (const reminder of reminders.filter(({ dueAt }) => differenceInMinutes(now, dueAt) <= MAX_DELAY_MINUTES)) {
      if (!(await hasPractised(dependencies, reminder))) userIds.push(reminder.userId);
    }
    await notifyUsers(dependencies, userIds, (uiLang) => ({ ...reminderTexts[uiLang], href: '/' }));
    hasMore = reminders.length === BATCH_SIZE;
  }
}

/** One process sends at a time: a run can outlast its minute, and two would exceed the push service's rate limit. */
export const sendRemindersJob: Job = {
  name: 'sendReminders',
  schedule: '* * * * *',
  run: (dependencies) => runExclusively(dependencies.database, 'sendReminders', () => sendDueReminders(dependencies)),
};
