import { addDays } from 'date-fns/addDays';
import type { Dependencies } from '../src/dependencies';
import { upsertUser } from '../src/features/session/queries';
import { appendEvents } from '../src/features/progress/eventQueries';
import { simulateHistory } from './simulateHistory';

export const PREMIUM_LEARNER_EMAIL = 'premium@example.com';
const HISTORY_DAY_COUNT = 30;

export async function seedDatabase({ database, clock }: Dependencies): Promise<void> {
  const learner = database.selectFrom('users').select('id').where('email', '=', PREMIUM_LEARNER_EMAIL);
  if (await learner.executeTakeFirst()) return;

  const now = clock.now();
  const startTime = addDays(now, -HISTORY_DAY_COUNT);
  await database.transaction().execute(async (transaction) => {
    const userId = await upsertUser(transaction, PREMIUM_LEARNER_EMAIL, startTime);
    await transaction
      .insertInto('subscriptions')
      .values({ userId, status: 'active', renewsAt: addDays(now, 365) })
      .execute();
    await appendEvents(transaction, userId, simulateHistory(startTime, HISTORY_DAY_COUNT));
  });
}
