import type { Database, Tables } from '../../database/schema';

type PictureRow = Tables['pictures'];

export async function insertImage(database: Database, userId: string, id: string, jpeg: Buffer): Promise<void> {
  await database.insertInto('images').values({ userId, id, jpeg }).execute();
}

export async function findImage(database: Database, userId: string, id: string): Promise<Buffer | undefined> {
  const image = await database
    .selectFrom('images')
    .select('jpeg')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return image?.jpeg;
}

export async function insertPicture(database: Database, picture: PictureRow): Promise<void> {
  await database.insertInto('pictures').values(picture).execute();
}

export function findQueuedPicture(database: Database, id: string): Promise<PictureRow | undefined> {
  return database
    .selectFrom('pictures')
    .selectAll()
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .executeTakeFirst();
}

/** The newest picture of each item. */
export function listPictures(database: Database, userId: string): Promise<PictureRow[]> {
  return database
    .selectFrom('pictures')
    .selectAll()
    .where('userId', '=', userId)
    .distinctOn('itemId')
    .orderBy('itemId')
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function updatePictureStatus(
  database: Database,
  userId: string,
  id: string,
  status: PictureRow['status'],
): Promise<void> {
  await database.updateTable('pictures').set({ status }).where('userId', '=', userId).where('id', '=', id).execute();
}
