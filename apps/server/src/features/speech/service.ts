import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';

/** A phone with no Spanish voice downloads about a thousand clips when it first signs in. */
const CLIPS_PER_USER: RateLimit = { name: 'clipsPerUser', maxCount: 1500, windowMinutes: 10 };

export async function synthesizeClip(dependencies: Dependencies, userId: string, text: string): Promise<Uint8Array> {
  await consumeRateLimit(dependencies, CLIPS_PER_USER, userId);
  return dependencies.speech.synthesizeSpeech(text);
}
