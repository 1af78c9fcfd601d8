import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createEvent } from '../../../../../packages/domain/test/events';
import { setUpSharedServer } from '../../../test/createTestServer';
import { createLearner } from '../../../test/fixtures';
import { waitUntil } from '../../../test/polling';
import { lockUser } from '../../database/lockUser';
import { loadProgress, loadProgressByUserId, recordEvents } from './service';

const MISTAKE = { type: 'mistakeMade', pattern: 'ser_estar', text: 'Soy bien.', correctedText: 'Estoy bien.' };
const CONTEXT = { now: new Date('2027-03-01'), localDate: '2027-03-01' };

const server = setUpSharedServer();

/** The next read of this learner's progress writes a checkpoint. */
async function createLearnerWith50Mistakes() {
  const learner = await createLearner(server);
  await learner.sync({ cursor: 0, events: Array.from({ length: 50 }, () => createEvent('2027-03-01', MISTAKE)) });
  return learner;
}

async function countBlockedQueries() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length;
}

it('applies each event once across a checkpoint', async () => {
  const { userId } = await createLearnerWith50Mistakes();
  await loadProgress(server.database, userId);

  await recordEvents(server.database, userId, [MISTAKE], CONTEXT);

  expect((await loadProgress(server.database, userId)).mistakes.ser_estar.count).toBe(51);
});

it('loads together learners with no events, with no checkpoint and with events after one', async () => {
  const learners = [
    await createLearner(server),
    await createLearnerWith50Mistakes(),
    await createLearnerWith50Mistakes(),
  ];
  const userIds = learners.map(({ userId }) => userId);
  await loadProgress(server.database, userIds[2]);
  await recordEvents(server.database, userIds[2], [MISTAKE], CONTEXT);

  const progressByUserId = await loadProgressByUserId(server.database, userIds);

  expect(userIds.map((userId) => progressByUserId.get(userId).mistakes.ser_estar?.count)).toEqual([undefined, 50, 51]);
});

it('does not deadlock when transactions that read progress hold every connection', async () => {
  const { userId } = await createLearner(server);
  const loadInTransaction = () =>
    server.database.transaction().execute((transaction) => loadProgress(transaction, userId));

  const reads = [...Array.from({ length: 20 }, loadInTransaction), loadProgress(server.database, userId)];

  await expect(Promise.all(reads)).resolves.toHaveLength(21);
});

it("does not deadlock with a transaction that holds the user's lock", async () => {
  const { userId } = await createLearnerWith50Mistakes();
  const recordMistake = (transaction) => recordEvents(transaction, userId, [MISTAKE], CONTEXT);
  let concurrentTransaction;

  await server.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    concurrentTransaction = server.database.transaction().execute(recordMistake);
    await waitUntil(async () => expect(await countBlockedQueries()).toBe(1));
    await recordMistake(transaction);
  });
  await concurrentTransaction;

  expect((await loadProgress(server.database, userId)).mistakes.ser_estar.count).toBe(52);
});

it('applies a history of several pages, and bounds completions with made-up ids', async () => {
  const { userId } = await createLearner(server);
  const drafts = Array.from({ length: 2500 }, (_, index) => ({ type: 'lessonSkipped', contentId: `lesson-${index}` }));
  await recordEvents(server.database, userId, [MISTAKE, ...drafts, MISTAKE], CONTEXT);

  const { mistakes, completions } = await loadProgress(server.database, userId);

  expect(mistakes.ser_estar.count).toBe(2);
  expect(Object.keys(completions)).toHaveLength(2000);
});
