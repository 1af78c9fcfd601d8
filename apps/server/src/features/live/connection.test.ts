import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { liveSocket } from '@coach/contract';
import { expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { openSocket, signIn } from '../../../test/client';
import { connectToSession, startSession } from '../../../test/liveClient';
import { openReadySocket } from '../../../test/polling';
import { startServerOnDatabase } from '../../../test/startTestServer';
import { failAbandonedSessionsJob } from './job';

it('saves the seconds and the transcript of a failed connection', async () => {
  const { socket, getSession } = await startSession(['ayer fui al']);

  socket.sendAudio(1000, 2000);
  socket.sendBinary(new Uint8Array(40_000));

  await expect
    .poll(getSession)
    .toMatchObject({ state: 'failed', seconds: 3, turns: [{ speaker: 'coach' }, { text: 'ayer fui al' }] });
});

it('fails a session whose server stopped saving, and keeps its saved seconds', async () => {
  const { server, socket, getSession } = await startSession(['ayer fui al']);
  socket.sendAudio(1000, 1000);
  await expect.poll(getSession).toMatchObject({ seconds: 2 });

  server.clock.advanceMinutes(8);
  await failAbandonedSessionsJob.run(server);

  expect(await getSession()).toMatchObject({ state: 'failed', seconds: 2 });
});

it('closes a connection that another has taken over', async () => {
  const { server, client, id, socket } = await startSession(['quiero sopa']);
  await connectToSession(server, client, id);

  socket.sendAudio(600, 1200);

  expect(await socket.closePromise).toMatchObject({ code: 'session_ended' });
});

it('pauses a session when the learner starts another session', async () => {
  const { server, client, getSession } = await startSession([]);
  const otherId = randomUUID();
  await client.createLiveSession({ id: otherId, scenarioId: 'scenario-restaurant-order', localDate: '2027-03-01' });

  await connectToSession(server, client, otherId);

  expect(await getSession()).toMatchObject({ state: 'paused' });
});

it("keeps the coach's last turn when its repetition is interrupted", async () => {
  const { server, client, id, socket, getSession } = await startSession([]);
  server.speech.synthesizeSpeech = async (_text, { signal }) => void (await once(signal, 'abort'));
  const resumedSocket = await openReadySocket(server, client, liveSocket, { sessionId: id, uiLang: 'en' });

  resumedSocket.sendMessage({ type: 'end' });
  await resumedSocket.closePromise;

  expect((await getSession()).turns).toEqual(socket.initialTurns);
});

it('saves the turn in progress and its seconds when the server shuts down', async () => {
  const { server, client, id, getSession } = await startSession([]);
  const replica = await startServerOnDatabase(server.databaseUrl, {
    transcriber: createScriptedTranscriber(['ayer fui al']),
  });
  const socket = await connectToSession(replica, client, id);
  socket.sendAudio(1000);
  await socket.waitForMessage({ type: 'interim', text: 'ayer fui al' });

  await replica.stop();

  expect(await getSession()).toMatchObject({ seconds: 1, turns: [{ speaker: 'coach' }, { text: 'ayer fui al' }] });
});

it("refuses a connection to another learner's session", async () => {
  const { server, id } = await startSession([]);
  const { token } = await signIn(server, 'other@example.com');

  expect(await openSocket(server, token, liveSocket, { sessionId: id, uiLang: 'en' }).closePromise).toMatchObject({
    code: 'not_found',
  });
});
