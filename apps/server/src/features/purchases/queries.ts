import { sql } from 'kysely';
import type { SubscriptionState } from '../../adapters/payments/paymentProvider';
import type { Database, Tables } from '../../database/schema';

export type PurchaseRow = Tables['purchases'];
type PurchaseKey = Pick<PurchaseRow, 'store' | 'id'>;

/** The lock is advisory, so that it also covers a purchase that has no row yet. */
export async function lockPurchase(
  transaction: Database,
  { store, id }: PurchaseKey,
): Promise<PurchaseRow | undefined> {
  await sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${id}))`.execute(transaction);
  return transaction
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function listPurchases(database: Database, store: string, ids: string[]): Promise<PurchaseRow[]> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

export async function upsertPurchase(database: Database, purchase: PurchaseRow): Promise<void> {
  await database
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(purchase))
    .execute();
}

/** seconds is negative for a refund, and the balance stops at 0. */
export async function addExtraLiveSeconds(database: Database, userId: string, seconds: number): Promise<void> {
  await database
    .updateTable('users')
    .set({ extraLiveSeconds: sql`greatest(extra_live_seconds + ${seconds}, 0)` })
    .where('id', '=', userId)
    .execute();
}

/** Of the user's subscriptions in any store, the one whose access ends last. */
export function findLongestSubscription(
  database: Database,
  userId: string,
): Promise<(SubscriptionState & { store: string }) | undefined> {
  return database
    .selectFrom('purchases')
    .select(['store', 'status', 'renewsAt'])
    .where('userId', '=', userId)
    .where('status', 'is not', null)
    .$narrowType<SubscriptionState>()
    .orderBy(sql`status = 'expired'`)
    .orderBy('renewsAt', 'desc')
    .orderBy(sql`status = 'cancelled'`)
    .executeTakeFirst();
}

export async function replaceSubscription(
  transaction: Database,
  userId: string,
  state?: SubscriptionState,
): Promise<void> {
  await transaction.deleteFrom('subscriptions').where('userId', '=', userId).execute();
  if (!state) return;
  await transaction
    .insertInto('subscriptions')
    .values({ userId, status: state.status, renewsAt: state.renewsAt })
    .execute();
}

export function listLapsedPurchases(database: Database, now: Date): Promise<PurchaseRow[]> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('status', '<>', 'expired')
    .where('renewsAt', '<=', now)
    .execute();
}

export async function expirePurchase(database: Database, { store, id }: PurchaseKey): Promise<void> {
  await database
    .updateTable('purchases')
    .set({ status: 'expired' })
    .where('store', '=', store)
    .where('id', '=', id)
    .execute();
}

export async function expireLapsedSubscriptions(database: Database, now: Date): Promise<void> {
  await database
    .updateTable('subscriptions')
    .set({ status: 'expired' })
    .where('status', '<>', 'expired')
    .where('renewsAt', '<=', now)
    .execute();
}
