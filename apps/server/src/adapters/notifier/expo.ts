import { ofetch } from 'ofetch';
import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Notifier, PushMessage } from './notifier';
import { createThrottle } from './throttle';

const BATCH_SIZE = 100;
const TIMEOUT_MS = 10_000;
/** As in Expo's own server SDK. */
const MAX_CONNECTION_COUNT = 6;
/** Expo refuses more than 600 a second for a project, and a refused message is not retried. */
const MAX_MESSAGES_PER_SECOND = 500;
/** Without these, a sleeping Android phone delays the message, it misses the app's channel, and iOS is silent. */
const DELIVERY_OPTIONS = { priority: 'high', channelId: 'default', sound: 'default' };

/** Keeps a message under the 4,096 bytes that APNs and FCM accept. */
const MAX_BODY_LENGTH = 300;

/** One ticket for each message, in order. */
const responseSchema = v.object({
  data: v.array(v.object({ details: v.optional(v.object({ error: v.optional(v.string()) })) })),
});

interface ExpoNotifierOptions {
  url: string;
  accessToken?: string;
  logger: Logger;
}

function toExpoMessage({ token, title, body, href }: PushMessage): object {
  return { ...DELIVERY_OPTIONS, to: token, title, body: [...body].slice(0, MAX_BODY_LENGTH).join(''), data: { href } };
}

export function createExpoNotifier({ url, accessToken, logger }: ExpoNotifierOptions): Notifier {
  const waitForCapacity = createThrottle(MAX_MESSAGES_PER_SECOND);

  async function sendBatch(messages: PushMessage[]): Promise<string[]> {
    await waitForCapacity(messages.length);
    try {
      const response = await ofetch(url, {
        method: 'POST',
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        body: messages.map(toExpoMessage),
        retry: 0,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const errorCodes = v.parse(responseSchema, response).data.map(({ details }) => details?.error);
      const errorCode = errorCodes.find((code) => code && code !== 'DeviceNotRegistered');
      if (errorCode) logger.warn({ errorCode }, 'push messages refused');
      return messages.filter((_, index) => errorCodes[index] === 'DeviceNotRegistered').map(({ token }) => token);
    } catch (err) {
      logger.warn({ err }, 'push messages dropped');
      return [];
    }
  }

  return {
    async sendMessages(messages) {
      const unregisteredTokens: string[] = [];
      let nextIndex = 0;
      async function sendRemainingBatches(): Promise<void> {
        while (nextIndex < messages.length) {
          const batch = messages.slice(nextIndex, nextIndex + BATCH_SIZE);
          nextIndex += BATCH_SIZE;
          unregisteredTokens.push(...(await sendBatch(batch)));
        }
      }
      await Promise.all(Array.from({ length: MAX_CONNECTION_COUNT }, sendRemainingBatches));
      return unregisteredTokens;
    },
  };
}
