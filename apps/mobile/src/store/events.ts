import { DERIVED_STATE_VERSION, eventSchema, getLocalDate, isCardEvent, stampEvents } from '@coach/domain';
import type { EventDraft, LearnerEvent } from '@coach/domain';
import * as v from 'valibot';
import type { Clock } from '@/device/clock';
import { updateCards } from './cards';
import { readDocument, writeDocument, type StoredDocument } from './documents';
import { runTransaction, writeRowJson, type LocalStore } from './localStore';
import { getProgressDocument, resetProgress, updateProgress } from './progress';

export const derivedStateVersionDocument: StoredDocument<number> = { key: 'derivedStateVersion', defaultValue: 0 };

/** An event from a newer release stays in the log, and is applied when this app is upgraded. */
function applyKnownEvents(store: LocalStore, events: unknown[]): void {
  const knownEvents = events.filter((event) => v.is(eventSchema, event));
  updateCards(store, knownEvents.filter(isCardEvent));
  updateProgress(store, knownEvents);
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
  const latestEventTime = readDocument(store, getProgressDocument('latestEventTime'));
  const events = stampEvents(drafts, { now, localDate, latestEventTime, createId });

  runTransaction(store, () => {
    mergeEvents(store, events);
    for (const event of events) writeRowJson(store, 'outbox', event.id, JSON.stringify(event));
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
