import { expect, it } from 'vitest';
import { computeStreak } from './streak';

const log = { '2027-02-25': ['review'], '2027-02-28': ['lesson', 'review'], '2027-03-01': ['drill'] };

it.each([
  ['ends today', '2027-03-01', 2],
  ['ends yesterday', '2027-03-02', 2],
  ['ended before a missed day', '2027-03-03', 0],
])('counts a run that %s', (_, today, expected) => {
  expect(computeStreak(log, today)).toBe(expected);
});
