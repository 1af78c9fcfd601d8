import type { endpoints, ParsedInput } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';

/** A phone with no Spanish voice downloads about a thousand clips when it first signs in. */
const CLIPS_PER_USER: RateLimit = { name: 'clipsPerUser', maxCount: 1500, windowMinutes: 10 };
const MAX_SHORT_CLIP_LENGTH = 200;

/** signal drops a clip that is still queued when its client disconnects. */
export async function synthesizeClip(
  dependencies: Dependencies,
  userId: string,
  { text, variety }: ParsedInput<typeof endpoints.getSpeech>,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { speech, clipQueue } = dependencies;
  await consumeRateLimit(dependencies, CLIPS_PER_USER, userId);
  const kind = text.length > MAX_SHORT_CLIP_LENGTH ? 'longClip' : 'shortClip';
  return clipQueue.runTask(() => speech.synthesizeSpeech(text, { variety, signal }), { kind, userId, signal });
}
