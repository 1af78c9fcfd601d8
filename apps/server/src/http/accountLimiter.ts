import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import { ApiError } from '@coach/contract';
import { createKeyedQueues } from '../keyedQueues';

const MAX_RUNNING_COUNT = 2;
export const MAX_WAITING_COUNT = 200;
/** A request that takes longer is waiting for a model or another service, and gives up its slot. */
const SLOT_TIMEOUT_MS = 1000;

/** Resolves when the request may run. It holds its slot until response ends. */
type AcquireSlot = (userId: string, response: ServerResponse) => Promise<void>;

/** Runs an account's requests a few at a time, so that it cannot take the event loop or the connection pool. */
export function createAccountLimiter(): AcquireSlot {
  const getQueue = createKeyedQueues(MAX_RUNNING_COUNT);
  return async (userId, response) => {
    const queue = getQueue(userId);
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
