import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing, useColors } from './theme';

const CHART_HEIGHT = 72;

interface BarChartProps {
  title: string;
  /** Oldest first. About eight fit a phone. */
  bars: { label: string; value: number }[];
  /** The value of a full-height bar. By default it is the largest value. */
  maxValue?: number;
}

export function BarChart({
  title,
  bars,
  maxValue = Math.max(1, ...bars.map(({ value }) => value)),
}: BarChartProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Text variant="label">{title}</Text>
      <View style={styles.chart}>
        {bars.map(({ label, value }, index) => (
          <View key={index} accessible aria-label={`${label}: ${value}`} style={styles.column}>
            <View style={styles.plot}>
              <Text variant="caption" maxFontSizeMultiplier={1.3}>
                {value}
              </Text>
              <View
                style={[styles.bar, { height: 2 + (CHART_HEIGHT * value) / maxValue, backgroundColor: colors.accent }]}
              />
            </View>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  plot: { height: CHART_HEIGHT + spacing.xxl, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: 36 },
  label: { textAlign: 'center' },
});
