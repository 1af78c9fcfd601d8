const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

module.exports = async function startServerProcess() {
  const child = fork(join(__dirname, '../../server/test/serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  [process.env.CONTROL_API_URL] = await once(child, 'message');
  globalThis.serverProcess = child;
};
