import { endpoints, type Entitlements } from '@coach/contract';
import { PLAN_ALLOWANCES, QUOTA_KINDS } from '@coach/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getQueryKey, useApiQuery } from '@/api/useApiQuery';
import { useClockValue } from '@/device/useClockValue';
import { getResponseTime } from '@/store/responses';
import { useLearnerStore } from '@/store/useDocument';

interface EntitlementsQuery extends Pick<UseQueryResult<Entitlements>, 'data' | 'error' | 'refetch' | 'isPaused'> {
  /** The server's last response. data differs from it after 24 hours offline. */
  lastKnown: Entitlements | undefined;
}

/** schoolMode is kept: it never lapses offline. */
function toFreePlan(entitlements: Entitlements): Entitlements {
  const quotas = { ...entitlements.quotas };
  for (const kind of QUOTA_KINDS) quotas[kind] = { ...quotas[kind], limit: PLAN_ALLOWANCES.free[kind] };
  return { ...entitlements, plan: 'free', quotas };
}

/** The last known plan lasts for 24 hours without the server. */
export function useEntitlements(): EntitlementsQuery {
  const store = useLearnerStore();
  const query = useApiQuery(endpoints.getEntitlements, {}, { refetchInterval: millisecondsInHour });
  const { data, error, refetch, isPaused } = query;
  const isOutdated = useClockValue((clock) => {
    const receivedAt = getResponseTime(store, JSON.stringify(getQueryKey(endpoints.getEntitlements, {})));
    return Math.abs(clock.now().getTime() - receivedAt) > millisecondsInDay;
  });
  // The plan does not lapse during a request, so that no ad shows at a subscriber's first start in over a day.
  // isFetching comes last, because a component that has read it renders twice for every request.
  const hasLapsed = data && isOutdated && !query.isFetching;
  return { data: hasLapsed ? toFreePlan(data) : data, lastKnown: data, error, refetch, isPaused };
}
