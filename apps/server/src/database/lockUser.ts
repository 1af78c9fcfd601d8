import type { Database } from './schema';

/** Serializes one user's transactions. Call it before locking any other row of that user. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
