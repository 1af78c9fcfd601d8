import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Split } from './Layout';
import { CORNER_RADIUS, spacing, useColors, useHasLargeText, useHasSpareHeight } from './theme';

export const ILLUSTRATION_SIZE = 136;
export const COMPACT_ILLUSTRATION_SIZE = 76;

/** A question. It takes the spare height, which brings the answers below it within a thumb's reach. */
export function PromptArea({ illustration, children }: PropsWithChildren<{ illustration?: ReactNode }>): ReactElement {
  const colors = useColors();
  if (!useHasSpareHeight()) return <View style={styles.area}>{children}</View>;
  return (
    <View style={[styles.area, styles.illustratedArea, { backgroundColor: colors.sandSurface }]}>
      <View style={styles.illustration}>{illustration}</View>
      <View style={[styles.card, { backgroundColor: colors.page, borderColor: colors.text }]}>{children}</View>
    </View>
  );
}

/** A question whose answer is typed. The keyboard takes the spare height, so the illustration stands beside it. */
export function CompactPromptArea({
  illustration,
  children,
}: PropsWithChildren<{ illustration: ReactNode }>): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.compactArea, { backgroundColor: colors.sandSurface }]}>
      <Split trailing={!hasLargeText && illustration}>{children}</Split>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  illustratedArea: { gap: spacing.md, padding: spacing.lg },
  compactArea: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  illustration: { alignItems: 'center' },
  card: { borderWidth: 1.5, borderRadius: 2 * CORNER_RADIUS },
});
