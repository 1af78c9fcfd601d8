import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { listNews } from './service';

export function addNewsRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.listNews, ({ level }, { userId }) => listNews(dependencies, userId, level));
}
