import { sql } from 'kysely';
import type { Database, Tables } from '../../database/schema';

export async function upsertSignInCode(database: Database, signInCode: Tables['signInCodes']): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(signInCode)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(signInCode))
    .execute();
}

/** Returns false when the address has no unexpired code with an attempt left. */
export async function consumeCodeAttempt(
  database: Database,
  email: string,
  now: Date,
  maxAttemptCount: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', maxAttemptCount)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteMatchingCode(database: Database, email: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function upsertUser(database: Database, email: string, createdAt: Date): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findUser(
  database: Database,
  filter: { id: string } | { email: string },
): Promise<{ id: string; email: string } | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'email'])
    .where((where) => where.and(filter))
    .executeTakeFirst();
}

export async function insertSession(database: Database, session: Tables['sessions']): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSession(database: Database, tokenHash: string): Promise<Tables['sessions'] | undefined> {
  return database.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
}

export async function updateSessionExpiry(database: Database, tokenHash: string, expiresAt: Date): Promise<void> {
  await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
