import { isActiveDay, listActiveDates, type ActivityLog } from './activity';
import { addLocalDays, countDaysBetween, type LocalDate } from './localDate';

/** The run of consecutive active dates that ends today or yesterday. */
export function computeStreak(log: ActivityLog, today: LocalDate): number {
  const endDate = isActiveDay(log[today]) ? today : addLocalDays(today, -1);
  let streak = 0;
  while (isActiveDay(log[addLocalDays(endDate, -streak)])) streak++;
  return streak;
}

export function computeLongestStreak(log: ActivityLog, today: LocalDate): number {
  const dates = listActiveDates(log, today);
  let streak = 0;
  let longestStreak = 0;
  for (const [index, date] of dates.entries()) {
    const previousDate = dates[index - 1];
    streak = previousDate && countDaysBetween(previousDate, date) === 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
