import type { EndedClass, Student, StudentKey } from '@coach/contract';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema';
import type { MemberState } from '../../../database/classTables';

/** The lock serializes concurrent joins, so that they cannot exceed memberLimit. */
export function lockClassByCode(
  transaction: Database,
  code: string,
): Promise<{ id: string; teacherId: string; isActive: boolean; memberLimit: number } | undefined> {
  return transaction
    .selectFrom('classes')
    .innerJoin('teachers', 'teachers.userId', 'classes.userId')
    .select(['id', 'classes.userId as teacherId', 'isActive', 'memberLimit'])
    .where('code', '=', code)
    .forNoKeyUpdate('classes')
    .executeTakeFirst();
}

export function findActiveMembership(
  database: Database,
  userId: string,
): Promise<{ id: string; name: string; displayName: string } | undefined> {
  return database
    .selectFrom('classMembers')
    .innerJoin('classes', 'id', 'classId')
    .select(['id', 'name', 'displayName'])
    .where('classMembers.userId', '=', userId)
    .where('state', '=', 'active')
    .executeTakeFirst();
}

/** The class that userId joined last, if its teacher removed them or closed it. */
export async function findEndedClass(database: Database, userId: string): Promise<EndedClass | undefined> {
  const membership = await database
    .selectFrom('classMembers')
    .innerJoin('classes', 'id', 'classId')
    .select(['name', 'joinedAt', 'state', 'isActive'])
    .where('classMembers.userId', '=', userId)
    .orderBy('joinedAt', 'desc')
    .executeTakeFirst();
  if (!membership || (membership.isActive && membership.state !== 'removed')) return undefined;
  const { name, joinedAt, state } = membership;
  return { name, joinedAt: joinedAt.toISOString(), reason: state === 'removed' ? 'removed' : 'closed' };
}

/** The members, other than userId, who count against the member limit. */
export async function countOtherMembers(
  database: Database,
  { classId, userId }: StudentKey,
  now: Date,
): Promise<number> {
  const { count } = await database
    .selectFrom('classMembers')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('classId', '=', classId)
    .where('userId', '<>', userId)
    .where((where) => where('state', '=', 'active').or(where('state', '=', 'left').and('countedUntil', '>', now)))
    .executeTakeFirstOrThrow();
  return count;
}

export function listCountedFormerMembers(database: Database, classId: string, now: Date): Promise<Student[]> {
  return database
    .selectFrom('classMembers')
    .select(['userId', 'displayName'])
    .where('classId', '=', classId)
    .where('state', '=', 'left')
    .where('countedUntil', '>', now)
    .orderBy('joinedAt')
    .execute();
}

export async function upsertMembership(
  database: Database,
  key: StudentKey,
  displayName: string,
  joinedAt: Date,
): Promise<void> {
  const changes = { displayName, joinedAt, state: 'active', countedUntil: null } as const;
  await database
    .insertInto('classMembers')
    .values({ ...key, ...changes })
    .onConflict((conflict) => conflict.columns(['classId', 'userId']).doUpdateSet(changes))
    .execute();
}

export async function updateDisplayName(database: Database, key: StudentKey, displayName: string): Promise<void> {
  await database
    .updateTable('classMembers')
    .set({ displayName })
    .where((where) => where.and({ ...key, state: 'active' }))
    .execute();
}

export async function hasClassCode(database: Database, id: string, code: string): Promise<boolean> {
  const query = database.selectFrom('classes').select('id');
  return (await query.where((where) => where.and({ id, code })).execute()).length > 0;
}

/** Returns false when the membership is in none of expectedStates. */
export async function updateMembership(
  database: Database,
  key: StudentKey,
  expectedStates: MemberState[],
  changes: { state: MemberState; countedUntil: Date | null },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('classMembers')
    .set(changes)
    .where((where) => where.and(key))
    .where('state', 'in', expectedStates)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function upsertPlanExtension(database: Database, userId: string, expiresAt: Date): Promise<void> {
  await database
    .insertInto('classPlanExtensions')
    .values({ userId, expiresAt })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ expiresAt }))
    .execute();
}

/** Keeps the extension while the user counts against the member limit of a class that they left. */
export async function deleteUncountedPlanExtension(database: Database, userId: string, now: Date): Promise<void> {
  await sql`
    delete from class_plan_extensions where user_id = ${userId} and not exists (
      select from class_members where user_id = ${userId} and state = 'left' and counted_until > ${now}
    )`.execute(database);
}
