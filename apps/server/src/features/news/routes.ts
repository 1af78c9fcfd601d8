import { ApiError, endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { getEntitlements } from '../quota/entitlements';
import { listRetoldStories } from './queries';

export function addNewsRoutes(router: Router, { database, clock, newsFeeds }: Dependencies): void {
  router.addRoute(endpoints.listNews, async ({ level }, { userId }) => {
    const { plan, schoolMode } = await getEntitlements(database, userId, clock.now());
    if (schoolMode) throw new ApiError('school_mode');
    if (plan === 'free') throw new ApiError('plan_required');
    return { hasFeeds: newsFeeds.length > 0, stories: await listRetoldStories(database, level) };
  });
}
