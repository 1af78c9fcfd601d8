import { WorkQueue } from '../../workQueue';

/** Shorter than a client's timeout. */
const MAX_WAIT_MS = 15_000;
/** eSpeak NG's time for one sentence. */
const INITIAL_DURATION_MS = 150;

/** Clips are synthesized one at a time. Live talk bypasses this queue, so the rest of the synthesizer is its own. */
export function createClipQueue(): WorkQueue {
  return new WorkQueue({ concurrency: 1, maxWaitMs: MAX_WAIT_MS, initialDurationMs: INITIAL_DURATION_MS });
}
