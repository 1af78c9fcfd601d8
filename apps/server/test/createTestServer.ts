import { inject, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../dev/databases';
import { acquireDatabase, releaseDatabase } from './databasePool';
import { startServerOnDatabase } from './startTestServer';

/** The database is reused after stop, so a test that changes its schema calls startTestServer instead. */
export async function startPooledServer(overrides = {}) {
  const databaseName = await acquireDatabase(inject('templateName'));
  const server = await startServerOnDatabase(getDatabaseUrl(databaseName), overrides);
  return { ...server, stop: () => server.stop().then(() => releaseDatabase(databaseName)) };
}

/** Starts a server on an empty database, and stops it when the current test ends. */
export async function createTestServer(overrides = {}) {
  const server = await startPooledServer(overrides);
  onTestFinished(server.stop);
  return server;
}
