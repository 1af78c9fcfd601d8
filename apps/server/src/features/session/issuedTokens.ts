import type { Database } from '../../database/schema';

/** The row outlives the session, so that a phone that has signed out can learn of the account's deletion. */
export async function insertIssuedToken(database: Database, tokenHash: string, userId: string): Promise<void> {
  await database.insertInto('issuedTokens').values({ tokenHash, userId }).execute();
}

export async function isDeletedAccountToken(database: Database, tokenHash: string): Promise<boolean> {
  const rows = await database
    .selectFrom('deletedAccountTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .execute();
  return rows.length > 0;
}
