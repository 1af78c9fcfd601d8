import { GOALS, TIME_FRAMES } from '@coach/domain';
import * as v from 'valibot';
import { id, level, localizedEntries, localizedText, text } from './schemaFields';

/** Alternative ways to say something. A cue matches when the learner used each of its words, in any form or order. */
const cues = v.pipe(v.array(text), v.nonEmpty());

export const scenarioSchema = v.strictObject({
  id,
  level,
  /** The learner goals for which the picker lists the scenario first. */
  learnerGoals: v.array(v.picklist(GOALS)),
  title: localizedText,
  /** The situation, addressed to the learner. */
  setting: localizedText,
  /** The id of the partner's portrait in the app. */
  portrait: id,
  /** In English, for the model. */
  coachRole: text,
  opening: text,
  goals: v.pipe(
    v.array(
      v.strictObject({
        title: localizedText,
        /** A line with which the coach leads to the goal. The opening leads to the first. */
        prompt: v.optional(text),
        example: localizedText,
        cues,
      }),
    ),
    v.length(3),
  ),
});

export const examTopicSchema = v.strictObject({
  id,
  title: localizedText,
  /** A Material Design Icons name. */
  icon: text,
  /** Dictionary forms of words that an answer on the topic is likely to use. */
  keywords: v.array(text),
});

export const examQuestionSchema = v.strictObject({
  id,
  topic: id,
  /** A Higher Level candidate is asked questions of both levels. */
  examLevel: v.picklist(['ordinary', 'higher']),
  timeFrame: v.picklist(TIME_FRAMES),
  ...localizedEntries,
  /** The same question in simpler words. */
  rephrasing: text,
  /** Dictionary forms of words that a relevant answer is likely to use. */
  keywords: v.array(text),
  /** The first whose cues match the answer is asked. The last has no cues and fits any answer. */
  followUps: v.pipe(v.array(v.strictObject({ es: text, cues: v.optional(cues) })), v.nonEmpty()),
  usefulPhrases: v.pipe(v.array(localizedText), v.nonEmpty()),
  sampleAnswer: text,
});

export const topAnswerSchema = v.strictObject({
  questionId: id,
  text,
  /** The phrases of text that earn marks, in their order. */
  highlights: v.array(
    v.strictObject({
      phrase: text,
      kind: v.picklist(['opinion', 'reason', 'connector', 'tense', 'subjunctive', 'idiom']),
    }),
  ),
});

const rolePlayPointSchema = v.strictObject({
  instruction: localizedText,
  cues,
  /** How many of cues must match. The default is 1. */
  minCueCount: v.optional(v.number()),
});

export const rolePlaySchema = v.strictObject({
  id,
  examYears: v.array(v.number()),
  title: localizedText,
  setting: localizedText,
  turns: v.pipe(
    v.array(
      v.strictObject({
        /** What the examiner says before the turn. */
        examiner: text,
        /** What the candidate must get across. */
        points: v.pipe(v.array(rolePlayPointSchema), v.nonEmpty()),
        sampleAnswer: text,
      }),
    ),
    v.length(4),
  ),
  unseenQuestions: v.pipe(v.array(text), v.nonEmpty()),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type ExamTopic = v.InferOutput<typeof examTopicSchema>;
export type ExamQuestion = v.InferOutput<typeof examQuestionSchema>;
export type TopAnswer = v.InferOutput<typeof topAnswerSchema>;
export type RolePlayPoint = v.InferOutput<typeof rolePlayPointSchema>;
export type RolePlay = v.InferOutput<typeof rolePlaySchema>;
