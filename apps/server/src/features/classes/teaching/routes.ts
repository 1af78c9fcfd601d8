import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { removeClassItem } from '../common/items';
import { getCourseCatalog } from './catalog';
import { generateQuestions } from './generateQuestions';
import { getClassProgress } from './progress';
import { deleteClass, listClasses } from './queries';
import { closeClass, createClass, getTeacherClass, replaceClassCode, requireTeacher } from './service';

export function addTeachingRoutes(router: ClassRouter, dependencies: Dependencies): void {
  const { database } = dependencies;
  router.addRoute(endpoints.getCourseCatalog, async () => getCourseCatalog());
  router.addRoute(endpoints.listClasses, async (_input, { userId }) => {
    await requireTeacher(database, userId);
    return listClasses(database, userId);
  });
  router.addRoute(endpoints.createClass, async (input, { userId }) => {
    await createClass(dependencies, userId, input);
    return {};
  });
  router.addClassQuery('teacher', endpoints.getClass, ({ classId }) => getTeacherClass(dependencies, classId));
  router.addClassQuery('teacher', endpoints.getClassProgress, ({ classId }) => getClassProgress(dependencies, classId));
  router.addClassQuery('teacher', endpoints.generateQuestions, (input) => generateQuestions(dependencies, input));
  router.addClassCommand('author', endpoints.replaceClassCode, ({ classId }) => replaceClassCode(database, classId));
  router.addClassCommand('teacher', endpoints.closeClass, ({ classId }) => closeClass(dependencies, classId));
  router.addClassCommand('teacher', endpoints.deleteClass, async ({ classId }) => {
    await closeClass(dependencies, classId);
    await deleteClass(database, classId);
  });
  router.addClassCommand('teacher', endpoints.deleteClassItem, ({ kind, ...key }) =>
    removeClassItem(database, kind, key),
  );
}
