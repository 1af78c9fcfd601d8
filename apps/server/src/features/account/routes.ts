import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { deleteAccount, exportAccount, exportCards } from './service';

export function addAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.exportAccount, (_input, { userId }) => exportAccount(dependencies, userId));
  router.addRoute(endpoints.exportCards, (_input, { userId }) => exportCards(dependencies, userId));
  router.addRoute(endpoints.deleteAccount, async (_input, { userId }) => {
    await deleteAccount(dependencies, userId);
    return {};
  });
}
