import { MAX_SYNC_EVENT_COUNT, type endpoints, type Output, type RequestInput } from '@coach/contract';
import type { LearnerEvent } from '@coach/domain';
import { readDocument, writeDocument, type StoredDocument } from './documents';
import { listEvents, mergeEvents } from './events';
import { deleteRows, readRowJson, runTransaction, writeRowJson, type LocalStore, type TableId } from './localStore';

/** In UTF-16 code units. At 3 bytes each, a batch stays under the server's 2 MiB limit. */
const MAX_BATCH_LENGTH = 500_000;

export type SendSyncRequest = (input: RequestInput<typeof endpoints.sync>) => Promise<Output<typeof endpoints.sync>>;

interface SyncState {
  cursor: number;
  latestSequence: number;
  /** True once this phone has received the account's whole history. */
  hasRestored: boolean;
}

export const syncStateDocument: StoredDocument<SyncState> = {
  key: 'syncState',
  defaultValue: { cursor: 0, latestSequence: 0, hasRestored: false },
};

function readOutboxBatch(store: LocalStore): LearnerEvent[] {
  const events: LearnerEvent[] = [];
  let batchLength = 0;
  for (const eventId of store.tables.getRowIds('outbox').slice(0, MAX_SYNC_EVENT_COUNT)) {
    if (batchLength > MAX_BATCH_LENGTH) break;
    const json = readRowJson(store, 'outbox', eventId) ?? '';
    batchLength += json.length;
    events.push(JSON.parse(json));
  }
  return events;
}

function moveRows(store: LocalStore, sourceId: TableId, destinationId: TableId, rowIds: string[]): void {
  for (const rowId of rowIds) {
    const json = readRowJson(store, sourceId, rowId);
    if (json) writeRowJson(store, destinationId, rowId, json);
  }
  deleteRows(store, sourceId, rowIds);
}

/** A rejected event is sent again at each start, since the server may have been upgraded. */
export function requeueRejectedEvents(store: LocalStore): void {
  const eventIds = store.tables.getRowIds('rejectedEvents');
  if (eventIds.length > 0) runTransaction(store, () => moveRows(store, 'rejectedEvents', 'outbox', eventIds));
}

function requeueAllEvents(store: LocalStore): void {
  for (const event of listEvents(store) as LearnerEvent[])
    writeRowJson(store, 'outbox', event.id, JSON.stringify(event));
}

/** Sends the outbox and receives new events until neither side has more. It is safe to interrupt and to repeat. */
export async function syncStore(store: LocalStore, sendRequest: SendSyncRequest): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const previousState = readDocument(store, syncStateDocument);
    const sentEvents = readOutboxBatch(store);
    const response = await sendRequest({ cursor: previousState.cursor, events: sentEvents });

    const { cursor, latestSequence } = response;
    const sentIds = sentEvents.map(({ id }) => id);
    const rejectedIds = response.rejectedIndexes.flatMap((index) => sentIds[index] ?? []);
    runTransaction(store, () => {
      moveRows(store, 'outbox', 'rejectedEvents', rejectedIds);
      deleteRows(store, 'outbox', sentIds);
      if (response.hasLostEvents) requeueAllEvents(store);
      mergeEvents(store, response.events);
      const hasRestored = previousState.hasRestored || cursor === latestSequence;
      writeDocument(store, syncStateDocument, { cursor, latestSequence, hasRestored });
    });
    hasMore = cursor < latestSequence || store.tables.hasTable('outbox');
  }
}
