import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** A day in a ring, filled when it has an activity. */
export function DayMark({
  label,
  isActive,
  isToday,
}: {
  label: string;
  isActive: boolean;
  isToday: boolean;
}): ReactElement {
  const colors = useColors();
  const borderColor = isActive || isToday ? colors.accent : colors.rule;
  return (
    <View style={[styles.day, { borderColor }, isActive && { backgroundColor: colors.accent }]}>
      <Text variant="caption" color={isActive ? 'page' : 'muted'} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { width: 32, height: 32, borderRadius: 16, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
