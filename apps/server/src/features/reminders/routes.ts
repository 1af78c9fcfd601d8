import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { replacePushToken } from '../push/queries';
import { setReminderTimeZone } from './service';

export function addReminderRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.registerPushToken, async ({ token, uiLang, timeZone }, { userId, tokenHash }) => {
    await replacePushToken(dependencies.database, { token, uiLang, userId, sessionTokenHash: tokenHash });
    await setReminderTimeZone(dependencies, userId, timeZone);
    return {};
  });
}
