import { sql } from 'kysely';
import type { Database } from '../../database/schema';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const tableName of ['signInCodes', 'rateLimits', 'sessions'] as const) {
    await database.deleteFrom(tableName).where('expiresAt', '<=', now).execute();
  }
}

/** An image is either a generated picture or an uploaded photo. */
export async function deleteUnsentPhotos(database: Database, uploadedBefore: Date): Promise<void> {
  await sql`
    delete from images where created_at < ${uploadedBefore}
    and not exists (select from pictures where (user_id, id) = (images.user_id, images.id))
    and not exists (select from chat_exchanges where (user_id, photo_id) = (images.user_id, images.id))
  `.execute(database);
}
