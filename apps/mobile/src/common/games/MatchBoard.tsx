import { Choice, type ChoiceState } from '@/ui/Choice';
import { spacing } from '@/ui/theme';
import { selectBoardItems, shuffleList, type GameItem } from '@coach/content';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontSizeContext } from '@/ui/Text';
import type { AnswerHandler } from './useArcadeRound';

/** Two columns must fit side by side. */
const MAX_TILE_FONT_SIZE = 22;

interface Tile {
  item: GameItem;
  isSpanish: boolean;
}

function createColumns(items: GameItem[], boardIndex: number): Tile[][] {
  const boardItems = selectBoardItems(items, boardIndex);
  return [true, false].map((isSpanish) => shuffleList(boardItems, Math.random).map((item) => ({ item, isSpanish })));
}

export function MatchBoard({ items, onAnswer }: { items: GameItem[]; onAnswer: AnswerHandler }): ReactElement {
  const [boardIndex, setBoardIndex] = useState(0);
  const [matchedItems, setMatchedItems] = useState<GameItem[]>([]);
  const [selectedTile, setSelectedTile] = useState<Tile>();
  const [mismatchedTile, setMismatchedTile] = useState<Tile>();
  const columns = useMemo(() => createColumns(items, boardIndex), [items, boardIndex]);

  function pressTile(tile: Tile): void {
    setMismatchedTile(undefined);
    if (!selectedTile || selectedTile.isSpanish === tile.isSpanish) return setSelectedTile(tile);

    const { item } = selectedTile;
    setSelectedTile(undefined);
    onAnswer(item === tile.item, { es: item.es, translation: item.meaning });
    if (item !== tile.item) return setMismatchedTile(tile);

    const isBoardCleared = matchedItems.length + 1 === columns[0]?.length;
    setMatchedItems(isBoardCleared ? [] : [...matchedItems, item]);
    if (isBoardCleared) setBoardIndex(boardIndex + 1);
  }

  function getTileState(tile: Tile): ChoiceState {
    if (matchedItems.includes(tile.item)) return 'correct';
    if (tile === mismatchedTile) return 'incorrect';
    return tile === selectedTile ? 'selected' : 'idle';
  }

  return (
    <MaxFontSizeContext value={MAX_TILE_FONT_SIZE}>
      <View style={styles.board}>
        {columns.map((tiles, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {tiles.map((tile) => (
              <Choice
                key={tile.item.es}
                label={tile.isSpanish ? tile.item.es : tile.item.meaning}
                isSpanish={tile.isSpanish}
                state={getTileState(tile)}
                isDisabled={matchedItems.includes(tile.item)}
                style={styles.tile}
                onPress={() => pressTile(tile)}
              />
            ))}
          </View>
        ))}
      </View>
    </MaxFontSizeContext>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center' },
  board: { flexGrow: 1, padding: spacing.lg, flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
