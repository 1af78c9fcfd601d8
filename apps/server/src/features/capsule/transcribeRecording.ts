import { setTimeout } from 'node:timers/promises';
import { ApiError, PCM_BYTES_PER_MS } from '@coach/contract';
import type { Transcriber } from '../../adapters/transcriber/transcriber';

const CHUNK_MS = 500;
const CHUNK_BYTES = CHUNK_MS * PCM_BYTES_PER_MS;

export async function transcribeRecording(transcriber: Transcriber, pcm: Buffer): Promise<string> {
  const segments: string[] = [];
  let streamError: Error | undefined;
  let resolveReply: (() => void) | undefined;
  const stream = transcriber.openStream({
    onTranscript(text, isFinal) {
      if (isFinal && text) segments.push(text);
      resolveReply?.();
    },
    onError: (error) => (streamError = error),
  });

  // finish waits only briefly, so each chunk follows the reply to the one before, and at worst at the pace of speech.
  for (let offset = 0; offset < pcm.length && !streamError; offset += CHUNK_BYTES) {
    const reply = new Promise<void>((resolve) => (resolveReply = resolve));
    stream.sendAudio(pcm.subarray(offset, offset + CHUNK_BYTES));
    await Promise.race([reply, setTimeout(CHUNK_MS)]);
  }
  await stream.finish();
  if (streamError) throw new ApiError('coach_unavailable', undefined, { cause: streamError });
  return segments.join(' ');
}
