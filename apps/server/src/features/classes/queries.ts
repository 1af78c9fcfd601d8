import type { ClassItemKey } from '@coach/contract';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../database/schema';
import type { MemberState } from './tables';

const ITEM_TABLES = {
  post: 'classPosts',
  resource: 'classResources',
  quiz: 'classQuizzes',
  homework: 'classHomework',
  game: 'classGames',
} as const;

export type ItemKind = keyof typeof ITEM_TABLES;
export type ItemRow<Kind extends ItemKind> = Insertable<Tables[(typeof ITEM_TABLES)[Kind]]> & ClassItemKey;

export function findClassAccess(
  database: Database,
  classId: string,
  userId: string,
): Promise<{ teacherId: string; isActive: boolean; state: MemberState | null } | undefined> {
  return database
    .selectFrom('classes')
    .leftJoin('classMembers', (join) => join.onRef('classId', '=', 'id').on('classMembers.userId', '=', userId))
    .select(['classes.userId as teacherId', 'isActive', 'state'])
    .where('id', '=', classId)
    .executeTakeFirst();
}

export async function lockClass(transaction: Database, classId: string): Promise<void> {
  await transaction.selectFrom('classes').select('id').where('id', '=', classId).forNoKeyUpdate().execute();
}

/** Returns false when the id is already stored. */
export async function insertItem<Kind extends ItemKind>(
  database: Database,
  kind: Kind,
  row: ItemRow<Kind>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto(ITEM_TABLES[kind as ItemKind])
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function deleteItem(database: Database, kind: ItemKind, { classId, id }: ClassItemKey): Promise<void> {
  await database.deleteFrom(ITEM_TABLES[kind]).where('classId', '=', classId).where('id', '=', id).execute();
}
