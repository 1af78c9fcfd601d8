import { ApiError, endpoints, type Receipt } from '@coach/contract';
import { getPurchaseKind, type ProductId } from '@coach/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/useApi';
import { useApiQuery, useInvalidateQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useShowToast } from '@/ui/Toast';
import { DelayedDeliveryError, useDeliverPurchases } from './useDeliverPurchases';
import { useRecoveryQuery } from './usePurchaseRecovery';

export interface Checkout {
  /** Only the products that can be bought now. */
  prices: Partial<Record<ProductId, string>>;
  isLoading: boolean;
  isBusy: boolean;
  /** A paid purchase is being sent again in the background. */
  isDeliveryDelayed: boolean;
  error: Error | null;
  reloadPrices: () => void;
  buyProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing, playHaptic } = useDevice();
  const userId = useSessionControl().session?.userId ?? '';
  const api = useApi();
  const invalidateQuery = useInvalidateQuery();
  const showToast = useShowToast();
  const deliverPurchases = useDeliverPurchases();
  const detailsQuery = useApiQuery(endpoints.getBillingDetails, {});
  const pricesQuery = useQuery({ queryKey: ['prices'], queryFn: () => billing.listPrices() });
  const recovery = useRecoveryQuery();
  const action = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
    onError(error) {
      // A store notification can credit and finish the purchase first, which leaves the recovery nothing to send.
      if (error instanceof DelayedDeliveryError)
        void recovery.refetch().then(() => invalidateQuery(endpoints.getEntitlements));
    },
  });
  const isActionDelayed = action.error instanceof DelayedDeliveryError;

  /** Returns whether kind is already paid for. Rejects while the server is unreachable, so no checkout opens then. */
  async function recoverEarlierPayment(kind: Receipt['kind']): Promise<boolean> {
    const purchases = (await billing.listUnfinishedPurchases()).filter(({ receipt }) => receipt.kind === kind);
    const { refusals } = await deliverPurchases(purchases);
    const { plan } = await api.call(endpoints.getEntitlements, {});
    return kind === 'subscription' ? plan === 'premium' : refusals.length < purchases.length;
  }

  async function buyProduct(productId: ProductId): Promise<void> {
    const kind = getPurchaseKind(productId);
    if (await recoverEarlierPayment(kind)) {
      await invalidateQuery(endpoints.getEntitlements);
      return showToast(t('plans.restored'));
    }

    const outcome = await billing.requestPurchase(productId, userId);
    if (outcome === 'cancelled') return;
    if (outcome === 'pending') throw new ApiError('payment_pending');
    const { refusals } = await deliverPurchases([outcome]);
    if (refusals[0]) throw refusals[0];
    playHaptic('success');
    showToast(t(`plans.${kind}Bought`));
  }

  async function restorePurchases(): Promise<void> {
    const purchases = await billing.restorePurchases();
    const { refusals } = await deliverPurchases(purchases);
    if (refusals[0]) throw refusals[0];
    showToast(t(purchases.length === 0 ? 'plans.nothingToRestore' : 'plans.restored'));
  }

  const canVerifyPurchases = detailsQuery.data?.stores.includes(billing.store);
  return {
    prices: (canVerifyPurchases && pricesQuery.data) || {},
    isLoading: detailsQuery.isLoading || pricesQuery.isLoading,
    isBusy: action.isPending,
    isDeliveryDelayed:
      recovery.failureReason instanceof DelayedDeliveryError || (isActionDelayed && recovery.fetchStatus !== 'idle'),
    error: isActionDelayed ? null : action.error,
    reloadPrices: () => void Promise.all([detailsQuery.refetch(), pricesQuery.refetch()]),
    buyProduct: (productId) => action.mutate(() => buyProduct(productId)),
    restorePurchases: () => action.mutate(restorePurchases),
  };
}
