import { MISTAKE_PATTERNS, UI_LANGS } from '@coach/domain';
import { PERSONS, TENSES } from '@coach/spanish';
import * as v from 'valibot';
import { MODEL_TIMEOUT_MS } from './coachRequests';
import type { Endpoints } from './endpoint';
import { contentIdSchema, uuidSchema } from './fields';

export const COACH_REQUEST_KINDS = ['example', 'quiz', 'tip'] as const;
export const MAX_CONTEXT_TEXT_LENGTH = 3000;
const MAX_CONTEXT_LIST_LENGTH = 20;

function createContextListSchema<Element>(element: v.GenericSchema<Element>): v.GenericSchema<Element[]> {
  return v.pipe(v.array(element), v.maxLength(MAX_CONTEXT_LIST_LENGTH));
}

/** What a screen shows. */
const coachContextSchema = v.partial(
  v.object({
    itemIds: createContextListSchema(contentIdSchema),
    noteIds: createContextListSchema(contentIdSchema),
    infinitives: createContextListSchema(v.pipe(v.string(), v.maxLength(40))),
    patterns: createContextListSchema(v.picklist(MISTAKE_PATTERNS)),
    text: v.pipe(v.string(), v.maxLength(MAX_CONTEXT_TEXT_LENGTH)),
  }),
);

const quizQuestionSchema = v.object({
  kind: v.literal('choice'),
  instruction: v.picklist([
    'chooseMeaning',
    'chooseSpanish',
    'chooseAnswer',
    'chooseHeard',
    'chooseSound',
    'fillGap',
    'conjugate',
  ]),
  spanishPrompt: v.optional(v.string()),
  translatedPrompt: v.optional(v.string()),
  options: v.array(v.string()),
  answer: v.string(),
  hasSpanishOptions: v.boolean(),
  solution: v.object({ es: v.string(), translation: v.optional(v.string()) }),
  pattern: v.optional(v.picklist(MISTAKE_PATTERNS)),
  conjugation: v.optional(
    v.object({ infinitive: v.string(), tense: v.picklist(TENSES), person: v.picklist([...PERSONS, 'vos']) }),
  ),
});

const coachAnswerSchema = v.union([
  v.object({ text: v.string() }),
  v.object({ questions: v.array(quizQuestionSchema) }),
]);

export type CoachRequestKind = (typeof COACH_REQUEST_KINDS)[number];
export type CoachAnswer = v.InferOutput<typeof coachAnswerSchema>;

export const coachEndpoints = {
  askCoach: {
    method: 'POST',
    path: '/coach',
    timeoutMs: MODEL_TIMEOUT_MS,
    /** id is the idempotency key. */
    input: v.object({
      id: uuidSchema,
      kind: v.picklist(COACH_REQUEST_KINDS),
      focus: coachContextSchema,
      uiLang: v.picklist(UI_LANGS),
    }),
    output: coachAnswerSchema,
  },
} satisfies Endpoints;
