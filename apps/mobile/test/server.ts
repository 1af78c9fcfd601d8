import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let serverProcess;

async function readResult() {
  const [{ result, error }] = await once(serverProcess, 'message');
  if (error) throw new Error(error);
  return JSON.parse(JSON.stringify(result ?? null));
}

export const server = {
  url: '',
  /** Runs a command or a fixture of apps/server/test/serverProcess.ts. */
  runCommand(command: string, ...parameters) {
    serverProcess.send({ command, parameters });
    return readResult();
  },
};

/** Runs the real server, on its own database, for the tests of this file. */
export function setUpServer() {
  beforeAll(async () => {
    serverProcess = fork(join(__dirname, '../../server/test/serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
    server.url = await readResult();
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
}
