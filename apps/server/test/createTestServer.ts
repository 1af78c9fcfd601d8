import { inject, onTestFinished } from 'vitest';
import { startTestServer } from './startTestServer';

/** Starts a server that stops when the current test ends. */
export async function createTestServer(overrides = {}) {
  const server = await startTestServer(inject('templateName'), overrides);
  onTestFinished(server.stop);
  return server;
}
