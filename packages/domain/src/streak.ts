import type { ActivityLog } from './activity';
import { addLocalDays, countDaysBetween, type LocalDate } from './localDate';

/** The run of consecutive active dates that ends today or yesterday. */
export function computeStreak(log: ActivityLog, today: LocalDate): number {
  let streak = 0;
  for (let date = log[today] ? today : addLocalDays(today, -1); log[date]; date = addLocalDays(date, -1)) streak++;
  return streak;
}

export function computeLongestStreak(log: ActivityLog): number {
  const dates = Object.keys(log).sort();
  let streak = 0;
  let longestStreak = 0;
  for (const [index, date] of dates.entries()) {
    const previousDate = dates[index - 1];
    streak = previousDate && countDaysBetween(previousDate, date) === 1 ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
