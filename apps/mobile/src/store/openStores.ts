import type { SqlDatabase } from '@/device/database';
import { listEvents, mergeEvents, rebuildOutdatedState } from './events';
import { openLocalStore, runTransaction, type LocalStore } from './localStore';
import { DEVICE_MIGRATIONS, LEARNER_MIGRATIONS } from './migrations';
import { enqueueWholeLog, requeueRejectedEvents } from './outbox';
import { writeDocument } from './documents';
import { findRecording, listRecordingNames, saveRecording } from './recordings';
import { syncStateDocument } from './sync';

interface DatabaseOpener {
  openDatabase(fileName: string): SqlDatabase;
}

/** Holds what belongs to no account: the onboarding answers and the language of the sign-in screens. */
export function openDeviceStore(device: DatabaseOpener): LocalStore {
  return openLocalStore(device.openDatabase('device.db'), DEVICE_MIGRATIONS);
}

function getLearnerFileName(userId: string): string {
  return `learner-${userId}.db`;
}

/** Each account has its own file, which stays on the phone after sign-out. */
export function openLearnerStore(device: DatabaseOpener, userId: string): LocalStore {
  const store = openLocalStore(device.openDatabase(getLearnerFileName(userId)), LEARNER_MIGRATIONS);
  rebuildOutdatedState(store);
  requeueRejectedEvents(store);
  return store;
}

/** Copies the events, recordings and drafts of sourceUserId's file into store, and queues the events for the server. */
export function mergeLearnerStore(device: DatabaseOpener, sourceUserId: string, store: LocalStore): void {
  const sourceStore = openLearnerStore(device, sourceUserId);
  runTransaction(store, () => {
    mergeEvents(store, listEvents(sourceStore));
    enqueueWholeLog(store);
    for (const fileName of listRecordingNames(sourceStore)) {
      const wav = findRecording(sourceStore, fileName);
      if (wav) saveRecording(store, fileName, wav);
    }
    for (const [key, value] of Object.entries(sourceStore.tables.getValues())) {
      if (key !== syncStateDocument.key && !store.tables.hasValue(key))
        writeDocument(store, { key, defaultValue: value }, value);
    }
  });
}

export function deleteLearnerStore(device: { deleteDatabase(fileName: string): void }, userId: string): void {
  device.deleteDatabase(getLearnerFileName(userId));
}
