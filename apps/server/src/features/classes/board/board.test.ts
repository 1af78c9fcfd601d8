import { classSocket, createApiClient, MAX_POST_LENGTH, subscribeToSocket } from '@coach/contract';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createClassWithStudent } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';
import { createTestImage } from '../../../../test/fakes';
import { openReadySocket, waitUntil } from '../../../../test/polling';

const server = setUpSharedServer();

it.each([
  ['a post', 'Mañana hay examen.'],
  ['the post that is longest in JSON', '\u0001'.repeat(MAX_POST_LENGTH)],
])('sends %s to a connected student', async (_, body) => {
  const { teacher, student, key } = await createClassWithStudent(server);
  const socket = await openReadySocket(server, student, classSocket, key);

  await teacher.createPost({ ...key, body });

  await waitUntil(() => expect(socket.messages).toMatchObject([{ type: 'changed' }, { type: 'post', post: { body } }]));
});

it('stores and alerts once when a post is sent twice', async () => {
  const { teacher, student, key } = await createClassWithStudent(server);
  const token = 'ExponentPushToken[student]';
  await student.registerPushToken({ token, uiLang: 'en', timeZone: 'Europe/Dublin' });

  await teacher.createPost({ ...key, body: 'Hola' });
  await teacher.createPost({ ...key, body: 'Hola' });

  expect((await student.getMyClass()).schoolClass.posts).toHaveLength(1);
  expect(server.notifier.sentMessages).toEqual([{ token, title: 'Fifth year', body: 'Hola', href: '/class' }]);
});

it("serves a post's image as a JPEG", async () => {
  const { teacher, student, key } = await createClassWithStudent(server);
  const png = await createTestImage().png().toBuffer();

  await teacher.createPost({ ...key, body: 'Mirad', imageBase64: png.toString('base64') });

  expect((await student.getPostImage(key)).dataUrl).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

it('makes a subscriber reconnect and refetch after the LISTEN connection was lost', async () => {
  const { student, key } = await createClassWithStudent(server);
  const api = createApiClient({ apiUrl: server.url, fetch, WebSocket, token: student.token });
  const onMessage = vi.fn();
  onTestFinished(subscribeToSocket(api, classSocket, key, { onMessage, onDisconnect: vi.fn() }));
  await waitUntil(() => expect(onMessage).toHaveBeenCalledOnce());

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`.execute(server.database);

  await waitUntil(() => expect(onMessage).toHaveBeenNthCalledWith(2, { type: 'changed' }));
});
