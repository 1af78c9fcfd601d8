import type { ClassRolePlay } from '@coach/contract';
import type { Database } from '../../../database/schema';

export function listClassRolePlays(database: Database, classId: string): Promise<ClassRolePlay[]> {
  return database
    .selectFrom('classRolePlays')
    .select(['id', 'card'])
    .where('classId', '=', classId)
    .orderBy('sequence')
    .execute();
}
