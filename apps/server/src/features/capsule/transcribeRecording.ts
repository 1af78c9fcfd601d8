import { setTimeout } from 'node:timers/promises';
import { ApiError, PCM_BYTES_PER_MS } from '@coach/contract';
import { joinWords, type RecognizedWord, type Transcriber } from '../../adapters/transcriber/transcriber';

const CHUNK_MS = 500;
const CHUNK_BYTES = CHUNK_MS * PCM_BYTES_PER_MS;

export async function transcribeRecording(transcriber: Transcriber, pcm: Buffer): Promise<string> {
  const words: RecognizedWord[] = [];
  let streamError: Error | undefined;
  let resolveReply: (() => void) | undefined;
  const stream = transcriber.openStream({
    onPartial: () => resolveReply?.(),
    onSegment(segment) {
      words.push(...segment);
      resolveReply?.();
    },
    onError: (error) => (streamError = error),
  });

  // The stream buffers only about a minute of audio, so each chunk waits for the previous result, at most CHUNK_MS.
  for (let offset = 0; offset < pcm.length && !streamError; offset += CHUNK_BYTES) {
    const reply = new Promise<void>((resolve) => (resolveReply = resolve));
    stream.sendAudio(pcm.subarray(offset, offset + CHUNK_BYTES));
    await Promise.race([reply, setTimeout(CHUNK_MS)]);
  }
  await stream.flush();
  stream.close();
  if (streamError) throw new ApiError('coach_unavailable', undefined, { cause: streamError });
  return joinWords(words);
}
