import type { Entitlements, Quota } from '@coach/contract';
import { getLocalDate, getMonthlyPeriod, getWeeklyPeriod, PLAN_ALLOWANCES } from '@coach/domain';
import type { Period, QuotaKind } from '@coach/domain';
import type { Database } from '../../database/schema';
import { getPlanSources, listDailyUsage } from './queries';

/** Quota periods are UTC dates by the server's clock. */
export async function getEntitlements(database: Database, userId: string, now: Date): Promise<Entitlements> {
  const { createdAt, extraLiveSeconds, hasSubscription } = await getPlanSources(database, userId, now);
  const plan = hasSubscription ? 'premium' : 'free';

  const today = getLocalDate(now, 'UTC');
  const month = getMonthlyPeriod(getLocalDate(createdAt, 'UTC'), today);
  const week = getWeeklyPeriod(today);
  const earliestDate = week.startDate < month.startDate ? week.startDate : month.startDate;
  const dailyUsage = await listDailyUsage(database, userId, earliestDate, now);

  function getQuota(kind: QuotaKind, { startDate, resetDate }: Period): Quota {
    const used = dailyUsage
      .filter((usage) => usage.kind === kind && usage.date >= startDate)
      .reduce((sum, { amount }) => sum + amount, 0);
    return { used, limit: PLAN_ALLOWANCES[plan][kind], resetDate };
  }

  return {
    plan,
    schoolMode: false,
    extraLiveSeconds,
    quotas: {
      interactions: getQuota('interactions', month),
      liveSeconds: getQuota('liveSeconds', month),
      images: getQuota('images', month),
      skillTasks: getQuota('skillTasks', week),
    },
  };
}
