import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '@/device/useDevice';
import { useDeliverPurchases } from './useDeliverPurchases';

/** Completes interrupted purchases: at start, on reconnecting, and when the store reports one. Mount it once. */
export function usePurchaseRecovery(): void {
  const { billing } = useDevice();
  const deliverPurchases = useDeliverPurchases();
  const { refetch } = useQuery({
    queryKey: ['unfinishedPurchases'],
    queryFn: async () => {
      await deliverPurchases(await billing.listUnfinishedPurchases());
      return null;
    },
  });
  useEffect(() => billing.subscribeToPurchases(() => void refetch()), [billing, refetch]);
}
