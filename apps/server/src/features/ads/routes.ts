import { endpoints } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { getEntitlements } from '../quota/entitlements';
import { DEFAULT_ADS } from './defaultAds';
import { listStoredAds } from './queries';

export function addAdRoutes(router: Router, { database, clock }: Dependencies): void {
  router.addRoute(endpoints.listAds, async (_input, { userId }) => {
    const { plan } = await getEntitlements(database, userId, clock.now());
    if (plan !== 'free') return [];
    const ads = await listStoredAds(database);
    return ads.length > 0 ? ads : DEFAULT_ADS;
  });
}
