import { randomUUID } from 'node:crypto';
import { getEventStamp } from '@coach/domain';
import { addDays } from 'date-fns/addDays';
import { recordEvents } from '../../apps/mobile/src/store/events';
import { saveRecording } from '../../apps/mobile/src/store/recordings';
import { syncStore } from '../../apps/mobile/src/store/sync';
import { simulateHistory } from '../../apps/server/dev/simulateHistory';
import { ROLE_PLAY_CARD } from '../../apps/server/test/rolePlayCard';

const DAY_COUNT = 3;

/** Leaves a synced history, unsent events of the types that it lacks, and a recording. */
export async function populatePhone(server, learner, store) {
  await learner.sync({ cursor: 0, events: simulateHistory(addDays(server.clock.now(), -DAY_COUNT), DAY_COUNT) });
  await syncStore(store, learner.sync);

  const device = { clock: { now: server.clock.now, getTimeZone: () => 'Europe/Dublin' }, createId: randomUUID };
  const cardId = 'word:ñandú';
  const [, { id, grade, localDate }, mistake, removedText] = recordEvents(store, device, [
    { type: 'cardAdded', cardId, ownCard: { source: 'word', prompt: 'rhea', es: 'el ñandú' } },
    { type: 'cardGraded', cardId, grade: 'again' },
    { type: 'mistakeMade', pattern: 'word_order', text: 'Tu plan me gusta.', correctedText: 'Me gusta tu plan.' },
    { type: 'textSaved', text: 'Hoy llueve.' },
  ]);
  recordEvents(store, device, [
    { type: 'gradeUndone', cardId, gradeEventId: id, grade, gradeDate: localDate },
    { type: 'profileUpdated', changes: { uiLang: 'pt', examDate: '2027-04-05', reminderTime: '18:30' } },
    { type: 'activityFinished', kind: 'arcade', contentId: 'match', score: 90, points: 1200 },
    { type: 'profileUpdated', changes: { variety: 'latinAmerica', tripDate: '2027-06-01' } },
    { type: 'mistakeRetracted', pattern: mistake.pattern, mistake: getEventStamp(mistake) },
    { type: 'textSaved', text: 'El ñandú no vuela.\nCorre mucho.' },
    { type: 'textRemoved', textId: removedText.id },
    { type: 'cardAdded', cardId: 'volar', sentence: 'El ñandú no vuela.' },
    { type: 'cardAdded', cardId: 'correr', isFromLesson: true },
    { type: 'cardRemoved', cardId: 'correr' },
    { type: 'reviewRoundSized', cardCount: 20 },
    { type: 'outputReported', source: 'chat', text: 'Hola.', comment: '' },
    { type: 'lessonSkipped', contentId: 'a1-food-1' },
    { type: 'examTextLearned', contentId: 'exam-family-01' },
    { type: 'rolePlaySaved', rolePlayId: randomUUID(), card: ROLE_PLAY_CARD },
    { type: 'rolePlayRemoved', rolePlayId: randomUUID() },
    { type: 'patternAnsweredCorrectly', pattern: 'ser_estar' },
    { type: 'capsuleEntrySaved', score: 300, knownWordCount: 12, text: 'Me llamo Ana.', recordingName: 'capsule.wav' },
  ]);
  saveRecording(store, 'capsule.wav', Uint8Array.of(82, 73, 70, 70, 0, 255));
}
