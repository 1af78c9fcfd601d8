import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { compareEventStamps, pickLaterEntry, type EventOfType, type LearnerEvent } from './events';
import { formatLocalDate, getMaxValidDate, type LocalDate } from './localDate';
import { getWeeklyPeriod } from './plans';
import { listRows, type RowUpdate, type Table } from './rowUpdate';

export type Snapshot = EventOfType<'snapshotTaken'>;
export type CapsuleEntry = EventOfType<'capsuleEntrySaved'>;

/** By the first date of the week. Two phones that were offline can each take one, and the later one is kept. */
export type Snapshots = Table<Snapshot, LocalDate>;

/** By event id. */
export type CapsuleEntries = Table<{ entry: CapsuleEntry }>;

export function listSnapshotUpdates(event: LearnerEvent): RowUpdate<Snapshot>[] {
  if (event.type !== 'snapshotTaken') return [];
  return [{ rowId: getWeeklyPeriod(event.localDate).startDate, updateRow: (row) => pickLaterEntry(row, event) }];
}

export function listCapsuleUpdates(event: LearnerEvent): RowUpdate<{ entry: CapsuleEntry }>[] {
  return event.type === 'capsuleEntrySaved' ? [{ rowId: event.id, updateRow: () => ({ entry: event }) }] : [];
}

export function isSnapshotDue(snapshots: Snapshots, today: LocalDate): boolean {
  return !snapshots[getWeeklyPeriod(today).startDate];
}

/** Oldest first. */
export function listSnapshots(snapshots: Snapshots): Snapshot[] {
  return listRows(snapshots).sort(compareEventStamps);
}

/** Oldest first. */
export function listCapsuleEntries(entries: CapsuleEntries): CapsuleEntry[] {
  return listRows(entries)
    .map(({ entry }) => entry)
    .sort(compareEventStamps);
}

/** The prompt is open at once, and again a month after each answer. */
export function getNextCapsuleDate(entries: CapsuleEntry[], today: LocalDate): LocalDate {
  const lastEntry = entries.findLast(({ localDate }) => localDate <= getMaxValidDate(today));
  return lastEntry ? formatLocalDate(addMonths(parseISO(lastEntry.localDate), 1)) : today;
}
