import { createClient, type TestClient } from '../../server/test/client';
import type { ServerCommands } from '../../server/test/serverCommands';

type RemoteCommands = {
  [Name in keyof ServerCommands]: (
    ...parameters: Parameters<ServerCommands[Name]>
  ) => Promise<Awaited<ReturnType<ServerCommands[Name]>>>;
};

// environment.js defines these.
declare global {
  var nodeFetch: typeof fetch;
  var NodeWebSocket: typeof WebSocket;
}

async function callControlApi(path: string, body = {}) {
  const response = await nodeFetch(`${process.env.CONTROL_API_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  // response.json() would create objects of Node's realm, whose prototypes differ from those of a test.
  const { result, error } = JSON.parse(await response.text());
  if (!response.ok) throw new Error(error);
  return result;
}

function createRemoteCommand(name: string) {
  return (...parameters: unknown[]) => callControlApi('/commands', { serverUrl: server.url, name, parameters });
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
    server.url = await callControlApi('/servers');
  });
  afterAll(() => server.commands.stopServer());
}
