import { LEVELS, type Completions, type Goal, type Level } from '@coach/domain';
import a1 from '../data/lessons/a1.json';
import a2 from '../data/lessons/a2.json';
import b1 from '../data/lessons/b1.json';
import b2 from '../data/lessons/b2.json';
import { createLevelData } from './levelData';
import type { Lesson } from './schemas';
import { listTopics } from './topics';

/** Every goal starts a level with the same lessons. */
const COMMON_LESSON_COUNT = 4;
/** A lesson that serves the goal comes this many times sooner than its index in the file. */
const GOAL_WEIGHT = 2.5;

export const { listByLevel: listLessons, findById: findLesson } = createLevelData<Lesson>({
  A1: () => a1,
  A2: () => a2,
  B1: () => b1,
  B2: () => b2,
});

export function buildPath(level: Level, goal: Goal): Lesson[] {
  const goalTopicIds = new Set(listTopics().flatMap(({ id, goals }) => (goals.includes(goal) ? id : [])));
  return listLessons(level)
    .map((lesson, index) => {
      const distance = index + 1 - COMMON_LESSON_COUNT;
      return { lesson, rank: distance > 0 && goalTopicIds.has(lesson.topic) ? distance / GOAL_WEIGHT : distance };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ lesson }) => lesson);
}

/** The level that the learner moves up to when lessonId is the last open lesson of their level. */
export function findLevelAfterLesson(level: Level, completions: Completions, lessonId: string): Level | undefined {
  const openLessons = listLessons(level).filter(({ id }) => !completions[`lesson:${id}`]);
  const isLastLesson = openLessons.length === 1 && openLessons[0]?.id === lessonId;
  return isLastLesson ? LEVELS[LEVELS.indexOf(level) + 1] : undefined;
}

/** The first lessons, at level or above, that are neither finished nor skipped. */
export function listNextLessons(level: Level, goal: Goal, completions: Completions, count: number): Lesson[] {
  const lessons: Lesson[] = [];
  for (const pathLevel of LEVELS.slice(LEVELS.indexOf(level))) {
    if (lessons.length >= count) break;
    lessons.push(...buildPath(pathLevel, goal).filter(({ id }) => !completions[`lesson:${id}`]));
  }
  return lessons.slice(0, count);
}
