import { expect, it } from 'vitest';
import { LEVELS } from './learner';
import { estimateLevel, getNextQuestionLevel, PLACEMENT_QUESTION_COUNT } from './placement';

function simulateQuiz(startLevel, actualLevel) {
  const results = [];
  while (results.length < PLACEMENT_QUESTION_COUNT)
    results.push(getNextQuestionLevel(startLevel, results) <= actualLevel);
  return results;
}

it.each([
  [[true], 'B1'],
  [[false], 'A1'],
  [[false, false, true], 'A2'],
])('moves from A2 with the results %j to %s', (results, expected) => {
  expect(getNextQuestionLevel('A2', results)).toBe(expected);
});

it.each(LEVELS.flatMap((startLevel) => LEVELS.map((actualLevel) => [startLevel, actualLevel])))(
  'places a learner who is self-rated %s at the actual level %s',
  (startLevel, actualLevel) => {
    expect(estimateLevel(startLevel, simulateQuiz(startLevel, actualLevel))).toBe(actualLevel);
  },
);

it('places at most one in fifty beginners who guess among four options above A1', () => {
  const allResults = Array.from({ length: 2 ** PLACEMENT_QUESTION_COUNT }, (_, bits) =>
    Array.from({ length: PLACEMENT_QUESTION_COUNT }, (_, index) => Boolean((bits >> index) & 1)),
  );

  const probability = allResults
    .filter((results) => estimateLevel('A1', results) !== 'A1')
    .reduce((sum, results) => sum + results.reduce((product, isCorrect) => product * (isCorrect ? 0.25 : 0.75), 1), 0);

  expect(probability).toBeLessThan(1 / 50);
});
