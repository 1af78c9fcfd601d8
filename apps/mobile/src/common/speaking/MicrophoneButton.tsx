import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

const SIZE = 80;
const MAX_HALO_GROWTH = 0.5;

export type MicrophoneState = 'idle' | 'retry' | 'recording' | 'recognizing';

interface MicrophoneButtonProps {
  state: MicrophoneState;
  /** From 0 to 1. It scales the halo on the UI thread, so a microphone buffer causes no render. */
  level: SharedValue<number>;
  onPress: () => void;
}

export function MicrophoneButton({ state, level, onPress }: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + MAX_HALO_GROWTH * level.get() }] }));
  const backgroundColor = state === 'recording' ? colors.error : colors.accent;
  const isBusy = state === 'recognizing';
  return (
    <Touchable
      aria-label={t(`speaking.${state}`)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View>
        <Animated.View style={[styles.circle, styles.halo, { backgroundColor }, haloStyle]} />
        <View style={[styles.circle, { backgroundColor }]}>
          {isBusy ? (
            <ActivityIndicator color={colors.page} />
          ) : (
            <Icon name={state === 'recording' ? 'stop' : 'microphone'} color="page" size={40} />
          )}
        </View>
      </View>
      <Text variant="label" color="accent">
        {t(`speaking.${state}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  circle: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.22 },
});
