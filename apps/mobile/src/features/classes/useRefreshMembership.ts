import { endpoints } from '@coach/contract';
import { useCallback } from 'react';
import { useInvalidateQuery } from '@/api/useApiQuery';

/** The plan and school mode change with the membership, so both are fetched again together. */
export function useRefreshMembership(): () => Promise<unknown> {
  const invalidateQuery = useInvalidateQuery();
  return useCallback(
    () => Promise.all([invalidateQuery(endpoints.getEntitlements), invalidateQuery(endpoints.getMyClass)]),
    [invalidateQuery],
  );
}
