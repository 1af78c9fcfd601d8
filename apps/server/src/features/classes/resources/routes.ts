import { endpoints, requireFound } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { requireClassRole } from '../common/access';
import type { ClassRouter } from '../common/classRouter';
import { findResourceFile, findWordList } from './queries';
import { createResource } from './service';

export function addResourceRoutes(router: ClassRouter, { database }: Dependencies): void {
  router.addClassCommand('author', endpoints.createResource, (input) => createResource(database, input));
  router.addClassQuery('participant', endpoints.getWordList, async (key) =>
    requireFound(await findWordList(database, key)),
  );
  router.addFileRoute(endpoints.getResourceFile, async (key, { userId }) => {
    await requireClassRole(database, 'participant', key.classId, userId);
    return requireFound(await findResourceFile(database, key));
  });
}
