import { GOALS } from '@coach/domain';
import { TENSES } from '@coach/spanish';
import * as v from 'valibot';
import { id, localizedEntries, localizedText, text } from './schemaFields';

function createListSchema<Schema extends v.GenericSchema>(
  schema: Schema,
  minLength: number,
  maxLength: number,
): v.GenericSchema<v.InferOutput<Schema>[]> {
  return v.pipe(v.array(schema), v.minLength(minLength), v.maxLength(maxLength));
}

export const characterSchema = v.strictObject({
  id,
  /** A name, or a role such as "Waiter". */
  name: localizedText,
  gender: v.picklist(['m', 'f']),
  /** In English, for authors and for the model that plays the character in live talk. */
  description: text,
});

/** What the path shows. It loads at start, so the text of lessons and scenes is in other files. */
export const unitSchema = v.strictObject({
  id,
  topic: id,
  /** What the learner can do after the unit. */
  title: localizedText,
  /** A unit outside the core is for one goal or for Portuguese speakers, and names the core unit that it follows. */
  audience: v.optional(v.picklist([...GOALS, 'pt'])),
  follows: v.optional(id),
  lessons: createListSchema(v.strictObject({ id, title: localizedText, itemIds: createListSchema(id, 1, 8) }), 4, 4),
});

const sentenceSchema = v.strictObject({
  ...localizedEntries,
  /** Other wordings and orders. "(a|b)" is a choice of words, and "(a|)" is optional. */
  alternatives: v.optional(v.array(v.pipe(text, v.regex(/^[^[\]/]+$/)))),
  /** Set when only this form of "you" is right. The prompt then names it. Otherwise some wording must use tú. */
  address: v.optional(v.picklist(['tú', 'usted', 'vos', 'vosotros', 'ustedes'])),
  /** The words of es that show the lesson's pattern, and then two or three incorrect options for them. */
  gap: v.optional(createListSchema(text, 3, 4)),
  /** A Spanish question that the sentence answers. */
  question: v.optional(text),
  /** A Spanish sentence that the learner changes into this one. */
  source: v.optional(text),
});

export const lessonScriptSchema = v.strictObject({
  id,
  setting: localizedText,
  dialogue: createListSchema(v.strictObject({ speaker: id, ...localizedEntries }), 4, 8),
  /** The speaker whom the learner plays. */
  learnerPart: id,
  /** The first option is the right one. */
  gist: v.strictObject({ question: localizedText, options: createListSchema(localizedText, 3, 3) }),
  pattern: v.strictObject({
    title: localizedText,
    /** Spanish forms are marked *like this*. */
    lines: createListSchema(localizedText, 1, 3),
    /** Rows of two or three Spanish cells. */
    table: createListSchema(createListSchema(text, 2, 3), 2, 9),
    noteId: v.optional(id),
    /** The verb forms that the lesson introduces. */
    tenses: v.optional(v.array(v.picklist([...TENSES, 'gerund', 'pastParticiple']))),
    /** Grammar words that the lesson introduces and that are not library items, such as articles. */
    words: v.optional(v.array(text)),
  }),
  sentences: createListSchema(sentenceSchema, 11, 14),
});

/** A unit's guided scene, under the unit's id. */
export const sceneSchema = v.strictObject({
  id,
  character: id,
  setting: localizedText,
  turns: createListSchema(
    v.strictObject({
      id,
      line: localizedText,
      /** What the character says when no branch matches. */
      retryLine: localizedText,
      /** What the learner is asked to do. */
      task: localizedText,
      /** The first branch with a matching cue is taken. */
      branches: createListSchema(
        v.strictObject({
          cues: createListSchema(text, 1, 60),
          /** A whole answer. That of the first branch is the hint. */
          example: localizedText,
          reply: localizedText,
          /** The id of a later turn, or "end". The default is the next turn. */
          next: v.optional(id),
        }),
        1,
        4,
      ),
    }),
    4,
    8,
  ),
});

export const soundLessonSchema = v.strictObject({
  id,
  /** The letters that the lesson is about, for its tile. */
  symbol: text,
  title: localizedText,
  /** Each language has advice for its own speakers, not a translation. */
  tip: localizedText,
  /** Texts that differ in one sound in every variety. */
  pairs: v.pipe(v.array(v.pipe(v.array(text), v.length(2))), v.minLength(4)),
  phrases: v.pipe(v.array(localizedText), v.minLength(4)),
});

export type SoundLesson = v.InferOutput<typeof soundLessonSchema>;
export type Character = v.InferOutput<typeof characterSchema>;
export type UnitOutline = v.InferOutput<typeof unitSchema>;
export type LessonSentence = v.InferOutput<typeof sentenceSchema>;
export type LessonScript = v.InferOutput<typeof lessonScriptSchema>;
export type Scene = v.InferOutput<typeof sceneSchema>;
export type SceneTurn = Scene['turns'][number];
