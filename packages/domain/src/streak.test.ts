import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { applyActivityEvent } from './activity';
import { computeStreak } from './streak';

const log = { '2027-02-25': ['review'], '2027-02-28': ['lesson', 'review'], '2027-03-01': ['drill'] };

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

  expect(computeStreak(lateEvents.reduce(applyActivityEvent, log), '2027-03-01')).toBe(5);
});
