import { localDateSchema, UI_LANGS } from '@coach/domain';
import * as v from 'valibot';
import { correctionSchema } from './corrections';
import { LONG_TIMEOUT_MS, type Endpoints } from './endpoint';
import { createTextSchema, uuidSchema } from './fields';

export const MAX_CHAT_MESSAGE_LENGTH = 2000;

/** A learner's message with the coach's reply. */
const chatExchangeSchema = v.object({
  id: uuidSchema,
  text: v.string(),
  corrections: v.array(correctionSchema),
  photoId: v.nullable(uuidSchema),
  reply: v.string(),
  /** What the prompt held from the course. */
  sources: v.object({ noteIds: v.array(v.string()), infinitives: v.array(v.string()), itemIds: v.array(v.string()) }),
});

export type ChatExchange = v.InferOutput<typeof chatExchangeSchema>;

export const chatEndpoints = {
  sendChatMessage: {
    method: 'POST',
    path: '/chat',
    timeoutMs: LONG_TIMEOUT_MS,
    input: v.object({
      /** The idempotency key: a repeated id returns the stored exchange and is not charged. */
      id: uuidSchema,
      text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
      photoId: v.nullish(uuidSchema, null),
      uiLang: v.picklist(UI_LANGS),
      localDate: localDateSchema,
    }),
    chunk: v.variant('type', [
      v.object({ type: v.literal('corrections'), corrections: v.array(correctionSchema) }),
      v.object({ type: v.literal('delta'), text: v.string() }),
      v.object({ type: v.literal('exchange'), exchange: chatExchangeSchema }),
    ]),
  },
  listChatExchanges: {
    method: 'GET',
    path: '/chat',
    input: v.object({ beforeId: v.optional(uuidSchema) }),
    /** Newest first. */
    output: v.object({ exchanges: v.array(chatExchangeSchema), hasMore: v.boolean() }),
  },
} satisfies Endpoints;
