import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';

/** A phone with no Spanish voice downloads a few hundred clips at a time. */
const CLIPS_PER_USER: RateLimit = { name: 'clipsPerUser', maxCount: 1500, windowMinutes: 10 };

export function addSpeechRoutes(router: Router, dependencies: Dependencies): void {
  router.addFileRoute(endpoints.getSpeech, async ({ text }, { userId }) => {
    await consumeRateLimit(dependencies, CLIPS_PER_USER, userId);
    return dependencies.speech.synthesizeSpeech(text);
  });
}
