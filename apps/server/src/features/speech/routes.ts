import { endpoints, recognitionSocket } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createRecognitionHandler } from './recognition';
import { synthesizeClip } from './service';

export function addSpeechRoutes(router: Router, dependencies: Dependencies): void {
  router.addFileRoute(endpoints.getSpeech, (input, { userId }, signal) =>
    synthesizeClip(dependencies, userId, input, signal),
  );
  router.addSocketRoute(recognitionSocket, createRecognitionHandler(dependencies));
}
