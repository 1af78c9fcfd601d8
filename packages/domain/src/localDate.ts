import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar date as YYYY-MM-DD. It has no time zone, and string order is date order. */
export type LocalDate = string;

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // The date of a phone west of Greenwich whose clock was reset to the epoch.
  v.minValue('1969-12-31'),
  v.maxValue('2999-12-31'),
  v.check((date) => isValid(parseISO(date))),
);

/** A time of day as HH:MM. */
export const localTimeSchema = v.pipe(v.string(), v.isoTime());

export function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getLocalDate(time: Date, timeZone: string): LocalDate {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(timeZone, formatter);

  const [month, day, year] = formatter.format(time).split('/');
  return `${year}-${month}-${day}`;
}
