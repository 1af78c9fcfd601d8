import { applyProgressEvents, EMPTY_PROGRESS, type LearnerEvent, type Progress } from '@coach/domain';
import { readDocument, writeDocument, type StoredDocument } from './documents';
import type { LocalStore } from './localStore';

const PART_NAMES = Object.keys(EMPTY_PROGRESS) as (keyof Progress)[];

/** Each part of Progress is its own document, so an event rewrites and rerenders only the parts that it changes. */
export function getProgressDocument<Name extends keyof Progress>(name: Name): StoredDocument<Progress[Name]> {
  return { key: `progress.${name}`, defaultValue: EMPTY_PROGRESS[name] };
}

export function readProgress(store: LocalStore): Progress {
  const parts = PART_NAMES.map((name) => [name, readDocument(store, getProgressDocument(name))]);
  return Object.fromEntries(parts);
}

export function updateProgress(store: LocalStore, events: LearnerEvent[]): void {
  if (events.length === 0) return;
  const previousProgress = readProgress(store);
  const progress = applyProgressEvents(previousProgress, events);
  for (const name of PART_NAMES) {
    if (progress[name] !== previousProgress[name]) writeDocument(store, getProgressDocument(name), progress[name]);
  }
}

export function resetProgress(store: LocalStore): void {
  for (const name of PART_NAMES) writeDocument(store, getProgressDocument(name), EMPTY_PROGRESS[name]);
}
