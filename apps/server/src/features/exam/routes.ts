import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { improveAnswer } from './improvement';
import { listAttempts } from './queries';
import { checkWrittenAnswer, createExamAttempt, getExamReport, retractExamCorrection } from './service';

export function addExamRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.createExamAttempt, async (input, { userId }) => ({
    prompts: await createExamAttempt(dependencies, userId, input),
  }));
  router.addRoute(endpoints.getExamReport, (input, { userId }) => getExamReport(dependencies, userId, input));
  router.addRoute(endpoints.retractExamCorrection, (input, { userId }) =>
    retractExamCorrection(dependencies, userId, input),
  );
  router.addRoute(endpoints.listExamAttempts, (_input, { userId }) => listAttempts(dependencies.database, userId));
  router.addRoute(endpoints.improveExamAnswer, (input, { userId }) => improveAnswer(dependencies, userId, input));
  router.addRoute(endpoints.checkExamAnswer, (input, { userId }) => checkWrittenAnswer(dependencies, userId, input));
}
