import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { deleteSession } from './queries';
import { requestSignInCode, verifySignInCode } from './service';

export function addSessionRoutes(router: Router, dependencies: Dependencies): void {
  const { termsUrl, privacyUrl } = dependencies.settings;
  router.addPublicRoute(endpoints.getLegalUrls, async () => ({ termsUrl, privacyUrl }));

  router.addPublicRoute(endpoints.requestSignInCode, (input, { ip }) => requestSignInCode(dependencies, input, ip));

  router.addPublicRoute(endpoints.verifySignInCode, (input) => verifySignInCode(dependencies, input));

  router.addRoute(endpoints.revokeSession, async (_input, { tokenHash }) => {
    await deleteSession(dependencies.database, tokenHash);
    return {};
  });
}
