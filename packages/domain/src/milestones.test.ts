import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createEvent, eventsArbitrary } from '../test/events';
import { getNextCapsuleDate, listCapsuleEntries, listSnapshots } from './capsule';
import { addLocalDays } from './localDate';
import { computeBadgeMetrics, listMilestoneDrafts } from './milestones';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';
import { computeLongestStreak, computeStreak } from './streak';

const buildProgress = (events) => applyProgressEvents(EMPTY_PROGRESS, events);
const createDrill = (date) => createEvent(date, { type: 'activityFinished', kind: 'drill' });
const createSnapshot = (date) => createEvent(date, { type: 'snapshotTaken', score: 0, knownWordCount: 0 });
const createEntry = (date) =>
  createEvent(date, { type: 'capsuleEntrySaved', score: 0, knownWordCount: 0, text: 'Hola' });

describe('badges', () => {
  it('awards a streak that has since ended', () => {
    const progress = buildProgress(['2027-03-27', '2027-03-28', '2027-03-29'].map(createDrill));

    expect(listMilestoneDrafts(progress, 0, '2027-05-01')).toEqual([{ type: 'badgeEarned', badgeId: 'streak-3' }]);
  });

  it('counts toward the next streak badge from the current streak', () => {
    const progress = buildProgress(['2027-03-27', '2027-03-28', '2027-03-29', '2027-05-01'].map(createDrill));

    expect(computeBadgeMetrics(progress, 0, '2027-05-01').streak).toBe(1);
  });

  it('awards nothing for a skipped lesson', () => {
    const progress = buildProgress([createEvent('2027-03-01', { type: 'lessonSkipped', contentId: 'one' })]);

    expect(listMilestoneDrafts(progress, 0, '2027-03-01')).toEqual([]);
  });

  it('records each milestone once', () => {
    fc.assert(
      fc.property(eventsArbitrary, fc.nat(2000), (events, knownWordCount) => {
        const drafts = listMilestoneDrafts(buildProgress(events), knownWordCount, '2027-01-01');
        const progress = buildProgress([...events, ...drafts.map((draft) => createEvent('2027-01-01', draft))]);

        expect(listMilestoneDrafts(progress, knownWordCount, '2027-01-01')).toEqual([]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('takes the longest streak as the highest that the streak has been', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20), { maxLength: 30 }), (dayIndexes) => {
        const dates = dayIndexes.map((dayIndex) => addLocalDays('2027-03-20', dayIndex));
        const { activityLog } = buildProgress(dates.map(createDrill));

        expect(computeLongestStreak(activityLog, '2027-05-01')).toBe(
          Math.max(0, ...dates.map((date) => computeStreak(activityLog, date))),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('the time capsule', () => {
  it.each([
    ['2027-03-07', []],
    ['2027-03-08', [{ type: 'snapshotTaken', score: 0, knownWordCount: 12 }]],
  ])('after a snapshot on Wednesday 3 March, on %s takes %j', (today, expected) => {
    const progress = buildProgress([createSnapshot('2027-03-03'), createDrill(today)]);

    expect(listMilestoneDrafts(progress, 12, today)).toEqual(expected);
  });

  it('lists one snapshot for a week in which two phones took one', () => {
    expect(
      listSnapshots(buildProgress(['2027-03-01', '2027-03-02', '2027-03-08'].map(createSnapshot)).snapshots),
    ).toHaveLength(2);
  });

  it('opens the prompt again a month after the last answer', () => {
    expect(getNextCapsuleDate([createEntry('2027-01-31')], '2027-02-01')).toBe('2027-02-28');
  });

  it('keeps the prompt open after an answer with a date from a wrong clock', () => {
    expect(getNextCapsuleDate([createEntry('2030-01-01')], '2027-02-01')).toBe('2027-02-01');
  });

  it('lists entries oldest first, in any order of arrival', () => {
    const entries = Array.from({ length: 50 }, (_, index) => createEntry(addLocalDays('2027-01-01', 31 * index)));

    fc.assert(
      fc.property(fc.shuffledSubarray(entries, { minLength: 50 }), (events) => {
        expect(listCapsuleEntries(buildProgress(events).capsuleEntries)).toEqual(entries);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
