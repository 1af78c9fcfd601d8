import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { writeDocument } from '../../apps/mobile/src/store/documents';
import { derivedStateVersionDocument, rebuildOutdatedState } from '../../apps/mobile/src/store/events';
import { openLearnerStore } from '../../apps/mobile/src/store/openStores';
import { syncStore } from '../../apps/mobile/src/store/sync';
import { openSqliteDatabase } from '../../apps/mobile/test/sqlite';
import { dropDatabase } from '../../apps/server/dev/databases';
import { createClient } from '../../apps/server/test/client';
import { createMigratedDatabase } from '../../apps/server/test/migratedDatabase';
import { startTestServer } from '../../apps/server/test/startTestServer';
import { describeStore } from './describeStore';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('format version %s', (version) => {
  const getFixturePath = (fileName) => join(FIXTURES_DIRECTORY, version, fileName);
  const expected = JSON.parse(readFileSync(getFixturePath('expected.json'), 'utf8'));

  let templateName;
  beforeAll(async () => {
    templateName = await createMigratedDatabase(readFileSync(getFixturePath('database.sql'), 'utf8'));
  });
  afterAll(() => dropDatabase(templateName));

  async function startFixtureServer() {
    const server = await startTestServer(templateName);
    onTestFinished(server.stop);
    return server;
  }

  function openFixtureStore() {
    const directory = mkdtempSync(join(tmpdir(), 'coach-fixture-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    copyFileSync(getFixturePath('phone.db'), join(directory, 'phone.db'));
    return openLearnerStore({ openDatabase: () => openSqliteDatabase(join(directory, 'phone.db')) }, 'fixture');
  }

  it("opens the phone's store whole", () => {
    expect(describeStore(openFixtureStore())).toMatchObject(expected.phone);
  });

  it("derives the same state again from the phone's events", () => {
    const store = openFixtureStore();

    writeDocument(store, derivedStateVersionDocument, 0);
    rebuildOutdatedState(store);

    expect(describeStore(store)).toMatchObject(expected.phone);
  });

  it('answers the recorded requests from the migrated database', async () => {
    const server = await startFixtureServer();

    const responses = await Promise.all(
      expected.requests.map(({ token, name, input }) => createClient(server, token)[name](input)),
    );

    expect(responses).toMatchObject(expected.requests.map(({ response }) => response));
  });

  it("restores the learner on a new phone, with the old phone's unsent events", async () => {
    const { sync } = createClient(await startFixtureServer(), expected.learnerToken);
    const newStore = openLearnerStore({ openDatabase: () => openSqliteDatabase() }, 'fixture');

    await syncStore(openFixtureStore(), sync);
    await syncStore(newStore, sync);

    expect(describeStore(newStore)).toMatchObject({ ...expected.phone, unsentEventIds: [], recordings: [] });
  });
});
