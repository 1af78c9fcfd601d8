import type { ChatExchange } from '@coach/contract';
import type { Database } from '../../database/schema';

const EXCHANGE_COLUMNS = ['id', 'text', 'corrections', 'reply', 'isSupport', 'sources', 'photoId'] as const;

export function findExchange(database: Database, userId: string, id: string): Promise<ChatExchange | undefined> {
  return database
    .selectFrom('chatExchanges')
    .select(EXCHANGE_COLUMNS)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Newest first. */
export function listExchanges(
  database: Database,
  userId: string,
  limit: number,
  beforeId?: string,
): Promise<ChatExchange[]> {
  const userExchanges = database.selectFrom('chatExchanges').where('userId', '=', userId);
  const query = beforeId
    ? userExchanges.where('sequence', '<', userExchanges.select('sequence').where('id', '=', beforeId))
    : userExchanges;
  return query.select(EXCHANGE_COLUMNS).orderBy('sequence', 'desc').limit(limit).execute();
}

export async function insertExchange(
  database: Database,
  userId: string,
  exchange: ChatExchange,
  createdAt: Date,
): Promise<void> {
  await database
    .insertInto('chatExchanges')
    .values({
      ...exchange,
      userId,
      corrections: JSON.stringify(exchange.corrections),
      sources: JSON.stringify(exchange.sources),
      createdAt,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
