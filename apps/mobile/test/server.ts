import { createClient, type TestClient } from '../../server/test/client';
import type { ServerCommands } from '../../server/test/serverProcess';

type RemoteCommands = {
  [Name in keyof ServerCommands]: (
    ...parameters: Parameters<ServerCommands[Name]>
  ) => Promise<Awaited<ReturnType<ServerCommands[Name]>>>;
};

// environment.js defines these.
declare global {
  var nodeFetch: typeof fetch;
  var NodeWebSocket: typeof WebSocket;
  function runServerCommand(name: string, parameters: unknown[]): Promise<string>;
}

function createRemoteCommand(name: string) {
  return async (...parameters: unknown[]) => JSON.parse(await runServerCommand(name, parameters));
}

export const server = {
  url: '',
  commands: new Proxy({} as RemoteCommands, { get: (_target, name: string) => createRemoteCommand(name) }),
};

/** Calls the server's endpoints as the owner of token, without the app. */
export function createApi({ token }: { token: string }): TestClient {
  return createClient({ url: server.url, fetch: nodeFetch }, token);
}

/** Runs the real server, on its own database, for the tests of this file. */
export function setUpServer(): void {
  beforeAll(async () => {
    server.url = await server.commands.startServer();
  });
  afterAll(() => server.commands.stopServer());
}
