import { sql } from 'kysely';
import type { Database } from '../../database/schema';

/** Returns the count in the current window. An expired window restarts and ends at expiresAt. */
export async function incrementCounter(database: Database, key: string, now: Date, expiresAt: Date): Promise<number> {
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const { count } = await database
    .insertInto('rateLimits')
    .values({ key, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isExpired} then 1 else rate_limits.count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function getCounter(database: Database, key: string, now: Date): Promise<number> {
  const counter = await database
    .selectFrom('rateLimits')
    .select('count')
    .where('key', '=', key)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return counter?.count ?? 0;
}

export async function decrementCounter(database: Database, key: string): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({ count: sql`count - 1` })
    .where('key', '=', key)
    .execute();
}
