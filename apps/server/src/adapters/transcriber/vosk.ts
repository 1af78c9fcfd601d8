import { SAMPLE_RATE } from '@coach/contract';
import * as v from 'valibot';
import { WebSocket } from 'ws';
import type { RecognizedWord, Transcriber } from './transcriber';

// vosk-server compares these as exact strings, spaces included.
const END_OF_SEGMENT = '{"reset" : 1}';
const END_OF_AUDIO = '{"eof" : 1}';
/** The server's default sample rate is 8000. This is the only frame that it does not answer. */
const CONFIGURATION = JSON.stringify({ config: { sample_rate: SAMPLE_RATE, words: true } });
/** A segment with no word above this confidence is taken for noise. */
const MIN_WORD_CONFIDENCE = 0.5;
/** About a minute of audio. */
const MAX_UNSENT_BYTES = 2_000_000;

const wordSchema = v.pipe(
  v.object({ word: v.string(), start: v.number(), end: v.number(), conf: v.number() }),
  v.transform(({ word, start, end, conf }): RecognizedWord => ({
    text: word,
    startMs: Math.round(1000 * start),
    endMs: Math.round(1000 * end),
    confidence: conf,
  })),
);

const resultSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([
    v.object({ partial: v.string() }),
    v.object({ text: v.string(), result: v.optional(v.array(wordSchema), []) }),
  ]),
);

/**
 * A stream fails when a frame is outstanding and the server has sent no result for timeoutMs.
 * expectedText is not sent as a phrase_list, which would force other speech into its words.
 */
export function createVoskTranscriber({ url, timeoutMs = 4000 }: { url: string; timeoutMs?: number }): Transcriber {
  return {
    openStream({ onPartial, onSegment, onError }) {
      const socket = new WebSocket(url);
      const queuedFrames: (string | Buffer)[] = [CONFIGURATION];
      // The server answers every frame with one result, in order.
      const resultResolvers: (() => void)[] = [];
      let resultTimer: NodeJS.Timeout | undefined;
      let streamError: Error | undefined;
      let isClosed = false;

      function failStream(error: Error): void {
        streamError ??= error;
        socket.terminate();
      }

      function restartResultTimer(): void {
        clearTimeout(resultTimer);
        if (resultResolvers.length === 0) return;
        resultTimer = setTimeout(() => failStream(new Error(`No result arrived in ${timeoutMs} ms`)), timeoutMs);
      }

      /** Resolves after the frame's result, or when the socket has closed. */
      async function sendFrame(frame: string | Buffer): Promise<void> {
        if (socket.readyState === WebSocket.CLOSED) return;
        const resultPromise = new Promise<void>((resolve) => resultResolvers.push(resolve));
        if (resultResolvers.length === 1) restartResultTimer();

        if (socket.readyState === WebSocket.CONNECTING) queuedFrames.push(frame);
        else if (socket.bufferedAmount > MAX_UNSENT_BYTES) failStream(new Error('The send buffer is full'));
        else socket.send(frame);
        return resultPromise;
      }

      function reportResult(result: v.InferOutput<typeof resultSchema>): void {
        if ('partial' in result) return onPartial?.(result.partial);
        onSegment(result.result.some(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE) ? result.result : []);
      }

      socket.on('error', failStream);
      socket.on('open', () => queuedFrames.splice(0).forEach((frame) => socket.send(frame)));
      socket.on('message', (data) => {
        const { success, output } = v.safeParse(resultSchema, data.toString());
        if (!success) return failStream(new Error('A result does not match the schema'));
        if (!isClosed) reportResult(output);
        resultResolvers.shift()?.();
        restartResultTimer();
      });
      socket.on('close', () => {
        clearTimeout(resultTimer);
        if (!isClosed) onError(new Error('The recognizer connection closed', { cause: streamError }));
        resultResolvers.splice(0).forEach((resolve) => resolve());
      });

      return {
        sendAudio: (pcm) => void sendFrame(pcm),
        flush: () => sendFrame(END_OF_SEGMENT),
        close() {
          isClosed = true;
          void sendFrame(END_OF_AUDIO).then(() => socket.close());
        },
      };
    },
  };
}
