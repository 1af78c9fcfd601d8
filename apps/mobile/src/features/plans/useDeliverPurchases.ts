import { endpoints, hasErrorCode, type ErrorCode } from '@coach/contract';
import { useApi } from '@/api/useApi';
import { useInvalidateQuery } from '@/api/useApiQuery';
import type { StorePurchase } from '@/device/billing';

/** Sending the receipt again would not change these answers. */
const REFUSAL_CODES: ErrorCode[] = ['payment_declined', 'purchase_not_owned', 'not_found', 'invalid_request'];

/** A purchase is paid, and the server has neither credited nor refused it. */
export class DelayedDeliveryError extends Error {}

function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.some((code) => hasErrorCode(error, code));
}

/** Sends each receipt to the server. A purchase that fails stays unfinished, and blocks no other. */
export function useDeliverPurchases(): (purchases: StorePurchase[]) => Promise<{ refusals: Error[] }> {
  const api = useApi();
  const invalidateQuery = useInvalidateQuery();

  async function deliverPurchase(purchase: StorePurchase): Promise<void> {
    await api.call(endpoints.recordPurchase, purchase.receipt);
    // The purchase is credited. If it stays unfinished it is sent again, and recordPurchase is idempotent.
    await purchase.finish().catch((error: unknown) => console.warn('Finishing a purchase failed', error));
  }

  return async (purchases) => {
    if (purchases.length === 0) return { refusals: [] };
    const results = await Promise.allSettled(purchases.map(deliverPurchase));
    await Promise.all([invalidateQuery(endpoints.getEntitlements), invalidateQuery(endpoints.getBillingDetails)]);
    const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
    if (!errors.every(isRefusal)) throw new DelayedDeliveryError('recordPurchase failed', { cause: errors });
    return { refusals: errors };
  };
}
