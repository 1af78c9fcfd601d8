import { LEVELS, localDateSchema, WRITING_PARTS } from '@coach/domain';
import * as v from 'valibot';
import { localeEntries, MODEL_TIMEOUT_MS } from './coachRequests';
import { correctionSchema } from './corrections';
import type { Endpoints } from './endpoint';
import { contentIdSchema, countSchema, createTextSchema, emptySchema, localizedTextSchema, uuidSchema } from './fields';

export const MAX_WRITING_LENGTH = 10_000;
export const MAX_DICTATION_LENGTH = 500;
export const SKILL_TYPES = ['writing', 'reading', 'listening'] as const;

/** A text without a word of two letters is not marked, and so not charged. */
export const WRITING_WORD_PATTERN = /\p{L}{2}/u;

const taskEntries = { id: v.string(), title: localizedTextSchema };

/** A task without its answers. */
const skillPromptSchema = v.variant('type', [
  v.object({
    ...taskEntries,
    type: v.literal('writing'),
    instructions: localizedTextSchema,
    targetWordCount: countSchema,
    usefulPhrases: v.array(localizedTextSchema),
  }),
  v.object({
    ...taskEntries,
    type: v.picklist(['reading', 'listening']),
    /** Empty for listening. */
    passage: v.string(),
    questions: v.array(v.object({ prompt: v.string(), options: v.array(v.string()) })),
  }),
]);

const writingResultSchema = v.object({
  type: v.literal('writing'),
  text: v.string(),
  /** null when the checker failed. */
  analysis: v.nullable(
    v.object({
      corrections: v.array(correctionSchema),
      tenses: v.array(v.string()),
      connectors: v.array(v.string()),
      lemmaCountsByLevel: v.object(v.entriesFromList(LEVELS, countSchema)),
      /** Absent from an attempt that an earlier release marked. */
      mark: v.optional(
        v.object({
          parts: v.object(v.entriesFromList(WRITING_PARTS, countSchema)),
          targetWordCount: countSchema,
          points: v.array(v.object({ label: localizedTextSchema, isCovered: v.boolean() })),
        }),
      ),
    }),
  ),
  /** null until the model has answered, and when it failed. */
  comment: v.nullable(v.string()),
  /** True when comment is the fixed reply to a disclosure of self-harm. */
  isSupport: v.optional(v.boolean()),
});

const passageResultSchema = v.object({
  type: v.picklist(['reading', 'listening']),
  passage: v.string(),
  questions: v.array(
    v.object({ prompt: v.string(), answer: v.string(), correctAnswer: v.string(), evidence: v.string() }),
  ),
  /** Empty for reading. */
  dictation: v.array(
    v.object({ word: v.string(), status: v.picklist(['correct', 'accentError', 'missing', 'extra']) }),
  ),
});

const attemptSummarySchema = v.object({
  id: uuidSchema,
  taskId: v.string(),
  type: v.picklist(SKILL_TYPES),
  title: localizedTextSchema,
  localDate: localDateSchema,
  score: v.nullable(countSchema),
});

const attemptSchema = v.object({
  ...attemptSummarySchema.entries,
  result: v.variant('type', [writingResultSchema, passageResultSchema]),
});

export type SkillType = (typeof SKILL_TYPES)[number];
export type SkillPrompt = v.InferOutput<typeof skillPromptSchema>;
export type WritingResult = v.InferOutput<typeof writingResultSchema>;
export type PassageResult = v.InferOutput<typeof passageResultSchema>;
export type SkillAttemptSummary = v.InferOutput<typeof attemptSummarySchema>;
export type SkillAttempt = v.InferOutput<typeof attemptSchema>;

/** id is the idempotency key. */
const submissionEntries = { id: uuidSchema, taskId: contentIdSchema, localDate: localDateSchema };

export const skillEndpoints = {
  listSkillTasks: {
    method: 'GET',
    path: '/skills/tasks',
    input: v.object({ level: v.picklist(LEVELS) }),
    output: v.array(v.object({ ...taskEntries, type: v.picklist(SKILL_TYPES) })),
  },
  getSkillTask: {
    method: 'GET',
    path: '/skills/task',
    input: v.object({ taskId: contentIdSchema }),
    output: skillPromptSchema,
  },
  getSkillAudio: {
    method: 'GET',
    path: '/skills/audio',
    input: v.object({ taskId: contentIdSchema, part: v.picklist(['passage', 'dictation']) }),
    contentType: 'audio/mpeg',
  },
  submitWriting: {
    method: 'POST',
    path: '/skills/writing',
    timeoutMs: MODEL_TIMEOUT_MS,
    input: v.object({
      ...submissionEntries,
      text: v.pipe(
        createTextSchema(MAX_WRITING_LENGTH),
        v.check((text) => WRITING_WORD_PATTERN.test(text)),
      ),
      ...localeEntries,
    }),
    /** The attempt with the checker's corrections, and then again with the coach's comment. */
    chunk: attemptSchema,
  },
  /** Free: the attempt was charged. An attempt that has its comment is returned unchanged. */
  requestWritingComment: {
    method: 'POST',
    path: '/skills/writing-comment',
    timeoutMs: MODEL_TIMEOUT_MS,
    input: v.object({ id: uuidSchema, ...localeEntries }),
    output: attemptSchema,
  },
  submitPassageAnswers: {
    method: 'POST',
    path: '/skills/answers',
    input: v.object({
      ...submissionEntries,
      answers: v.pipe(v.array(v.pipe(v.string(), v.maxLength(500))), v.maxLength(20)),
      dictation: v.pipe(v.string(), v.maxLength(MAX_DICTATION_LENGTH)),
    }),
    output: attemptSchema,
  },
  listSkillAttempts: {
    method: 'GET',
    path: '/skills/attempts',
    input: emptySchema,
    output: v.array(attemptSummarySchema),
  },
  getSkillAttempt: {
    method: 'GET',
    path: '/skills/attempt',
    input: v.object({ id: uuidSchema }),
    output: attemptSchema,
  },
} satisfies Endpoints;
