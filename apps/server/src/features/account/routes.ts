import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { deleteAccount, exportAccount } from './service';

export function addAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.addFileRoute(endpoints.exportAccount, (_input, { userId }) => exportAccount(dependencies, userId));
  router.addRoute(endpoints.deleteAccount, async (_input, { userId }) => {
    await deleteAccount(dependencies, userId);
    return {};
  });
}
