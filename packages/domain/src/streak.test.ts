import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';
import { computeStreak } from './streak';

const log = {
  '2027-02-25': { review: true },
  '2027-02-28': { lesson: true, review: true },
  '2027-03-01': { drill: true },
};

it.each([
  ['ends today', '2027-03-01', 2],
  ['ends yesterday', '2027-03-02', 2],
  ['ended before a missed day', '2027-03-03', 0],
])('counts a run that %s', (_, today, expected) => {
  expect(computeStreak(log, today)).toBe(expected);
});

it("restores the run when another phone's activities arrive late", () => {
  const lateEvents = ['2027-02-26', '2027-02-27'].map((date) =>
    createEvent(date, { type: 'activityFinished', kind: 'review' }),
  );

  const { activityLog } = applyProgressEvents({ ...EMPTY_PROGRESS, activityLog: log }, lateEvents);

  expect(computeStreak(activityLog, '2027-03-01')).toBe(5);
});

it.each([
  [{ roundSize: 30, recalledCount: 9 }, 0],
  [{ roundSize: 30, recalledCount: 9, forgottenCount: 1 }, 1],
  [{ roundSize: 3, recalledCount: 3 }, 1],
  [{ roundSize: 1, recalledCount: 0 }, 0],
])('counts a day with only the grades %j as a streak of %i', (day, expected) => {
  expect(computeStreak({ '2027-03-01': day }, '2027-03-01')).toBe(expected);
});
