import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { waitUntil } from '../../test/polling';
import { migrateDatabase } from './migrate';

async function listAwaitedLockTypes({ database }) {
  const { rows } = await sql`
    select wait_event from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' order by wait_event`.execute(database);
  return rows.map(({ waitEvent }) => waitEvent);
}

it('waits for an advisory lock while another process migrates the job queue', async ({ onTestFinished }) => {
  const server = await createTestServer();
  const transaction = await server.database.startTransaction().execute();
  // This stops the first migration when it reaches the job queue.
  await sql`lock table graphile_worker.migrations`.execute(transaction);

  const migrations = Promise.all([migrateDatabase(server), migrateDatabase(server)]);
  onTestFinished(() => Promise.all([transaction.commit().execute(), migrations]));

  await waitUntil(async () => expect(await listAwaitedLockTypes(server)).toEqual(['advisory', 'relation']));
});
