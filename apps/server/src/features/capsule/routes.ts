import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { transcribeCapsuleRecording } from './service';

export function addCapsuleRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.transcribeCapsuleRecording, async ({ pcmBase64 }, { userId }) => ({
    text: await transcribeCapsuleRecording(dependencies, userId, pcmBase64),
  }));
}
