import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { useListeningPause } from './useListeningPause';
import { usePlayback, type PlaybackSpeed } from './usePlayback';

const SPEED_ICONS = { normal: 'volume-high', slow: 'tortoise' } as const;

interface PlayButtonsProps {
  /** Spanish. Lines are spoken one after another. */
  text: string;
  playsOnMount?: boolean;
}

export function PlayButtons({ text, playsOnMount }: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { activeSpeed, playTexts, stopPlayback } = usePlayback();
  const { isListeningPaused } = useListeningPause();
  const lines = text.split('\n').filter((line) => line.trim() !== '');

  const playAutomatically = useEffectEvent(() => {
    if (playsOnMount && !isListeningPaused) playTexts(lines, { isAutomatic: true });
  });
  useEffect(() => {
    playAutomatically();
    return stopPlayback;
  }, [text, stopPlayback]);

  function renderButton(speed: PlaybackSpeed): ReactElement {
    if (speed === activeSpeed)
      return <IconButton icon="stop-circle-outline" label={t('audio.stop')} onPress={stopPlayback} />;
    return (
      <IconButton icon={SPEED_ICONS[speed]} label={t(`audio.${speed}`)} onPress={() => playTexts(lines, { speed })} />
    );
  }

  return (
    <Inline gap="xs">
      {renderButton('normal')}
      {renderButton('slow')}
    </Inline>
  );
}
