import { GOALS } from '@coach/domain';
import { expect, it } from 'vitest';
import { buildPath, findLevelAfterLesson, listLessons, listNextLessons } from './lessons';
import { findLessonNote, listNotes } from './notes';
import { findTopic } from './topics';

const createCompletions = (lessons) =>
  Object.fromEntries(lessons.map(({ id }) => [`lesson:${id}`, { isSkipped: false }]));

it("puts the lessons for a learner's goal earlier", () => {
  const countEarlyTravelLessons = (goal) =>
    buildPath('A2', goal)
      .slice(0, 30)
      .filter(({ topic }) => findTopic(topic).goals.includes('travel')).length;

  expect(countEarlyTravelLessons('travel')).toBeGreaterThan(countEarlyTravelLessons('work'));
});

it.each(GOALS)('teaches every note of a level, in order, on the %s path', (goal) => {
  expect(buildPath('B1', goal).flatMap((lesson) => findLessonNote(lesson, goal) ?? [])).toEqual(listNotes('B1'));
});

it('offers the first lesson that is still open', () => {
  const path = buildPath('A1', 'work');

  expect(listNextLessons('A1', 'work', createCompletions([path[0], path[2]]), 2)).toEqual([path[1], path[3]]);
});

it.each([
  [1, 'A2'],
  [2, undefined],
])('with %i open lessons, finishing one moves the learner to %s', (openCount, expected) => {
  const lessons = listLessons('A1');

  expect(findLevelAfterLesson('A1', createCompletions(lessons.slice(openCount)), lessons[0].id)).toBe(expected);
});
