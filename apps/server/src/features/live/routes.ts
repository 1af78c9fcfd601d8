import { endpoints, liveSocket } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createLiveSocketHandler } from './openConnection';
import { listSessions } from './queries';
import { createLiveSession, endLiveSession, translateTurn } from './service';

export function addLiveRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.createLiveSession, async (input, { userId }) => {
    await createLiveSession(dependencies, userId, input);
    return {};
  });
  router.addSocketRoute(liveSocket, createLiveSocketHandler(dependencies));
  router.addRoute(endpoints.endLiveSession, (input, { userId }) => endLiveSession(dependencies, userId, input));
  router.addRoute(endpoints.listLiveSessions, (_input, { userId }) => listSessions(dependencies.database, userId));
  router.addRoute(endpoints.translateTurn, async (input, { userId }) => ({
    text: await translateTurn(dependencies, userId, input),
  }));
}
