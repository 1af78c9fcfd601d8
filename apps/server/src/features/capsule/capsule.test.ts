import { expect, it } from 'vitest';
import { transcribeRecording } from './transcribeRecording';

const ONE_SECOND = Buffer.alloc(32_000);

function createTranscriber(handleAudio) {
  return {
    openStream: (listeners) => ({
      sendAudio: () => handleAudio(listeners),
      flush: async () => undefined,
      close: () => undefined,
    }),
  };
}

it('joins the final segments', async () => {
  const segments = ['hola', 'soy de irlanda'];
  const transcriber = createTranscriber(({ onPartial, onSegment }) => {
    onPartial('interim');
    onSegment(
      segments
        .shift()
        .split(' ')
        .map((text) => ({ text })),
    );
  });

  expect(await transcribeRecording(transcriber, ONE_SECOND)).toBe('hola soy de irlanda');
});

it('fails when the recognizer drops the stream', async () => {
  const transcriber = createTranscriber(({ onError }) => onError(new Error('Connection closed')));

  await expect(transcribeRecording(transcriber, ONE_SECOND)).rejects.toThrow('coach_unavailable');
});
