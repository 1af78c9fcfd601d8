import { ApiError, endpoints } from '@coach/contract';
import { getPurchaseKind, type ProductId } from '@coach/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useShowToast } from '@/ui/Toast';
import { useDeliverPurchases } from './useDeliverPurchases';

export interface Checkout {
  /** Only the products that can be bought now. */
  prices: Partial<Record<ProductId, string>>;
  isLoading: boolean;
  isBusy: boolean;
  error: Error | null;
  reloadPrices: () => void;
  buyProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing, playHaptic } = useDevice();
  const userId = useSessionControl().session?.userId ?? '';
  const showToast = useShowToast();
  const deliverPurchases = useDeliverPurchases();
  const detailsQuery = useApiQuery(endpoints.getBillingDetails, {});
  const pricesQuery = useQuery({ queryKey: ['prices'], queryFn: () => billing.listPrices() });
  const {
    mutate: runAction,
    isPending,
    error,
  } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  async function buyProduct(productId: ProductId): Promise<void> {
    const outcome = await billing.requestPurchase(productId, userId);
    if (outcome === 'cancelled') return;
    if (outcome === 'pending') throw new ApiError('payment_pending');
    await deliverPurchases([outcome]);
    playHaptic('success');
    showToast(t(`plans.${getPurchaseKind(productId)}Bought`));
  }

  async function restorePurchases(): Promise<void> {
    const purchases = await billing.restorePurchases();
    await deliverPurchases(purchases);
    showToast(t(purchases.length === 0 ? 'plans.nothingToRestore' : 'plans.restored'));
  }

  const canVerifyPurchases = detailsQuery.data?.stores.includes(billing.store);
  return {
    prices: (canVerifyPurchases && pricesQuery.data) || {},
    isLoading: detailsQuery.isLoading || pricesQuery.isLoading,
    isBusy: isPending,
    error,
    reloadPrices: () => void Promise.all([detailsQuery.refetch(), pricesQuery.refetch()]),
    buyProduct: (productId) => runAction(() => buyProduct(productId)),
    restorePurchases: () => runAction(restorePurchases),
  };
}
