import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { addBoardRoutes } from './board/routes';
import { createClassRouter } from './common/classRouter';
import { addGameRoutes } from './games/routes';
import { addHomeworkRoutes } from './homework/routes';
import { addMembershipRoutes } from './membership/routes';
import { addQuizRoutes } from './quizzes/routes';
import { addResourceRoutes } from './resources/routes';
import { addRolePlayRoutes } from './rolePlays/routes';
import { addTeachingRoutes } from './teaching/routes';

export function addClassRoutes(router: Router, dependencies: Dependencies): void {
  const classRouter = createClassRouter(router, dependencies);
  addBoardRoutes(classRouter, dependencies);
  addGameRoutes(classRouter, dependencies);
  addHomeworkRoutes(classRouter, dependencies);
  addMembershipRoutes(classRouter, dependencies);
  addQuizRoutes(classRouter, dependencies);
  addResourceRoutes(classRouter, dependencies);
  addRolePlayRoutes(classRouter, dependencies);
  addTeachingRoutes(classRouter, dependencies);
}
