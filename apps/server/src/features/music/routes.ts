import { listSongs } from '@coach/content/songs';
import { ApiError, endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { getEntitlements } from '../quota/entitlements';

export function addMusicRoutes(router: Router, { database, clock }: Dependencies): void {
  router.addRoute(endpoints.listSongs, async (_input, { userId }) => {
    const { plan, schoolMode } = await getEntitlements(database, userId, clock.now());
    if (plan === 'free') throw new ApiError('plan_required');
    return listSongs().filter(({ isSchoolSuitable }) => isSchoolSuitable || !schoolMode);
  });
}
