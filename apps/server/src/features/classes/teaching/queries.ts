import { ApiError, type ClassSummary } from '@coach/contract';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../../database/schema';

export async function upsertTeacher(database: Database, teacher: Tables['teachers']): Promise<void> {
  await database
    .insertInto('teachers')
    .values(teacher)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(teacher))
    .execute();
}

export async function isTeacher(database: Database, userId: string): Promise<boolean> {
  return (await database.selectFrom('teachers').select('userId').where('userId', '=', userId).execute()).length > 0;
}

export async function isCodeTaken(database: Database, code: string): Promise<boolean> {
  return (await database.selectFrom('classes').select('id').where('code', '=', code).execute()).length > 0;
}

function selectClassSummaries(database: Database): SelectQueryBuilder<Tables, 'classes' | 'teachers', ClassSummary> {
  const memberCount = sql<number>`(
    select count(*)::integer from class_members where class_id = classes.id and state = 'active'
  )`;
  return database
    .selectFrom('classes')
    .innerJoin('teachers', 'teachers.userId', 'classes.userId')
    .select(['id', 'name', 'code', 'isActive', 'memberLimit', memberCount.as('memberCount')]);
}

/** Open classes first, then the newest. */
export function listClasses(database: Database, userId: string): Promise<ClassSummary[]> {
  return selectClassSummaries(database)
    .where('classes.userId', '=', userId)
    .orderBy('isActive', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

export function getClassSummary(database: Database, classId: string): Promise<ClassSummary> {
  return selectClassSummaries(database)
    .where('id', '=', classId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export async function upsertClass(database: Database, row: Insertable<Tables['classes']>): Promise<void> {
  await database
    .insertInto('classes')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ name: row.name }).where('classes.userId', '=', row.userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
}

export async function updateClass(
  database: Database,
  classId: string,
  changes: { code: string } | { isActive: false },
): Promise<void> {
  await database.updateTable('classes').set(changes).where('id', '=', classId).execute();
}

export async function deleteClass(database: Database, classId: string): Promise<void> {
  await database.deleteFrom('classes').where('id', '=', classId).execute();
}
