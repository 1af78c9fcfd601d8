import type { ClassItemKey, ExamReport, Homework } from '@coach/contract';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../../database/schema';

/** finishedUserIds holds the current members who have a complete report for topicId. */
type HomeworkRow = Omit<Homework, 'title'> & { finishedUserIds: string[] };

export function listHomeworkRows(database: Database, classId: string): Promise<HomeworkRow[]> {
  const finishedUserIds = sql<string[]>`array(
    select distinct user_id from exam_attempts join class_members using (user_id)
    where homework_id = class_homework.id and class_id = class_homework.class_id
      and state = 'active' and result ->> 'isComplete' = 'true'
      and (exam_attempts.topic_id = class_homework.topic_id or (class_homework.topic_id is null and mode = 'mock'))
  )`;
  return database
    .selectFrom('classHomework')
    .select(['id', 'topicId', 'dueDate', finishedUserIds.as('finishedUserIds')])
    .where('classId', '=', classId)
    .orderBy('sequence', 'desc')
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

/** Whether the stored homework has an attempt, and a topic other than topicId. */
export async function hasAttemptOnOtherTopic(
  database: Database,
  { classId, id }: ClassItemKey,
  topicId: string | null,
): Promise<boolean> {
  const attempt = await database
    .selectFrom('classHomework')
    .innerJoin('examAttempts', 'homeworkId', 'classHomework.id')
    .select('examAttempts.id')
    .where((where) => where.and({ classId, homeworkId: id }))
    .where('classHomework.topicId', 'is distinct from', topicId)
    .executeTakeFirst();
  return attempt !== undefined;
}
