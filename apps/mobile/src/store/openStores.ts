import type { SqlDatabase } from '@/device/database';
import { rebuildOutdatedState } from './events';
import { openLocalStore, type LocalStore } from './localStore';
import { DEVICE_MIGRATIONS, LEARNER_MIGRATIONS } from './migrations';
import { requeueRejectedEvents } from './sync';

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

export function deleteLearnerStore(device: { deleteDatabase(fileName: string): void }, userId: string): void {
  device.deleteDatabase(getLearnerFileName(userId));
}
