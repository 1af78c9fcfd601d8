import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../classRouter';
import { updateMembership } from './queries';
import { endMembership, findLearnerClass, joinClass } from './service';

export function addMembershipRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  router.addRoute(endpoints.getMyClass, async (_input, { userId }) => ({
    schoolClass: await findLearnerClass(database, userId),
  }));
  router.addRoute(endpoints.joinClass, async (input, { userId }) => {
    await joinClass(dependencies, userId, input);
    return {};
  });
  router.addClassCommand('student', endpoints.leaveClass, ({ classId }, userId) =>
    database
      .transaction()
      .execute((transaction) => endMembership(transaction, { classId, userId }, 'left', clock.now())),
  );
  router.addClassCommand('teacher', endpoints.removeStudent, (key) =>
    database.transaction().execute((transaction) => endMembership(transaction, key, 'removed', clock.now())),
  );
  router.addClassCommand('teacher', endpoints.allowRejoin, async (key) => {
    await updateMembership(database, key, 'removed', { state: 'left' });
  });
}
