import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { createUndoDraft } from './cards';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';
import { computeScore } from './score';

const TODAY = '2027-03-30';
const createGrade = (date, grade) => createEvent(date, { type: 'cardGraded', cardId: 'perro', grade });
const createResult = (kind, score) => createEvent(TODAY, { type: 'activityFinished', kind, score });

function getScore(events) {
  const { gradeCounts, recentScores } = applyProgressEvents(EMPTY_PROGRESS, events);
  return computeScore(gradeCounts, recentScores, TODAY);
}

it('is 0 with no data', () => {
  expect(getScore([])).toEqual({ total: 0, retention: 0, skills: 0, fluency: 0 });
});

it('weights retention at 40% and skills at 30%', () => {
  expect(getScore([createGrade(TODAY, 'hard'), createGrade(TODAY, 'again'), createResult('skill', 80)]).total).toBe(
    440,
  );
});

it('weights the fluency of the latest live report at 30%', () => {
  expect(getScore([createResult('live', 90), createResult('live', 60)])).toMatchObject({ fluency: 60, total: 180 });
});

it('takes retention from the last 30 days', () => {
  expect(getScore([createGrade('2027-02-28', 'again'), createGrade('2027-03-01', 'good')]).retention).toBe(100);
});

it('leaves an undone grade out of retention', () => {
  const lapse = createGrade(TODAY, 'again');

  expect(getScore([createGrade(TODAY, 'good'), lapse, createEvent(TODAY, createUndoDraft(lapse))]).retention).toBe(100);
});

it('averages the last 10 skill scores', () => {
  const events = [0, ...Array(10).fill(70)].map((score) => createResult('skill', score));

  expect(getScore(events).skills).toBe(70);
});

it("counts only the day's best arcade round", () => {
  expect(getScore([createResult('skill', 50), createResult('arcade', 90), createResult('arcade', 80)]).skills).toBe(70);
});

it('ignores an arcade round that would lower the mean', () => {
  expect(getScore([createResult('arcade', 10), createResult('skill', 50)]).skills).toBe(50);
});
