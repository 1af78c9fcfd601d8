import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { createVoskTranscriber } from './vosk';

const AUDIO = Buffer.alloc(320);

/** Answers each frame after the configuration with the next of results, as vosk-server does, until none is left. */
async function openStream(results, timeoutMs = 20_000) {
  const frames = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) =>
    socket.on('message', (data, isBinary) => {
      frames.push(isBinary ? data.length : data.toString());
      if (frames.length > 1 && results.length > 0) socket.send(results.shift());
    }),
  );
  await once(server, 'listening');

  const listeners = { onPartial: vi.fn(), onSegment: vi.fn(), onError: vi.fn() };
  const url = `ws://127.0.0.1:${server.address().port}`;
  const stream = createVoskTranscriber({ url, timeoutMs }).openStream(listeners);
  onTestFinished(() => {
    server.clients.forEach((socket) => socket.terminate());
    server.close();
  });
  return { frames, stream, ...listeners };
}

it('sends the configuration, the audio and the exact control messages', async () => {
  const { frames, stream } = await openStream(['{"partial": ""}', '{"text": ""}']);

  stream.sendAudio(AUDIO);
  await stream.flush();
  stream.close();

  await expect
    .poll(() => frames)
    .toEqual(['{"config":{"sample_rate":16000,"words":true}}', 320, '{"reset" : 1}', '{"eof" : 1}']);
});

it('reports a partial result', async () => {
  const { stream, onPartial } = await openStream(['{"partial": "hola"}', '{"text": ""}']);

  stream.sendAudio(AUDIO);
  await stream.flush();

  expect(onPartial.mock.calls).toEqual([['hola']]);
});

it.each([
  [0.8, [{ text: 'hola', startMs: 120, endMs: 500, confidence: 0.8 }]],
  [0.3, []],
])('reports a segment of one word with confidence %d as %j', async (conf, expected) => {
  const result = [{ word: 'hola', start: 0.12, end: 0.5, conf }];
  const { stream, onSegment } = await openStream([JSON.stringify({ text: 'hola', result })]);

  await stream.flush();

  expect(onSegment.mock.calls).toEqual([[expected]]);
});

it.each([
  ['sends a result that is not JSON', ['Traceback'], undefined],
  ['never answers', [], 50],
])('reports one error when the server %s', async (_, results, timeoutMs) => {
  const { stream, onError } = await openStream(results, timeoutMs);

  stream.sendAudio(AUDIO);
  await stream.flush();

  expect(onError).toHaveBeenCalledOnce();
});
