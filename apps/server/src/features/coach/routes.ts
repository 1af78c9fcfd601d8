import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { answerCoachRequest } from './service';

export function addCoachRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.askCoach, (input, { userId }) => answerCoachRequest(dependencies, userId, input));
}
