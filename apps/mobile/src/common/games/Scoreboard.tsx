import { getComboMultiplier } from '@coach/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/device/useDevice';
import { Figure } from '@/ui/Figure';
import { Block, Inline } from '@/ui/Layout';
import { Pulse } from '@/ui/Pulse';
import type { ArcadeRound } from './useArcadeRound';
import { Picture } from '@/ui/Picture';
import { AREA_PICTURES } from '@/common/pictures/pictures';

const COUNTDOWN_SECONDS = 10;

export function Scoreboard({ round: { secondsLeft, tally } }: { round: ArcadeRound }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const countdownSeconds = secondsLeft <= COUNTDOWN_SECONDS ? secondsLeft : 0;
  useEffect(() => {
    if (countdownSeconds > 0) device.playHaptic('selection');
  }, [countdownSeconds, device]);

  return (
    <Block background={countdownSeconds > 0 ? 'roseSurface' : 'sandSurface'}>
      <Inline style={styles.figures}>
        <Pulse trigger={countdownSeconds}>
          <Figure value={secondsLeft} label={t('arcade.seconds')} color={countdownSeconds > 0 ? 'error' : 'accent'} />
        </Pulse>
        <Pulse trigger={tally.combo}>
          <Inline gap="xs">
            {tally.combo > 0 && <Picture name={AREA_PICTURES.combo} size={48} />}
            <Figure value={`×${getComboMultiplier(tally.combo)}`} label={t('arcade.combo')} />
          </Inline>
        </Pulse>
        <Figure value={tally.points} label={t('arcade.points')} />
      </Inline>
    </Block>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between' } });
