import { createTestDevice } from '@test/createTestDevice';
import { openLearnerStore } from '@/store/openStores';
import { listRecordingNames, saveRecording } from '@/store/recordings';
import { deleteAbandonedRecordings, deleteUnreportedRecordings, getRecordingName } from './recordings';

const ID = '3f0c1a52-7a3e-4c56-9d11-000000000001';
const FILE_NAME = getRecordingName(ID, 3);

function createStore(fileName = FILE_NAME) {
  const store = openLearnerStore(createTestDevice(), 'learner');
  saveRecording(store, fileName, Uint8Array.of(1));
  return store;
}

it.each([
  ['keeps a spoken answer', true, { turnIndex: 3, isSpoken: true }, [FILE_NAME]],
  ['keeps an answer of format 1', true, { turnIndex: 3 }, [FILE_NAME]],
  ['keeps a turn that is newer than an unfinished report', false, { turnIndex: 1, isSpoken: true }, [FILE_NAME]],
  ['deletes an answer that a typed one replaced', false, { turnIndex: 3, isSpoken: false }, []],
  ['deletes a turn that is no answer', false, { turnIndex: 5, isSpoken: true }, []],
  ['deletes a turn after the last answer of a finished attempt', true, { turnIndex: 1, isSpoken: true }, []],
])('%s', (_, isComplete, turn, expected) => {
  const store = createStore();

  deleteUnreportedRecordings(store, ID, { isComplete, answers: [{ turns: [turn] }] });

  expect(listRecordingNames(store)).toEqual(expected);
});

it.each([getRecordingName('another-attempt', 3), `capsule-${ID}.wav`])(
  'keeps %s, which a report does not cover',
  (fileName) => {
    const store = createStore(fileName);

    deleteUnreportedRecordings(store, ID, { isComplete: true, answers: [] });

    expect(listRecordingNames(store)).toEqual([fileName]);
  },
);

it.each([
  ['deletes the recording of an attempt that was left with no answer', false, '2027-03-01', []],
  ["keeps the recording of today's attempt, which can still be open", false, '2027-03-02', [FILE_NAME]],
  ['keeps the recording of an attempt that can be resumed', true, '2027-03-01', [FILE_NAME]],
])('%s', (_, hasAnswers, localDate, expected) => {
  const store = createStore();

  deleteAbandonedRecordings(store, [{ id: ID, hasAnswers, localDate }], '2027-03-02');

  expect(listRecordingNames(store)).toEqual(expected);
});
