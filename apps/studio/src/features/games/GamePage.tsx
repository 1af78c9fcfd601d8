import { Link } from 'react-router';
import { endpoints, type GameView } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Page } from '../../ui/Page';
import { ConnectionNotice } from '../../ui/RequestStatus';
import { useClassContext } from '../../common/classes/classContext';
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

/**
 * One button that keeps the focus, so Enter or Space runs the whole game.
 * A double click or a held key counts once, since its repeat would reveal the question that has just opened.
 */
function AdvanceButton({ label, onAdvance }: { label: string; onAdvance: () => void }): ReactElement {
  return (
    <button
      className="primary"
      autoFocus
      onClick={({ detail: clickCount }) => clickCount <= 1 && onAdvance()}
      onKeyDown={(event) => event.repeat && event.key === 'Enter' && event.preventDefault()}
    >
      {label}
    </button>
  );
}

export function GamePage(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass, itemId } = useClassContext();
  const { id: classId, code } = schoolClass;
  const gameKey = { classId, id: itemId };
  const { view, remainingMs, connectionError, requestError, advanceGame } = useHostedGame(gameKey);

  const actions =
    view && view.phase !== 'finished' ? (
      <>
        <ConfirmButton
          label={t('endGame')}
          subject={view.title}
          consequence={t('endGameBody')}
          changedEndpoints={[endpoints.getClass]}
          sendRequest={(api) => api.call(endpoints.endGame, gameKey)}
        />
        <AdvanceButton label={t(getAdvanceLabel(view))} onAdvance={advanceGame} />
      </>
    ) : (
      <Link to={`/classes/${classId}`}>{t('backToClass')}</Link>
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
