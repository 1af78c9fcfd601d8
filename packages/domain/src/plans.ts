import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addLocalDays, formatLocalDate, type LocalDate } from './localDate';

export const PLANS = ['free', 'premium', 'class'] as const;
export type Plan = (typeof PLANS)[number];

export const QUOTA_KINDS = ['interactions', 'liveSeconds', 'images', 'skillTasks'] as const;
export type QuotaKind = (typeof QUOTA_KINDS)[number];

/** skillTasks is per week and the rest are per month. null is unlimited. */
type Allowance = Record<QuotaKind, number | null>;

export const PLAN_ALLOWANCES: Record<Plan, Allowance> = {
  free: { interactions: 30, liveSeconds: 180, images: 3, skillTasks: 3 },
  premium: { interactions: 500, liveSeconds: 2100, images: 60, skillTasks: null },
  class: { interactions: 800, liveSeconds: 3600, images: 20, skillTasks: null },
};

export interface Period {
  startDate: LocalDate;
  /** The first date of the next period. */
  resetDate: LocalDate;
}

/** Every period counts from firstPeriodStart, so a short month does not shift the later ones. */
export function getMonthlyPeriod(firstPeriodStart: LocalDate, today: LocalDate): Period {
  const getStartDate = (periodIndex: number): LocalDate =>
    formatLocalDate(addMonths(parseISO(firstPeriodStart), periodIndex));
  const monthCount = differenceInCalendarMonths(parseISO(today), parseISO(firstPeriodStart));
  const periodIndex = getStartDate(monthCount) <= today ? monthCount : monthCount - 1;
  return { startDate: getStartDate(periodIndex), resetDate: getStartDate(periodIndex + 1) };
}

export function getWeeklyPeriod(today: LocalDate): Period {
  const startDate = formatLocalDate(startOfISOWeek(parseISO(today)));
  return { startDate, resetDate: addLocalDays(startDate, 7) };
}
