import { GAMES, selectGameItems, shuffleList } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { ArcadeGame } from '@/common/games/ArcadeGame';
import { useClassItemKey } from './useClassItemKey';
import { useWordList } from './useWordList';
import { WordListScreen } from './WordListScreen';

export function WordListGameScreen(): ReactElement {
  const params = useLocalSearchParams<{ game: string }>();
  const game = GAMES.find((value) => value === params.game) ?? 'match';
  const { practiceWords } = useWordList(useClassItemKey());
  const items = useMemo(() => selectGameItems(game, shuffleList(practiceWords, Math.random)), [game, practiceWords]);
  return items.length > 0 ? <ArcadeGame game={game} items={items} /> : <WordListScreen />;
}
