import type { LessonScript, LessonSentence } from '../courseSchemas';
import { findItems } from '../items';
import { getRegionalText } from '../judging/regionalText';
import { findItemSentence, findLessonScript } from '../lessonScripts';
import { isSpelledAsMeaning } from '../meanings';
import { findNote } from '../notes';
import { shuffleList } from '../random';
import type { Item, Lesson } from '../schemas';
import type { Unit } from '../units';
import type { ChoiceExercise, Exercise, ExerciseContext } from './exercise';
import { createBuildExercise, createGapExercise, createRecognition, createTypedExercise } from './itemExercises';
import type { Step } from './run';
import {
  createComprehension,
  createDictation,
  createProduction,
  createSentenceGap,
  createTileExercise,
  createTranslation,
  toSpokenExercise,
} from './sentenceExercises';
import { createPartExercise } from './speaking';
import { buildMistakeSteps, buildWarmUp, type Learner } from './warmUp';

const ITEM_GROUP_SIZE = 4;
const MAX_PART_LINE_COUNT = 3;
const UNIT_TEST_SENTENCE_COUNT = 10;
export const UNIT_TEST_PASS_COUNT = 8;

/** Items are met in small groups and recognized once. Portuguese speakers get identical words on one page instead. */
function buildItemSteps(lesson: Lesson, context: ExerciseContext): Step[] {
  const allItems = findItems(lesson.itemIds);
  const cognates = allItems.filter(
    (item) =>
      context.lang === 'pt' &&
      !item.falseFriend?.pt &&
      isSpelledAsMeaning({ ...item, variants: [], synonyms: [] }, 'pt'),
  );
  const items = allItems.filter((item) => !cognates.includes(item));

  const steps: Step[] = cognates.length > 0 ? [{ kind: 'cognates', itemIds: cognates.map(({ id }) => id) }] : [];
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEM_GROUP_SIZE) {
    const group = items.slice(startIndex, startIndex + ITEM_GROUP_SIZE);
    steps.push(
      ...group.map((item): Step => ({ kind: 'item', itemId: item.id, example: findItemSentence(lesson.id, item) })),
      ...shuffleList(group, context.random).map((item, index) =>
        createRecognition(item, index, { ...context, lessonItems: allItems }),
      ),
    );
  }
  return steps;
}

function createItemProduction(item: Item, index: number, context: ExerciseContext): Exercise {
  if (item.kind === 'phrase') return createBuildExercise(item, context);
  return index % 2 === 0 ? createTypedExercise(item, context) : createGapExercise(item, context);
}

function buildWordPackSteps(pack: Lesson, learner: Learner, context: ExerciseContext): Step[] {
  const productions = findItems(pack.itemIds).map((item, index) => createItemProduction(item, index, context));
  return [
    ...buildMistakeSteps(pack, learner, context),
    ...buildItemSteps(pack, context),
    ...shuffleList(productions, context.random),
  ];
}

function createGistQuestion({ gist }: LessonScript, { lang, random }: ExerciseContext): ChoiceExercise {
  const options = gist.options.map((option) => option[lang]);
  const [answer = ''] = options;
  return {
    kind: 'choice',
    instruction: 'chooseAnswer',
    translatedPrompt: gist.question[lang],
    options: shuffleList(options, random),
    answer,
    hasSpanishOptions: false,
    solution: { es: '', translation: answer },
  };
}

/** Exercises with support and then without. Each takes another sentence, at random, so a repeated lesson differs. */
function buildSentenceExercises(
  { sentences, pattern: { noteId } }: LessonScript,
  context: ExerciseContext,
): Exercise[] {
  const remainingSentences = shuffleList(sentences, context.random);
  function takeSentences(count: number, isSuitable: (sentence: LessonSentence) => unknown = Boolean): LessonSentence[] {
    const takenSentences = remainingSentences.filter(isSuitable).slice(0, count);
    for (const sentence of takenSentences) remainingSentences.splice(remainingSentences.indexOf(sentence), 1);
    return takenSentences;
  }

  const pattern = noteId ? findNote(noteId)?.patterns[0] : undefined;
  const transformations = takeSentences(1, ({ source }) => source).map((sentence) =>
    createProduction(sentence, context),
  );
  const answers = takeSentences(1, ({ question }) => question).map((sentence) => createProduction(sentence, context));
  return [
    ...takeSentences(2, ({ gap }) => gap).map((sentence) => ({ ...createSentenceGap(sentence, context), pattern })),
    ...takeSentences(1).map((sentence) => createComprehension(sentence, sentences, context)),
    ...takeSentences(1).map((sentence) => createTileExercise(sentence, context)),
    ...takeSentences(1).map((sentence) => toSpokenExercise(createDictation(sentence, context))),
    ...takeSentences(1).map((sentence) => createDictation(sentence, context)),
    ...transformations,
    ...takeSentences(2).map((sentence) => createTranslation(sentence, context)),
    ...answers.map(toSpokenExercise),
  ];
}

function buildPartExercises({ dialogue, learnerPart }: LessonScript, context: ExerciseContext): Exercise[] {
  const cues = dialogue.map(({ es }) => getRegionalText(es, context.variety));
  return dialogue
    .flatMap((line, index) => (line.speaker === learnerPart ? createPartExercise(line, cues[index - 1], context) : []))
    .slice(0, MAX_PART_LINE_COUNT);
}

export function buildLessonSteps(lesson: Lesson, learner: Learner, context: ExerciseContext): Step[] {
  const script = findLessonScript(lesson.id);
  if (!script) return buildWordPackSteps(lesson, learner, context);

  const lessonId = lesson.id;
  return [
    ...buildWarmUp(lesson, learner, context),
    { kind: 'dialogue', lessonId },
    createGistQuestion(script, context),
    ...buildItemSteps(lesson, context),
    { kind: 'note', noteId: script.pattern.noteId, lessonId },
    ...[...buildSentenceExercises(script, context), ...buildPartExercises(script, context)].map((exercise) => ({
      ...exercise,
      lessonId,
    })),
  ];
}

/** With the unit's scene, these sentences let a learner test out of its lessons. */
export function buildUnitTest({ lessons }: Unit, context: ExerciseContext): Exercise[] {
  const entries = lessons.flatMap(({ id }) =>
    (findLessonScript(id)?.sentences ?? []).map((sentence) => ({ lessonId: id, sentence })),
  );
  return shuffleList(entries, context.random)
    .slice(0, UNIT_TEST_SENTENCE_COUNT)
    .map(({ lessonId, sentence }) => ({ ...createTranslation(sentence, context), lessonId }));
}
