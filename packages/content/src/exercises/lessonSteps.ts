import { findItems } from '../items';
import { shuffleList } from '../random';
import type { Item, Lesson } from '../schemas';
import type { Exercise } from './exercise';
import {
  createBuildExercise,
  createGapExercise,
  createListeningChoice,
  createMeaningChoice,
  createSpanishChoice,
  createTypedExercise,
  type ExerciseContext,
} from './itemExercises';
import type { Step } from './run';

const INTRODUCTION_GROUP_COUNT = 3;

function createRecognitionExercise(item: Item, index: number, context: ExerciseContext): Exercise {
  if (index % 3 === 0) return createMeaningChoice(item, context);
  return index % 3 === 1 ? createListeningChoice(item, context) : createSpanishChoice(item, context);
}

function createProductionExercise(item: Item, index: number, context: ExerciseContext): Exercise {
  if (item.kind === 'phrase' || index === 4) return createBuildExercise(item, context);
  return index % 2 === 0 ? createTypedExercise(item, context) : createGapExercise(item, context);
}

/** Items are introduced and recognized in small groups, and then each is produced once. */
export function buildLessonSteps(lesson: Lesson, context: ExerciseContext): Step[] {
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
