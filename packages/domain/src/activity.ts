import { ACTIVITY_KINDS, type ActivityKind, type LearnerEvent } from './events';
import { getMaxValidDate, type LocalDate } from './localDate';
import type { RowUpdate, Table } from './rowUpdate';
import type { Grade } from './scheduler';

/** This many grades count for the streak even when the day's round is unfinished. */
const MIN_STREAK_GRADE_COUNT = 10;

/** One local date. Each kind of activity that was finished on it is true. */
export interface ActivityDay extends Partial<Record<ActivityKind, true>> {
  recalledCount?: number;
  forgottenCount?: number;
  /** The number of grades that finishes the day's review: the lowest that any phone has asked for. */
  roundSize?: number;
}

export type ActivityLog = Table<ActivityDay, LocalDate>;

function createGradeCountUpdate(date: LocalDate, grade: Grade, increment: number): RowUpdate<ActivityDay> {
  const field = grade === 'again' ? 'forgottenCount' : 'recalledCount';
  return { rowId: date, updateRow: (day) => ({ ...day, [field]: (day?.[field] ?? 0) + increment }) };
}

export function listActivityUpdates(event: LearnerEvent): RowUpdate<ActivityDay>[] {
  const rowId = event.localDate;
  switch (event.type) {
    case 'activityFinished':
      return [{ rowId, updateRow: (day) => ({ ...day, [event.kind]: true }) }];
    case 'reviewRoundSized':
      return [
        { rowId, updateRow: (day) => ({ ...day, roundSize: Math.min(day?.roundSize ?? Infinity, event.cardCount) }) },
      ];
    case 'cardGraded':
      return [createGradeCountUpdate(event.localDate, event.grade, 1)];
    case 'gradeUndone':
      return [createGradeCountUpdate(event.gradeDate, event.grade, -1)];
    default:
      return [];
  }
}

/** A stored count is negative when an undo has arrived without its grade. */
export function getGradeCounts(day: ActivityDay = {}): { recalledCount: number; gradeCount: number } {
  const recalledCount = Math.max(day.recalledCount ?? 0, 0);
  return { recalledCount, gradeCount: recalledCount + Math.max(day.forgottenCount ?? 0, 0) };
}

/** A review is finished by its grades. Format 1 stored an activityFinished event for it instead. */
export function hasActivity(day: ActivityDay | undefined, kind: ActivityKind): boolean {
  if (day?.[kind]) return true;
  return kind === 'review' && getGradeCounts(day).gradeCount >= (day?.roundSize ?? Infinity);
}

/** Whether day counts for the streak. */
export function isActiveDay(day: ActivityDay | undefined): boolean {
  return (
    getGradeCounts(day).gradeCount >= MIN_STREAK_GRADE_COUNT || ACTIVITY_KINDS.some((kind) => hasActivity(day, kind))
  );
}

/** In date order, without dates from a wrong clock. */
export function listActiveDates(log: ActivityLog, today: LocalDate): LocalDate[] {
  const maxDate = getMaxValidDate(today);
  return Object.keys(log)
    .filter((date) => date <= maxDate && isActiveDay(log[date]))
    .sort();
}
