import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyGrade, GRADES, NEW_CARD_SCHEDULE } from './scheduler';

it.each([
  ['again', { intervalDays: 1, easePercent: 230, lapses: 1 }],
  ['hard', { intervalDays: 2, easePercent: 250, lapses: 0 }],
  ['good', { intervalDays: 3, easePercent: 250, lapses: 0 }],
  ['easy', { intervalDays: 4, easePercent: 265, lapses: 0 }],
])('schedules a new card graded %s', (grade, expected) => {
  expect(applyGrade(NEW_CARD_SCHEDULE, grade)).toEqual(expected);
});

it('does not round up a floating point error', () => {
  expect(applyGrade({ intervalDays: 25, easePercent: 220, lapses: 0 }, 'good').intervalDays).toBe(55);
});

it('multiplies Easy by the ease from before its increase', () => {
  expect(applyGrade({ intervalDays: 100, easePercent: 200, lapses: 0 }, 'easy').intervalDays).toBe(260);
});

it('keeps the ease at 1.3 or above', () => {
  expect(applyGrade({ intervalDays: 5, easePercent: 140, lapses: 0 }, 'again').easePercent).toBe(130);
});

it('keeps the interval a whole number from 1 to 36,500 after any grades', () => {
  const property = fc.property(fc.array(fc.constantFrom(...GRADES), { maxLength: 60 }), (grades) => {
    const { intervalDays } = [...Array(12).fill('easy'), ...grades].reduce(applyGrade, NEW_CARD_SCHEDULE);
    return Number.isInteger(intervalDays) && intervalDays >= 1 && intervalDays <= 36_500;
  });

  fc.assert(property, { seed: 1 });
});
