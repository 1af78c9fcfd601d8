import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { listAllowedSongs } from './service';

export function addMusicRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.listSongs, (_input, { userId }) => listAllowedSongs(dependencies, userId));
}
