import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEvent, eventsArbitrary } from '../test/events';
import { createUndoDraft } from './cards';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';
import { computeScore } from './score';

const TODAY = '2027-03-30';
const createGrade = (date, grade) => createEvent(date, { type: 'cardGraded', cardId: 'perro', grade });
const createResult = (kind, score) => createEvent(TODAY, { type: 'activityFinished', kind, score });

function getScore(events) {
  const { activityLog, recentScores } = applyProgressEvents(EMPTY_PROGRESS, events);
  return computeScore(activityLog, recentScores, TODAY);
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

it('takes fluency from an exam report that measured it', () => {
  const events = [createResult('live', 40), { ...createResult('exam', 50), fluency: 70 }, createResult('exam', 90)];

  expect(getScore(events).fluency).toBe(70);
});

it('counts only the latest score of a revised skill attempt', () => {
  const events = [20, 80].map((score) => ({ ...createResult('skill', score), attemptId: 'attempt' }));

  expect(getScore(events).skills).toBe(80);
});

it('ignores the undo of a grade that was never made', () => {
  const undo = createEvent(TODAY, createUndoDraft(createGrade(TODAY, 'good')));

  expect(getScore([createGrade(TODAY, 'again'), createGrade(TODAY, 'again'), undo]).total).toBe(0);
});

it('is from 0 to 1,000 for any events', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const { activityLog, recentScores } = applyProgressEvents(EMPTY_PROGRESS, events);

      expect(computeScore(activityLog, recentScores, '2027-01-03').total).toSatisfy(
        (total) => total >= 0 && total <= 1000,
      );
    }),
    { seed: 1 },
  );
});
