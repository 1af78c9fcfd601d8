import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A large number over its label. */
export function Figure({ value, label }: { value: number | string; label: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="display" color="accent">
        {value}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
