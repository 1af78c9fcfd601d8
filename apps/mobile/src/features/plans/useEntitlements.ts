import { endpoints, type Entitlements } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/api/useApiQuery';

export function useEntitlements(): UseQueryResult<Entitlements> {
  return useApiQuery(endpoints.getEntitlements, {});
}
