import { ApiError } from '@coach/contract';
import type { LocalDate, QuotaKind } from '@coach/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';

export interface ChargeKey {
  userId: string;
  kind: QuotaKind;
  idempotencyKey: string;
}

function isEffectiveAt(now: Date): RawBuilder<boolean> {
  return sql`(reserved_until is null or reserved_until > ${now})`;
}

interface PlanSources {
  createdAt: Date;
  extraLiveSeconds: number;
  hasSubscription: boolean;
  isClassMember: boolean;
  /** True from the end of a membership until the next monthly reset. */
  hasClassPlanExtension: boolean;
}

export function getPlanSources(database: Database, userId: string, now: Date): Promise<PlanSources> {
  return database
    .selectFrom('users')
    .select([
      'createdAt',
      'extraLiveSeconds',
      sql<boolean>`exists (
        select from subscriptions where user_id = users.id and status <> 'expired' and renews_at > ${now}
      )`.as('hasSubscription'),
      sql<boolean>`exists (
        select from class_members where user_id = users.id and state = 'active'
      )`.as('isClassMember'),
      sql<boolean>`exists (
        select from class_plan_extensions where user_id = users.id and expires_at > ${now}
      )`.as('hasClassPlanExtension'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}

export function listDailyUsage(
  database: Database,
  userId: string,
  startDate: LocalDate,
  now: Date,
): Promise<{ kind: QuotaKind; date: LocalDate; amount: number }[]> {
  return database
    .selectFrom('quotaCharges')
    .select([
      'kind',
      sql<LocalDate>`(created_at at time zone 'UTC')::date`.as('date'),
      sql<number>`sum(amount)::integer`.as('amount'),
    ])
    .where('userId', '=', userId)
    .where('createdAt', '>=', new Date(startDate))
    .where(isEffectiveAt(now))
    .groupBy(['kind', 'date'])
    .execute();
}

export async function hasEffectiveCharge(database: Database, key: ChargeKey, now: Date): Promise<boolean> {
  const charge = await database
    .selectFrom('quotaCharges')
    .select('amount')
    .where((where) => where.and(key))
    .where(isEffectiveAt(now))
    .executeTakeFirst();
  return charge !== undefined;
}

export async function upsertReservation(
  database: Database,
  key: ChargeKey,
  createdAt: Date,
  reservedUntil: Date,
): Promise<void> {
  await database
    .insertInto('quotaCharges')
    .values({ ...key, amount: 1, createdAt, reservedUntil })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'idempotencyKey']).doUpdateSet({ createdAt, reservedUntil }),
    )
    .execute();
}

export async function confirmReservation(database: Database, key: ChargeKey): Promise<void> {
  await database
    .updateTable('quotaCharges')
    .set({ reservedUntil: null })
    .where((where) => where.and(key))
    .execute();
}

export async function releaseReservation(database: Database, key: ChargeKey): Promise<void> {
  await database
    .deleteFrom('quotaCharges')
    .where((where) => where.and(key))
    .where('reservedUntil', 'is not', null)
    .execute();
}

export async function deleteCharge(database: Database, key: ChargeKey): Promise<void> {
  await database
    .deleteFrom('quotaCharges')
    .where((where) => where.and(key))
    .execute();
}
