import { randomUUID } from 'node:crypto';
import { ApiError } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import { getEntitlements } from '../quota/entitlements';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { encodeJpeg } from './encodeJpeg';
import { insertImage } from './queries';

const PHOTOS_PER_USER: RateLimit = { name: 'photosPerUser', maxCount: 50, windowMinutes: 24 * 60 };

export async function uploadPhoto(dependencies: Dependencies, userId: string, base64: string): Promise<{ id: string }> {
  const { database, clock } = dependencies;
  const { schoolMode } = await getEntitlements(database, userId, clock.now());
  if (schoolMode) throw new ApiError('school_mode');
  await consumeRateLimit(dependencies, PHOTOS_PER_USER, userId);

  const id = randomUUID();
  await insertImage(database, userId, id, await encodeJpeg(Buffer.from(base64, 'base64')));
  return { id };
}
