import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { synthesizeClip } from './service';

export function addSpeechRoutes(router: Router, dependencies: Dependencies): void {
  router.addFileRoute(endpoints.getSpeech, ({ text }, { userId }, signal) =>
    synthesizeClip(dependencies, userId, text, signal),
  );
}
