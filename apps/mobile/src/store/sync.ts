import type { endpoints, Output, RequestInput } from '@coach/contract';
import { readDocument, writeDocument, type StoredDocument } from './documents';
import { mergeEvents } from './events';
import { runTransaction, type LocalStore } from './localStore';
import { dequeueEvents, enqueueWholeLog, readOutboxBatch } from './outbox';

type SyncResponse = Output<typeof endpoints.sync>;

export type SendSyncRequest = (input: RequestInput<typeof endpoints.sync>) => Promise<SyncResponse>;

interface SyncState {
  cursor: number;
  cursorProof: string;
  latestSequence: number;
  /** True once this phone has received the account's whole history. */
  hasRestored: boolean;
}

export const syncStateDocument: StoredDocument<SyncState> = {
  key: 'syncState',
  defaultValue: { cursor: 0, cursorProof: '', latestSequence: 0, hasRestored: false },
};

/** A commit rewrites the index pages of the whole store, so a first sync makes this many whatever its size. */
const RESTORE_COMMIT_COUNT = 10;

/** Appends the following pages to response, until it holds one commit's share of the history. */
async function extendResponse(response: SyncResponse, sendRequest: SendSyncRequest): Promise<SyncResponse> {
  const { events, cursor, cursorProof, latestSequence, rejectedIndexes } = response;
  if (cursor === latestSequence || events.length >= latestSequence / RESTORE_COMMIT_COUNT) return response;

  const nextPage = await sendRequest({ cursor, cursorProof, events: [] });
  return extendResponse({ ...nextPage, rejectedIndexes, events: [...events, ...nextPage.events] }, sendRequest);
}

/** Sends the outbox and receives new events until neither side has more. It is safe to interrupt and to repeat. */
export async function syncStore(store: LocalStore, sendRequest: SendSyncRequest): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const state = readDocument(store, syncStateDocument);
    const sentEvents = state.cursor < state.latestSequence ? [] : readOutboxBatch(store);
    const firstPage = await sendRequest({ cursor: state.cursor, cursorProof: state.cursorProof, events: sentEvents });
    const response = state.hasRestored ? firstPage : await extendResponse(firstPage, sendRequest);

    const { cursor, cursorProof, latestSequence, hasLostEvents } = response;
    const isUpToDate = cursor === latestSequence && !hasLostEvents;
    const sentIds = sentEvents.map(({ id }) => id);
    const rejectedIds = response.rejectedIndexes.flatMap((index) => sentIds[index] ?? []);
    runTransaction(store, () => {
      // An event leaves the outbox only once the cursor covers it, since only the cursor can reveal its loss.
      if (isUpToDate) dequeueEvents(store, sentIds, rejectedIds);
      if (hasLostEvents) enqueueWholeLog(store);
      mergeEvents(store, response.events);
      const hasRestored = state.hasRestored || isUpToDate;
      writeDocument(store, syncStateDocument, { cursor, cursorProof, latestSequence, hasRestored });
    });
    hasMore = !isUpToDate || store.tables.hasTable('outbox');
  }
}
