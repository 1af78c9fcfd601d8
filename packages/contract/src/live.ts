import { localDateSchema, UI_LANGS } from '@coach/domain';
import * as v from 'valibot';
import { localeEntries, MODEL_TIMEOUT_MS } from './coachRequests';
import { correctionSchema } from './corrections';
import type { Endpoints } from './endpoint';
import { errorBodySchema } from './errors';
import { contentIdSchema, countSchema, createTextSchema, emptySchema, uuidSchema } from './fields';
import type { SocketEndpoint } from './sockets';

/** The phone sends mono PCM16, little-endian, at this rate. */
export const SAMPLE_RATE = 16_000;
export const PCM_BYTES_PER_MS = (2 * SAMPLE_RATE) / 1000;
export const MAX_TYPED_TURN_LENGTH = 1000;

const turnSchema = v.object({
  speaker: v.picklist(['coach', 'learner']),
  text: v.string(),
  /** Missing for the coach and for a typed turn. */
  timing: v.optional(v.object({ durationMs: countSchema, pauseCount: countSchema })),
  /** On an examiner's turn, and on a support reply in any session: the index of the prompt, and the turn's purpose. */
  prompt: v.optional(
    v.object({ index: countSchema, kind: v.picklist(['question', 'repetition', 'support', 'followUp', 'closing']) }),
  ),
});

const fluencySchema = v.object({
  score: countSchema,
  wordsPerMinute: countSchema,
  pauseCount: countSchema,
  runLength: countSchema,
});

const liveReportSchema = v.object({
  fluency: v.nullable(fluencySchema),
  /** The learner's turns that have an error. */
  errors: v.array(
    v.object({
      text: v.string(),
      corrections: v.array(correctionSchema),
      /** Missing in a report of format 1. */
      turnIndex: v.optional(countSchema),
    }),
  ),
  reachedGoalIndexes: v.array(countSchema),
});

const sessionSummarySchema = v.object({
  id: uuidSchema,
  scenarioId: v.string(),
  state: v.picklist(['connecting', 'live', 'paused', 'ended', 'failed']),
  localDate: localDateSchema,
  seconds: countSchema,
});

const liveSessionSchema = v.object({
  ...sessionSummarySchema.entries,
  turns: v.array(turnSchema),
  report: v.nullable(liveReportSchema),
});

export type Turn = v.InferOutput<typeof turnSchema>;
export type LiveReport = v.InferOutput<typeof liveReportSchema>;
export type LiveSession = v.InferOutput<typeof liveSessionSchema>;

export function listLearnerTurns(turns: Turn[]): Turn[] {
  return turns.filter(({ speaker }) => speaker === 'learner');
}

export function isSupportTurn(turn: Turn | undefined): boolean {
  return turn?.prompt?.kind === 'support';
}

/** Names a correction of a spoken turn by its offset in the turn. A repeated retraction changes nothing. */
export const retractionSchema = v.object({
  id: uuidSchema,
  turnIndex: countSchema,
  start: countSchema,
  uiLang: v.picklist(UI_LANGS),
});

export type Retraction = v.InferOutput<typeof retractionSchema>;

/** Binary frames carry the microphone's PCM to the server, and one MP3 clip for each coach sentence to the phone. */
export const liveSocket = {
  path: '/live/socket',
  input: v.object({ sessionId: uuidSchema, ...localeEntries }),
  clientMessage: v.variant('type', [
    /** Starts the learner's turn, and interrupts the coach's. Audio outside a learner's turn is dropped and not billed. */
    v.object({ type: v.literal('listen'), isHandsFree: v.boolean() }),
    v.object({ type: v.literal('endTurn') }),
    v.object({ type: v.literal('typedTurn'), id: uuidSchema, text: createTextSchema(MAX_TYPED_TURN_LENGTH) }),
    v.object({ type: v.literal('end') }),
  ]),
  serverMessage: v.variant('type', [
    /** The transcript so far. isCoachSpeaking is true when the coach's sentences follow. */
    v.object({ type: v.literal('turns'), turns: v.array(turnSchema), isCoachSpeaking: v.boolean() }),
    v.object({ type: v.literal('interim'), text: v.string() }),
    /** The model is serving other requests, and the reply is queued. */
    v.object({ type: v.literal('waiting') }),
    v.object({ type: v.literal('coachSentence'), text: v.string() }),
    v.object({ type: v.literal('remaining'), seconds: countSchema }),
    v.object({ type: v.literal('noSpeech') }),
    v.object({ type: v.literal('turnFailed'), code: errorBodySchema.entries.error.entries.code }),
    v.object({ type: v.literal('ended'), reason: v.picklist(['learner', 'quota', 'complete']) }),
  ]),
} satisfies SocketEndpoint;

export const liveEndpoints = {
  createLiveSession: {
    method: 'POST',
    path: '/live/sessions',
    input: v.object({ id: uuidSchema, scenarioId: contentIdSchema, localDate: localDateSchema }),
    output: emptySchema,
  },
  /** Ends the session if it has not ended, and returns it with its report. */
  endLiveSession: {
    method: 'POST',
    path: '/live/end',
    input: v.object({ id: uuidSchema, uiLang: v.picklist(UI_LANGS) }),
    output: liveSessionSchema,
  },
  retractLiveCorrection: {
    method: 'POST',
    path: '/live/retraction',
    input: retractionSchema,
    output: liveSessionSchema,
  },
  listLiveSessions: {
    method: 'GET',
    path: '/live/sessions',
    input: emptySchema,
    /** Newest first. */
    output: v.array(v.object({ ...sessionSummarySchema.entries, fluencyScore: v.nullable(countSchema) })),
  },
  translateTurn: {
    method: 'POST',
    path: '/live/translation',
    timeoutMs: MODEL_TIMEOUT_MS,
    input: v.object({ id: uuidSchema, turnIndex: countSchema, uiLang: v.picklist(UI_LANGS) }),
    output: v.object({ text: v.string() }),
  },
} satisfies Endpoints;
