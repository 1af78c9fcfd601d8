import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { listAds } from './service';

export function addAdRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.listAds, (_input, { userId }) => listAds(dependencies, userId));
}
