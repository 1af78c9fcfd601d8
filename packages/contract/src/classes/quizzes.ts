import { LEVELS, localDateSchema, MISTAKE_PATTERNS, UI_LANGS } from '@coach/domain';
import { TENSES } from '@coach/spanish';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { contentIdSchema, countSchema, createTextSchema, emptySchema, uuidSchema } from '../fields';
import { classItemKeySchema, classKeySchema, studentSchema, titleSchema } from './fields';

export const MAX_QUIZ_QUESTION_COUNT = 50;
export const MAX_QUIZ_OPTION_COUNT = 4;
export const MAX_QUIZ_TEXT_LENGTH = 300;

const textSchema = createTextSchema(MAX_QUIZ_TEXT_LENGTH);

/** A question without its answer. */
export const questionPromptSchema = v.object({
  prompt: textSchema,
  hint: v.optional(textSchema),
  options: v.pipe(
    v.array(textSchema),
    v.minLength(2),
    v.maxLength(MAX_QUIZ_OPTION_COUNT),
    v.check((options) => new Set(options).size === options.length),
  ),
  spanishPart: v.optional(v.picklist(['prompt', 'options', 'both']), 'both'),
});

const classQuestionSchema = v.pipe(
  v.object({
    ...questionPromptSchema.entries,
    answerIndex: countSchema,
    pattern: v.optional(v.picklist(MISTAKE_PATTERNS)),
  }),
  v.check(({ answerIndex, options }) => answerIndex < options.length),
);

export const classQuestionsSchema = v.pipe(
  v.array(classQuestionSchema),
  v.nonEmpty(),
  v.maxLength(MAX_QUIZ_QUESTION_COUNT),
);

export const questionIndexSchema = v.pipe(countSchema, v.ltValue(MAX_QUIZ_QUESTION_COUNT));

export const classAnswerSchema = v.object({
  ...classItemKeySchema.entries,
  questionIndex: questionIndexSchema,
  optionIndex: countSchema,
});

const levelSchema = v.picklist(LEVELS);
const questionSourceSchema = v.variant('kind', [
  v.object({ kind: v.literal('wordList'), resourceId: uuidSchema }),
  v.object({ kind: v.literal('topic'), topicId: contentIdSchema, level: levelSchema }),
  v.object({ kind: v.literal('tense'), tense: v.picklist(TENSES) }),
  v.object({ kind: v.literal('mistakes'), level: levelSchema }),
]);

export const quizSummarySchema = v.object({
  id: uuidSchema,
  title: v.string(),
  dueDate: v.nullable(localDateSchema),
  questionCount: countSchema,
});

/** result is null until the learner has answered the question. */
const learnerQuizSchema = v.object({
  title: v.string(),
  questions: v.array(
    v.object({
      ...questionPromptSchema.entries,
      result: v.nullable(v.object({ optionIndex: countSchema, answerIndex: countSchema })),
    }),
  ),
});

const quizResultsSchema = v.object({
  title: v.string(),
  dueDate: v.nullable(localDateSchema),
  questions: v.array(classQuestionSchema),
  students: v.array(
    v.object({
      ...studentSchema.entries,
      /** One for each question, null where there is no answer. */
      optionIndexes: v.array(v.nullable(countSchema)),
      correctCount: countSchema,
      lastAnsweredAt: v.nullable(v.string()),
    }),
  ),
});

export type QuestionPrompt = v.InferOutput<typeof questionPromptSchema>;
export type ClassQuestion = v.InferOutput<typeof classQuestionSchema>;
export type ClassAnswer = v.InferOutput<typeof classAnswerSchema>;
export type QuestionSource = v.InferOutput<typeof questionSourceSchema>;
export type QuizSummary = v.InferOutput<typeof quizSummarySchema>;
export type LearnerQuiz = v.InferOutput<typeof learnerQuizSchema>;
export type QuizResults = v.InferOutput<typeof quizResultsSchema>;

export const quizEndpoints = {
  generateQuestions: {
    method: 'POST',
    path: '/classes/questions',
    input: v.object({
      ...classKeySchema.entries,
      source: questionSourceSchema,
      questionCount: v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_QUIZ_QUESTION_COUNT)),
      uiLang: v.picklist(UI_LANGS),
    }),
    output: classQuestionsSchema,
  },
  createQuiz: {
    method: 'POST',
    path: '/classes/quizzes',
    input: v.object({
      ...classItemKeySchema.entries,
      title: titleSchema,
      dueDate: v.nullable(localDateSchema),
      questions: classQuestionsSchema,
    }),
    output: emptySchema,
  },
  getQuiz: { method: 'GET', path: '/classes/quiz', input: classItemKeySchema, output: learnerQuizSchema },
  /** The first answer to a question counts. */
  answerQuizQuestion: {
    method: 'POST',
    path: '/classes/quiz/answers',
    input: v.object({ ...classAnswerSchema.entries, localDate: localDateSchema }),
    output: learnerQuizSchema,
  },
  getQuizResults: {
    method: 'GET',
    path: '/classes/quiz/results',
    input: classItemKeySchema,
    output: quizResultsSchema,
  },
} satisfies Endpoints;
