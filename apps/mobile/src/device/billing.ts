import type { Receipt } from '@coach/contract';
import type { ProductId } from '@coach/domain';

export interface StorePurchase {
  receipt: Receipt;
  /** Tells the store that the purchase was delivered. Until then the store keeps it among the unfinished ones. */
  finish(): Promise<void>;
}

/** Its message is the store's own, and is shown to the learner. */
export class BillingError extends Error {}

export interface Billing {
  /** The server's name for this phone's store. */
  store: string;
  /** Prices as the store words them, in the learner's currency. */
  listPrices(): Promise<Partial<Record<ProductId, string>>>;
  /** Opens the store's checkout. A pending payment waits for a parent or a bank. */
  requestPurchase(productId: ProductId, accountId: string): Promise<StorePurchase | 'cancelled' | 'pending'>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** The store account's active and unfinished purchases. The store may ask for its password. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Reports that there is a new unfinished purchase. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
