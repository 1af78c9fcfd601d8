import type { Game, GameItem } from '@coach/content';
import { ARCADE_ROUND_SECONDS } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { SheetOpenContext } from '@/ui/Sheet';
import { FinishedSound } from '@/common/audio/FinishedSound';
import { Scoreboard } from './Scoreboard';
import { Screen } from '@/ui/Screen';
import { MatchBoard } from './MatchBoard';
import { QuickQuestions } from './QuickQuestions';
import { RoundResult } from './RoundResult';
import { useArcadeRound } from './useArcadeRound';

interface ArcadeGameProps {
  game: Game;
  items: GameItem[];
}

function GameRound({ game, items, onReplay }: ArcadeGameProps & { onReplay: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const round = useArcadeRound(game, isSheetOpen);
  const { secondsLeft, recordAnswer } = round;

  if (secondsLeft <= 0) {
    return (
      <Screen title={t(`arcade.${game}`)} footer={<Button label={t('arcade.playAgain')} onPress={onReplay} />}>
        <RoundResult round={round} />
        <FinishedSound />
      </Screen>
    );
  }
  return (
    <SheetOpenContext value={setIsSheetOpen}>
      <Screen
        isFullWidth
        title={t(`arcade.${game}`)}
        progress={secondsLeft / ARCADE_ROUND_SECONDS}
        banner={<Scoreboard round={round} />}
      >
        {game === 'match' ? (
          <MatchBoard items={items} onAnswer={recordAnswer} />
        ) : (
          <QuickQuestions game={game} items={items} onAnswer={recordAnswer} />
        )}
      </Screen>
    </SheetOpenContext>
  );
}

export function ArcadeGame(props: ArcadeGameProps): ReactElement {
  const [roundIndex, setRoundIndex] = useState(0);
  return <GameRound key={roundIndex} {...props} onReplay={() => setRoundIndex(roundIndex + 1)} />;
}
