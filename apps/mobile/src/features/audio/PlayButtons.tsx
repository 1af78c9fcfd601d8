import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import type { AudioSource } from './audioService';
import { useListeningPause } from './useListeningPause';
import { usePlayback, type PlaybackSpeed } from './usePlayback';

const SPEED_ICONS = { normal: 'volume-high', slow: 'tortoise' } as const;

interface PlayButtonsProps {
  source: AudioSource;
  playsOnMount?: boolean;
}

export function PlayButtons({ source, playsOnMount }: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { activeSpeed, playSource, stopPlayback } = usePlayback();
  const { isListeningPaused } = useListeningPause();

  const playAutomatically = useEffectEvent(() => {
    if (playsOnMount && !isListeningPaused) playSource(source, { isAutomatic: true });
  });
  useEffect(() => {
    playAutomatically();
    return stopPlayback;
  }, [source, stopPlayback]);

  function renderButton(speed: PlaybackSpeed): ReactElement {
    if (speed === activeSpeed)
      return <IconButton icon="stop-circle-outline" label={t('audio.stop')} onPress={stopPlayback} />;
    return (
      <IconButton icon={SPEED_ICONS[speed]} label={t(`audio.${speed}`)} onPress={() => playSource(source, { speed })} />
    );
  }

  return (
    <Inline gap="xs">
      {renderButton('normal')}
      {renderButton('slow')}
    </Inline>
  );
}
