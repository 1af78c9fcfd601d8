import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { createVoskTranscriber } from './vosk';

/** Answers each audio frame with the next result, and the end of audio with a final result, as vosk-server does. */
async function openStream(results) {
  const frames = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) =>
    socket.on('message', (data, isBinary) => {
      frames.push(isBinary ? data.length : data.toString());
      if (isBinary) socket.send(results.shift());
      if (data.toString() === '{"eof" : 1}') socket.send('{"text": "fin"}', () => socket.close());
    }),
  );
  await once(server, 'listening');
  onTestFinished(() => server.close());

  const listeners = { onTranscript: vi.fn(), onError: vi.fn() };
  const stream = createVoskTranscriber({ url: `ws://127.0.0.1:${server.address().port}` }).openStream(listeners);
  [...results].forEach(() => stream.sendAudio(Buffer.alloc(320)));
  return { frames, stream, ...listeners };
}

it('sends the configuration, the audio and the exact end message', async () => {
  const { frames, stream } = await openStream(['{"partial": ""}']);

  await stream.finish();

  expect(frames).toEqual(['{"config":{"sample_rate":16000,"words":true}}', 320, '{"eof" : 1}']);
});

it('reports interim and final texts, and drops a segment with no confident word', async () => {
  const { stream, onTranscript } = await openStream([
    '{"partial": "y"}',
    '{"text": "y", "result": [{"conf": 0.3, "word": "y"}]}',
  ]);

  await stream.finish();

  expect(onTranscript.mock.calls).toEqual([
    ['y', false],
    ['', true],
    ['fin', true],
  ]);
});

it('reports an error for a result that is not JSON', async () => {
  const { onError } = await openStream(['Traceback']);

  await expect.poll(() => onError.mock.calls, { timeout: 20_000 }).toHaveLength(1);
});
