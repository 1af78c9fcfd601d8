import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { findEndedClass, hasClassCode } from './queries';
import { allowRejoin, findLearnerClass, joinClass, leaveClass, removeStudent, renameStudent } from './service';

export function addMembershipRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.addRoute(endpoints.getMyClass, async (_input, { userId }) => {
    const schoolClass = await findLearnerClass(database, userId);
    return { schoolClass, endedClass: schoolClass ? undefined : await findEndedClass(database, userId) };
  });
  router.addClassQuery('student', endpoints.checkClassCode, async ({ classId, code }) => ({
    isOwnClass: await hasClassCode(database, classId, code),
  }));
  router.addRoute(endpoints.joinClass, async (input, { userId }) => {
    await joinClass(dependencies, userId, input);
    return {};
  });
  router.addClassCommand('student', endpoints.leaveClass, ({ classId }, userId) =>
    leaveClass(dependencies, { classId, userId }),
  );
  router.addClassCommand('teacher', endpoints.removeStudent, (key) => removeStudent(dependencies, key));
  router.addClassCommand('teacher', endpoints.renameStudent, ({ displayName, ...key }) =>
    renameStudent(database, key, displayName),
  );
  router.addClassCommand('teacher', endpoints.allowRejoin, (key) => allowRejoin(dependencies, key));
}
