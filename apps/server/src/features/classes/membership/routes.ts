import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { allowRejoin, findLearnerClass, joinClass, leaveClass, removeStudent } from './service';

export function addMembershipRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.addRoute(endpoints.getMyClass, async (_input, { userId }) => ({
    schoolClass: await findLearnerClass(database, userId),
  }));
  router.addRoute(endpoints.joinClass, async (input, { userId }) => {
    await joinClass(dependencies, userId, input);
    return {};
  });
  router.addClassCommand('student', endpoints.leaveClass, ({ classId }, userId) =>
    leaveClass(dependencies, { classId, userId }),
  );
  router.addClassCommand('teacher', endpoints.removeStudent, (key) => removeStudent(dependencies, key));
  router.addClassCommand('teacher', endpoints.allowRejoin, (key) => allowRejoin(dependencies, key));
}
