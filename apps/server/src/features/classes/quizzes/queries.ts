import type { ClassItemKey, LearnerClass, QuizSummary, StudentKey, TeacherClass } from '@coach/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../../database/schema';
import type { LockMode } from '../common/queries';

export type Quiz = Pick<Selectable<Tables['classQuizzes']>, 'title' | 'dueDate' | 'questions'>;
type QuizAnswer = Tables['classQuizAnswers'];

function selectQuizSummaries(
  database: Database,
  classId: string,
): SelectQueryBuilder<Tables, 'classQuizzes', QuizSummary> {
  return database
    .selectFrom('classQuizzes')
    .select(['id', 'title', 'dueDate', sql<number>`json_array_length(questions)`.as('questionCount')])
    .where('classId', '=', classId)
    .orderBy('sequence', 'desc');
}

export function listLearnerQuizzes(
  database: Database,
  { classId, userId }: StudentKey,
): Promise<LearnerClass['quizzes']> {
  return selectQuizSummaries(database, classId)
    .leftJoin('classQuizAnswers', (join) => join.onRef('quizId', '=', 'id').on('userId', '=', userId))
    .select([
      sql<number>`count(quiz_id)::integer`.as('answerCount'),
      sql<number>`(count(*) filter (where is_correct))::integer`.as('correctCount'),
    ])
    .groupBy('id')
    .execute();
}

export function listTeacherQuizzes(database: Database, classId: string): Promise<TeacherClass['quizzes']> {
  const finishedCount = sql<number>`(
    select count(*)::integer from (
      select from class_quiz_answers join class_members using (user_id)
      where quiz_id = class_quizzes.id and class_id = class_quizzes.class_id and state = 'active'
      group by user_id having count(*) = (select json_array_length(questions))
    ) finished_students
  )`;
  return selectQuizSummaries(database, classId).select(finishedCount.as('finishedCount')).execute();
}

export function findQuiz(
  database: Database,
  { classId, id }: ClassItemKey,
  lockMode?: LockMode,
): Promise<Quiz | undefined> {
  const query = database
    .selectFrom('classQuizzes')
    .select(['title', 'dueDate', 'questions'])
    .where((where) => where.and({ classId, id }));
  return (lockMode ? query[lockMode]() : query).executeTakeFirst();
}

export async function regradeAnswers(database: Database, quizId: string, answerIndexes: number[]): Promise<void> {
  await database
    .updateTable('classQuizAnswers')
    .set({ isCorrect: sql`option_index = (${answerIndexes}::integer[])[question_index + 1]` })
    .where('quizId', '=', quizId)
    .execute();
}

/** The oldest first. */
export function listQuizAnswers(
  database: Database,
  filter: { quizId: string; userId?: string },
): Promise<QuizAnswer[]> {
  return database
    .selectFrom('classQuizAnswers')
    .selectAll()
    .where((where) => where.and(filter))
    .orderBy('answeredAt')
    .execute();
}

export async function insertQuizAnswer(database: Database, answer: QuizAnswer): Promise<void> {
  await database.insertInto('classQuizAnswers').values(answer).execute();
}
