import type { CoachAnswer } from '@coach/contract';
import type { Database } from '../../database/schema';

export async function findAnswer(database: Database, userId: string, id: string): Promise<CoachAnswer | undefined> {
  const row = await database
    .selectFrom('coachAnswers')
    .select('answer')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.answer;
}

export async function insertAnswer(database: Database, userId: string, id: string, answer: CoachAnswer): Promise<void> {
  await database
    .insertInto('coachAnswers')
    .values({ userId, id, answer: JSON.stringify(answer) })
    .execute();
}
