import { endpoints, type Entitlements } from '@coach/contract';
import { PLAN_ALLOWANCES, QUOTA_KINDS } from '@coach/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getQueryKey, useApiQuery } from '@/api/useApiQuery';
import { useClockValue } from '@/device/useClockValue';
import { findResponse } from '@/store/responses';
import { useLearnerStore } from '@/store/useDocument';

type EntitlementsQuery = Pick<UseQueryResult<Entitlements>, 'data' | 'error' | 'refetch' | 'isPaused'>;

/** schoolMode is kept: it never lapses offline. */
function toFreePlan(entitlements: Entitlements): Entitlements {
  const quotas = { ...entitlements.quotas };
  for (const kind of QUOTA_KINDS) quotas[kind] = { ...quotas[kind], limit: PLAN_ALLOWANCES.free[kind] };
  return { ...entitlements, plan: 'free', quotas };
}

/** The last known plan lasts for 24 hours without the server. */
export function useEntitlements(): EntitlementsQuery {
  const store = useLearnerStore();
  const { data, error, refetch, isPaused, isFetching } = useApiQuery(
    endpoints.getEntitlements,
    {},
    { refetchInterval: millisecondsInHour },
  );
  const isOutdated = useClockValue((clock) => {
    const response = findResponse(store, JSON.stringify(getQueryKey(endpoints.getEntitlements, {})));
    return Math.abs(clock.now().getTime() - (response?.receivedAt ?? 0)) > millisecondsInDay;
  });
  // While the server is being asked the plan stands, so that a subscriber who was away for a day sees no ad at start.
  const hasLapsed = isOutdated && !isFetching;
  return { data: data && hasLapsed ? toFreePlan(data) : data, error, refetch, isPaused };
}
