import { ApiError, type ClassItemKey, type Student } from '@coach/contract';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../../database/schema';
import type { MemberState } from '../../../database/classTables';

const ITEM_TABLES = {
  post: 'classPosts',
  resource: 'classResources',
  quiz: 'classQuizzes',
  homework: 'classHomework',
  rolePlay: 'classRolePlays',
  game: 'classGames',
} as const;

export type LockMode = 'forShare' | 'forNoKeyUpdate';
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

export async function findClassName(database: Database, classId: string): Promise<string | undefined> {
  return (await database.selectFrom('classes').select('name').where('id', '=', classId).executeTakeFirst())?.name;
}

const nameCollator = new Intl.Collator('es', { numeric: true });

export async function listStudents(
  database: Database,
  classId: string,
  state: MemberState = 'active',
): Promise<Student[]> {
  const students = await database
    .selectFrom('classMembers')
    .select(['userId', 'displayName'])
    .where((where) => where.and({ classId, state }))
    .orderBy('userId')
    .execute();
  return students.sort((a, b) => nameCollator.compare(a.displayName, b.displayName));
}

export async function lockClass(transaction: Database, classId: string): Promise<void> {
  await transaction.selectFrom('classes').select('id').where('id', '=', classId).forNoKeyUpdate().execute();
}

/** Returns false when row replaces an item, as a retry after a lost response does. */
export async function upsertItem<Kind extends ItemKind>(
  database: Database,
  kind: Kind,
  row: ItemRow<Kind>,
): Promise<boolean> {
  const tableName = ITEM_TABLES[kind as ItemKind];
  const { isNew } = await database
    .insertInto(tableName)
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row).where(`${tableName}.classId`, '=', row.classId))
    // PostgreSQL leaves xmax at 0 in an inserted row.
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  return isNew;
}

export async function deleteItem(database: Database, kind: ItemKind, { classId, id }: ClassItemKey): Promise<void> {
  await database.deleteFrom(ITEM_TABLES[kind]).where('classId', '=', classId).where('id', '=', id).execute();
}
