import type { ActivityLog } from './activity';
import { addLocalDays, type LocalDate } from './localDate';

/** The run of consecutive active dates that ends today or yesterday. */
export function computeStreak(log: ActivityLog, today: LocalDate): number {
  let streak = 0;
  for (let date = log[today] ? today : addLocalDays(today, -1); log[date]; date = addLocalDays(date, -1)) streak++;
  return streak;
}
