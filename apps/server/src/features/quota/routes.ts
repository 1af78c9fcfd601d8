import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { getEntitlements } from './entitlements';

export function addQuotaRoutes(router: Router, { database, clock }: Dependencies): void {
  router.addRoute(endpoints.getEntitlements, (_input, { userId }) => getEntitlements(database, userId, clock.now()));
}
