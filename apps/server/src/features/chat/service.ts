import {
  ApiError,
  requireFound,
  type ChatExchange,
  type Chunk,
  type Correction,
  type endpoints,
  type Output,
  type ParsedInput,
} from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { addModelCorrections } from '../corrections/modelCorrections';
import { buildMistakeDrafts, findCorrections } from '../corrections/service';
import { findImage } from '../images/queries';
import { loadProgress, recordEvents } from '../progress/service';
import { confirmReservation, releaseReservation, type ChargeKey } from '../quota/queries';
import { reserveQuota } from '../quota/reservations';
import { mentionsSelfHarm } from '../safety/rules';
import { createSafeModel } from '../safety/safeModel';
import { buildSupportReply } from '../safety/supportReply';
import { buildChatRequest, MAX_HISTORY_EXCHANGE_COUNT } from './prompt';
import { findExchange, insertExchange, listExchanges } from './queries';
import { findReferences } from './retrieval/findReferences';

type ChatMessage = ParsedInput<typeof endpoints.sendChatMessage>;
type ChatChunk = Chunk<typeof endpoints.sendChatMessage>;

const PAGE_SIZE = 30;

async function* streamExchange(
  dependencies: Dependencies,
  userId: string,
  { id, text, uiLang, photoId }: ChatMessage,
  schoolMode: boolean,
): AsyncGenerator<ChatChunk, ChatExchange> {
  const { database } = dependencies;
  if (photoId && schoolMode) throw new ApiError('school_mode');
  const jpeg = photoId ? requireFound(await findImage(database, userId, photoId)) : undefined;

  const corrections = (await findCorrections(dependencies, text, { uiLang, mode: 'writing' })) ?? [];
  yield { type: 'corrections', corrections };

  const [progress, history] = await Promise.all([
    loadProgress(database, userId),
    listExchanges(database, userId, MAX_HISTORY_EXCHANGE_COUNT),
  ]);
  const references = findReferences(text, corrections);
  const aiModel = createSafeModel(dependencies, { schoolMode, uiLang });
  let allCorrections: Promise<Correction[]> | undefined;
  let reply = '';
  for await (const delta of aiModel.streamText(
    buildChatRequest({ text, jpeg, uiLang, corrections, references, progress, history }),
  )) {
    reply += delta;
    yield { type: 'delta', text: delta };
    // Asked after the first text, since a model server may take one request at a time.
    allCorrections ??= addModelCorrections(dependencies, aiModel, { text, uiLang, corrections });
  }

  const { noteIds, infinitives, itemIds } = references;
  return {
    id,
    text,
    photoId,
    corrections: (await allCorrections) ?? corrections,
    reply: reply.trim(),
    sources: { noteIds, infinitives, itemIds },
  };
}

/** The support reply is free, works with no quota left, and corrects nothing. */
async function saveSupportExchange(
  { database, clock, settings }: Dependencies,
  userId: string,
  { id, text, uiLang }: ChatMessage,
): Promise<ChatExchange> {
  const sources = { noteIds: [], infinitives: [], itemIds: [] };
  const exchange = {
    id,
    text,
    photoId: null,
    corrections: [],
    reply: buildSupportReply(uiLang, settings.helpline),
    sources,
  };
  await insertExchange(database, userId, exchange, clock.now());
  return exchange;
}

export async function* answerChatMessage(
  dependencies: Dependencies,
  userId: string,
  message: ChatMessage,
): AsyncGenerator<ChatChunk> {
  const { database, clock } = dependencies;
  const storedExchange = await findExchange(database, userId, message.id);
  if (storedExchange || mentionsSelfHarm(message.text)) {
    yield { type: 'exchange', exchange: storedExchange ?? (await saveSupportExchange(dependencies, userId, message)) };
    return;
  }

  const chargeKey: ChargeKey = { userId, kind: 'interactions', idempotencyKey: message.id };
  const { schoolMode } = await reserveQuota(dependencies, chargeKey);
  try {
    const exchange = yield* streamExchange(dependencies, userId, message, schoolMode);
    const now = clock.now();
    await database.transaction().execute(async (transaction) => {
      await recordEvents(transaction, userId, buildMistakeDrafts(exchange.text, exchange.corrections), {
        now,
        localDate: message.localDate,
      });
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
