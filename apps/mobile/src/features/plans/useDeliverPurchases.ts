import { endpoints } from '@coach/contract';
import { useApi } from '@/api/useApi';
import { useInvalidateQuery } from '@/api/useApiQuery';
import type { StorePurchase } from '@/device/billing';

/** Has the server credit each purchase. One that fails stays unfinished, blocks no other, and is thrown at the end. */
export function useDeliverPurchases(): (purchases: StorePurchase[]) => Promise<void> {
  const api = useApi();
  const invalidateQuery = useInvalidateQuery();

  async function deliverPurchase(purchase: StorePurchase): Promise<void> {
    await api.call(endpoints.recordPurchase, purchase.receipt);
    // The learner has the product by now. A purchase that stays unfinished is sent again, and credited no further.
    await purchase.finish().catch((error: unknown) => console.warn('Finishing a purchase failed', error));
  }

  return async (purchases) => {
    if (purchases.length === 0) return;
    const results = await Promise.allSettled(purchases.map(deliverPurchase));
    await Promise.all([invalidateQuery(endpoints.getEntitlements), invalidateQuery(endpoints.getBillingDetails)]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  };
}
