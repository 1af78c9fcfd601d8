import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts one more server, in a process of its own, on an existing database. */
export async function startReplica(databaseUrl: string) {
  const child = fork(new URL('replicaProcess.ts', import.meta.url), [databaseUrl], { execArgv: ['--import', 'tsx'] });
  const exitPromise = once(child, 'exit');
  const [url] = await once(child, 'message');

  async function killProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  async function getPeakMemoryBytes(): Promise<number> {
    child.send('getPeakMemoryBytes');
    return (await once(child, 'message'))[0];
  }

  return { url, killProcess, getPeakMemoryBytes };
}
