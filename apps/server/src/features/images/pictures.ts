import { findItem } from '@coach/content';
import { ApiError, requireFound, type endpoints, type Output } from '@coach/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { confirmReservation, releaseReservation, type ChargeKey } from '../quota/queries';
import { reserveQuota } from '../quota/reservations';
import { assertSafeText } from '../safety/verdict';
import { encodeJpeg } from './encodeJpeg';
import { findPicture, insertImage, insertPicture, listPictures, updatePictureStatus } from './queries';

/** A picture that is not ready by then has failed, and is not charged. */
const PICTURE_TIMEOUT_SECONDS = 600;

function getChargeKey(userId: string, id: string): ChargeKey {
  return { userId, kind: 'images', idempotencyKey: id };
}

function hasTimedOut(createdAt: Date, now: Date): boolean {
  return addSeconds(createdAt, PICTURE_TIMEOUT_SECONDS) <= now;
}

export const drawPictureJob: Job<{ userId: string; id: string }> = {
  name: 'drawPicture',
  async run(dependencies, { userId, id }) {
    const { database, clock, imageGen, logger } = dependencies;
    try {
      const { itemId, createdAt } = requireFound(await findPicture(database, userId, id));
      if (hasTimedOut(createdAt, clock.now())) throw new Error('The picture timed out in the queue');
      await updatePictureStatus(database, userId, id, 'drawing');

      // The prompt holds only the course's own text, never the learner's.
      const { en, example } = requireFound(findItem(itemId));
      const prompt = `A warm, simple ink and watercolour illustration with no text. ${example.en} The subject is: ${en}.`;
      await assertSafeText(dependencies, prompt, true);
      const jpeg = await encodeJpeg(await requireFound(imageGen).generateImage(prompt));
      if (hasTimedOut(createdAt, clock.now())) throw new Error('The picture timed out in the generator');

      await database.transaction().execute(async (transaction) => {
        await insertImage(transaction, userId, id, jpeg);
        await updatePictureStatus(transaction, userId, id, 'ready');
        await confirmReservation(transaction, getChargeKey(userId, id));
      });
    } catch (err) {
      logger.warn({ err }, 'picture failed');
      await updatePictureStatus(database, userId, id, 'failed');
      await releaseReservation(database, getChargeKey(userId, id));
    }
  },
};

export async function requestPicture(
  dependencies: Dependencies,
  userId: string,
  { id, itemId }: { id: string; itemId: string },
): Promise<void> {
  const { database, clock, imageGen } = dependencies;
  if (!imageGen) throw new ApiError('not_found', 'No image generator is configured');
  requireFound(findItem(itemId));
  if (await findPicture(database, userId, id)) return;

  await reserveQuota(dependencies, getChargeKey(userId, id), PICTURE_TIMEOUT_SECONDS);
  await database.transaction().execute(async (transaction) => {
    await insertPicture(transaction, { userId, id, itemId, status: 'queued', createdAt: clock.now() });
    await enqueueJob(transaction, drawPictureJob, { userId, id });
  });
}

export async function getPictures(
  { database, clock, imageGen }: Dependencies,
  userId: string,
): Promise<Output<typeof endpoints.listPictures>> {
  const pictures = (await listPictures(database, userId)).map(({ id, itemId, status, createdAt }) => ({
    id,
    itemId,
    status: status !== 'ready' && hasTimedOut(createdAt, clock.now()) ? 'failed' : status,
  }));
  return { isEnabled: imageGen !== undefined, pictures };
}
