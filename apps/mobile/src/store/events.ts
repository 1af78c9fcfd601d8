import {
  DERIVED_STATE_VERSION,
  eventSchema,
  getLocalDate,
  isCardEvent,
  isTextEvent,
  stampEvents,
  type EventDraft,
  type LearnerEvent,
} from '@coach/domain';
import * as v from 'valibot';
import type { Clock } from '@/device/clock';
import { updateCards } from './cards';
import { readDocument, writeDocument, type StoredDocument } from './documents';
import { runTransaction, type LocalStore } from './localStore';
import { enqueueEvents } from './outbox';
import { resetProgress, updateProgress } from './progress';
import { eraseRemovedTexts } from './savedTexts';

export const derivedStateVersionDocument: StoredDocument<number> = { key: 'derivedStateVersion', defaultValue: 0 };

export const latestEventTimeDocument: StoredDocument<number> = { key: 'latestEventTime', defaultValue: 0 };

/** An event from a newer release stays in the log, and is applied when this app is upgraded. */
function applyKnownEvents(store: LocalStore, events: unknown[]): void {
  const knownEvents = events.filter((event) => v.is(eventSchema, event));
  if (knownEvents.length === 0) return;
  updateCards(store, knownEvents.filter(isCardEvent));
  updateProgress(store, knownEvents);
  if (knownEvents.some(isTextEvent)) eraseRemovedTexts(store);
  const previousTime = readDocument(store, latestEventTimeDocument);
  const latestTime = knownEvents.reduce((time, { occurredAt }) => Math.max(time, occurredAt), previousTime);
  writeDocument(store, latestEventTimeDocument, latestTime);
}

function queryEvents({ database }: LocalStore, statement: string, parameters: string[] = []): unknown[] {
  return database.query<{ json: string }>(statement, parameters).map(({ json }) => JSON.parse(json));
}

/** Adds events to the log and applies those that were not in it. Call inside a transaction. */
export function mergeEvents(store: LocalStore, events: unknown[]): void {
  const statement = "insert or ignore into events select value ->> 'id', value from json_each(?) returning json";
  applyKnownEvents(store, queryEvents(store, statement, [JSON.stringify(events)]));
}

export function listEvents(store: LocalStore): unknown[] {
  return queryEvents(store, 'select json from events');
}

/** Saves what the learner did, applies it and queues it for the server, in one transaction. */
export function recordEvents(
  store: LocalStore,
  { clock, createId }: { clock: Clock; createId: () => string },
  drafts: EventDraft[],
): LearnerEvent[] {
  const now = clock.now();
  const localDate = getLocalDate(now, clock.getTimeZone());
  const latestEventTime = readDocument(store, latestEventTimeDocument);
  const events = stampEvents(drafts, { now, localDate, latestEventTime, createId });

  runTransaction(store, () => {
    mergeEvents(store, events);
    enqueueEvents(store, events);
  });
  return events;
}

/** Replays the log when the stored cards and progress were derived by another release's rules. */
export function rebuildOutdatedState(store: LocalStore): void {
  if (readDocument(store, derivedStateVersionDocument) === DERIVED_STATE_VERSION) return;
  runTransaction(store, () => {
    store.database.run('delete from cards');
    resetProgress(store);
    applyKnownEvents(store, listEvents(store));
    writeDocument(store, derivedStateVersionDocument, DERIVED_STATE_VERSION);
  });
}
