import { PCM_BYTES_PER_MS, recognitionSocket } from '@coach/contract';
import { describe, expect, it, vi } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { SPEECH_FRAME } from '../../../test/audio';
import { openSocket, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { isLimitReached, recordUse } from '../rateLimit/service';
import { MAX_STREAMS_PER_USER, UTTERANCES_PER_USER } from './recognition';

async function setUpLearner(transcriber = createScriptedTranscriber(['quiero un café']), usedCount = 0) {
  const server = await createTestServer({ transcriber });
  const client = await signIn(server);
  await Promise.all(Array.from({ length: usedCount }, () => recordUse(server, UTTERANCES_PER_USER, client.userId)));
  const openRecognition = () =>
    openSocket(server, client.token, recognitionSocket, { expectedText: 'Quiero un café.' });
  return { server, client, openRecognition };
}

const waitUntilReady = (socket) => vi.waitUntil(() => socket.messages.length > 0, { timeout: 20_000 });

async function sendUtterance(socket, frames = Array(5).fill(SPEECH_FRAME)) {
  await waitUntilReady(socket);
  frames.forEach((frame) => socket.sendBinary(frame));
  socket.sendMessage({ type: 'end' });
  return { error: await socket.closePromise, transcript: socket.messages[1]?.text };
}

const createStream = () => ({ sendAudio: vi.fn(), flush: async () => undefined, close: vi.fn() });

it('transcribes an utterance', async () => {
  const { openRecognition } = await setUpLearner();

  expect(await sendUtterance(openRecognition())).toEqual({ transcript: 'quiero un café' });
});

it('uses no quota', async () => {
  const { client, openRecognition } = await setUpLearner();
  const { quotas } = await client.getEntitlements();

  await sendUtterance(openRecognition());

  expect((await client.getEntitlements()).quotas).toEqual(quotas);
});

it('refuses the 201st utterance of a day', async () => {
  const { openRecognition } = await setUpLearner(undefined, 199);
  await sendUtterance(openRecognition());

  expect(await openRecognition().closePromise).toMatchObject({ code: 'rate_limited' });
});

it('transcribes again a day after the limit', async () => {
  const { server, openRecognition } = await setUpLearner(undefined, 200);

  server.clock.advanceDays(1);

  expect(await sendUtterance(openRecognition())).toEqual({ transcript: 'quiero un café' });
});

it('drops audio after 20 s', async () => {
  const stream = createStream();
  const { openRecognition } = await setUpLearner({ openStream: () => stream });

  await sendUtterance(openRecognition(), Array(210).fill(SPEECH_FRAME));

  expect(Buffer.concat(stream.sendAudio.mock.calls.flat())).toHaveLength(20_000 * PCM_BYTES_PER_MS);
});

it('refuses a frame with half a sample', async () => {
  const { openRecognition } = await setUpLearner();

  expect(await sendUtterance(openRecognition(), [Buffer.alloc(3)])).toMatchObject({
    error: { code: 'invalid_request' },
  });
});

it("closes the recognizer's stream when the client leaves", async () => {
  const stream = createStream();
  const socket = (await setUpLearner({ openStream: () => stream })).openRecognition();
  await waitUntilReady(socket);

  socket.close();

  await expect.poll(() => stream.close.mock.calls).toHaveLength(1);
});

it('does not count an utterance on which the recognizer failed', async () => {
  const openStream = ({ onError }) => ({ ...createStream(), sendAudio: () => onError(new Error('closed')) });
  const { server, client, openRecognition } = await setUpLearner({ openStream }, 199);

  await sendUtterance(openRecognition());

  await expect.poll(() => isLimitReached(server, UTTERANCES_PER_USER, client.userId)).toBe(false);
});

describe('a learner with the most streams open', () => {
  async function openAllStreams() {
    const learner = await setUpLearner();
    const sockets = Array.from({ length: MAX_STREAMS_PER_USER }, learner.openRecognition);
    await Promise.all(sockets.map(waitUntilReady));
    return { ...learner, sockets };
  }

  it('is refused another', async () => {
    const { openRecognition } = await openAllStreams();

    expect(await openRecognition().closePromise).toMatchObject({ code: 'request_in_progress' });
  });

  it('opens another when one has ended', async () => {
    const { openRecognition, sockets } = await openAllStreams();

    await sendUtterance(sockets[0]);

    expect((await sendUtterance(openRecognition())).error).toBeUndefined();
  });

  it('does not block another learner', async () => {
    const { server } = await openAllStreams();
    const { token } = await signIn(server, 'other@example.com');

    const socket = openSocket(server, token, recognitionSocket, { expectedText: 'Hola.' });

    expect((await sendUtterance(socket)).error).toBeUndefined();
  });
});
