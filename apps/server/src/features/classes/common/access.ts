import { ApiError } from '@coach/contract';
import type { Database } from '../../../database/schema';
import { findClassAccess } from './queries';

export type ClassRole = 'teacher' | 'student';

/** "author" is the teacher of a class that is still open, and "participant" is the teacher or a current student. */
export type Audience = ClassRole | 'author' | 'participant';

/** Throws forbidden for an unknown classId too. */
export async function requireClassRole(
  database: Database,
  audience: Audience,
  classId: string,
  userId: string,
): Promise<ClassRole> {
  const access = await findClassAccess(database, classId, userId);
  if (access?.teacherId === userId && audience !== 'student') {
    if (audience === 'author' && !access.isActive) throw new ApiError('class_inactive');
    return 'teacher';
  }
  if (access?.state === 'active' && (audience === 'student' || audience === 'participant')) return 'student';
  throw new ApiError('forbidden');
}
