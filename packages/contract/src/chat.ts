import { localDateSchema } from '@coach/domain';
import * as v from 'valibot';
import { localeEntries, MODEL_TIMEOUT_MS } from './coachRequests';
import { correctionSchema } from './corrections';
import type { Endpoints } from './endpoint';
import { createTextSchema, emptySchema, uuidSchema } from './fields';

export const MAX_CHAT_MESSAGE_LENGTH = 2000;

/** A learner's message with the coach's reply. */
const chatExchangeSchema = v.object({
  id: uuidSchema,
  text: v.string(),
  corrections: v.array(correctionSchema),
  photoId: v.nullable(uuidSchema),
  reply: v.string(),
  /** True when reply is the fixed reply to a disclosure of self-harm. */
  isSupport: v.optional(v.boolean(), false),
  /** What the prompt held from the course. */
  sources: v.object({
    noteIds: v.array(v.string()),
    infinitives: v.array(v.string()),
    itemIds: v.array(v.string()),
    /** The words that the message asks about. */
    headwords: v.optional(v.array(v.string())),
  }),
});

export type ChatExchange = v.InferOutput<typeof chatExchangeSchema>;

export const chatEndpoints = {
  sendChatMessage: {
    method: 'POST',
    path: '/chat',
    timeoutMs: MODEL_TIMEOUT_MS,
    input: v.object({
      /** The idempotency key: a repeated id returns the stored exchange and is not charged. */
      id: uuidSchema,
      text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
      photoId: v.nullish(uuidSchema, null),
      ...localeEntries,
      localDate: localDateSchema,
    }),
    chunk: v.variant('type', [
      v.object({ type: v.literal('corrections'), corrections: v.array(correctionSchema) }),
      /** The model is serving other requests, and this one is queued. */
      v.object({ type: v.literal('waiting') }),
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
  getHelpline: {
    method: 'GET',
    path: '/helpline',
    input: emptySchema,
    /** The operator's helpline, which replaces that of the phone's region. */
    output: v.object({ override: v.nullable(v.string()) }),
  },
} satisfies Endpoints;
