import { FullWidthContext } from './fullWidth';
import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARGIN_WIDTH, spacing, useColors } from './theme';

const LINE_SPACING = 52;
/** Fills a content area of 832 points. */
const MAX_LINE_COUNT = 16;

export function MarginLine(): ReactElement | null {
  const colors = useColors();
  if (useContext(FullWidthContext)) return null;
  return <View style={[styles.marginLine, { backgroundColor: colors.margin }]} />;
}

/** Takes the height that the content leaves, and rules it unless the screen is full-width. */
export const BlankLines = memo(function BlankLines() {
  const colors = useColors();
  if (useContext(FullWidthContext)) return <View style={styles.spacer} />;
  return (
    <View style={styles.blankArea}>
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
  spacer: { marginTop: 'auto' },
  blankArea: { minHeight: spacing.lg, flexGrow: 1, overflow: 'hidden' },
  blankLine: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.55 },
});
