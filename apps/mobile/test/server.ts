import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let serverProcess;
let exit;

async function readResult() {
  const [{ result, error }] = await Promise.race([once(serverProcess, 'message'), exit]);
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
    exit = once(serverProcess, 'exit').then(([code]) => [{ error: `The server exited with code ${code}` }]);
    server.url = await readResult();
  });

  afterAll(async () => {
    if (serverProcess.connected) serverProcess.disconnect();
    await exit;
  });
}
