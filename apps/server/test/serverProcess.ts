// Hosts the servers of a Jest run, one for each test file, so that the server's modules and dictionaries load once.
// It sends the URL of its control API over the IPC channel, and exits when that closes.
import { fastify } from 'fastify';
import { dropTemplateAndClones } from './databasePool';
import { createMigratedDatabase } from './migratedDatabase';
import type { ServerCommands } from './serverCommands';

const commandsByServerUrl = new Map<string, ServerCommands>();
let templateNamePromise: Promise<string> | undefined;

const controlApi = fastify();

controlApi.post('/servers', async () => {
  // Both are deferred, so tests that start no server need neither PostgreSQL nor the server's modules.
  const { startServerWithCommands } = await import('./serverCommands');
  templateNamePromise ??= createMigratedDatabase();
  const { url, commands } = await startServerWithCommands(await templateNamePromise);
  commandsByServerUrl.set(url, commands);
  return { result: url };
});

controlApi.post('/commands', async ({ body: { serverUrl, name, parameters } }) => ({
  result: await commandsByServerUrl.get(serverUrl)[name](...parameters),
}));

controlApi.setErrorHandler((error: Error, _request, reply) => reply.code(500).send({ error: error.stack }));

process.on('disconnect', async () => {
  await templateNamePromise?.then(dropTemplateAndClones);
  process.exit();
});
process.send(await controlApi.listen({ host: '127.0.0.1', port: 0 }));
