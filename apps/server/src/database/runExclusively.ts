import { sql } from 'kysely';
import type { Database } from './schema';

/** Skips operation while any process holds the lock named lockName. The lock ends with its process. */
export function runExclusively(database: Database, lockName: string, operation: () => Promise<void>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ hasLock: boolean }>`
      select pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0)) as has_lock`.execute(transaction);
    if (rows[0]?.hasLock) await operation();
  });
}
