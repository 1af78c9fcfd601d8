import type { Ad } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';
import defaultAds from './defaultAds.json';
import { listStoredAds } from './queries';

export async function listAds({ database, clock }: Dependencies, userId: string): Promise<Ad[]> {
  const { plan } = await getEntitlements(database, userId, clock.now());
  if (plan !== 'free') return [];

  const ads = await listStoredAds(database);
  return ads.length > 0 ? ads : defaultAds;
}
