import { expect, it } from 'vitest';
import { buildDailyPlan, computeRoundSize } from './dailyPlan';

it('tells a part that was done from one that has nothing to offer', () => {
  const availability = { review: { isAvailable: false }, lesson: { isAvailable: false }, story: { isAvailable: true } };

  expect(buildDailyPlan({ '2027-03-01': ['lesson'] }, '2027-03-01', availability)).toEqual([
    { kind: 'review', status: 'empty' },
    { kind: 'lesson', status: 'done' },
    { kind: 'story', status: 'open' },
  ]);
});

it.each([
  [0, 0],
  [12, 12],
  [25, 20],
  [45, 30],
  [400, 50],
])('with %i cards due, asks for a round of %i', (dueCount, expected) => {
  expect(computeRoundSize(dueCount)).toBe(expected);
});
