import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { insertInEventOrder, type EventOfType, type EventStamp, type LearnerEvent } from './events';
import { formatLocalDate, type LocalDate } from './localDate';
import { getWeeklyPeriod } from './plans';

/** Three years of each. */
const MAX_SNAPSHOT_COUNT = 156;
const MAX_ENTRY_COUNT = 36;

export type Snapshot = EventOfType<'snapshotTaken'>;
export type CapsuleEntry = EventOfType<'capsuleEntrySaved'>;

/** Keeps the first entry, against which the others are compared, and the latest maxCount after it. */
function insertBounded<Entry extends EventStamp>(entries: Entry[], entry: Entry, maxCount: number): Entry[] {
  return insertInEventOrder(entries, entry).filter((_, index, { length }) => index === 0 || index >= length - maxCount);
}

export function applySnapshotEvent(snapshots: Snapshot[], event: LearnerEvent): Snapshot[] {
  return event.type === 'snapshotTaken' ? insertBounded(snapshots, event, MAX_SNAPSHOT_COUNT) : snapshots;
}

export function applyCapsuleEvent(entries: CapsuleEntry[], event: LearnerEvent): CapsuleEntry[] {
  return event.type === 'capsuleEntrySaved' ? insertBounded(entries, event, MAX_ENTRY_COUNT) : entries;
}

export function isSnapshotDue(snapshots: Snapshot[], today: LocalDate): boolean {
  const { startDate, resetDate } = getWeeklyPeriod(today);
  return !snapshots.some(({ localDate }) => startDate <= localDate && localDate < resetDate);
}

/** One snapshot for each week. Two phones that were offline can each have taken one. */
export function listWeeklySnapshots(snapshots: Snapshot[]): Snapshot[] {
  return [...new Map(snapshots.map((snapshot) => [getWeeklyPeriod(snapshot.localDate).startDate, snapshot])).values()];
}

/** The prompt is open at once, and again a month after each answer. */
export function getNextCapsuleDate(entries: CapsuleEntry[], today: LocalDate): LocalDate {
  const lastEntry = entries.at(-1);
  return lastEntry ? formatLocalDate(addMonths(parseISO(lastEntry.localDate), 1)) : today;
}
