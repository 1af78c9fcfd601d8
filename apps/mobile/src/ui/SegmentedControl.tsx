import { useMarginWidth } from './fullWidth';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from './Button';
import { Text } from './Text';
import { MAX_BAR_FONT_SIZE, spacing, typography, useColors } from './theme';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const paddingLeft = useMarginWidth();
  return (
    <View style={[styles.container, { paddingLeft, borderColor: colors.rule }]}>
      <ScrollView role="tablist" horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.tab, { borderColor: value === selectedValue ? colors.accent : 'transparent' }]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_BAR_FONT_SIZE / typography.label.fontSize}
              color={value === selectedValue ? 'accent' : 'muted'}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  container: { borderBottomWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs + 2, minHeight: 48, borderBottomWidth: 3 },
});
