import type { LocalDate } from './localDate';

export type DailyCounts = Record<LocalDate, number>;

/** Twice the longest window that is read, which leaves room for dates from a wrong clock. */
const MAX_DATE_COUNT = 60;

/** Keeps only the latest dates, so the size does not grow with history. */
export function addDailyCount(counts: DailyCounts, date: LocalDate, increment: number): DailyCounts {
  if (date in counts) return { ...counts, [date]: (counts[date] ?? 0) + increment };
  const entries = Object.entries({ ...counts, [date]: increment }).sort(([a], [b]) => (a < b ? -1 : 1));
  return Object.fromEntries(entries.slice(-MAX_DATE_COUNT));
}

export function sumDailyCounts(counts: DailyCounts, startDate: LocalDate, endDate: LocalDate): number {
  return Object.entries(counts)
    .filter(([date]) => startDate <= date && date <= endDate)
    .reduce((sum, [, count]) => sum + count, 0);
}
