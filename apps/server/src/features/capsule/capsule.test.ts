import { expect, it } from 'vitest';
import { transcribeRecording } from './transcribeRecording';

const ONE_SECOND = Buffer.alloc(32_000);

function createTranscriber(handleAudio) {
  return { openStream: (listeners) => ({ sendAudio: () => handleAudio(listeners), finish: async () => undefined }) };
}

it('joins the final segments', async () => {
  const segments = ['hola', 'soy de irlanda'];
  const transcriber = createTranscriber(({ onTranscript }) => {
    onTranscript('interim', false);
    onTranscript(segments.shift(), true);
  });

  expect(await transcribeRecording(transcriber, ONE_SECOND)).toBe('hola soy de irlanda');
});

it('fails when the recognizer drops the stream', async () => {
  const transcriber = createTranscriber(({ onError }) => onError(new Error('Connection closed')));

  await expect(transcribeRecording(transcriber, ONE_SECOND)).rejects.toThrow('coach_unavailable');
});
