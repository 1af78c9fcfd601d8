import { useMarginWidth } from './fullWidth';
import { Picture } from './Picture';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Button';
import { Text } from './Text';
import { CORNER_RADIUS, spacing, useColors, useHasLargeText, type ColorName } from './theme';

/** Two tiles a row, or one with large text. isRow is for one row of a virtualized grid. */
export function TileGrid({ isRow, children }: PropsWithChildren<{ isRow?: boolean }>): ReactElement {
  return <View style={[styles.grid, isRow && styles.row, { marginLeft: useMarginWidth() }]}>{children}</View>;
}

const PICTURE_SIZE = 56;

const TILE_BACKGROUNDS = ['sandSurface', 'accentSurface', 'sageSurface', 'roseSurface', 'lilacSurface'] as const;

/** Adjacent indexes get different colours. */
export function getTileBackground(index: number): ColorName {
  return TILE_BACKGROUNDS[index % TILE_BACKGROUNDS.length] ?? 'surface';
}

interface TileProps extends PropsWithChildren {
  /** A string is the name of a Picture. */
  picture: ReactNode;
  title: string;
  subtitle?: string;
  background: ColorName;
  /** A wide tile takes a whole row. */
  isWide?: boolean;
  onPress: () => void;
}

export function Tile({ picture, title, subtitle, background, isWide, onPress, children }: TileProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.cell, { width: isWide || hasLargeText ? '100%' : '50%' }]}>
      <Touchable onPress={() => onPress()} style={[styles.tile, { backgroundColor: colors[background] }]}>
        {typeof picture === 'string' ? <Picture name={picture} size={PICTURE_SIZE} /> : picture}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm, marginRight: spacing.xs },
  row: { paddingVertical: 0 },
  cell: { flexGrow: 1, padding: spacing.xs },
  tile: { flex: 1, justifyContent: 'flex-start', gap: spacing.xs, padding: spacing.md, borderRadius: CORNER_RADIUS },
});
