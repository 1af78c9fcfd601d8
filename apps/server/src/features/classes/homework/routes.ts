import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import type { ClassRouter } from '../common/classRouter';
import { createHomework, listHomeworkReports, saveHomeworkComment } from './service';

export function addHomeworkRoutes(router: ClassRouter, dependencies: Dependencies): void {
  router.addClassCommand('author', endpoints.createHomework, (input) => createHomework(dependencies, input));
  router.addClassCommand('teacher', endpoints.saveHomeworkComment, (input) => saveHomeworkComment(dependencies, input));
  router.addClassQuery('teacher', endpoints.listHomeworkReports, (key) =>
    listHomeworkReports(dependencies.database, key),
  );
}
