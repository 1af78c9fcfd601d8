import { inject, onTestFinished } from 'vitest';
import { startServerOnPooledDatabase } from './startTestServer';

export function startPooledServer(overrides = {}) {
  return startServerOnPooledDatabase(inject('templateName'), overrides);
}

/** Starts a server on an empty database, and stops it when the current test ends. */
export async function createTestServer(overrides = {}) {
  const server = await startPooledServer(overrides);
  onTestFinished(server.stop);
  return server;
}
