import { ApiError, type endpoints, type Output } from '@coach/contract';
import type { Level } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';
import { listRetoldStories } from './queries';

export async function listNews(
  { database, clock, newsFeeds }: Dependencies,
  userId: string,
  level: Level,
): Promise<Output<typeof endpoints.listNews>> {
  const { plan, schoolMode } = await getEntitlements(database, userId, clock.now());
  if (schoolMode) throw new ApiError('school_mode');
  if (plan === 'free') throw new ApiError('plan_required');

  return { hasFeeds: newsFeeds.length > 0, stories: await listRetoldStories(database, level) };
}
