import type { endpoints, Output, ParsedInput } from '@coach/contract';
import { eventSchema, type LearnerEvent } from '@coach/domain';
import * as v from 'valibot';
import type { Dependencies } from '../../dependencies';
import { applyReminderSetting } from '../reminders/service';
import { appendEvents, listEventsAfter } from './queries';

const PAGE_SIZE = 2000;

export async function syncEvents(
  dependencies: Dependencies,
  userId: string,
  { cursor, events }: ParsedInput<typeof endpoints.sync>,
): Promise<Output<typeof endpoints.sync>> {
  const { database } = dependencies;
  const validEvents: LearnerEvent[] = [];
  const rejectedIndexes: number[] = [];
  for (const [index, event] of events.entries()) {
    if (v.is(eventSchema, event)) validEvents.push(event);
    else rejectedIndexes.push(index);
  }

  const latestSequence = await appendEvents(database, userId, validEvents);
  await applyReminderSetting(dependencies, userId, validEvents);
  const previousSequence = latestSequence - validEvents.length;
  const hasLostEvents = cursor > previousSequence;
  const startSequence = hasLostEvents ? 0 : cursor;
  const rows =
    startSequence === previousSequence
      ? []
      : await listEventsAfter(database, userId, startSequence, { maxSequence: previousSequence, limit: PAGE_SIZE });

  return {
    rejectedIndexes,
    events: rows.map(({ payload }) => payload),
    cursor: rows[PAGE_SIZE - 1]?.sequence ?? latestSequence,
    latestSequence,
    hasLostEvents,
  };
}
