import { MAX_SYNC_EVENT_COUNT } from '@coach/contract';
import type { LearnerEvent } from '@coach/domain';
import { deleteRows, runTransaction, writeRows, type LocalStore, type TableId } from './localStore';

/** In UTF-16 code units. At 3 bytes each, a batch stays under the body limit of /sync. */
const MAX_BATCH_LENGTH = 150_000;

/** The outbox holds the id and type of each event that the server lacks. The event itself is in the log. */
export function enqueueEvents(store: LocalStore, events: { id: string; type: string }[]): void {
  writeRows(store, 'outbox', Object.fromEntries(events.map(({ id, type }) => [id, { type }])));
}

export function enqueueWholeLog(store: LocalStore): void {
  enqueueEvents(store, store.database.query("select id, json ->> 'type' as type from events"));
}

function readEventTexts({ database }: LocalStore, eventIds: string[]): string[] {
  const statement = 'select events.json from json_each(?) as ids join events on events.id = ids.value order by ids.key';
  return database.query<{ json: string }>(statement, [JSON.stringify(eventIds)]).map(({ json }) => json);
}

export function readOutboxBatch(store: LocalStore): LearnerEvent[] {
  const events: LearnerEvent[] = [];
  let batchLength = 0;
  for (const json of readEventTexts(store, store.tables.getRowIds('outbox').slice(0, MAX_SYNC_EVENT_COUNT))) {
    batchLength += json.length;
    if (batchLength > MAX_BATCH_LENGTH && events.length > 0) break;
    events.push(JSON.parse(json));
  }
  return events;
}

export function listUnsyncedEvents(store: LocalStore): unknown[] {
  const eventIds = [...store.tables.getRowIds('outbox'), ...store.tables.getRowIds('rejectedEvents')];
  return readEventTexts(store, eventIds).map((json) => JSON.parse(json));
}

function moveRows(store: LocalStore, sourceId: TableId, destinationId: TableId, rowIds: string[]): void {
  const rows = rowIds.map((rowId) => [rowId, store.tables.getRow(sourceId, rowId)]);
  writeRows(store, destinationId, Object.fromEntries(rows));
  deleteRows(store, sourceId, rowIds);
}

export function dequeueEvents(store: LocalStore, sentIds: string[], rejectedIds: string[]): void {
  moveRows(store, 'outbox', 'rejectedEvents', rejectedIds);
  deleteRows(store, 'outbox', sentIds);
}

/** A rejected event is sent again at each start, since the server may have been upgraded. */
export function requeueRejectedEvents(store: LocalStore): void {
  const eventIds = store.tables.getRowIds('rejectedEvents');
  if (eventIds.length > 0) runTransaction(store, () => moveRows(store, 'rejectedEvents', 'outbox', eventIds));
}
