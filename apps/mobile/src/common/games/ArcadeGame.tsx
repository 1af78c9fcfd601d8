import type { Game, GameItem } from '@coach/content';
import { ARCADE_ROUND_SECONDS, getComboMultiplier } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import type { IconName } from '@/ui/Icon';
import { Block, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { MatchBoard } from './MatchBoard';
import { QuickQuestions } from './QuickQuestions';
import { RoundResult } from './RoundResult';
import { useArcadeRound } from './useArcadeRound';

export const GAME_ICONS: Record<Game, IconName> = {
  match: 'swap-horizontal',
  sprint: 'run-fast',
  listening: 'headphones',
};

interface ArcadeGameProps {
  game: Game;
  items: GameItem[];
}

function GameRound({ game, items, onReplay }: ArcadeGameProps & { onReplay: () => void }): ReactElement {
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

export function ArcadeGame(props: ArcadeGameProps): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  return <GameRound key={roundIndex} {...props} onReplay={() => setRoundIndex(roundIndex + 1)} />;
}
