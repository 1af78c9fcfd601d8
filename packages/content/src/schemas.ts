import { PARTS_OF_SPEECH } from '@coach/dictionary';
import { GOALS, MISTAKE_PATTERNS } from '@coach/domain';
import * as v from 'valibot';
import { id, level, localizedEntries, localizedText, text } from './schemaFields';

const sentenceIndex = v.pipe(v.number(), v.integer(), v.minValue(0));

const wordEntries = {
  /** es is the dictionary form with no article. en and pt separate senses with "; ". */
  ...localizedEntries,
  partOfSpeech: v.picklist(PARTS_OF_SPEECH),
  /** Required for a noun. */
  gender: v.optional(v.picklist(['m', 'f', 'mf'])),
  /** Shown before a noun. It is not derived from gender because of "el agua", "las gafas" and "enero". */
  article: v.optional(v.picklist(['el', 'la', 'los', 'las', 'el/la'])),
};

const choiceEntries = {
  /** Spanish text: a question, or a sentence with one "___". */
  prompt: text,
  answer: text,
  distractors: v.pipe(v.array(text), v.minLength(2), v.maxLength(3)),
};

export const topicSchema = v.strictObject({
  id,
  title: localizedText,
  /** The goals for which the topic's lessons come earlier in the path. */
  goals: v.array(v.picklist(GOALS)),
});

export const itemSchema = v.strictObject({
  id,
  kind: v.picklist(['word', 'verb', 'phrase']),
  level,
  topic: id,
  ...wordEntries,
  example: localizedText,
  /** The item exactly as example.es spells it. A gap exercise hides this text. */
  exampleForm: text,
  /** Latin American equivalents of es, shown on the item and accepted as answers. */
  variants: v.optional(v.array(text)),
  /** Other correct translations of en and pt, accepted as answers. */
  synonyms: v.optional(v.array(text)),
  /** A warning for speakers of each language, written in that language. */
  falseFriend: v.optional(v.strictObject({ en: v.optional(text), pt: v.optional(text) })),
});

export const wordPackSchema = v.strictObject({
  id,
  level,
  topic: id,
  title: localizedText,
  itemIds: v.pipe(v.array(id), v.minLength(8), v.maxLength(10)),
});

export const placementQuestionSchema = v.strictObject({ id, level, ...choiceEntries });

export const grammarNoteSchema = v.strictObject({
  id,
  level,
  title: localizedText,
  /** Paragraphs. Spanish forms are marked *like this*. */
  body: v.pipe(v.array(localizedText), v.nonEmpty()),
  /** Rows of Spanish forms. */
  table: v.optional(v.array(v.array(text))),
  examples: v.pipe(v.array(localizedText), v.minLength(2)),
  /** The first pattern is the one that the exercises train. */
  patterns: v.tupleWithRest([v.picklist(MISTAKE_PATTERNS)], v.picklist(MISTAKE_PATTERNS)),
  /** Search terms in all three languages. */
  keywords: v.array(text),
  /** en and pt translate the completed sentence. */
  exercises: v.pipe(v.array(v.strictObject({ ...choiceEntries, en: text, pt: text })), v.minLength(8)),
});

const chapterSchema = v.strictObject({
  id,
  title: localizedText,
  paragraphs: v.pipe(v.array(localizedText), v.nonEmpty()),
  /** en and pt translate the prompt. */
  questions: v.pipe(v.array(v.strictObject({ ...choiceEntries, en: text, pt: text })), v.length(2)),
});

export const storySchema = v.strictObject({
  level,
  title: localizedText,
  synopsis: localizedText,
  chapters: v.array(chapterSchema),
});

export const dialogueSchema = v.strictObject({
  id,
  level,
  category: v.picklist(['emergencies', 'travel', 'shops', 'hotels', 'transport', 'doctors']),
  title: localizedText,
  setting: localizedText,
  partnerRole: localizedText,
  lines: v.pipe(
    v.array(
      v.strictObject({
        speaker: v.picklist(['learner', 'partner']),
        ...localizedEntries,
        /** The line makes sense alone, shown full screen to a stranger. */
        isKeyPhrase: v.optional(v.literal(true)),
      }),
    ),
    v.minLength(6),
  ),
});

const writingTaskSchema = v.strictObject({
  id,
  level,
  type: v.literal('writing'),
  title: localizedText,
  instructions: localizedText,
  /** What the instructions ask for. A cue is a word, lemma or phrase, a punctuation mark, or a tense such as <past>. */
  points: v.pipe(v.array(v.strictObject({ label: localizedText, cues: v.array(text) })), v.minLength(3)),
  targetWordCount: v.pipe(v.number(), v.integer(), v.minValue(20)),
  usefulPhrases: v.pipe(v.array(localizedText), v.nonEmpty()),
});

const passageEntries = {
  id,
  level,
  title: localizedText,
  sentences: v.pipe(v.array(text), v.minLength(4)),
  /** evidenceIndex is the index of the sentence that holds the answer. */
  questions: v.pipe(v.array(v.strictObject({ ...choiceEntries, evidenceIndex: sentenceIndex })), v.minLength(3)),
};

const readingTaskSchema = v.strictObject({ ...passageEntries, type: v.literal('reading') });

const listeningTaskSchema = v.strictObject({
  ...passageEntries,
  type: v.literal('listening'),
  /** The index of the sentence that is dictated. */
  dictationIndex: sentenceIndex,
});

export const skillTaskSchema = v.variant('type', [writingTaskSchema, readingTaskSchema, listeningTaskSchema]);

export type LocalizedText = v.InferOutput<typeof localizedText>;
export type Topic = v.InferOutput<typeof topicSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type Lesson = v.InferOutput<typeof wordPackSchema>;
export type PlacementQuestion = v.InferOutput<typeof placementQuestionSchema>;
export type GrammarNote = v.InferOutput<typeof grammarNoteSchema>;
export type Chapter = v.InferOutput<typeof chapterSchema>;
export type Story = v.InferOutput<typeof storySchema>;
export type Dialogue = v.InferOutput<typeof dialogueSchema>;
export type WritingTask = v.InferOutput<typeof writingTaskSchema>;
export type ReadingTask = v.InferOutput<typeof readingTaskSchema>;
export type ListeningTask = v.InferOutput<typeof listeningTaskSchema>;
export type SkillTask = v.InferOutput<typeof skillTaskSchema>;
