import { SAMPLE_RATE } from '@coach/contract';
import * as v from 'valibot';
import { WebSocket } from 'ws';
import type { Transcriber } from './transcriber';

/** vosk-server compares this as an exact string, spaces included. */
const END_OF_AUDIO = '{"eof" : 1}';
/** A segment with no word above this confidence is taken for noise. */
const MIN_WORD_CONFIDENCE = 0.5;
/** About a minute of audio. */
const MAX_UNSENT_BYTES = 2_000_000;

const resultSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([
    v.object({ partial: v.string() }),
    v.object({ text: v.string(), result: v.optional(v.array(v.object({ conf: v.number() }))) }),
  ]),
);

export function createVoskTranscriber({ url, timeoutMs = 5000 }: { url: string; timeoutMs?: number }): Transcriber {
  return {
    openStream({ onTranscript, onError }) {
      const socket = new WebSocket(url, { handshakeTimeout: timeoutMs });
      const closure = new Promise((resolve) => socket.once('close', resolve));
      // The server's default sample rate is 8000, so the configuration goes first.
      const queuedFrames: (string | Buffer)[] = [JSON.stringify({ config: { sample_rate: SAMPLE_RATE, words: true } })];
      let isEnding = false;

      function sendFrame(frame: string | Buffer): void {
        if (socket.readyState === WebSocket.CONNECTING) queuedFrames.push(frame);
        else if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else socket.send(frame);
      }

      let socketError: Error | undefined;
      socket.on('error', (error) => (socketError = error));
      socket.on('open', () => queuedFrames.splice(0).forEach(sendFrame));
      socket.on('close', () => {
        if (!isEnding) onError(new Error('The recognizer connection closed', { cause: socketError }));
      });
      socket.on('message', (data) => {
        const { success, output } = v.safeParse(resultSchema, data.toString());
        if (!success) return socket.terminate();
        if ('partial' in output) return onTranscript(output.partial, false);
        onTranscript(output.result?.every(({ conf }) => conf < MIN_WORD_CONFIDENCE) ? '' : output.text, true);
      });

      return {
        sendAudio: sendFrame,
        async finish() {
          isEnding = true;
          sendFrame(END_OF_AUDIO);
          const timer = setTimeout(() => socket.terminate(), timeoutMs);
          await closure;
          clearTimeout(timer);
        },
        close() {
          isEnding = true;
          socket.terminate();
        },
      };
    },
  };
}
