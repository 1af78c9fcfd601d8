import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARGIN_WIDTH, useColors } from './theme';

const LINE_SPACING = 52;
/** Enough for the tallest phone. */
const MAX_LINE_COUNT = 16;

export function MarginLine(): ReactElement {
  const colors = useColors();
  return <View style={[styles.marginLine, { backgroundColor: colors.margin }]} />;
}

/** Rules the part of the page that the content leaves empty. */
export const BlankLines = memo(function BlankLines({ minHeight }: { minHeight: number }) {
  const colors = useColors();
  return (
    <View style={[styles.blankArea, { minHeight }]}>
      {Array.from({ length: MAX_LINE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.blankLine, { top: (index + 1) * LINE_SPACING, backgroundColor: colors.rule }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  marginLine: { position: 'absolute', top: 0, bottom: 0, left: MARGIN_WIDTH - 1, width: 1, pointerEvents: 'none' },
  blankArea: { flexGrow: 1, overflow: 'hidden' },
  blankLine: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.55 },
});
