import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/ui/Toast';
import { useAudioService } from './AudioProvider';
import type { AudioSource, LineOptions } from './audioService';

export const PLAYBACK_RATES = { normal: 1, slow: 0.7 };

export type PlaybackSpeed = keyof typeof PLAYBACK_RATES;

export interface Playback {
  /** The speed of this component's audio while it plays. */
  activeSpeed: PlaybackSpeed | undefined;
  /** Audio that the learner did not ask for (isAutomatic) fails without a message. */
  playSource: (source: AudioSource, options?: LineOptions & { speed?: PlaybackSpeed; isAutomatic?: boolean }) => void;
  stopPlayback: () => void;
}

/** Playback stops when another starts, when the screen is left and when the component unmounts. */
export function usePlayback(): Playback {
  const { t } = useTranslation();
  const service = useAudioService();
  const showToast = useShowToast();
  const controllerRef = useRef<AbortController>(undefined);
  const [activeSpeed, setActiveSpeed] = useState<PlaybackSpeed>();

  const stopPlayback = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  const playSource = useCallback<Playback['playSource']>(
    (source, { speed = 'normal', isAutomatic = false, ...lineOptions } = {}) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setActiveSpeed(speed);
      service
        .playSource(source, { ...lineOptions, rate: PLAYBACK_RATES[speed] }, controller)
        .catch(() => {
          if (!isAutomatic && !controller.signal.aborted) showToast(t('audio.failed'));
        })
        .finally(() => {
          if (controllerRef.current !== controller) return;
          setActiveSpeed(undefined);
          lineOptions.onLineChange?.(undefined);
        });
    },
    [service, showToast, t],
  );

  return { activeSpeed, playSource, stopPlayback };
}
