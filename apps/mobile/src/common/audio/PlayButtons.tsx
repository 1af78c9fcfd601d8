import { IconButton, RoundButton } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '@/ui/theme';
import type { AudioSource, LineOptions } from './audioService';
import { useSkillPause } from './useSkillPause';
import { usePlayback, type PlaybackSpeed } from './usePlayback';

const SPEED_ICONS = { normal: 'volume-high', slow: 'tortoise' } as const;

interface PlayButtonsProps extends LineOptions {
  source: AudioSource;
  playsOnMount?: boolean;
  /** Enlarges the button for normal speed, where the audio is the question. */
  isProminent?: boolean;
}

export function PlayButtons({ source, playsOnMount, isProminent, ...lineOptions }: PlayButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { activeSpeed, playSource, stopPlayback } = usePlayback();
  const listening = useSkillPause('listening');
  const hasLargeText = useHasLargeText();
  const playAutomatically = useEffectEvent(() => {
    if (playsOnMount && !listening.isPaused) playSource(source, { ...lineOptions, isAutomatic: true });
  });
  useEffect(() => {
    playAutomatically();
    return stopPlayback;
  }, [source, stopPlayback]);

  function renderButton(speed: PlaybackSpeed): ReactElement {
    const SpeedButton = isProminent && speed === 'normal' ? RoundButton : IconButton;
    if (speed === activeSpeed)
      return <SpeedButton icon="stop-circle-outline" label={t('audio.stop')} onPress={stopPlayback} />;
    return (
      <SpeedButton
        icon={SPEED_ICONS[speed]}
        label={t(`audio.${speed}`)}
        onPress={() => playSource(source, { ...lineOptions, speed })}
      />
    );
  }

  return (
    <Inline gap="xs" style={hasLargeText && !isProminent && styles.stacked}>
      {renderButton('normal')}
      {renderButton('slow')}
    </Inline>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
});
