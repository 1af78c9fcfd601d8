import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { syncEvents } from './service';

export function addSyncRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.sync, (input, { userId }) => syncEvents(dependencies, userId, input));
}
