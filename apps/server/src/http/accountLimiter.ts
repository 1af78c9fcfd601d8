import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { ApiError } from '@coach/contract';
import PQueue from 'p-queue';

const MAX_RUNNING_COUNT = 2;
export const MAX_WAITING_COUNT = 200;
/** A request that takes longer is waiting for a model or another service, and gives up its slot. */
const SLOT_TIMEOUT_MS = 1000;

/** Resolves when the request may run. It holds its slot until response ends. */
type AcquireSlot = (userId: string, response: ServerResponse) => Promise<void>;

/** Runs an account's requests a few at a time, so that it cannot take the event loop or the connection pool. */
export function createAccountLimiter(): AcquireSlot {
  const queuesByUserId = new Map<string, PQueue>();

  function createQueue(userId: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_RUNNING_COUNT }).on('idle', () => queuesByUserId.delete(userId));
    queuesByUserId.set(userId, queue);
    return queue;
  }

  return async (userId, response) => {
    const queue = queuesByUserId.get(userId) ?? createQueue(userId);
    if (queue.size >= MAX_WAITING_COUNT) {
      throw new ApiError('rate_limited', `An account may have ${MAX_WAITING_COUNT} requests waiting`);
    }
    await new Promise<void>((startRequest) => {
      void queue.add(() => {
        startRequest();
        return finished(response, { signal: AbortSignal.timeout(SLOT_TIMEOUT_MS) }).catch(() => undefined);
      });
    });
  };
}
