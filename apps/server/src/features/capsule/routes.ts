import { ApiError, endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { transcribeRecording } from './transcribeRecording';

/** A recording draws no live seconds, so this bounds the recognizer's work. */
const TRANSCRIPTS_PER_USER: RateLimit = { name: 'transcriptsPerUser', maxCount: 10, windowMinutes: 24 * 60 };

export function addCapsuleRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.transcribeCapsuleRecording, async ({ pcmBase64 }, { userId }) => {
    const pcm = Buffer.from(pcmBase64, 'base64');
    if (pcm.length % 2 !== 0) throw new ApiError('invalid_request', 'pcmBase64 must hold whole 16-bit samples');
    await consumeRateLimit(dependencies, TRANSCRIPTS_PER_USER, userId);
    return { text: await transcribeRecording(dependencies.transcriber, pcm) };
  });
}
