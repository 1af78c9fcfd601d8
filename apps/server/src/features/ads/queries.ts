import type { Ad } from '@coach/contract';
import type { Database } from '../../database/schema';

export function listStoredAds(database: Database): Promise<(Ad & { id: number })[]> {
  return database.selectFrom('ads').selectAll().orderBy('id').execute();
}

export async function insertAd(database: Database, { title, body, url }: Ad): Promise<void> {
  await database
    .insertInto('ads')
    .values({ title: JSON.stringify(title), body: JSON.stringify(body), url })
    .execute();
}

export async function deleteAd(database: Database, id: number): Promise<boolean> {
  return (await database.deleteFrom('ads').where('id', '=', id).executeTakeFirstOrThrow()).numDeletedRows > 0;
}
