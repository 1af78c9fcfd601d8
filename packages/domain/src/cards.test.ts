import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { getContentKey, applyCardEvents, createUndoDraft, getDueDate, getSchedule } from './cards';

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

const createGrade = (date, grade) => createEvent(date, { type: 'cardGraded', cardId: 'perro', grade });

it('makes a card from a lesson due on the next day', () => {
  const [card] = applyCardEvents([], [{ ...added, isFromLesson: true }]);

  expect(getDueDate(card)).toBe('2027-03-02');
});

it.each([
  [['good', 'good'], 3],
  [['good', 'easy'], 3],
  [['good', 'again'], 1],
  [['good', 'again', 'good'], 1],
])('grows the interval at most once on a date: %j gives %i days', (grades, expected) => {
  const [card] = applyCardEvents([], [added, ...grades.map((grade) => createGrade('2027-03-01', grade))]);

  expect(getSchedule(card).intervalDays).toBe(expected);
});

it('gives a removed card no due date, even when another phone grades it later', () => {
  const removed = createEvent('2027-03-02', { type: 'cardRemoved', cardId: 'perro' });

  const [card] = applyCardEvents([], [added, removed, createGrade('2027-03-03', 'good')]);

  expect(getDueDate(card)).toBeUndefined();
});

it('restarts the schedule of a card that is removed and added again', () => {
  const removed = createEvent('2027-03-02', { type: 'cardRemoved', cardId: 'perro' });
  const addedAgain = createEvent('2027-03-03', { type: 'cardAdded', cardId: 'perro' });

  const [card] = applyCardEvents([], [added, createGrade('2027-03-01', 'easy'), removed, addedAgain]);

  expect(getDueDate(card)).toBe('2027-03-03');
});

it.each([
  [' El  banco', 'Bank ', true],
  ['el banco', 'bench', false],
])('compares the content key of %j / %j with that of "el banco" / "bank": equal is %s', (es, prompt, expected) => {
  const bankKey = getContentKey({ ownCard: { source: 'word', es: 'el banco', prompt: 'bank' } });

  expect(getContentKey({ ownCard: { source: 'word', es, prompt } }) === bankKey).toBe(expected);
});
