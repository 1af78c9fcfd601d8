import { randomUUID } from 'node:crypto';
import { ApiError, createApiClient, endpoints, hasErrorCode, NetworkError, type Session } from '@coach/contract';
import {
  addSignedOutAccount,
  adoptEarlierAccounts,
  eraseAccount,
} from '../../apps/mobile/src/common/session/signedOutAccounts';
import { recordEvents } from '../../apps/mobile/src/store/events';
import { openDeviceStore, openLearnerStore } from '../../apps/mobile/src/store/openStores';
import { syncStore } from '../../apps/mobile/src/store/sync';
import { createChatMessage, createTestCardReceipt } from '../../apps/server/test/client';
import { AppKilledError } from './device';

const MAX_EDIT_COUNT = 3;
const WRITING_TASK = { taskId: 'writing-a1-join-a-club', uiLang: 'en', localDate: '2027-03-01' };

/** The app's real store, sync and API client, with no screens. Like the app, it keeps a request until it is answered. */
export async function createPhone(device, signIn: () => Promise<Session>) {
  const phone = { device, deviceStore: openDeviceStore(device) };
  let session = await signIn();
  let store = openLearnerStore(device, session.userId);
  const getApi = () => createApiClient({ ...device, token: session.token });

  const pendingMessages = [];
  const pendingReceipts = [];
  const writing = { id: randomUUID(), editCount: 0 };
  const acknowledged = { eventIds: [], exchangeIds: [], purchaseCount: 0, writings: [], isErased: false };

  async function sendPendingMessages() {
    while (pendingMessages.length > 0) {
      try {
        await getApi().stream(endpoints.sendChatMessage, pendingMessages[0], () => undefined);
        acknowledged.exchangeIds.push(pendingMessages[0].id);
      } catch (error) {
        if (!hasErrorCode(error, 'quota_exceeded')) throw error;
      }
      pendingMessages.shift();
    }
  }

  async function sendPendingReceipts() {
    while (pendingReceipts.length > 0) {
      await getApi().call(endpoints.recordPurchase, pendingReceipts[0]);
      pendingReceipts.shift();
      acknowledged.purchaseCount++;
    }
  }

  async function sendPendingWriting() {
    if (writing.editCount === 0 || acknowledged.writings.length > 0) return;
    const submission = { id: writing.id, text: `Tengo ${writing.editCount + 1} hermanos.` };
    await getApi().stream(endpoints.submitWriting, { ...WRITING_TASK, ...submission }, () => undefined);
    acknowledged.writings.push(submission);
  }

  async function syncEvents() {
    await adoptEarlierAccounts(phone, session, store);
    await syncStore(store, (input) => getApi().call(endpoints.sync, input));
  }

  const actionHandlers = {
    syncEvents,
    recordEvents({ drafts }) {
      acknowledged.eventIds.push(...recordEvents(store, device, drafts).map(({ id }) => id));
    },
    setClock({ time, timeZone }) {
      device.clock = { now: () => time, getTimeZone: () => timeZone };
    },
    sendMessage() {
      pendingMessages.push(createChatMessage('La casa es bonito.'));
      return sendPendingMessages();
    },
    buyMinutes() {
      pendingReceipts.push(createTestCardReceipt(session.userId, 'live_minutes_10'));
      return sendPendingReceipts();
    },
    editAndSubmitWriting() {
      writing.editCount = Math.min(writing.editCount + 1, MAX_EDIT_COUNT);
      return sendPendingWriting();
    },
    deleteAccount: () => getApi().call(endpoints.deleteAccount, {}),
    killApp({ statementCount }) {
      device.statementsUntilKill = statementCount;
    },
  };

  async function handleError(error) {
    device.statementsUntilKill = Infinity;
    if (hasErrorCode(error, 'account_deleted')) {
      await eraseAccount(phone, session.userId);
      acknowledged.isErased = true;
    } else if (hasErrorCode(error, 'unauthenticated')) {
      await addSignedOutAccount(phone, session);
      session = await signIn();
      store = openLearnerStore(device, session.userId);
    } else if (error instanceof AppKilledError) {
      store = openLearnerStore(device, session.userId);
    } else if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
  }

  return {
    acknowledged,
    device,
    getStore: () => store,
    async runAction(action) {
      try {
        if (!acknowledged.isErased) await actionHandlers[action.type](action);
      } catch (error) {
        await handleError(error);
      }
    },
    async flushPendingRequests() {
      device.statementsUntilKill = Infinity;
      await sendPendingReceipts();
      await sendPendingMessages();
      await sendPendingWriting();
      await syncEvents();
    },
  };
}
