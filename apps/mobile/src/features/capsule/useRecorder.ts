import { MAX_CAPSULE_RECORDING_SECONDS, PCM_BYTES_PER_MS } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/useDevice';
import { createPcmConverter } from '@/common/audio/pcm';

interface Recorder {
  isRecording: boolean;
  isDenied: boolean;
  /** Capture could not start, as during a phone call. */
  hasFailed: boolean;
  seconds: number;
  startRecording: () => void;
  stopRecording: () => void;
}

/** A recording also ends, and is kept, at its time limit, on a phone call and when the screen or the app is left. */
export function useRecorder(onRecorded: (pcmChunks: Uint8Array[]) => void): Recorder {
  const { microphone } = useDevice();
  const controllerRef = useRef<AbortController>(undefined);
  const [seconds, setSeconds] = useState(0);
  const stopRecording = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  async function recordAudio(): Promise<'recorded' | 'denied'> {
    controllerRef.current = new AbortController();
    setSeconds(0);
    if (!(await microphone.requestPermission())) return 'denied';

    const convertSamples = createPcmConverter();
    const chunks: Uint8Array[] = [];
    let durationMs = 0;
    function onSamples(samples: Float32Array, sampleRate: number): void {
      const chunk = convertSamples(samples, sampleRate);
      chunks.push(chunk);
      durationMs += chunk.length / PCM_BYTES_PER_MS;
      setSeconds(Math.floor(durationMs / 1000));
      if (durationMs >= MAX_CAPSULE_RECORDING_SECONDS * 1000) stopRecording();
    }

    const subscription = AppState.addEventListener('change', (state) => state === 'background' && stopRecording());
    await microphone
      .captureAudio({ onSamples, onInterruption: stopRecording }, controllerRef.current.signal)
      .finally(() => subscription.remove());
    if (chunks.length > 0) onRecorded(chunks);
    return 'recorded';
  }

  const { mutate: startRecording, isPending, isError, data: outcome } = useMutation({ mutationFn: recordAudio });
  return {
    isRecording: isPending,
    isDenied: outcome === 'denied',
    hasFailed: isError,
    seconds,
    startRecording,
    stopRecording,
  };
}
