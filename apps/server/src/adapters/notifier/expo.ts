import { ofetch } from 'ofetch';
import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Notifier, PushMessage } from './notifier';

const BATCH_SIZE = 100;
/** As in Expo's own server SDK. */
const MAX_CONNECTION_COUNT = 6;

/** One ticket for each message, in order. */
const responseSchema = v.object({
  data: v.array(v.object({ details: v.optional(v.object({ error: v.optional(v.string()) })) })),
});

interface ExpoNotifierOptions {
  url: string;
  accessToken?: string;
  logger: Logger;
  timeoutMs?: number;
}

export function createExpoNotifier({ url, accessToken, logger, timeoutMs = 10_000 }: ExpoNotifierOptions): Notifier {
  async function sendBatch(messages: PushMessage[]): Promise<string[]> {
    try {
      const response = await ofetch(url, {
        method: 'POST',
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        body: messages.map(({ token, title, body, href }) => ({ to: token, title, body, data: { href } })),
        retry: 0,
        signal: AbortSignal.timeout(timeoutMs),
      });
      const tickets = v.parse(responseSchema, response).data;
      return messages
        .filter((_, index) => tickets[index]?.details?.error === 'DeviceNotRegistered')
        .map(({ token }) => token);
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
