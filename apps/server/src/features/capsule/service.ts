import { ApiError } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { transcribeRecording } from './transcribeRecording';

/** A recording draws no live seconds, so this bounds the recognizer's work. */
const TRANSCRIPTS_PER_USER: RateLimit = { name: 'transcriptsPerUser', maxCount: 10, windowMinutes: 24 * 60 };

export async function transcribeCapsuleRecording(
  dependencies: Dependencies,
  userId: string,
  pcmBase64: string,
): Promise<string> {
  const pcm = Buffer.from(pcmBase64, 'base64');
  if (pcm.length % 2 !== 0) throw new ApiError('invalid_request', 'pcmBase64 must hold whole 16-bit samples');

  await consumeRateLimit(dependencies, TRANSCRIPTS_PER_USER, userId);
  return transcribeRecording(dependencies.transcriber, pcm);
}
