import { ApiError, MAX_EXPECTED_TEXT_LENGTH, recognitionSocket, type ApiClient } from '@coach/contract';

/** After this the learner judges the recording, and does not wait for a slow network. */
const TRANSCRIPT_TIMEOUT_MS = 3000;

export type RecognitionResult = { transcript: string } | { failure: 'limitReached' | 'unavailable' };

export interface Recognition {
  sendAudio: (pcm: Uint8Array) => void;
  endAudio: () => Promise<RecognitionResult>;
}

/** Streams one utterance while it is recorded, so that its transcript is ready soon after its end. */
export function startRecognition(api: ApiClient, expectedText: string): Recognition {
  let resolveReady: () => void;
  let resolveResult: (result: RecognitionResult) => void;
  const readyPromise = new Promise<void>((resolve) => (resolveReady = resolve));
  const resultPromise = new Promise<RecognitionResult>((resolve) => (resolveResult = resolve));

  const socket = api.connect(
    recognitionSocket,
    { expectedText: expectedText.slice(0, MAX_EXPECTED_TEXT_LENGTH) },
    {
      onMessage: (message) => (message.type === 'ready' ? resolveReady() : resolveResult({ transcript: message.text })),
      onClose(error) {
        const isLimitReached = error instanceof ApiError && error.code === 'rate_limited';
        resolveResult({ failure: isLimitReached ? 'limitReached' : 'unavailable' });
      },
    },
  );

  return {
    sendAudio: (pcm) => void readyPromise.then(() => socket.sendBinary(pcm)),
    async endAudio() {
      void readyPromise.then(() => socket.sendMessage({ type: 'end' }));
      const timer = setTimeout(() => resolveResult({ failure: 'unavailable' }), TRANSCRIPT_TIMEOUT_MS);
      const result = await resultPromise;
      clearTimeout(timer);
      socket.close();
      return result;
    },
  };
}
