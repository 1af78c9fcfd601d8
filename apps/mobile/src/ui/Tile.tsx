import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Button';
import { Text } from './Text';
import { CORNER_RADIUS, MARGIN_WIDTH, spacing, useColors, useHasLargeText, type ColorName } from './theme';

/** Two tiles a row, or one with large text. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

interface TileProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  subtitle?: string;
  background: ColorName;
  onPress: () => void;
}

export function Tile({ picture, title, subtitle, background, onPress, children }: TileProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.cell, { width: hasLargeText ? '100%' : '50%' }]}>
      <Touchable
        aria-label={[title, subtitle].filter(Boolean).join('. ')}
        onPress={() => onPress()}
        style={[styles.tile, { backgroundColor: colors[background] }]}
      >
        {picture}
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm, marginLeft: MARGIN_WIDTH },
  cell: { padding: spacing.xs },
  tile: { flex: 1, justifyContent: 'flex-start', gap: spacing.xs, padding: spacing.md, borderRadius: CORNER_RADIUS },
});
