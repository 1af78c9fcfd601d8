import { endpoints } from '@coach/contract';
import { useCallback } from 'react';
import { useInvalidateQuery } from '@/api/useApiQuery';
import { useRequestSync } from '@/common/sync/useSync';

/** Fetches the quotas, and the events that the server has recorded. */
export function useRefreshAccount(): () => void {
  const invalidateQuery = useInvalidateQuery();
  const requestSync = useRequestSync();
  return useCallback(() => {
    requestSync();
    void invalidateQuery(endpoints.getEntitlements);
  }, [invalidateQuery, requestSync]);
}
