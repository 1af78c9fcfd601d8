import { EventEmitter, once } from 'node:events';
import { expect, it, vi } from 'vitest';
import { countOutcomes, createChatMessage, createClient, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel, occupySlot } from '../../../test/fakes';
import { insertCharge, insertSubscription } from '../../../test/fixtures';
import { startServerOnDatabase } from '../../../test/startTestServer';
import { createModelQueue } from '../../adapters/aiModel/modelQueue';
import { WorkQueue } from '../../workQueue';

const getUsedInteractions = async (client) => (await client.getEntitlements()).quotas.interactions.used;

it("sends the checker's corrections first, with UTF-16 offsets", async () => {
  const client = await signIn(await createTestServer());

  const [firstChunk] = await client.sendChatMessage(createChatMessage('😀 la casa es bonito'));

  expect(firstChunk.corrections).toMatchObject([{ start: 14, end: 20, fix: 'bonita', pattern: 'agreement.gender' }]);
});

it('records a correction as a mistake event', async () => {
  const client = await signIn(await createTestServer());

  await client.sendChatMessage(createChatMessage('Hola. Tengo un bicicleta.'));

  expect((await client.sync({ cursor: 0, events: [] })).events).toMatchObject([
    { type: 'mistakeMade', text: 'Tengo un bicicleta.', correctedText: 'Tengo una bicicleta.' },
  ]);
});

it('answers and charges one of 50 parallel messages when one interaction is left', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await insertCharge(server, client.userId, 'interactions', 29);

  const outcomes = await countOutcomes(50, () => client.sendChatMessage(createChatMessage('Hola')));

  expect(outcomes).toEqual({ ok: 1, quota_exceeded: 49 });
  expect(await getUsedInteractions(client)).toBe(30);
});

it('charges a message that is sent 20 times at once only once', async () => {
  const client = await signIn(await createTestServer());
  const message = createChatMessage('Hola');

  await countOutcomes(20, () => client.sendChatMessage(message));

  expect(await getUsedInteractions(client)).toBe(1);
});

it('returns the stored reply to a repeated message after the quota is used up', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await insertCharge(server, client.userId, 'interactions', 29);
  const message = createChatMessage('Hola');
  const firstChunks = await client.sendChatMessage(message);

  expect(await client.sendChatMessage(message)).toEqual([firstChunks.at(-1)]);
});

it('does not charge when the model fails', async () => {
  const client = await signIn(await createTestServer({ aiModel: createFailingModel() }));

  const chunks = await client.sendChatMessage(createChatMessage('Hola'));

  expect(chunks.at(-1).error.code).toBe('coach_unavailable');
  expect(await getUsedInteractions(client)).toBe(0);
});

it('sends a waiting chunk when the model is busy', async () => {
  const server = await createTestServer({ modelQueue: createModelQueue(1) });
  const releaseSlot = occupySlot(server.modelQueue);

  const chunks = (await signIn(server)).sendChatMessage(createChatMessage('Hola'));
  await vi.waitUntil(() => server.modelQueue.hasBacklog(), { timeout: 20_000 });
  releaseSlot();

  expect(await chunks).toContainEqual({ type: 'waiting' });
});

it('does not charge a message that the model queue refuses', async () => {
  const modelQueue = new WorkQueue({ concurrency: 1, maxWaitMs: 120_000, initialDurationMs: 121_000 });
  const client = await signIn(await createTestServer({ modelQueue }));
  occupySlot(modelQueue);

  const chunks = await client.sendChatMessage(createChatMessage('Hola'));

  expect(chunks.at(-1).error.code).toBe('coach_busy');
  expect(await getUsedInteractions(client)).toBe(0);
});

it('stores a reply that the model finishes after the client has left and shutdown has begun', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  const modelEvents = new EventEmitter();
  const aiModel = {
    async *streamText() {
      modelEvents.emit('request');
      await disconnectPromise;
      yield 'Hola.';
    },
  };
  const replica = await startServerOnDatabase(server.databaseUrl, { aiModel });
  const disconnectPromise = createClient(replica, client.token)
    .sendChatMessage(createChatMessage('Hola'))
    .catch(() => undefined);
  await once(modelEvents, 'request');

  await replica.stop();

  expect((await client.listChatExchanges()).exchanges).toMatchObject([{ reply: 'Hola.' }]);
});

it('pages the history without repeating an exchange', async () => {
  const server = await createTestServer();
  const client = await signIn(server);
  await insertSubscription(server, client.userId);
  await client.sendChatMessage(createChatMessage('El primero'));
  await countOutcomes(30, () => client.sendChatMessage(createChatMessage('Hola')));

  const firstPage = await client.listChatExchanges();
  const secondPage = await client.listChatExchanges({ beforeId: firstPage.exchanges.at(-1).id });

  expect(secondPage).toMatchObject({ exchanges: [{ text: 'El primero' }], hasMore: false });
});

it('logs no message text', async () => {
  const server = await createTestServer({ aiModel: createFailingModel() });

  await (await signIn(server)).sendChatMessage(createChatMessage('Tengo un secreto'));

  expect(server.logLines.join()).not.toContain('secreto');
});
