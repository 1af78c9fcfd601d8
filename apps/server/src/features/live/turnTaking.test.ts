import { expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { occupySlot } from '../../../test/fakes';
import { startSession } from '../../../test/liveClient';
import { createModelQueue } from '../../adapters/aiModel/modelQueue';

it('keeps a thinking pause of 2 s inside one turn', async () => {
  const { socket } = await startSession(['ayer fui al', 'cine']);

  socket.sendAudio(900, 2000, 400, 1200);

  expect((await socket.waitForTurns()).slice(1)).toMatchObject([
    { text: 'ayer fui al cine', timing: { pauseCount: 1 } },
    { speaker: 'coach' },
  ]);
});

it('aborts a started reply when the learner resumes speaking', async () => {
  const { server, socket } = await startSession(['quiero sopa', 'y pan']);

  socket.sendAudio(600, 700, 600, 1200);
  await socket.waitForTurns();

  expect(server.aiModel.requests.map(({ messages, signal }) => [messages.at(-1).content, signal.aborted])).toEqual([
    ['quiero sopa', true],
    ['quiero sopa y pan', false],
  ]);
});

it('sends one clip for each sentence of the reply', async () => {
  const { socket } = await startSession(['quiero sopa']);

  socket.sendAudio(600, 1200);
  await socket.waitForTurns();

  expect(socket.binaries.slice(1).map((bytes) => Buffer.from(bytes).toString())).toEqual([
    'audio of ¡Muy bien!',
    'audio of  ¿Y tú?',
  ]);
});

it.each([
  ['silence', [0, 10_000]],
  ['noise', [10_000]],
])('prompts, and does not reply, after 10 s of %s', async (_, durationsMs) => {
  const { server, socket } = await startSession(['']);

  socket.sendAudio(...durationsMs);
  await socket.waitForMessage({ type: 'noSpeech' });

  expect(server.aiModel.requests).toEqual([]);
});

it('keeps a pause of 800 ms between two sentences inside one turn', async () => {
  const { socket } = await startSession(['quiero sopa', 'tengo mucha hambre']);

  socket.sendAudio(600, 800, 900, 1200);

  expect((await socket.waitForTurns())[1].text).toBe('quiero sopa tengo mucha hambre');
});

it('ends a turn before the recognizer would close its segment', async () => {
  const { socket } = await startSession(['quiero sopa']);

  socket.sendAudio(600, 1000);

  expect(await socket.waitForTurns()).toHaveLength(3);
});

it('drafts the reply from the partial result while the flush is pending', async () => {
  const { openStream } = createScriptedTranscriber(['quiero sopa']);
  const transcriber = {
    openStream(listeners) {
      const stream = openStream(listeners);
      return {
        ...stream,
        flush: () =>
          expect
            .poll(() => server.aiModel.requests)
            .toHaveLength(1)
            .then(stream.flush),
      };
    },
  };
  const { server, socket } = await startSession([], { transcriber });

  socket.sendAudio(600, 1200);
  await socket.waitForTurns();

  expect(server.aiModel.requests).toHaveLength(1);
});

it('times a turn from its first word, not from an earlier sound', async () => {
  const { socket } = await startSession(['quiero una sopa']);

  socket.sendAudio(100, 3000, 900, 1200);

  expect((await socket.waitForTurns())[1].timing).toEqual({ durationMs: 900, pauseCount: 0 });
});

it('sends the model roles that alternate from a user message after a failed reply', async () => {
  const { server, socket } = await startSession(['quiero sopa', 'quiero pan']);
  server.aiModel.isFailing = true;
  socket.sendAudio(600, 1200);
  await socket.waitForTurns();

  socket.sendAudio(600, 1200);
  await socket.waitForTurns();

  expect(server.aiModel.requests.at(-1).messages).toEqual([{ role: 'user', content: 'quiero sopa\nquiero pan' }]);
});

it('tells the learner that the reply is queued', async () => {
  const { server, socket } = await startSession(['quiero sopa'], { modelQueue: createModelQueue(1) });
  const releaseSlot = occupySlot(server.modelQueue);

  socket.sendAudio(600, 1200);
  await socket.waitForMessage({ type: 'waiting' });
  releaseSlot();

  expect(await socket.waitForTurns()).toHaveLength(3);
});
