import { sql } from 'kysely';
import type { Database, Tables } from '../../database/schema';

/** A session has one push token, and a push token one session. */
export async function replacePushToken(database: Database, row: Tables['pushTokens']): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where('sessionTokenHash', '=', row.sessionTokenHash)
    .where('token', '<>', row.token)
    .execute();
  await database
    .insertInto('pushTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
}

export function listPushTokens(
  database: Database,
  userIds: string[],
): Promise<Pick<Tables['pushTokens'], 'token' | 'uiLang'>[]> {
  return database
    .selectFrom('pushTokens')
    .select(['token', 'uiLang'])
    .where(sql<boolean>`user_id = any(${userIds})`)
    .execute();
}

export async function deletePushTokens(database: Database, tokens: string[]): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where(sql<boolean>`token = any(${tokens})`)
    .execute();
}
