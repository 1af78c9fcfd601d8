import { listPriorityPatterns, type Goal, type Mistakes } from '@coach/domain';
import type { LessonSentence } from '../courseSchemas';
import { findItem } from '../items';
import { findItemSentence, findLessonScript } from '../lessonScripts';
import { shuffleList } from '../random';
import type { Lesson } from '../schemas';
import { buildPath } from '../units';
import type { ExerciseContext } from './exercise';
import { buildMistakePractice } from './mistakePractice';
import type { RunExercise } from './run';
import { createTranslation, toSpokenExercise } from './sentenceExercises';

const WARM_UP_COUNT = 3;

export interface Learner {
  goal: Goal;
  mistakes: Mistakes;
  /** The items of the weakest cards, the weakest first. */
  weakItemIds?: string[];
}

export function buildMistakeSteps({ level }: Lesson, { mistakes }: Learner, context: ExerciseContext): RunExercise[] {
  return listPriorityPatterns(mistakes)
    .slice(0, WARM_UP_COUNT - 1)
    .flatMap((pattern) => mistakes[pattern] ?? [])
    .flatMap((record) => buildMistakePractice(record, level, 1, context))
    .map((exercise) => ({ ...exercise, isFromMistakes: true }));
}

/** Three earlier sentences: priority mistakes, then the previous lesson, then a weak card. */
export function buildWarmUp(lesson: Lesson, learner: Learner, context: ExerciseContext): RunExercise[] {
  const path = buildPath(lesson.level, learner.goal, context.lang);
  const earlierLessons = path.slice(
    0,
    Math.max(
      path.findIndex(({ id }) => id === lesson.id),
      0,
    ),
  );
  const createExercise = (lessonId: string, sentence: LessonSentence): RunExercise => ({
    ...toSpokenExercise(createTranslation(sentence, context)),
    lessonId,
  });

  const previousExercises = earlierLessons.slice(-1).flatMap(({ id }) =>
    shuffleList(findLessonScript(id)?.sentences ?? [], context.random)
      .slice(0, WARM_UP_COUNT)
      .map((sentence) => createExercise(id, sentence)),
  );
  const weakExercises = (learner.weakItemIds ?? []).slice(0, WARM_UP_COUNT).flatMap((itemId) => {
    const item = findItem(itemId);
    const itemLesson = earlierLessons.slice(0, -1).find(({ itemIds }) => itemIds.includes(itemId));
    const sentence = item && itemLesson && findItemSentence(itemLesson.id, item);
    return sentence ? createExercise(itemLesson.id, sentence) : [];
  });
  const exercises = [
    ...buildMistakeSteps(lesson, learner, context),
    ...previousExercises.slice(0, 2),
    ...weakExercises,
    ...previousExercises.slice(2),
  ];
  return exercises.slice(0, WARM_UP_COUNT);
}
