import type { GameView, Standing } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../ui/Table';

/** The page lists only the top ranks. The export has every player. */
const SHOWN_PLAYER_COUNT = 5;

function Leaderboard({ title, standings }: { title: string; standings: Standing[] }): ReactElement | null {
  if (standings.length === 0) return null;
  return (
    <ol className="leaderboard" aria-label={title}>
      {standings.map(({ rank, name, points }, index) => (
        <li key={index}>
          <span className="muted">{rank}</span> <span>{rank === 1 && points > 0 ? <mark>{name}</mark> : name}</span>{' '}
          <strong>{points}</strong>
        </li>
      ))}
    </ol>
  );
}

export function Leaderboards({ view: { teams, standings } }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="band columns">
      <Leaderboard title={t('teams')} standings={teams} />
      <Leaderboard title={t('leaderboard')} standings={standings.slice(0, SHOWN_PLAYER_COUNT)} />
    </div>
  );
}

export function GameResults({ view }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  const csvRows = view.standings.map(({ rank, name, points }) => [rank, name, points]);
  return (
    <section className="finished">
      <div className="band split">
        <h2 className="prompt">{t('finalResults')}</h2>
        <ExportButton title={view.title} rows={[[t('rank'), t('student'), t('points')], ...csvRows]} />
      </div>
      <Leaderboards view={view} />
    </section>
  );
}
