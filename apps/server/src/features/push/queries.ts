import { sql, type NotNull } from 'kysely';
import type { PushTicket } from '../../adapters/notifier/notifier';
import type { Database, Tables } from '../../database/schema';

const NO_RECEIPT = { receiptId: null, sentAt: null };

/** A session has one push token, and a push token one session. */
export async function replacePushToken(
  database: Database,
  registration: Omit<Tables['pushTokens'], keyof typeof NO_RECEIPT>,
): Promise<void> {
  // A receipt from before a reinstall must not delete the new registration.
  const row = { ...registration, ...NO_RECEIPT };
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

export async function deletePushTokens(
  database: Database,
  column: 'token' | 'receiptId',
  values: string[],
): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where(column, '=', sql<string>`any(${values})`)
    .execute();
}

/** A token keeps its oldest unread receipt, so that frequent messages cannot postpone the check. */
export async function saveReceiptIds(database: Database, tickets: PushTicket[], sentAt: Date): Promise<void> {
  await sql`
    update push_tokens set receipt_id = ticket."receiptId", sent_at = ${sentAt}
    from json_to_recordset(${JSON.stringify(tickets)}) as ticket (token text, "receiptId" text)
    where push_tokens.token = ticket.token and receipt_id is null and ticket."receiptId" is not null`.execute(database);
}

export async function listReceiptIds(database: Database, maxSentAt: Date, limit: number): Promise<string[]> {
  const rows = await database
    .selectFrom('pushTokens')
    .select('receiptId')
    .where('receiptId', 'is not', null)
    .$narrowType<{ receiptId: NotNull }>()
    .where('sentAt', '<=', maxSentAt)
    .limit(limit)
    .execute();
  return rows.map(({ receiptId }) => receiptId);
}

export async function clearReceiptIds(database: Database, receiptIds: string[]): Promise<void> {
  await database.updateTable('pushTokens').set(NO_RECEIPT).where('receiptId', 'in', receiptIds).execute();
}
