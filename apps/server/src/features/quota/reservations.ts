import { ApiError, getRemainingQuota, MODEL_TIMEOUT_MS, type Entitlements } from '@coach/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { lockUser } from '../../database/lockUser';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from './entitlements';
import {
  confirmReservation,
  hasEffectiveCharge,
  releaseReservation,
  upsertReservation,
  type ChargeKey,
} from './queries';

const DEFAULT_RESERVATION_SECONDS = MODEL_TIMEOUT_MS / 1000;

/**
 * Reserves one unit. The caller then calls confirmReservation in the transaction that stores the result, and
 * releaseReservation on failure. When the process dies first, the reservation expires and nothing is charged.
 */
export async function reserveQuotaInTransaction(
  transaction: Database,
  key: ChargeKey,
  now: Date,
  reservationSeconds: number,
): Promise<Entitlements> {
  await lockUser(transaction, key.userId);
  if (await hasEffectiveCharge(transaction, key, now)) throw new ApiError('request_in_progress');

  const entitlements = await getEntitlements(transaction, key.userId, now);
  if (getRemainingQuota(entitlements.quotas[key.kind]) === 0) {
    throw new ApiError('quota_exceeded', `The ${key.kind} quota is exhausted`);
  }
  await upsertReservation(transaction, key, now, addSeconds(now, reservationSeconds));
  return entitlements;
}

export function reserveQuota({ database, clock }: Dependencies, key: ChargeKey): Promise<Entitlements> {
  return database
    .transaction()
    .execute((transaction) => reserveQuotaInTransaction(transaction, key, clock.now(), DEFAULT_RESERVATION_SECONDS));
}

/** Charges one unit if, and only if, the result of produceResult is stored. */
export async function chargeForResult<Result>(
  dependencies: Dependencies,
  key: ChargeKey,
  produceResult: (entitlements: Entitlements) => Promise<Result>,
  storeResult: (transaction: Database, result: Result) => Promise<void>,
): Promise<Result> {
  const { database } = dependencies;
  const entitlements = await reserveQuota(dependencies, key);
  try {
    const result = await produceResult(entitlements);
    await database.transaction().execute(async (transaction) => {
      await storeResult(transaction, result);
      await confirmReservation(transaction, key);
    });
    return result;
  } catch (error) {
    await releaseReservation(database, key);
    throw error;
  }
}
