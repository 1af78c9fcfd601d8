import { findItems, GAMES, selectGameItems, type Game, type Item } from '@coach/content';
import { ARCADE_ROUND_SECONDS, getComboMultiplier } from '@coach/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listWeakestCards } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Figure } from '@/ui/Figure';
import { Block, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { MatchBoard } from './MatchBoard';
import { QuickQuestions } from './QuickQuestions';
import { RoundResult } from './RoundResult';
import { useArcadeRound } from './useArcadeRound';

const MAX_CARD_COUNT = 200;

function GameRound({ game, items, onReplay }: { game: Game; items: Item[]; onReplay: () => void }): ReactElement {
  const { t } = useTranslation();
  const round = useArcadeRound(game);
  const { secondsLeft, tally, recordAnswer } = round;

  if (secondsLeft <= 0) {
    return (
      <Screen title={t(`arcade.${game}`)} footer={<Button label={t('arcade.playAgain')} onPress={onReplay} />}>
        <RoundResult round={round} />
      </Screen>
    );
  }
  return (
    <Screen title={t(`arcade.${game}`)} progress={secondsLeft / ARCADE_ROUND_SECONDS}>
      <Block hasRule>
        <Inline gap="xxl">
          <Figure value={secondsLeft} label={t('arcade.seconds')} />
          <Figure value={`×${getComboMultiplier(tally.combo)}`} label={t('arcade.combo')} />
          <Figure value={tally.points} label={t('arcade.points')} />
        </Inline>
      </Block>
      {game === 'match' ? (
        <MatchBoard items={items} onAnswer={recordAnswer} />
      ) : (
        <QuickQuestions game={game} items={items} onAnswer={recordAnswer} />
      )}
    </Screen>
  );
}

export function GameScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const params = useLocalSearchParams<{ game: string }>();
  const game = GAMES.find((value) => value === params.game) ?? 'match';
  const [roundIndex, setRoundIndex] = useState(0);
  const items = useMemo(
    () => selectGameItems(game, findItems(listWeakestCards(store, MAX_CARD_COUNT).map(({ id }) => id))),
    [game, store],
  );

  if (items.length > 0)
    return <GameRound key={roundIndex} game={game} items={items} onReplay={() => setRoundIndex(roundIndex + 1)} />;
  return (
    <Screen
      title={t(`arcade.${game}`)}
      footer={<Button label={t('arcade.goToLessons')} onPress={() => router.replace('/path')} />}
    >
      <EmptyState icon="sprout-outline" title={t('arcade.tooFewTitle')} body={t('arcade.tooFewBody')} />
    </Screen>
  );
}
