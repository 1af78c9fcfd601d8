import type { BoardPost, ClassItemKey } from '@coach/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema';

const MAX_POST_COUNT = 200;

/** The newest first. */
export async function listPosts(database: Database, classId: string): Promise<BoardPost[]> {
  const rows = await database
    .selectFrom('classPosts')
    .select(['id', 'body', 'createdAt', sql<boolean>`jpeg is not null`.as('hasImage')])
    .where('classId', '=', classId)
    .orderBy('sequence', 'desc')
    .limit(MAX_POST_COUNT)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function findPostImage(database: Database, { classId, id }: ClassItemKey): Promise<Buffer | undefined> {
  const post = await database
    .selectFrom('classPosts')
    .select('jpeg')
    .where((where) => where.and({ classId, id }))
    .executeTakeFirst();
  return post?.jpeg ?? undefined;
}
