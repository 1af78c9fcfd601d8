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
