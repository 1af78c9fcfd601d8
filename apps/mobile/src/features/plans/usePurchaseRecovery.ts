import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '@/device/useDevice';
import { DelayedDeliveryError, useDeliverPurchases } from './useDeliverPurchases';

/** Delivers the unfinished purchases, and retries with backoff until the server has credited or refused each. */
export function useRecoveryQuery(): UseQueryResult {
  const { billing } = useDevice();
  const deliverPurchases = useDeliverPurchases();
  return useQuery({
    queryKey: ['unfinishedPurchases'],
    queryFn: async () => deliverPurchases(await billing.listUnfinishedPurchases()),
    retry: (_failureCount, error) => error instanceof DelayedDeliveryError,
  });
}

/** Runs the recovery at start, on reconnecting, and when the store reports a purchase. Mount it once. */
export function usePurchaseRecovery(): void {
  const { billing } = useDevice();
  const { refetch } = useRecoveryQuery();
  useEffect(() => billing.subscribeToPurchases(() => void refetch()), [billing, refetch]);
}
