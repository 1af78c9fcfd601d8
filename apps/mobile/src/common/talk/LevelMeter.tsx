import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/ui/theme';
import type { SessionActor } from './sessionMachine';

/** The height of each bar at full level, as a fraction of MAX_BAR_HEIGHT. */
const BAR_WEIGHTS = [0.2, 0.45, 0.3, 0.7, 0.5, 0.9, 0.65, 1, 0.6, 0.85, 0.45, 0.7, 0.3, 0.4, 0.2];
const MAX_BAR_HEIGHT = 28;
const BAR_WIDTH = 4;

export function LevelMeter({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const level = useSelector(actor, ({ context }) => Math.min(context.level, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('live.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * level)}
      style={styles.meter}
    >
      {BAR_WEIGHTS.map((weight, index) => (
        <View
          key={index}
          style={[styles.bar, { height: weight * level * MAX_BAR_HEIGHT, backgroundColor: colors.success }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
