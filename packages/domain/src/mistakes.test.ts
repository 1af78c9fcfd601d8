import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { getEventStamp } from './events';
import { getWeeklyMistakeCounts, isMistakeResolved, listPriorityPatterns } from './mistakes';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';

const createMistakes = (count, date, pattern = 'ser_estar') =>
  Array.from({ length: count }, () =>
    createEvent(date, { type: 'mistakeMade', pattern, text: 'Soy bien.', correctedText: 'Estoy bien.' }),
  );
const createAnswers = (count, date) =>
  Array.from({ length: count }, () => createEvent(date, { type: 'patternAnsweredCorrectly', pattern: 'ser_estar' }));
const createRetraction = (mistake) =>
  createEvent('2027-03-20', { type: 'mistakeRetracted', pattern: mistake.pattern, mistake: getEventStamp(mistake) });
const applyEvents = (...events) => applyProgressEvents(EMPTY_PROGRESS, events.flat()).mistakes;

it('gives priority to a pattern from its third occurrence', () => {
  const mistakes = applyEvents(createMistakes(3, '2027-03-01', 'gustar'), createMistakes(2, '2027-03-02', 'accent'));

  expect(listPriorityPatterns(mistakes)).toEqual(['gustar']);
});

it.each([
  [4, 1, true],
  [1, 9, true],
  [3, 1, false],
  [9, 0, false],
])('after %i correct answers and %i the next day, resolved is %s', (firstCount, secondCount, expected) => {
  const mistakes = applyEvents(
    createMistakes(1, '2027-03-01'),
    createAnswers(firstCount, '2027-03-01'),
    createAnswers(secondCount, '2027-03-02'),
  );

  expect(isMistakeResolved(mistakes.ser_estar)).toBe(expected);
});

it('activates a resolved pattern when it is seen again', () => {
  const mistakes = applyEvents(
    createMistakes(3, '2027-03-01'),
    createAnswers(3, '2027-03-02'),
    createAnswers(3, '2027-03-03'),
    createMistakes(1, '2027-03-04'),
  );

  expect(listPriorityPatterns(mistakes)).toEqual(['ser_estar']);
});

it('counts occurrences by week', () => {
  const mistakes = applyEvents(createMistakes(3, '2027-03-01'), createMistakes(1, '2027-03-22'));

  expect(getWeeklyMistakeCounts(mistakes.ser_estar, '2027-03-28')).toEqual([3, 0, 0, 1]);
});

it('removes a retracted mistake from the count, its date and the examples', () => {
  const [keptMistake, misheardMistake] = createMistakes(2, '2027-03-01');

  const mistakes = applyEvents(keptMistake, misheardMistake, createRetraction(misheardMistake));

  expect(mistakes.ser_estar).toMatchObject({
    count: 1,
    dailyCounts: { '2027-03-01': 1 },
    examples: [{ id: keptMistake.id }],
  });
});

it('resolves a pattern again when the mistake that activated it is retracted', () => {
  const earlierEvents = [
    createMistakes(1, '2027-03-01'),
    createAnswers(3, '2027-03-02'),
    createAnswers(3, '2027-03-03'),
  ];
  const [misheardMistake] = createMistakes(1, '2027-03-04');

  const mistakes = applyEvents(...earlierEvents, misheardMistake, createRetraction(misheardMistake));

  expect(isMistakeResolved(mistakes.ser_estar)).toBe(true);
});

it('reaches one state from any order of mistakes and retractions', () => {
  const mistakes = createMistakes(9, '2027-03-01');
  const permutations = fc
    .subarray(mistakes.map(createRetraction))
    .map((retractions) => [...mistakes, ...retractions])
    .chain((events) => fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })));

  fc.assert(
    fc.property(permutations, ([events, shuffledEvents]) => {
      expect(applyEvents(shuffledEvents)).toEqual(applyEvents(events));
    }),
    { seed: 1 },
  );
});
