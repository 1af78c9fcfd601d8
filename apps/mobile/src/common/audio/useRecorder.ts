import { PCM_BYTES_PER_MS } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/useDevice';
import { useAudioService } from './AudioProvider';
import { createPcmConverter, measureLevel } from './pcm';

export interface RecordedChunk {
  pcm: Uint8Array;
  /** From 0 to 1. */
  level: number;
  /** The duration of the recording so far. */
  endMs: number;
}

export interface RecordingListeners {
  onChunk: (chunk: RecordedChunk) => void;
  /** pcmChunks is empty when capture failed or was stopped before its first buffer. */
  onEnd: (pcmChunks: Uint8Array[]) => void;
}

export interface Recorder {
  isRecording: boolean;
  isDenied: boolean;
  /** Capture could not start, as during a phone call. */
  hasFailed: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

/**
 * createListeners is called as each recording starts.
 * A recording also ends, and is kept, after maxSeconds, on a phone call and when the screen or the app is left.
 */
export function useRecorder(
  maxSeconds: number,
  createListeners: (stopRecording: () => void) => RecordingListeners,
): Recorder {
  const { microphone } = useDevice();
  const audioService = useAudioService();
  const controllerRef = useRef<AbortController>(undefined);
  const stopRecording = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  async function recordAudio(): Promise<'recorded' | 'denied'> {
    stopRecording();
    const { signal } = (controllerRef.current = new AbortController());
    audioService.stopPlayback();
    if (!(await microphone.requestPermission())) return 'denied';

    const { onChunk, onEnd } = createListeners(stopRecording);
    const convertSamples = createPcmConverter();
    const pcmChunks: Uint8Array[] = [];
    let endMs = 0;
    function onSamples(samples: Float32Array, sampleRate: number): void {
      const pcm = convertSamples(samples, sampleRate);
      pcmChunks.push(pcm);
      endMs += pcm.length / PCM_BYTES_PER_MS;
      onChunk({ pcm, level: measureLevel(samples), endMs });
      if (endMs >= maxSeconds * 1000) stopRecording();
    }

    const subscription = AppState.addEventListener('change', (state) => state === 'background' && stopRecording());
    await microphone.captureAudio({ onSamples, onInterruption: stopRecording }, signal).finally(() => {
      subscription.remove();
      onEnd(pcmChunks);
    });
    return 'recorded';
  }

  const { mutate: startRecording, isPending, isError, data: outcome } = useMutation({ mutationFn: recordAudio });
  return { isRecording: isPending, isDenied: outcome === 'denied', hasFailed: isError, startRecording, stopRecording };
}
