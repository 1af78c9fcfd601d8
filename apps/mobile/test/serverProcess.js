// Jest loads this module outside the sandbox of a test file, so all files of a worker share one child process.
const { fork } = require('node:child_process');
const { join } = require('node:path');

const pendingCommands = new Map();
let commandCount = 0;
let serverProcess;

function startServerProcess() {
  const child = fork(join(__dirname, '../../server/test/serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = pendingCommands.get(id);
    pendingCommands.delete(id);
    if (error) reject(new Error(error));
    else resolve(JSON.stringify(result ?? null));
  });
  child.on('exit', (code) => {
    for (const { reject } of pendingCommands.values()) reject(new Error(`The server exited with code ${code}`));
  });
  // The child exits when the channel closes, so it must not keep the worker alive.
  child.unref();
  child.channel.unref();
  return child;
}

/** Resolves to the result as JSON, which the caller parses into objects of its own realm. */
exports.runServerCommand = (name, parameters) =>
  new Promise((resolve, reject) => {
    const id = commandCount++;
    pendingCommands.set(id, { resolve, reject });
    serverProcess ??= startServerProcess();
    serverProcess.send({ id, name, parameters });
  });
