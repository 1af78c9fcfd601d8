import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEvent, eventsArbitrary } from '../test/events';
import { applyCardEvents, isCardEvent } from './cards';
import { getProfile } from './profile';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';

function buildState(events) {
  const cards = applyCardEvents([], events.filter(isCardEvent));
  return { progress: applyProgressEvents(EMPTY_PROGRESS, events), cards: new Set(cards) };
}

it('reaches one state from any order of events', () => {
  const permutations = eventsArbitrary.chain((events) =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );

  fc.assert(
    fc.property(permutations, ([events, shuffledEvents]) => {
      expect(buildState(shuffledEvents)).toEqual(buildState(events));
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('keeps a newer setting when an older change arrives late', () => {
  const older = createEvent('2027-02-01', { type: 'profileUpdated', changes: { level: 'A2', goal: 'work' } });
  const newer = createEvent('2027-03-01', { type: 'profileUpdated', changes: { level: 'B1' } });

  const { profile } = applyProgressEvents(EMPTY_PROGRESS, [newer, older]);

  expect(getProfile(profile)).toMatchObject({ level: 'B1', goal: 'work' });
});
