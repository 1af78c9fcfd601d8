import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { replacePushToken } from './queries';

export function addPushRoutes(router: Router, { database }: Dependencies): void {
  router.addRoute(endpoints.registerPushToken, async (input, { userId, tokenHash }) => {
    await replacePushToken(database, { ...input, userId, sessionTokenHash: tokenHash });
    return {};
  });
}
