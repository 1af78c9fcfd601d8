import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planExam } from './examPlan';
import { addLocalDays } from './localDate';

const TODAY = '2027-01-11';
const PART_COUNT = 29;

function createPlan(daysLeft, visitDatesByIndex = {}, mockDates = []) {
  const parts = Array.from({ length: PART_COUNT }, (_, index) => ({
    task: { kind: 'topic', id: `part-${index}` },
    visitDates: visitDatesByIndex[index] ?? [],
  }));
  return planExam({ today: TODAY, examDate: addLocalDays(TODAY, daysLeft), parts, mockDates });
}

const listTodaysIds = ({ days }) => days[0].tasks.map(({ id }) => id);

function countFewestVisits({ days }) {
  const ids = days.slice(0, -1).flatMap(({ tasks }) => tasks.map(({ id }) => id));
  return Math.min(
    ...Array.from({ length: PART_COUNT }, (_, index) => ids.filter((id) => id === `part-${index}`).length),
  );
}

it.each([
  [1, 8],
  [2, 28],
])('visits every part at least %i times with %i days or more', (expectedCount, minDaysLeft) => {
  const property = fc.property(fc.integer({ min: minDaysLeft, max: 120 }), (daysLeft) => {
    expect(countFewestVisits(createPlan(daysLeft))).toBeGreaterThanOrEqual(expectedCount);
  });

  fc.assert(property, { seed: 1, numRuns: 40, examples: [[minDaysLeft]] });
});

it('has one task a day over ten weeks', () => {
  expect(createPlan(70).days.filter(({ tasks }) => tasks.length !== 1)).toEqual([]);
});

it("keeps today's task once it is done", () => {
  expect(listTodaysIds(createPlan(70, { 0: [TODAY] }))).toEqual(['part-0']);
});

it('plans the next part on the day after a visit', () => {
  expect(listTodaysIds(createPlan(69, { 0: ['2027-01-10'] }))).toEqual(['part-1']);
});

it('plans more tasks after missed days', () => {
  expect(listTodaysIds(createPlan(65, { 0: ['2027-01-06'] }))).toEqual(['part-1', 'part-2']);
});

it('keeps a missed mock due', () => {
  expect(listTodaysIds(createPlan(50, {}, ['2027-01-02']))).toEqual(['mock']);
});

it('ignores a visit dated by a wrong clock', () => {
  expect(listTodaysIds(createPlan(70, { 0: ['2030-01-01'] }))).toEqual(['part-0']);
});

it('counts the parts that do not fit', () => {
  expect(createPlan(2).omittedCount).toBe(19);
});

it('has only a warm-up on the day of the exam', () => {
  expect(listTodaysIds(createPlan(0))).toEqual(['part-0']);
});
