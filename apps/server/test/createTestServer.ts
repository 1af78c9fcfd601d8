import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { startServerOnPooledDatabase, type TestServer } from './startTestServer';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

export function startPooledServer(overrides = {}) {
  return startServerOnPooledDatabase(inject('templateName'), overrides);
}

/** Starts a server on an empty database, and stops it when the current test ends. */
export async function createTestServer(overrides = {}) {
  const server = await startPooledServer(overrides);
  onTestFinished(server.stop);
  return server;
}

/** One server for the tests of a file. Each test makes its own class and accounts. */
export function setUpSharedServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startPooledServer()));
  afterAll(() => server.stop());
  return server;
}
