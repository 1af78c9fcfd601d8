import { millisecondsInDay } from 'date-fns/constants';
import type { ActivityLog } from './activity';
import { addLocalDays, type LocalDate } from './localDate';

/** The run of consecutive active dates that ends today or yesterday. */
export function computeStreak(log: ActivityLog, today: LocalDate): number {
  let streak = 0;
  for (let date = log[today] ? today : addLocalDays(today, -1); log[date]; date = addLocalDays(date, -1)) streak++;
  return streak;
}

export function computeLongestStreak(log: ActivityLog): number {
  // A date with no time parses as midnight UTC, so consecutive dates are exactly one day apart.
  const times = Object.keys(log).sort().map(Date.parse);
  let streak = 0;
  let longestStreak = 0;
  for (const [index, time] of times.entries()) {
    streak = times[index - 1] === time - millisecondsInDay ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
