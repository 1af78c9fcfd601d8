import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';

export function addSafetyRoutes(router: Router, { settings }: Dependencies): void {
  router.addRoute(endpoints.getHelpline, async () => ({ override: settings.helpline ?? null }));
}
