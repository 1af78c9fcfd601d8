import { listSongs } from '@coach/content/songs';
import { ApiError, type endpoints, type Output } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';

export async function listAllowedSongs(
  { database, clock }: Dependencies,
  userId: string,
): Promise<Output<typeof endpoints.listSongs>> {
  const { plan, schoolMode } = await getEntitlements(database, userId, clock.now());
  if (plan === 'free') throw new ApiError('plan_required');

  return listSongs().filter(({ isSchoolSuitable }) => isSchoolSuitable || !schoolMode);
}
