import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { deleteAccountWithCode } from './service';

export function addWebDeletionRoutes(router: Router, dependencies: Dependencies): void {
  router.addPublicRoute(endpoints.deleteAccountWithCode, (input) => deleteAccountWithCode(dependencies, input));
}
