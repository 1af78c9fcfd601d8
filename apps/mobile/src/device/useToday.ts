import { getLocalDate, type LocalDate } from '@coach/domain';
import type { Clock } from './clock';
import { useClockValue } from './useClockValue';

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.now(), clock.getTimeZone());
}

/** The local date. It changes at midnight and with the time zone while the app is open. */
export function useToday(): LocalDate {
  return useClockValue(getToday);
}
