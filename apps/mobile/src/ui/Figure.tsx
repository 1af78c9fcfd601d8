import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import type { ColorName } from './theme';

/** A large number over its label. */
export function Figure({
  value,
  label,
  color = 'accent',
}: {
  value: number | string;
  label: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}
