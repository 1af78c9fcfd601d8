import { getPurchaseKind, PREMIUM_PRODUCT_ID, PRODUCT_IDS, type ProductId } from '@coach/domain';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { BillingError, type Billing, type StorePurchase } from '@/device/billing';

const STORE = Platform.OS === 'ios' ? 'app-store' : 'google-play';

function toStorePurchase(purchase: Iap.Purchase): StorePurchase {
  const kind = getPurchaseKind(purchase.productId);
  return {
    receipt: { store: STORE, kind, token: purchase.purchaseToken ?? '' },
    finish: () => Iap.finishTransaction({ purchase, isConsumable: kind === 'consumable' }),
  };
}

function isPaid({ purchaseState }: Iap.Purchase): boolean {
  return purchaseState === 'purchased';
}

function isAcknowledged(purchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** A pending transaction can have its id as purchaseToken. The history has the signed one that the server verifies. */
async function listUnfinishedTransactions(): Promise<Iap.Purchase[]> {
  const pendingIds = (await Iap.getPendingTransactionsIOS()).map(({ id }) => id);
  if (pendingIds.length === 0) return [];
  const history = await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return history.filter(({ id }) => pendingIds.includes(id));
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  await Iap.initConnection();
  const purchases = await (Platform.OS === 'ios' ? listUnfinishedTransactions() : Iap.getAvailablePurchases());
  return purchases.filter((purchase) => isPaid(purchase) && !isAcknowledged(purchase)).map(toStorePurchase);
}

/** Google Play requires an offerToken for a subscription. */
async function listSubscriptionOffers(sku: string): Promise<Iap.AndroidSubscriptionOfferInput[]> {
  const [product] = (await Iap.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  return offerToken ? [{ sku, offerToken }] : [];
}

async function openCheckout(sku: ProductId, accountId: string): Promise<void> {
  await Iap.initConnection();
  const apple = { sku, appAccountToken: accountId };
  const google = { skus: [sku], obfuscatedAccountId: accountId };
  await Iap.requestPurchase(
    getPurchaseKind(sku) === 'consumable'
      ? { type: 'in-app', request: { apple, google } }
      : {
          type: 'subs',
          request: { apple, google: { ...google, subscriptionOffers: await listSubscriptionOffers(sku) } },
        },
  );
}

/** expo-iap reports the outcome of a checkout through its listeners. */
function requestPurchase(productId: ProductId, accountId: string): ReturnType<Billing['requestPurchase']> {
  const subscriptions: { remove(): void }[] = [];
  const outcome: ReturnType<Billing['requestPurchase']> = new Promise((resolve, reject) => {
    function handlePurchase(purchase: Iap.Purchase): void {
      if (purchase.productId === productId) resolve(isPaid(purchase) ? toStorePurchase(purchase) : 'pending');
    }
    function handleError({ code, message }: { code?: Iap.ErrorCode; message: string }): void {
      if (code === Iap.ErrorCode.UserCancelled) resolve('cancelled');
      else if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) resolve('pending');
      else reject(new BillingError(message));
    }
    subscriptions.push(
      Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener(handleError),
    );
    openCheckout(productId, accountId).catch(handleError);
  });
  return outcome.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const nativeBilling: Billing = {
  store: STORE,
  requestPurchase,
  listUnfinishedPurchases,
  async listPrices() {
    await Iap.initConnection();
    const products = (await Iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' })) ?? [];
    return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
  },
  async restorePurchases() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    const activePurchases = (await Iap.getAvailablePurchases()).filter(isPaid).map(toStorePurchase);
    return [...activePurchases, ...(await listUnfinishedPurchases())];
  },
  subscribeToPurchases(listener) {
    const subscription = Iap.purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
  openSubscriptionSettings: () =>
    Iap.deepLinkToSubscriptions({
      skuAndroid: PREMIUM_PRODUCT_ID,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};
