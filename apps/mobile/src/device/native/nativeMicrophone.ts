import { SAMPLE_RATE } from '@coach/contract';
import pLimit from 'p-limit';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { CaptureListeners, Microphone } from '@/device/microphone';
import { runInRecordingSession } from './audioSession';

/** A preference: the device may give another rate and length. */
const BUFFER_OPTIONS = { sampleRate: SAMPLE_RATE, bufferLength: SAMPLE_RATE / 20, channelCount: 1 };

async function runCapture({ onSamples, onInterruption }: CaptureListeners, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const recorder = new AudioRecorder();
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => type === 'began' && onInterruption(),
  );
  try {
    recorder.onError(onInterruption);
    recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer }) => onSamples(buffer.getChannelData(0), buffer.sampleRate));
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(`The recorder did not start: ${result.message}`);
    await abortPromise;
    await recorder.stop();
  } finally {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    subscription.remove();
  }
}

export function createNativeMicrophone(): Microphone {
  // The previous capture must release the audio session before the next one takes it.
  const enqueueTask = pLimit(1);
  return {
    requestPermission: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
    captureAudio: (listeners, signal) => enqueueTask(() => runInRecordingSession(() => runCapture(listeners, signal))),
  };
}
