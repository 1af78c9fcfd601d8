import { getPurchaseKind } from '@coach/domain';
import type { Billing, StorePurchase } from '@/device/billing';
import type { Device } from '@/device/device';

interface TestCardOptions extends Pick<Device, 'clock' | 'createId'> {
  /** Returns null when the checkout is cancelled. */
  askCardNumber: () => string | null;
  openSubscriptionSettings: () => Promise<void>;
}

/** A store whose receipts apps/server/dev/payments.fake.ts approves or declines. It keeps its purchases in memory. */
export function createTestCardBilling({
  clock,
  createId,
  askCardNumber,
  openSubscriptionSettings,
}: TestCardOptions): Billing {
  const store = 'test-cards';
  const unfinishedPurchases = new Set<StorePurchase>();
  const finishedPurchases = new Set<StorePurchase>();
  return {
    store,
    listPrices: async () => ({ premium_monthly: '€9.99', live_minutes_10: '€1.99', live_minutes_30: '€4.99' }),
    async requestPurchase(productId, accountId) {
      const cardNumber = askCardNumber()?.replaceAll(' ', '');
      if (cardNumber === undefined) return 'cancelled';
      const token = JSON.stringify({ id: createId(), productId, accountId, cardNumber, paidAt: clock.now() });
      const purchase: StorePurchase = {
        receipt: { store, kind: getPurchaseKind(productId), token },
        async finish() {
          unfinishedPurchases.delete(purchase);
          finishedPurchases.add(purchase);
        },
      };
      unfinishedPurchases.add(purchase);
      return purchase;
    },
    listUnfinishedPurchases: async () => [...unfinishedPurchases],
    restorePurchases: async () => [...finishedPurchases],
    subscribeToPurchases: () => () => undefined,
    openSubscriptionSettings,
  };
}
