import { randomUUID } from 'node:crypto';
import { ApiError, endpoints, hasErrorCode, NetworkError } from '@coach/contract';
import { recordEvents } from '../../apps/mobile/src/store/events';
import { openLearnerStore } from '../../apps/mobile/src/store/openStores';
import { syncStore } from '../../apps/mobile/src/store/sync';
import { openSqliteDatabase } from '../../apps/mobile/test/sqlite';
import { createChatMessage, createTestCardReceipt } from '../../apps/server/test/client';

class AppKilledError extends Error {}

/** The app's real store, sync and API client, with no screens. Like the app, it keeps a request until it is answered. */
export function createPhone(api, userId: string) {
  const sqlite = openSqliteDatabase();
  let statementsUntilKill = Infinity;
  const database = {
    query: sqlite.query,
    run(statement, parameters) {
      // The rollback that follows stands for SQLite's recovery at the next start.
      if (statementsUntilKill-- === 0) throw new AppKilledError();
      sqlite.run(statement, parameters);
    },
  };
  const openStore = () => openLearnerStore({ openDatabase: () => database }, userId);

  let store = openStore();
  let clock = { now: () => new Date(), getTimeZone: () => 'Europe/Dublin' };
  const pendingMessages = [];
  const pendingReceipts = [];
  const acknowledged = { eventIds: [], exchangeIds: [], purchaseCount: 0 };

  async function sendPendingMessages() {
    while (pendingMessages.length > 0) {
      try {
        await api.stream(endpoints.sendChatMessage, pendingMessages[0], () => undefined);
        acknowledged.exchangeIds.push(pendingMessages[0].id);
      } catch (error) {
        if (!hasErrorCode(error, 'quota_exceeded')) throw error;
      }
      pendingMessages.shift();
    }
  }

  async function sendPendingReceipts() {
    while (pendingReceipts.length > 0) {
      await api.call(endpoints.recordPurchase, pendingReceipts[0]);
      pendingReceipts.shift();
      acknowledged.purchaseCount++;
    }
  }

  const syncEvents = () => syncStore(store, (input) => api.call(endpoints.sync, input));

  const actionHandlers = {
    syncEvents,
    recordEvents({ drafts }) {
      const events = recordEvents(store, { clock, createId: randomUUID }, drafts);
      acknowledged.eventIds.push(...events.map(({ id }) => id));
    },
    setClock({ time, timeZone }) {
      clock = { now: () => time, getTimeZone: () => timeZone };
    },
    sendMessage() {
      pendingMessages.push(createChatMessage('La casa es bonito.'));
      return sendPendingMessages();
    },
    buyMinutes() {
      pendingReceipts.push(createTestCardReceipt(userId, 'live_minutes_10'));
      return sendPendingReceipts();
    },
    killApp({ statementCount }) {
      statementsUntilKill = statementCount;
    },
  };

  return {
    acknowledged,
    getStore: () => store,
    async runAction(action) {
      try {
        await actionHandlers[action.type](action);
      } catch (error) {
        if (error instanceof AppKilledError) store = openStore();
        else if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
      }
    },
    async flushPendingRequests() {
      statementsUntilKill = Infinity;
      await sendPendingReceipts();
      await sendPendingMessages();
      await syncEvents();
    },
  };
}
