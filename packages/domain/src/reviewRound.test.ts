import { expect, it } from 'vitest';
import { countRoundCards, listRoundSizeDrafts } from './reviewRound';

it.each([
  [0, 0],
  [12, 12],
  [25, 20],
  [45, 30],
  [400, 50],
])('with %i cards due, starts a round of %i', (dueCount, expected) => {
  expect(countRoundCards(undefined, dueCount)).toBe(expected);
});

it("continues the day's round with the cards that it lacks", () => {
  expect(countRoundCards({ roundSize: 30, recalledCount: 25, forgottenCount: 4 }, 16)).toBe(1);
});

it("starts a new round after the day's is finished", () => {
  expect(countRoundCards({ roundSize: 30, recalledCount: 30 }, 15)).toBe(15);
});

it("shrinks the day's round when its last card is removed", () => {
  expect(listRoundSizeDrafts({ roundSize: 5, recalledCount: 4 }, 0)).toEqual([
    { type: 'reviewRoundSized', cardCount: 4 },
  ]);
});

it("does not enlarge the day's round for a second round", () => {
  expect(listRoundSizeDrafts({ roundSize: 30, recalledCount: 30 }, 15)).toEqual([]);
});
