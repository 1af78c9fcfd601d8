import { ApiError, hasErrorCode, uuidSchema, type endpoints, type Output, type Receipt } from '@coach/contract';
import { MINUTE_PACK_IDS, MINUTE_PACK_SECONDS, PREMIUM_PRODUCT_ID } from '@coach/domain';
import * as v from 'valibot';
import type { StoreNotification, VerifiedPurchase } from '../../adapters/payments/paymentProvider';
import { lockUser } from '../../database/lockUser';
import type { Database } from '../../database/schema';
import type { Dependencies, Settings } from '../../dependencies';
import { withTimeout } from '../../withTimeout';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { findUser } from '../session/queries';
import {
  addExtraLiveSeconds,
  expirePurchase,
  findLongestSubscription,
  lockPurchase,
  replaceSubscription,
  upsertPurchase,
  type PurchaseRow,
} from './queries';

export const STORE_TIMEOUT_MS = 20_000;
/** Each receipt uses one request of a store's API quota. */
const RECEIPTS_PER_USER: RateLimit = { name: 'receiptsPerUser', maxCount: 60, windowMinutes: 10 };

async function verifyReceipt({ paymentProviders, logger }: Dependencies, receipt: Receipt): Promise<VerifiedPurchase> {
  const provider = paymentProviders.get(receipt.store);
  if (!provider) throw new ApiError('store_unavailable', 'store is not configured');
  try {
    return await withTimeout(provider.verifyPurchase(receipt), STORE_TIMEOUT_MS);
  } catch (err) {
    if (err instanceof ApiError) throw err;
    logger.error({ err, store: receipt.store }, 'purchase verification failed');
    throw new ApiError('store_unavailable');
  }
}

function getGrant({
  productId,
  quantity,
  subscription,
}: VerifiedPurchase): Pick<PurchaseRow, 'creditedSeconds' | 'status' | 'renewsAt'> {
  if (productId === PREMIUM_PRODUCT_ID && subscription) return { creditedSeconds: 0, ...subscription };
  if (!v.is(v.picklist(MINUTE_PACK_IDS), productId)) throw new ApiError('not_found', `Unknown productId ${productId}`);
  return { creditedSeconds: quantity * MINUTE_PACK_SECONDS[productId], status: null, renewsAt: null };
}

/**
 * The account that the store names owns the purchase. A subscription whose account is missing or deleted goes to the
 * first claimant. Minutes never do, or deleting the account would let the same receipt be credited again.
 */
async function findOwnerId(
  database: Database,
  { accountId, subscription }: VerifiedPurchase,
  claimantId: string | undefined,
): Promise<string | undefined> {
  const buyer = v.is(uuidSchema, accountId) ? await findUser(database, { id: accountId }) : undefined;
  return buyer?.id ?? (subscription ? claimantId : undefined);
}

async function requireSandboxAccount(
  database: Database,
  { reviewEmail, sandboxEmails = [] }: Settings,
  userId: string,
): Promise<void> {
  const user = await findUser(database, { id: userId });
  if (user && [reviewEmail, ...sandboxEmails].includes(user.email)) return;
  throw new ApiError('payment_declined', 'Test purchases are not enabled for this account.');
}

async function updateSubscriptions(transaction: Database, userIds: (string | undefined)[]): Promise<void> {
  for (const userId of new Set(userIds.filter((userId) => userId !== undefined))) {
    await lockUser(transaction, userId);
    await replaceSubscription(transaction, userId, await findLongestSubscription(transaction, userId));
  }
}

/** A failure is only logged: the purchase is credited, and the phone acknowledges it too. */
async function acknowledgePurchase({ logger }: Dependencies, purchase: VerifiedPurchase): Promise<void> {
  if (!purchase.acknowledgePurchase) return;
  await withTimeout(purchase.acknowledgePurchase(), STORE_TIMEOUT_MS).catch((err: unknown) =>
    logger.warn({ err }, 'purchase acknowledgement failed'),
  );
}

/** Stores the purchase's current state and grants the difference, so it is idempotent. Returns the owner's id. */
export async function reconcilePurchase(
  dependencies: Dependencies,
  receipt: Receipt,
  claimantId?: string,
): Promise<string | undefined> {
  const verifiedAt = dependencies.clock.now();
  const purchase = await verifyReceipt(dependencies, receipt);
  const { store, token } = receipt;
  const { id, productId, replacedId } = purchase;
  const row = { store, token, id, productId, verifiedAt, ...getGrant(purchase) };

  const ownerId = await dependencies.database.transaction().execute(async (transaction) => {
    const storedPurchase = await lockPurchase(transaction, row);
    if (storedPurchase && storedPurchase.verifiedAt > verifiedAt) return storedPurchase.userId;
    const userId = await findOwnerId(transaction, purchase, storedPurchase?.userId ?? claimantId);
    if (!userId) return undefined;
    if (purchase.isSandbox) await requireSandboxAccount(transaction, dependencies.settings, userId);

    const replacedPurchase = replacedId ? await lockPurchase(transaction, { store, id: replacedId }) : undefined;
    if (replacedPurchase) await expirePurchase(transaction, replacedPurchase);
    await upsertPurchase(transaction, { ...row, userId });
    await addExtraLiveSeconds(transaction, userId, row.creditedSeconds - (storedPurchase?.creditedSeconds ?? 0));
    // A subscription changes owner when it is bought again from another account.
    if (purchase.subscription)
      await updateSubscriptions(transaction, [userId, storedPurchase?.userId, replacedPurchase?.userId]);
    return userId;
  });
  if (ownerId) await acknowledgePurchase(dependencies, purchase);
  return ownerId;
}

export async function recordPurchase(dependencies: Dependencies, userId: string, receipt: Receipt): Promise<void> {
  await consumeRateLimit(dependencies, RECEIPTS_PER_USER, userId);
  const ownerId = await reconcilePurchase(dependencies, receipt, userId);
  if (ownerId !== userId) throw new ApiError('purchase_not_owned');
}

/** A notification only identifies a purchase to query, so its delay, order and repetition have no effect. */
export async function handleNotification(
  dependencies: Dependencies,
  store: string,
  notification: StoreNotification,
): Promise<void> {
  const provider = dependencies.paymentProviders.get(store);
  const reference = await provider?.readNotification(notification).catch(() => {
    throw new ApiError('forbidden', 'The notification could not be verified');
  });
  if (!reference) return;
  try {
    await reconcilePurchase(dependencies, { store, ...reference });
  } catch (error) {
    // An error status makes the store send the notification again, which helps only after a temporary failure.
    if (!(error instanceof ApiError) || hasErrorCode(error, 'store_unavailable')) throw error;
  }
}

export async function getBillingDetails(
  { database, paymentProviders }: Dependencies,
  userId: string,
): Promise<Output<typeof endpoints.getBillingDetails>> {
  const subscription = await findLongestSubscription(database, userId);
  return {
    subscription: subscription && { ...subscription, renewsAt: subscription.renewsAt.toISOString() },
    stores: [...paymentProviders.keys()],
  };
}
