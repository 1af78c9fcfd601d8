const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

module.exports = async function startServerProcess() {
  const child = fork(join(__dirname, '../../server/test/serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (typeof url !== 'string') throw new Error(`The server process exited with code ${child.exitCode}`);
  process.env.CONTROL_API_URL = url;
  globalThis.serverProcess = child;
};
