import { listPriorityPatterns, type Goal, type Mistakes } from '@coach/domain';
import { findItems } from '../items';
import { findLessonNote } from '../notes';
import { shuffleList } from '../random';
import type { Item, Lesson } from '../schemas';
import type { Exercise } from './exercise';
import { type ExerciseContext } from './exercise';
import {
  createBuildExercise,
  createGapExercise,
  createListeningChoice,
  createMeaningChoice,
  createSpanishChoice,
  createTypedExercise,
} from './itemExercises';
import { buildNoteExercises, buildPatternExercises } from './noteExercises';
import type { Step } from './run';

const INTRODUCTION_GROUP_COUNT = 3;
const MAX_PATTERN_COUNT = 3;
const EXERCISES_PER_PATTERN = 2;
const EXERCISES_PER_NOTE = 3;
/** This item is practised by building its example, so that a lesson with no phrase has one such exercise. */
const BUILD_EXERCISE_INDEX = 4;

function createRecognitionExercise(item: Item, index: number, context: ExerciseContext): Exercise {
  if (index % 3 === 0) return createMeaningChoice(item, context);
  return index % 3 === 1 ? createListeningChoice(item, context) : createSpanishChoice(item, context);
}

function createProductionExercise(item: Item, index: number, context: ExerciseContext): Exercise {
  if (item.kind === 'phrase' || index === BUILD_EXERCISE_INDEX) return createBuildExercise(item, context);
  return index % 2 === 0 ? createTypedExercise(item, context) : createGapExercise(item, context);
}

/** Items are introduced and recognized in small groups, and then each is produced once. */
function buildItemSteps(lesson: Lesson, context: ExerciseContext): Step[] {
  const items = findItems(lesson.itemIds);
  const groupSize = Math.ceil(items.length / INTRODUCTION_GROUP_COUNT);
  const steps: Step[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += groupSize) {
    const group = items.slice(startIndex, startIndex + groupSize);
    steps.push(
      ...group.map(({ id }): Step => ({ kind: 'item', itemId: id })),
      ...shuffleList(group, context.random).map((item, index) => createRecognitionExercise(item, index, context)),
    );
  }
  const productionExercises = items.map((item, index) => createProductionExercise(item, index, context));
  return [...steps, ...shuffleList(productionExercises, context.random)];
}

/** The learner's priority patterns come first, then the items, then the lesson's grammar note when it has one. */
export function buildLessonSteps(
  lesson: Lesson,
  learner: { goal: Goal; mistakes: Mistakes },
  context: ExerciseContext,
): Step[] {
  const mistakeSteps = listPriorityPatterns(learner.mistakes)
    .slice(0, MAX_PATTERN_COUNT)
    .flatMap((pattern) => buildPatternExercises(pattern, lesson.level, EXERCISES_PER_PATTERN, context))
    .map((exercise) => ({ ...exercise, isFromMistakes: true }));
  const note = findLessonNote(lesson, learner.goal);
  const noteSteps: Step[] = note
    ? [{ kind: 'note', noteId: note.id }, ...buildNoteExercises([note], EXERCISES_PER_NOTE, context)]
    : [];
  return [...mistakeSteps, ...buildItemSteps(lesson, context), ...noteSteps];
}
