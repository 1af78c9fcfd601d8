import { expect, it } from 'vitest';
import { findFittingUnit, findLevelAfterEntries, listNextEntries } from './pathProgress';
import { listPathUnits } from './units';

const PROFILE = { level: 'A1', goal: 'travel', uiLang: 'en' };
const units = listPathUnits('A1', 'travel', 'en');

const createCompletions = (entries) =>
  Object.fromEntries(entries.map(({ id }) => [`lesson:${id}`, { isSkipped: false }]));

it("puts the learner's goal unit directly after the unit that it follows", () => {
  const index = units.findIndex(({ audience }) => audience === 'travel');

  expect(units[index - 1].id).toBe(units[index].follows);
});

it('ends a level with the units of the other goals', () => {
  expect(
    units
      .slice(-2)
      .map(({ audience }) => audience)
      .sort(),
  ).toEqual(['exam', 'work']);
});

it("offers a unit's scene after its lessons", () => {
  expect(listNextEntries(PROFILE, createCompletions(units[0].lessons), 1)).toEqual([
    { id: units[0].id, unit: units[0] },
  ]);
});

it.each([
  [1, 'A2'],
  [2, undefined],
])('with %i open entries, finishing one moves the learner to %s', (openCount, expected) => {
  const entries = units.flatMap((unit) => [...unit.lessons, unit]);

  expect(findLevelAfterEntries(PROFILE, createCompletions(entries.slice(openCount)), [entries[0].id])).toBe(expected);
});

it('offers the second unit to a learner who has the cards of the first', () => {
  const cardIds = units[0].lessons.flatMap(({ itemIds }) => itemIds);

  const offer = findFittingUnit(PROFILE, {}, (itemIds) => itemIds.filter((id) => cardIds.includes(id)).length);

  expect(offer.unit).toBe(units[1]);
});
