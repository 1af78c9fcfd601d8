import {
  EXAM_CRITERIA,
  EXAM_LEVELS,
  localDateSchema,
  MAX_EVENT_TEXT_LENGTH,
  MISTAKE_PATTERNS,
  rolePlayCardSchema,
  TIME_FRAMES,
  UI_LANGS,
} from '@coach/domain';
import * as v from 'valibot';
import { localeEntries, MODEL_TIMEOUT_MS } from './coachRequests';
import { correctionSchema } from './corrections';
import type { Endpoints } from './endpoint';
import { contentIdSchema, countSchema, createTextSchema, emptySchema, localizedTextSchema, uuidSchema } from './fields';
import { retractionSchema } from './live';

const criterionSchema = v.picklist(EXAM_CRITERIA);
const timeFrameSchema = v.picklist(TIME_FRAMES);
const modeSchema = v.picklist(['single', 'mock', 'rolePlay']);
const scoresSchema = v.object(v.entriesFromList(EXAM_CRITERIA, countSchema));

const promptScriptSchema = v.object({
  setting: v.optional(localizedTextSchema),
  points: v.array(
    v.object({ instruction: localizedTextSchema, cues: v.array(v.string()), minCueCount: v.optional(countSchema) }),
  ),
  sampleAnswer: v.optional(v.string()),
});

/** The ExaminerPrompt of @coach/content. */
const examPromptSchema = v.object({
  text: v.string(),
  questionId: v.optional(v.string()),
  rolePlayId: v.optional(v.string()),
  turnIndex: v.optional(countSchema),
  script: v.optional(promptScriptSchema),
});

const answerReportSchema = v.object({
  prompt: examPromptSchema,
  /** turnIndex is the index in the session's transcript, which also names the recording on the phone. */
  turns: v.array(
    v.object({
      turnIndex: countSchema,
      text: v.string(),
      corrections: v.array(correctionSchema),
      isSpoken: v.optional(v.boolean()),
      /** The examiner's follow-up question that this turn answers. */
      followUp: v.optional(v.string()),
    }),
  ),
  wordCount: countSchema,
  askedTimeFrame: v.optional(timeFrameSchema),
  usedTimeFrames: v.array(timeFrameSchema),
  points: v.array(v.object({ instruction: localizedTextSchema, isConveyed: v.boolean() })),
});

const examTipSchema = v.object({
  criterion: criterionSchema,
  marksAtStake: countSchema,
  topicId: v.string(),
  timeFrame: v.optional(timeFrameSchema),
  pattern: v.optional(v.picklist(MISTAKE_PATTERNS)),
});

export const examReportSchema = v.object({
  /** False when the attempt can be resumed. */
  isComplete: v.boolean(),
  /** Missing in a report of format 1. */
  promptCount: v.optional(countSchema),
  /** Out of 100, or null while the attempt is unfinished. */
  estimatedMark: v.nullable(countSchema),
  /** Out of 30, or null with no role-play and while the attempt is unfinished. */
  rolePlayMark: v.nullable(countSchema),
  /** Those that were measured, and none for a role-play alone. evidence quotes the candidate. */
  criteria: v.array(v.object({ name: criterionSchema, score: countSchema, evidence: v.array(v.string()) })),
  answers: v.array(answerReportSchema),
  tips: v.array(examTipSchema),
});

const attemptSummarySchema = v.object({
  id: uuidSchema,
  mode: modeSchema,
  /** The question or role-play. */
  contentId: v.nullable(v.string()),
  localDate: localDateSchema,
  /** False for an attempt that was left before its first answer. */
  hasAnswers: v.optional(v.boolean(), true),
  /** null until a report has been made. */
  result: v.nullable(
    v.object({
      ...v.pick(examReportSchema, ['isComplete', 'estimatedMark', 'promptCount']).entries,
      answerCount: v.optional(countSchema),
      scores: v.partial(scoresSchema),
    }),
  ),
});

export const IMPROVEMENT_KINDS = ['correction', 'vocabulary', 'connector', 'opinion', 'reason', 'tense'] as const;

const answerImprovementSchema = v.object({
  text: v.string(),
  /** In the order of text. They do not overlap, so any of them can be applied. */
  changes: v.array(
    v.object({ start: countSchema, end: countSchema, fix: v.string(), kind: v.picklist(IMPROVEMENT_KINDS) }),
  ),
  supportReply: v.optional(v.string()),
});

export type AnswerImprovement = v.InferOutput<typeof answerImprovementSchema>;
export type ExamPrompt = v.InferOutput<typeof examPromptSchema>;
export type AnswerReport = v.InferOutput<typeof answerReportSchema>;
export type ExamTip = v.InferOutput<typeof examTipSchema>;
export type ExamReport = v.InferOutput<typeof examReportSchema>;
export type ExamAttemptSummary = v.InferOutput<typeof attemptSummarySchema>;

export const examEndpoints = {
  /** id is also the id of the attempt's live session. A repeated id returns the same prompts. */
  createExamAttempt: {
    method: 'POST',
    path: '/exam/attempts',
    input: v.object({
      id: uuidSchema,
      mode: modeSchema,
      /** The question of a single attempt, or the role-play, which is optional for a mock. */
      contentId: v.optional(contentIdSchema),
      /** The text of a role-play that was typed in. */
      card: v.optional(rolePlayCardSchema),
      examLevel: v.picklist(EXAM_LEVELS),
      /** An unfinished attempt that is resumed from homework becomes part of it. */
      homeworkId: v.optional(uuidSchema),
      localDate: localDateSchema,
    }),
    output: v.object({ prompts: v.array(examPromptSchema) }),
  },
  /** Saves and returns the report of the questions answered so far. */
  getExamReport: {
    method: 'POST',
    path: '/exam/report',
    input: v.object({ id: uuidSchema, uiLang: v.picklist(UI_LANGS) }),
    output: examReportSchema,
  },
  retractExamCorrection: {
    method: 'POST',
    path: '/exam/retraction',
    input: retractionSchema,
    output: examReportSchema,
  },
  /** Newest first. */
  listExamAttempts: {
    method: 'GET',
    path: '/exam/attempts',
    input: emptySchema,
    output: v.array(attemptSummarySchema),
  },
  checkExamAnswer: {
    method: 'POST',
    path: '/exam/check',
    input: v.object({ text: createTextSchema(MAX_EVENT_TEXT_LENGTH), ...localeEntries }),
    output: v.object({
      text: v.string(),
      corrections: v.array(correctionSchema),
      supportReply: v.optional(v.string()),
    }),
  },
  /** Uses one interaction. A repeated id returns the same changes, and is not charged again. */
  improveExamAnswer: {
    method: 'POST',
    path: '/exam/improvement',
    timeoutMs: MODEL_TIMEOUT_MS,
    input: v.object({
      id: uuidSchema,
      questionId: contentIdSchema,
      text: createTextSchema(MAX_EVENT_TEXT_LENGTH),
      ...localeEntries,
    }),
    output: answerImprovementSchema,
  },
} satisfies Endpoints;
