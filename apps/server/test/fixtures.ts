import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';

export async function insertCharge({ database, clock }, userId: string, kind: string, amount: number) {
  await database
    .insertInto('quotaCharges')
    .values({ userId, kind, amount, idempotencyKey: randomUUID(), createdAt: clock.now() })
    .execute();
}

export async function insertSubscription({ database, clock }, userId: string) {
  await database
    .insertInto('subscriptions')
    .values({ userId, status: 'active', renewsAt: addDays(clock.now(), 30) })
    .execute();
}
