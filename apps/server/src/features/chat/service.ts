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
import { getVerb } from '@coach/spanish';
import type { Dependencies } from '../../dependencies';
import { addModelCorrections } from '../corrections/modelCorrections';
import { buildMistakeDrafts, findCorrections } from '../corrections/service';
import { findImage } from '../images/queries';
import { loadProgress, recordEvents } from '../progress/service';
import { confirmReservation, releaseReservation, type ChargeKey } from '../quota/queries';
import { reserveQuota } from '../quota/reservations';
import { mentionsSelfHarm } from '../safety/rules';
import { createSafeModel } from '../safety/safeModel';
import { buildSupportReply, tryStoreSupportReply } from '../safety/supportReply';
import { DisclosureError } from '../safety/verdict';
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
  const { database, modelQueue } = dependencies;
  if (photoId && schoolMode) throw new ApiError('school_mode');
  const jpeg = photoId ? requireFound(await findImage(database, userId, photoId)) : undefined;

  const corrections = (await findCorrections(dependencies, text, { uiLang, schoolMode, mode: 'writing' })) ?? [];
  yield { type: 'corrections', corrections };

  const [progress, history] = await Promise.all([
    loadProgress(database, userId),
    listExchanges(database, userId, MAX_HISTORY_EXCHANGE_COUNT),
  ]);
  const references = findReferences(text, corrections, uiLang);
  if (schoolMode)
    references.infinitives = references.infinitives.filter((infinitive) => !getVerb(infinitive)?.isVulgar);
  const aiModel = createSafeModel(dependencies, { userId, schoolMode });
  if (!modelQueue.hasFreeSlot()) yield { type: 'waiting' };

  let allCorrections: Promise<Correction[]> | undefined;
  let reply = '';
  for await (const delta of aiModel.streamText(
    buildChatRequest({ text, jpeg, uiLang, corrections, references, progress, history }),
  )) {
    reply += delta;
    yield { type: 'delta', text: delta };
    // The model's corrections are optional, so they are requested after the first text, and only when nobody waits.
    if (!modelQueue.hasBacklog())
      allCorrections ??= addModelCorrections(dependencies, aiModel, { text, uiLang, schoolMode, corrections });
  }

  const { noteIds, infinitives, itemIds, headwords } = references;
  return {
    id,
    text,
    photoId,
    corrections: (await allCorrections) ?? corrections,
    reply: reply.trim(),
    isSupport: false,
    sources: { noteIds, infinitives, itemIds, headwords },
  };
}

/** The support reply is free, corrects nothing, and is given whether or not it can be stored. */
async function answerDisclosure(dependencies: Dependencies, userId: string, message: ChatMessage): Promise<ChatChunk> {
  const { database, clock } = dependencies;
  const exchange = {
    id: message.id,
    text: message.text,
    photoId: null,
    corrections: [],
    reply: buildSupportReply(dependencies, message),
    isSupport: true,
    sources: { noteIds: [], infinitives: [], itemIds: [] },
  };
  await tryStoreSupportReply(dependencies, userId, () => insertExchange(database, userId, exchange, clock.now()));
  return { type: 'exchange', exchange };
}

export async function* answerChatMessage(
  dependencies: Dependencies,
  userId: string,
  message: ChatMessage,
): AsyncGenerator<ChatChunk> {
  const { database, clock } = dependencies;
  if (mentionsSelfHarm(message.text)) return yield await answerDisclosure(dependencies, userId, message);

  const storedExchange = await findExchange(database, userId, message.id);
  if (storedExchange) return yield { type: 'exchange', exchange: storedExchange };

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
    // Sent first, since it must not depend on the release.
    if (error instanceof DisclosureError) yield await answerDisclosure(dependencies, userId, message);
    await releaseReservation(database, chargeKey);
    if (!(error instanceof DisclosureError)) throw error;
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
