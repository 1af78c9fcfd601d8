import type { ClassItemKey, ExamAttemptSummary, ExamReport, Homework } from '@coach/contract';
import type { NotNull } from 'kysely';
import type { Database, Tables } from '../../../database/schema';

export type Assignment = Omit<Homework, 'title'>;
export type Comment = Tables['classHomeworkComments'];

export interface AttemptResult extends Pick<ExamAttemptSummary, 'mode' | 'contentId' | 'result'> {
  homeworkId: string | null;
  userId: string;
  topicId: string | null;
  completedAt: Date | null;
}

/** A whole class, or one of its students. */
export interface WorkFilter {
  classId: string;
  userId?: string;
}

const ASSIGNMENT_COLUMNS = ['id', 'topicId', 'unitId', 'answerCount', 'dueDate'] as const;

/** The newest first. */
export function listAssignments(database: Database, classId: string): Promise<Assignment[]> {
  return database
    .selectFrom('classHomework')
    .select(ASSIGNMENT_COLUMNS)
    .where('classId', '=', classId)
    .orderBy('sequence', 'desc')
    .execute();
}

export function findAssignment(database: Database, id: string): Promise<(Assignment & ClassItemKey) | undefined> {
  return database
    .selectFrom('classHomework')
    .select([...ASSIGNMENT_COLUMNS, 'classId'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** In the order of completion, with unfinished attempts last. */
export function listAttemptResults(database: Database, filter: WorkFilter): Promise<AttemptResult[]> {
  return database
    .selectFrom('examAttempts')
    .innerJoin('classHomework', 'classHomework.id', 'homeworkId')
    .select(['homeworkId', 'userId', 'mode', 'contentId', 'examAttempts.topicId', 'result', 'completedAt'])
    .where((where) => where.and(filter))
    .orderBy('completedAt')
    .execute();
}

export function listHomeworkAttempts(
  database: Database,
  { classId, id }: ClassItemKey,
): Promise<{ userId: string; id: string; createdAt: Date; report: ExamReport }[]> {
  return database
    .selectFrom('examAttempts')
    .innerJoin('classHomework', 'classHomework.id', 'homeworkId')
    .select(['userId', 'examAttempts.id', 'createdAt', 'report'])
    .where((where) => where.and({ classId, homeworkId: id }))
    .where('report', 'is not', null)
    .$narrowType<{ report: NotNull }>()
    .orderBy('examAttempts.sequence', 'desc')
    .execute();
}

export async function hasAttempt(database: Database, homeworkId: string): Promise<boolean> {
  const query = database.selectFrom('examAttempts').select('id').where('homeworkId', '=', homeworkId);
  return (await query.limit(1).execute()).length > 0;
}

export function listComments(database: Database, filter: WorkFilter): Promise<Comment[]> {
  return database
    .selectFrom('classHomeworkComments')
    .innerJoin('classHomework', 'id', 'homeworkId')
    .select(['homeworkId', 'userId', 'comment'])
    .where((where) => where.and(filter))
    .execute();
}

/** Returns false when the same comment was already stored. */
export async function upsertComment(database: Database, row: Comment): Promise<boolean> {
  const changedRows = await database
    .insertInto('classHomeworkComments')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['homeworkId', 'userId'])
        .doUpdateSet(row)
        .where('classHomeworkComments.comment', '<>', row.comment),
    )
    .returning('userId')
    .execute();
  return changedRows.length > 0;
}

export async function deleteComment(database: Database, key: Omit<Comment, 'comment'>): Promise<void> {
  await database
    .deleteFrom('classHomeworkComments')
    .where((where) => where.and(key))
    .execute();
}
