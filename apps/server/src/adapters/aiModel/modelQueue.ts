import { MAX_MODEL_WAIT_MS } from '@coach/contract';
import { WorkQueue } from '../../workQueue';

/** A reply of 60 tokens and its verdict at 30 tokens a second, with the time to read their prompts. */
const INITIAL_DURATION_MS = 3000;

/** concurrency is the number of requests that the model server runs at a time. */
export function createModelQueue(concurrency: number): WorkQueue {
  return new WorkQueue({ concurrency, maxWaitMs: MAX_MODEL_WAIT_MS, initialDurationMs: INITIAL_DURATION_MS });
}
