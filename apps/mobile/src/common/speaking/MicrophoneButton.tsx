import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { Touchable } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

const SIZE = 76;
const MAX_HALO_GROWTH = 0.5;

interface MicrophoneButtonProps extends Pick<PressableProps, 'onPressIn' | 'onPressOut'> {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
  /** From 0 to 1. It scales the halo on the UI thread, so a microphone buffer causes no render. */
  level: SharedValue<number>;
  onPress?: () => void;
}

export function MicrophoneButton({
  label,
  icon = 'microphone',
  isBusy,
  level,
  onPress,
  ...props
}: MicrophoneButtonProps): ReactElement {
  const colors = useColors();
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + MAX_HALO_GROWTH * level.get(), { duration: 80 }) }],
  }));
  const backgroundColor = isBusy ? colors.border : colors.accent;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress?.()}
      style={styles.button}
      {...props}
    >
      <View>
        <Animated.View style={[styles.circle, styles.halo, { backgroundColor }, haloStyle]} />
        <View style={[styles.circle, { backgroundColor }]}>
          {isBusy ? <ActivityIndicator color={colors.page} /> : <Icon name={icon} color="page" size={38} />}
        </View>
      </View>
      <Text variant="label" color={isBusy ? 'muted' : 'accent'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  circle: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.22 },
});
