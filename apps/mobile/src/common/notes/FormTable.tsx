import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpanishText } from '@/ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';

/** Rows of Spanish forms. The first cell of a row labels it. */
export function FormTable({ rows }: { rows: string[][] }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.table, { borderColor: colors.rule, backgroundColor: colors.surface }]}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          style={[styles.row, { borderColor: colors.rule, borderTopWidth: Math.min(rowIndex, 1) }]}
        >
          {cells.map((cell, cellIndex) => (
            <SpanishText
              key={cellIndex}
              variant={cellIndex === 0 ? 'body' : 'label'}
              color={cellIndex === 0 ? 'muted' : 'accent'}
              style={styles.cell}
            >
              {cell}
            </SpanishText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: CORNER_RADIUS },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  cell: { flex: 1 },
});
