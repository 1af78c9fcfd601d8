import { ApiError, MAX_UTTERANCE_SECONDS, PCM_BYTES_PER_MS, type recognitionSocket } from '@coach/contract';
import { joinWords, type RecognizedWord } from '../../adapters/transcriber/transcriber';
import type { Dependencies } from '../../dependencies';
import type { SocketHandler } from '../../http/sockets';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rateLimit/service';

/** An utterance draws no live seconds, so this bounds the recognizer's work. */
export const UTTERANCES_PER_USER: RateLimit = { name: 'utterancesPerUser', maxCount: 200, windowMinutes: 24 * 60 };
const MAX_AUDIO_BYTES = MAX_UTTERANCE_SECONDS * 1000 * PCM_BYTES_PER_MS;
/** Releases the recognizer's stream when a client never ends its utterance. */
const CONNECTION_TIMEOUT_MS = 2 * MAX_UTTERANCE_SECONDS * 1000;
/** On one server. It leaves room for a second phone, and for dropped connections that have not yet timed out. */
export const MAX_STREAMS_PER_USER = 4;

export function createRecognitionHandler(dependencies: Dependencies): SocketHandler<typeof recognitionSocket> {
  const userIdsBySocket = new Map<object, string>();
  const countStreams = (userId: string): number => [...userIdsBySocket.values()].filter((id) => id === userId).length;

  return async ({ expectedText }, { userId }, socket) => {
    await consumeRateLimit(dependencies, UTTERANCES_PER_USER, userId);
    if (countStreams(userId) >= MAX_STREAMS_PER_USER) {
      await refundRateLimit(dependencies, UTTERANCES_PER_USER, userId);
      throw new ApiError('request_in_progress', `A learner may have ${MAX_STREAMS_PER_USER} open recognition streams`);
    }

    const words: RecognizedWord[] = [];
    let remainingBytes = MAX_AUDIO_BYTES;
    let hasRecognizerFailed = false;
    const timer = setTimeout(socket.close, CONNECTION_TIMEOUT_MS);
    const stream = dependencies.transcriber.openStream({
      expectedText,
      onSegment: (segment) => words.push(...segment),
      onError(cause) {
        hasRecognizerFailed = true;
        socket.fail(new ApiError('coach_unavailable', undefined, { cause }));
      },
    });
    userIdsBySocket.set(socket, userId);
    socket.sendMessage({ type: 'ready' });

    return {
      onBinary(pcm) {
        if (pcm.length % 2 !== 0) throw new ApiError('invalid_request', 'A frame must hold whole 16-bit samples');
        const acceptedPcm = pcm.subarray(0, remainingBytes);
        remainingBytes -= acceptedPcm.length;
        if (acceptedPcm.length > 0) stream.sendAudio(acceptedPcm);
      },
      async onMessage() {
        await stream.flush();
        socket.sendMessage({ type: 'transcript', text: joinWords(words) });
        socket.close();
      },
      async onClose() {
        clearTimeout(timer);
        userIdsBySocket.delete(socket);
        stream.close();
        if (hasRecognizerFailed) await refundRateLimit(dependencies, UTTERANCES_PER_USER, userId);
      },
    };
  };
}
