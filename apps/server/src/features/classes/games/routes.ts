import { endpoints, gameSocket } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { createDeadlineTimers } from './deadlines';
import { advanceGame, answerGameQuestion, createGame, endGame } from './service';
import { createSnapshotLoader } from './snapshots';
import { watchGame } from './watchGame';

export function addGameRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database } = dependencies;
  const deadlineTimers = createDeadlineTimers(dependencies);
  const loadSnapshot = createSnapshotLoader(database, deadlineTimers.scheduleReveal);
  router.addCloseHook(deadlineTimers.close);
  router.addClassCommand('author', endpoints.createGame, (input) => createGame(database, input));
  router.addClassCommand('teacher', endpoints.advanceGame, (input) => advanceGame(dependencies, input));
  router.addClassCommand('teacher', endpoints.endGame, (key) => endGame(database, key));
  router.addClassCommand('student', endpoints.answerGameQuestion, (answer, userId) =>
    answerGameQuestion(dependencies, userId, answer),
  );
  router.addClassSocket(gameSocket, (key, participant) => watchGame(dependencies, loadSnapshot, key, participant));
}
