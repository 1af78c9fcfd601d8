import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';
import { memoize } from './memoize';

/**
 * A calendar date as YYYY-MM-DD. It has no time zone, and string order is date order.
 * Date parses it as midnight UTC, where every day has the same length.
 */
export type LocalDate = string;

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // The date of a phone west of Greenwich whose clock was reset to the epoch.
  v.minValue('1969-12-31'),
  v.maxValue('2999-12-31'),
  // A day that the month lacks, such as 30 February, parses as another day or as NaN.
  v.check((date) => new Date(date).getUTCDate() === Number(date.slice(8))),
);

/** A time of day as HH:MM. */
export const localTimeSchema = v.pipe(v.string(), v.isoTime());

export function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** After travel to the west, a stored date can be one day ahead of today. A later one comes from a wrong clock. */
export function getMaxValidDate(today: LocalDate): LocalDate {
  return addLocalDays(today, 1);
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

export function getLocalDate(time: Date, timeZone: string): LocalDate {
  const [month, day, year] = getFormatter(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}
