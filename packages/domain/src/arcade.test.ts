import { expect, it } from 'vitest';
import { applyArcadeAnswer, computeArcadeScore, EMPTY_TALLY } from './arcade';

it('multiplies points by the combo, which an incorrect answer resets', () => {
  expect([true, true, true, false, true].reduce(applyArcadeAnswer, EMPTY_TALLY).points).toBe(10 + 20 + 30 + 10);
});

it('scores guessing as 0', () => {
  expect(computeArcadeScore({ correctCount: 20, incorrectCount: 60 })).toBe(0);
});
