import { addLocalDays, LEVELS } from '@coach/domain';
import { expect, it } from 'vitest';
import { findWordOfTheDay } from './wordOfTheDay';

it.each(LEVELS)('gives a different %s word on each of 100 days', (level) => {
  const words = Array.from({ length: 100 }, (_, index) => findWordOfTheDay(level, addLocalDays('2027-03-01', index)));

  expect(new Set(words.filter((word) => word.level === level)).size).toBe(100);
});
