import { expect, it, vi } from 'vitest';
import { signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { occupySlot } from '../../../test/fakes';
import { startSession } from '../../../test/liveClient';

it('drops a queued clip when its client disconnects', async () => {
  const server = await createTestServer();
  const { token } = await signIn(server);
  const controller = new AbortController();
  occupySlot(server.clipQueue);
  const options = { headers: { authorization: `Bearer ${token}` }, signal: controller.signal };
  fetch(`${server.url}/speech?text=Hola`, options).catch(() => undefined);
  await vi.waitUntil(() => server.clipQueue.hasBacklog(), { timeout: 20_000 });

  controller.abort();

  await expect.poll(() => server.clipQueue.hasBacklog()).toBe(false);
});

it('synthesizes a live reply while the clip queue is busy', async () => {
  const { server, socket } = await startSession(['quiero sopa']);
  occupySlot(server.clipQueue);

  socket.sendAudio(600, 1200);
  await socket.waitForTurns();

  expect(socket.binaries).toHaveLength(3);
});
