import { ApiError, type GameView } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice, RequestError } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { Button } from '@/ui/Button';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { goBack } from '@/ui/goBack';
import { Notice } from '@/ui/Notice';
import { Picture } from '@/ui/Picture';
import { ILLUSTRATION_SIZE } from '@/ui/PromptArea';
import { Screen } from '@/ui/Screen';
import { GameQuestion } from './GameQuestion';
import { GameStandings } from './GameStandings';
import { useClassItemKey } from './useClassItemKey';
import { useLiveGame } from './useLiveGame';

function GameLobby({ view: { player } }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  const teamText = player?.teamName ? `${t('classes.yourTeam', { team: player.teamName })} ` : '';
  return (
    <EmptyState
      icon={<Picture name={AREA_PICTURES.arcade} size={ILLUSTRATION_SIZE} />}
      title={t('classes.lobbyTitle', { name: player?.name })}
      body={teamText + t('classes.lobbyBody')}
    />
  );
}

function ConnectionNotice({ error }: { error: Error | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice />;
  if (error instanceof ApiError) return <RequestError error={error} />;
  return error ? <Notice tone="accent" icon="wifi-off" title={t('classes.reconnecting')} /> : null;
}

export function LiveGameScreen(): ReactElement {
  const { t } = useTranslation();
  const gameKey = useClassItemKey();
  const { game, error } = useLiveGame(gameKey);
  const view = game?.view;
  const isFinished = view?.phase === 'finished';

  return (
    <Screen
      key={view?.questionIndex}
      title={view?.title ?? t('classes.liveGame')}
      isFullWidth={!isFinished}
      footer={isFinished && <Button label={t('common.finish')} onPress={goBack} />}
    >
      <ConnectionNotice error={error} />
      {!game && !error && <LoadingState />}
      {view?.phase === 'lobby' && <GameLobby view={view} />}
      {game && <GameQuestion gameKey={gameKey} game={game} />}
      {isFinished && <Notice tone="accent" icon="flag-checkered" title={t('classes.gameOver')} />}
      {(view?.phase === 'reveal' || isFinished) && <GameStandings view={view} />}
    </Screen>
  );
}
