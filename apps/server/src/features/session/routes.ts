import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { deleteSession } from './queries';
import { requestSignInCode, verifySignInCode } from './service';

export function addSessionRoutes(router: Router, dependencies: Dependencies): void {
  router.addPublicRoute(endpoints.requestSignInCode, async (input, { ip }) => {
    await requestSignInCode(dependencies, input, ip);
    return {};
  });

  router.addPublicRoute(endpoints.verifySignInCode, (input) => verifySignInCode(dependencies, input));

  router.addRoute(endpoints.revokeSession, async (_input, { tokenHash }) => {
    await deleteSession(dependencies.database, tokenHash);
    return {};
  });
}
