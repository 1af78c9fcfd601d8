import { endpoints, type GameView } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Page } from '../../ui/Page';
import { ConnectionNotice } from '../../ui/RequestStatus';
import type { ClassItemProps } from '../classes/classProps';
import { GameLobby } from './GameLobby';
import { GameQuestion } from './GameQuestion';
import { GameResults, Leaderboards } from './Leaderboards';
import { useHostedGame } from './useHostedGame';

function getAdvanceLabel({
  phase,
  questionIndex,
  questionCount,
}: GameView): 'startGame' | 'showAnswer' | 'nextQuestion' | 'showResults' {
  if (phase === 'lobby') return 'startGame';
  if (phase === 'question') return 'showAnswer';
  return questionIndex + 1 < questionCount ? 'nextQuestion' : 'showResults';
}

export function GamePage({ schoolClass: { id: classId, code }, itemId }: ClassItemProps): ReactElement {
  const { t } = useTranslation();
  const gameKey = { classId, id: itemId };
  const { view, remainingMs, connectionError, requestError, advanceGame } = useHostedGame(gameKey);

  const actions =
    view && view.phase !== 'finished' ? (
      <>
        <ConfirmButton
          label={t('endGame')}
          subject={view.title}
          consequence={t('endGameBody')}
          sendRequest={(api) => api.call(endpoints.endGame, gameKey)}
        />
        {/* One button that keeps the focus, so Enter or Space runs the whole game. */}
        <button className="primary" autoFocus onClick={advanceGame}>
          {t(getAdvanceLabel(view))}
        </button>
      </>
    ) : (
      <a href={`#/classes/${classId}`}>{t('backToClass')}</a>
    );

  return (
    <Page isProjected title={view?.title ?? t('play')} actions={actions}>
      <ConnectionNotice error={connectionError ?? requestError ?? undefined} />
      {view?.phase === 'lobby' && <GameLobby code={code} players={view.standings} />}
      {view && <GameQuestion view={view} remainingMs={remainingMs} />}
      {view?.phase === 'reveal' && <Leaderboards view={view} />}
      {view?.phase === 'finished' && <GameResults view={view} />}
    </Page>
  );
}
