import type { Entitlements, Quota } from '@coach/contract';
import { getLocalDate, getMonthlyPeriod, getWeeklyPeriod, PLAN_ALLOWANCES } from '@coach/domain';
import type { Period, Plan, QuotaKind } from '@coach/domain';
import type { Database } from '../../database/schema';
import { getPlanSources, listDailyUsage } from './queries';

/** The largest allowance among plans. null is unlimited. */
function getLargestLimit(plans: Plan[], kind: QuotaKind): number | null {
  const limit = Math.max(...plans.map((plan) => PLAN_ALLOWANCES[plan][kind] ?? Infinity));
  return limit === Infinity ? null : limit;
}

/** Quota periods are UTC dates by the server's clock. */
export async function getEntitlements(database: Database, userId: string, now: Date): Promise<Entitlements> {
  const sources = await getPlanSources(database, userId, now);
  const { createdAt, extraLiveSeconds, hasSubscription, isClassMember, hasClassPlanExtension } = sources;
  const unpaidPlan = isClassMember || hasClassPlanExtension ? 'class' : 'free';
  const plan = hasSubscription ? 'premium' : unpaidPlan;

  const today = getLocalDate(now, 'UTC');
  const month = getMonthlyPeriod(getLocalDate(createdAt, 'UTC'), today);
  const week = getWeeklyPeriod(today);
  const earliestDate = week.startDate < month.startDate ? week.startDate : month.startDate;
  const dailyUsage = await listDailyUsage(database, userId, earliestDate, now);

  function getQuota(kind: QuotaKind, { startDate, resetDate }: Period): Quota {
    const used = dailyUsage
      .filter((usage) => usage.kind === kind && usage.date >= startDate)
      .reduce((sum, { amount }) => sum + amount, 0);
    return { used, limit: getLargestLimit([plan, unpaidPlan], kind), resetDate };
  }

  return {
    plan,
    schoolMode: isClassMember,
    extraLiveSeconds,
    quotas: {
      interactions: getQuota('interactions', month),
      liveSeconds: getQuota('liveSeconds', month),
      images: getQuota('images', month),
      skillTasks: getQuota('skillTasks', week),
    },
  };
}
