// Saves a phone's store and a database as this release writes them: npm run write:fixture -- 2
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openLearnerStore } from '../../apps/mobile/src/store/openStores';
import { openSqliteDatabase } from '../../apps/mobile/test/sqlite';
import { createLearner } from '../../apps/server/test/fixtures';
import { startServerOnNewDatabase } from '../../apps/server/test/startTestServer';
import { describeStore } from './describeStore';
import { populateDatabase } from './populateDatabase';
import { populatePhone } from './populatePhone';

/** Plain statements: no comments, psql commands or settings of one PostgreSQL version. */
function dumpDatabase(databaseUrl: string) {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', '--exclude-schema=graphile_worker'];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' }).replace(/^((--|\\|SET ).*)?\n/gm, '');
}

const version = process.argv[2];
if (!/^\d+$/.test(version)) throw new Error(`version must be an integer, received ${version}`);
const outputDirectory = join(import.meta.dirname, 'fixtures', version);
// Fails when the directory exists: a released fixture never changes.
mkdirSync(outputDirectory);

const server = await startServerOnNewDatabase();
try {
  const learner = await createLearner(server, 'learner@example.com');
  const store = openLearnerStore({ openDatabase: () => openSqliteDatabase() }, learner.userId);
  const readRequests = await populateDatabase(server, learner);
  await populatePhone(server, learner, store);

  const requests = [];
  for (const [client, name, input] of readRequests) {
    requests.push({ token: client.token, name, input, response: await client[name](input) });
  }
  const expected = { learnerToken: learner.token, phone: describeStore(store), requests };
  writeFileSync(join(outputDirectory, 'expected.json'), JSON.stringify(expected, null, 2));
  writeFileSync(join(outputDirectory, 'database.sql'), dumpDatabase(server.databaseUrl));
  store.database.run('vacuum into ?', [join(outputDirectory, 'phone.db')]);
} finally {
  await server.stop();
}
