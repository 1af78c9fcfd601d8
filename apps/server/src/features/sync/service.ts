import { ApiError, type endpoints, type Output, type ParsedInput } from '@coach/contract';
import { eventSchema, isTextEvent, type LearnerEvent } from '@coach/domain';
import * as v from 'valibot';
import type { Dependencies } from '../../dependencies';
import { appendEvents, eraseRemovedTexts, listEventPage } from '../progress/eventQueries';
import { applyReminderSetting } from '../reminders/service';

type SyncRequest = ParsedInput<typeof endpoints.sync>;
type SyncResponse = Output<typeof endpoints.sync>;

/** Ten years of 100 events a day take about 60 MB. */
export const MAX_EVENT_LOG_BYTES = 300_000_000;

async function readNewEvents(
  { database }: Dependencies,
  userId: string,
  { cursor, cursorProof }: SyncRequest,
  sentIds: string[],
): Promise<Omit<SyncResponse, 'rejectedIndexes'>> {
  const rows = await listEventPage(database, userId, cursor, sentIds);
  const cursorRow = rows.find(({ sequence }) => sequence === cursor);
  const isCursorValid =
    cursor === 0 || (cursorRow !== undefined && cursorRow.proof === (cursorProof ?? cursorRow.proof));
  const lastRow = isCursorValid ? rows.at(-1) : undefined;
  const newRows = isCursorValid ? rows.filter((row) => row !== cursorRow) : [];
  return {
    events: newRows.flatMap(({ payload }) => payload ?? []),
    cursor: lastRow?.sequence ?? 0,
    cursorProof: lastRow?.proof ?? '',
    latestSequence: lastRow?.latestSequence ?? 0,
    hasLostEvents: !isCursorValid,
  };
}

export async function syncEvents(
  dependencies: Dependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const validEvents: LearnerEvent[] = [];
  const rejectedIndexes: number[] = [];
  for (const [index, event] of request.events.entries()) {
    if (v.is(eventSchema, event)) validEvents.push(event);
    else rejectedIndexes.push(index);
  }

  const isStored = await appendEvents(dependencies.database, userId, validEvents, MAX_EVENT_LOG_BYTES);
  if (!isStored) throw new ApiError('storage_full', `An account stores at most ${MAX_EVENT_LOG_BYTES} bytes of events`);
  // After a restore, a phone that has not seen the removal can send the text later than another sends the removal.
  if (validEvents.some(isTextEvent)) await eraseRemovedTexts(dependencies.database, userId);
  await applyReminderSetting(dependencies, userId, validEvents);

  const sentIds = validEvents.map(({ id }) => id);
  return { rejectedIndexes, ...(await readNewEvents(dependencies, userId, request, sentIds)) };
}
