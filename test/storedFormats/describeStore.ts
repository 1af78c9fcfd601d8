import {
  computeScore,
  computeStreak,
  getDueDate,
  getProfile,
  getSchedule,
  listCapsuleEntries,
  listSavedTexts,
} from '@coach/domain';
import { listWeakestCards } from '../../apps/mobile/src/store/cards';
import { listEvents } from '../../apps/mobile/src/store/events';
import { readProgress } from '../../apps/mobile/src/store/progress';
import { findRecording, listRecordingNames } from '../../apps/mobile/src/store/recordings';
import { findSavedText } from '../../apps/mobile/src/store/savedTexts';

/** The date of the test server's clock. */
const TODAY = '2027-03-01';

/** What a learner has on the phone, in terms that do not depend on how it is stored. */
export function describeStore(store) {
  const progress = readProgress(store);
  return {
    eventCount: listEvents(store).length,
    unsentEventIds: store.tables.getRowIds('outbox'),
    cards: listWeakestCards(store, 1000).map((card) => ({ id: card.id, due: getDueDate(card), ...getSchedule(card) })),
    profile: getProfile(progress.profile),
    streak: computeStreak(progress.activityLog, TODAY),
    score: computeScore(progress.activityLog, progress.recentScores, TODAY),
    completions: Object.keys(progress.completions).toSorted(),
    examRecords: progress.examRecords,
    ownRolePlays: progress.ownRolePlays,
    mistakePatterns: Object.keys(progress.mistakes).toSorted(),
    badgeDates: Object.fromEntries(Object.entries(progress.earnedBadges).map(([id, { date }]) => [id, date])),
    capsuleTexts: listCapsuleEntries(progress.capsuleEntries).map(({ text }) => text),
    savedTexts: listSavedTexts(progress.savedTexts).map(({ id }) => findSavedText(store, id)),
    recordings: listRecordingNames(store).map((name) => ({ name, bytes: [...findRecording(store, name)] })),
  };
}
