import type { Chunk, endpoints, Output, ParsedInput } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { buildMistakeDrafts, findCorrections } from '../corrections/service';
import { loadProgress, recordEvents } from '../progress/service';
import { confirmReservation, releaseReservation, type ChargeKey } from '../quota/queries';
import { reserveQuota } from '../quota/reservations';
import { buildChatRequest, MAX_HISTORY_EXCHANGE_COUNT } from './prompt';
import { findExchange, insertExchange, listExchanges } from './queries';

const PAGE_SIZE = 30;

export async function* answerChatMessage(
  dependencies: Dependencies,
  userId: string,
  { id, text, uiLang, localDate }: ParsedInput<typeof endpoints.sendChatMessage>,
): AsyncGenerator<Chunk<typeof endpoints.sendChatMessage>> {
  const { database, clock, aiModel } = dependencies;
  const storedExchange = await findExchange(database, userId, id);
  if (storedExchange) {
    yield { type: 'exchange', exchange: storedExchange };
    return;
  }

  const chargeKey: ChargeKey = { userId, kind: 'interactions', idempotencyKey: id };
  await reserveQuota(dependencies, chargeKey);
  try {
    const corrections = (await findCorrections(dependencies, text, { uiLang, mode: 'writing' })) ?? [];
    yield { type: 'corrections', corrections };

    const [progress, history] = await Promise.all([
      loadProgress(database, userId),
      listExchanges(database, userId, MAX_HISTORY_EXCHANGE_COUNT),
    ]);
    let reply = '';
    for await (const delta of aiModel.streamText(buildChatRequest({ text, uiLang, corrections, progress, history }))) {
      reply += delta;
      yield { type: 'delta', text: delta };
    }

    const exchange = { id, text, corrections, reply: reply.trim() };
    const now = clock.now();
    await database.transaction().execute(async (transaction) => {
      await recordEvents(transaction, userId, buildMistakeDrafts(text, corrections), { now, localDate, progress });
      await insertExchange(transaction, userId, exchange, now);
      await confirmReservation(transaction, chargeKey);
    });
    yield { type: 'exchange', exchange };
  } catch (error) {
    await releaseReservation(database, chargeKey);
    throw error;
  }
}

export async function getChatPage(
  { database }: Dependencies,
  userId: string,
  beforeId?: string,
): Promise<Output<typeof endpoints.listChatExchanges>> {
  const exchanges = await listExchanges(database, userId, PAGE_SIZE + 1, beforeId);
  return { exchanges: exchanges.slice(0, PAGE_SIZE), hasMore: exchanges.length > PAGE_SIZE };
}
