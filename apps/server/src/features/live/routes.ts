import { endpoints, liveSocket } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createLiveSocketHandler, type ExaminerLoader } from './openConnection';
import { listSessions } from './queries';
import { endLiveSession, retractLiveCorrection } from './report';
import { createLiveSession, translateTurn } from './service';

export function addLiveRoutes(router: Router, dependencies: Dependencies, loadExaminer: ExaminerLoader): void {
  router.addRoute(endpoints.createLiveSession, async (input, { userId }) => {
    await createLiveSession(dependencies, userId, input);
    return {};
  });
  router.addSocketRoute(liveSocket, createLiveSocketHandler(dependencies, loadExaminer));
  router.addRoute(endpoints.endLiveSession, (input, { userId }) => endLiveSession(dependencies, userId, input));
  router.addRoute(endpoints.retractLiveCorrection, (input, { userId }) =>
    retractLiveCorrection(dependencies, userId, input),
  );
  router.addRoute(endpoints.listLiveSessions, (_input, { userId }) => listSessions(dependencies.database, userId));
  router.addRoute(endpoints.translateTurn, async (input, { userId }) => ({
    text: await translateTurn(dependencies, userId, input),
  }));
}
