import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { applyCardEvents, createUndoDraft, getDueDate, getSchedule } from './cards';

const added = createEvent('2027-03-01', { type: 'cardAdded', cardId: 'perro' });

it('makes a new card due on the day that it was added', () => {
  const [card] = applyCardEvents([], [added]);

  expect(getDueDate(card)).toBe('2027-03-01');
});

it('keeps one card and its schedule when an item is added twice', () => {
  const graded = createEvent('2027-03-01', { type: 'cardGraded', cardId: 'perro', grade: 'good' });
  const addedAgain = createEvent('2027-03-02', { type: 'cardAdded', cardId: 'perro' });

  expect(applyCardEvents([], [added, graded, addedAgain]).map(getDueDate)).toEqual(['2027-03-04']);
});

it('applies grades in order of event time, not of arrival', () => {
  const earlier = createEvent('2027-03-01', { type: 'cardGraded', cardId: 'perro', grade: 'again' });
  const later = createEvent('2027-03-02', { type: 'cardGraded', cardId: 'perro', grade: 'good' });

  const [card] = applyCardEvents([], [added, later, earlier]);

  expect(getSchedule(card)).toEqual({ intervalDays: 3, easePercent: 230, lapses: 1 });
});

it('restores the schedule when a grade is undone', () => {
  const graded = createEvent('2027-03-01', { type: 'cardGraded', cardId: 'perro', grade: 'again' });

  const [card] = applyCardEvents([], [added, graded, createEvent('2027-03-01', createUndoDraft(graded))]);

  expect(getSchedule(card)).toEqual({ intervalDays: 1, easePercent: 250, lapses: 0 });
});
