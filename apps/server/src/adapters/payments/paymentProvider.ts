import type { Receipt, Subscription } from '@coach/contract';

export type PurchaseReference = Pick<Receipt, 'kind' | 'token'>;

export interface SubscriptionState {
  status: Subscription['status'];
  renewsAt: Date;
}

/** A purchase as its store reports it now. */
export interface VerifiedPurchase {
  /** Unique in the store. A subscription keeps its id through renewals. */
  id: string;
  productId: string;
  /** The user id that the app attached at checkout. A purchase made outside the app has none. */
  accountId?: string;
  /** The units that are paid for and not refunded. */
  quantity: number;
  /** Made in a store's test environment, with no payment. */
  isSandbox?: boolean;
  subscription?: SubscriptionState;
  /** The id of the earlier subscription that this one replaces. */
  replacedId?: string;
  /** Confirms the delivery. Present while the store waits for that, and would otherwise refund the purchase. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  /** The Authorization header. */
  authorization?: string;
}

export interface PaymentProvider {
  /** Throws the ApiError payment_declined or payment_pending. Any other error means that the store did not respond. */
  verifyPurchase(reference: PurchaseReference): Promise<VerifiedPurchase>;
  /** Returns the purchase that has changed, if any. Throws when the notification is not from the store. */
  readNotification(notification: StoreNotification): Promise<PurchaseReference | undefined>;
  /** The ids of recently refunded, revoked or charged-back purchases, for a store that lists them. */
  listVoidedPurchaseIds?(): Promise<string[]>;
}
