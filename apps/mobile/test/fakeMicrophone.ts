import { act } from '@testing-library/react-native';
import { synthesizeVowel } from '../../server/test/audio';

const SAMPLE_RATE = 48_000;
const BUFFERS_PER_SECOND = 10;
const SPEECH_BUFFER = synthesizeVowel(SAMPLE_RATE / BUFFERS_PER_SECOND, SAMPLE_RATE);

export function createFakeMicrophone() {
  let listeners;

  const emitBuffers = (samples, seconds) =>
    act(async () => {
      for (let index = 0; index < seconds * BUFFERS_PER_SECOND; index++) listeners?.onSamples(samples, SAMPLE_RATE);
    });

  return {
    requestPermission: async () => true,
    captureAudio: (newListeners, signal) =>
      new Promise<void>((resolve) => {
        listeners = newListeners;
        signal.addEventListener('abort', () => resolve((listeners = undefined)));
      }),
    emitSpeechBuffer: () => listeners.onSamples(SPEECH_BUFFER, SAMPLE_RATE),
    emitSpeech: (seconds: number) => emitBuffers(SPEECH_BUFFER, seconds),
    emitSilence: (seconds: number) => emitBuffers(new Float32Array(SAMPLE_RATE / BUFFERS_PER_SECOND), seconds),
    emitInterruption: () => listeners.onInterruption(),
  };
}
