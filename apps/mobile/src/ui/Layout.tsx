import { FullWidthContext, useMarginWidth } from './fullWidth';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { spacing, useColors, type ColorName } from './theme';

interface BlockProps extends PropsWithChildren {
  /** A mark in the margin, such as an icon. Never a control. */
  margin?: ReactNode;
  hasRule?: boolean;
  background?: ColorName;
  gap?: keyof typeof spacing;
}

/** A full-width section whose content starts to the right of the margin. */
export function Block({ margin, hasRule, background, gap = 'md', children }: BlockProps): ReactElement {
  const colors = useColors();
  const isFullWidth = useContext(FullWidthContext);
  const marginWidth = useMarginWidth(Boolean(margin));
  const backgroundStyle = background && { backgroundColor: colors[background] };
  return (
    <View style={[styles.block, hasRule && { borderBottomWidth: 1, borderColor: colors.rule }]}>
      <View style={[styles.margin, { width: marginWidth }, isFullWidth && backgroundStyle]}>{margin}</View>
      <View style={[styles.content, { gap: spacing[gap] }, backgroundStyle]}>{children}</View>
    </View>
  );
}

export function SectionHeader({ title }: { title: string }): ReactElement {
  const colors = useColors();
  const paddingLeft = useMarginWidth() + spacing.md;
  return (
    <View style={[styles.sectionHeader, { paddingLeft, borderColor: colors.rule }]}>
      <Text role="heading" variant="caption" color="muted" style={styles.sectionTitle}>
        {title}
      </Text>
    </View>
  );
}

/** Lays children out in a line that wraps. */
export function Inline({ gap = 'sm', style, ...props }: ViewProps & { gap?: keyof typeof spacing }): ReactElement {
  return (
    <View
      style={[styles.inline, { columnGap: spacing[gap], rowGap: gap === 'sm' ? spacing.sm : 0 }, style]}
      {...props}
    />
  );
}

/** Gives its children the width that trailing leaves. */
export function Split({ trailing, children }: PropsWithChildren<{ trailing: ReactNode }>): ReactElement {
  return (
    <View style={styles.split}>
      <View style={styles.fill}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  margin: { alignItems: 'center', paddingTop: spacing.md + 2 },
  content: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.lg },
  sectionHeader: {
    paddingRight: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  sectionTitle: { fontWeight: '600' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', alignItems: 'center' },
  split: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
