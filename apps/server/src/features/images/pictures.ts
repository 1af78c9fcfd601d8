import { randomUUID } from 'node:crypto';
import { findItem } from '@coach/content';
import { ApiError, requireFound, type endpoints, type Output } from '@coach/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Dependencies } from '../../dependencies';
import { lockUser } from '../../database/lockUser';
import { enqueueJob, type Job } from '../../jobs/job';
import { confirmReservation, releaseReservation, type ChargeKey } from '../quota/queries';
import { reserveQuotaInTransaction } from '../quota/reservations';
import { assertSafeText } from '../safety/verdict';
import { encodeJpeg } from './encodeJpeg';
import { findQueuedPicture, insertImage, insertPicture, listPictures, updatePictureStatus } from './queries';

/** A picture that is not ready by then has failed, and is not charged. */
const PICTURE_TIMEOUT_SECONDS = 600;

function getChargeKey(userId: string, id: string): ChargeKey {
  return { userId, kind: 'images', idempotencyKey: id };
}

function hasTimedOut(createdAt: Date, now: Date): boolean {
  return addSeconds(createdAt, PICTURE_TIMEOUT_SECONDS) <= now;
}

/** The payload has no user id, since a queued job outlives the deletion of its account. */
export const drawPictureJob: Job<{ id: string }> = {
  name: 'drawPicture',
  async run(dependencies, { id }) {
    const { database, clock, imageGen, logger } = dependencies;
    const picture = await findQueuedPicture(database, id);
    if (!picture) return;
    const { userId, itemId, createdAt } = picture;
    try {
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

/** An item has one picture, so a second tap or a second phone starts and charges nothing. */
export async function requestPicture(
  dependencies: Dependencies,
  userId: string,
  { itemId }: { itemId: string },
): Promise<void> {
  const { database, clock, imageGen } = dependencies;
  if (!imageGen) throw new ApiError('not_found', 'No image generator is configured');
  requireFound(findItem(itemId));

  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { pictures } = await getPictures({ ...dependencies, database: transaction }, userId);
    if (pictures.some((picture) => picture.itemId === itemId && picture.status !== 'failed')) return;

    const id = randomUUID();
    await reserveQuotaInTransaction(transaction, getChargeKey(userId, id), clock.now(), PICTURE_TIMEOUT_SECONDS);
    await insertPicture(transaction, { userId, id, itemId, status: 'queued', createdAt: clock.now() });
    await enqueueJob(transaction, drawPictureJob, { id });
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
