import { ofetch } from 'ofetch';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Notifier, PushMessage, PushTicket } from './notifier';
import { createThrottle } from './throttle';

const BATCH_SIZE = 100;
const TIMEOUT_MS = 10_000;
/** As in Expo's own server SDK. */
const MAX_CONNECTION_COUNT = 6;
/** Expo refuses more than 600 a second for a project, and a refused message is not retried. */
const MAX_MESSAGES_PER_SECOND = 500;
/** By default, Android delays a message in Doze mode and uses a fallback channel, and iOS plays no sound. */
const DELIVERY_OPTIONS = { priority: 'high', channelId: 'default', sound: 'default' };

/** Keeps a message under the 4,096 bytes that APNs and FCM accept. */
const MAX_BODY_LENGTH = 300;

const UNREGISTERED_ERROR_CODE = 'DeviceNotRegistered';

const resultSchema = v.object({
  id: v.optional(v.string()),
  details: v.optional(v.object({ error: v.optional(v.string()) }), {}),
});
/** One ticket for each message, in order. */
const ticketsSchema = v.object({ data: v.array(resultSchema) });
const receiptsSchema = v.object({ data: v.record(v.string(), resultSchema) });

interface ExpoNotifierOptions {
  /** The parent of /send and /getReceipts. */
  url: string;
  accessToken?: string;
  logger: Logger;
}

function toExpoMessage({ token, title, body, href }: PushMessage): object {
  return { ...DELIVERY_OPTIONS, to: token, title, body: [...body].slice(0, MAX_BODY_LENGTH).join(''), data: { href } };
}

export function createExpoNotifier({ url, accessToken, logger }: ExpoNotifierOptions): Notifier {
  const waitForCapacity = createThrottle(MAX_MESSAGES_PER_SECOND);

  function postJson(path: string, body: object): Promise<unknown> {
    return ofetch(path, {
      baseURL: url,
      method: 'POST',
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      body,
      retry: 0,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushTicket[]> {
    await waitForCapacity(messages.length);
    try {
      const { data: tickets } = v.parse(ticketsSchema, await postJson('/send', messages.map(toExpoMessage)));
      const errorCodes = tickets.map(({ details }) => details.error);
      const errorCode = errorCodes.find((code) => code && code !== UNREGISTERED_ERROR_CODE);
      if (errorCode) logger.warn({ errorCode }, 'push messages refused');
      return messages.map(({ token }, index) => ({
        token,
        receiptId: tickets[index]?.id,
        isUnregistered: errorCodes[index] === UNREGISTERED_ERROR_CODE,
      }));
    } catch (err) {
      logger.warn({ err }, 'push messages dropped');
      return [];
    }
  }

  return {
    async sendMessages(messages) {
      const batches = Array.from({ length: Math.ceil(messages.length / BATCH_SIZE) }, (_, index) =>
        messages.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
      );
      const queue = new PQueue({ concurrency: MAX_CONNECTION_COUNT });
      return (await queue.addAll(batches.map((batch) => () => sendBatch(batch)))).flat();
    },
    async listUnregisteredReceiptIds(ids) {
      const { data: receipts } = v.parse(receiptsSchema, await postJson('/getReceipts', { ids }));
      return ids.filter((id) => receipts[id]?.details.error === UNREGISTERED_ERROR_CODE);
    },
  };
}
