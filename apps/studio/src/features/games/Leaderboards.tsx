import type { GameView, Standing } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton, Table } from '../../ui/Table';

/** The class sees only the top ranks, unless the teacher opens the whole list. */
const SHOWN_PLAYER_COUNT = 5;
const PODIUM_SIZE = 3;

interface StandingsProps {
  title: string;
  standings: Standing[];
}

function Leaderboard({ title, standings }: StandingsProps): ReactElement | null {
  if (standings.length === 0) return null;
  return (
    <ol className="leaderboard" aria-label={title}>
      {standings.map(({ rank, name, points }, index) => (
        <li key={index} className={rank === 1 && points > 0 ? 'winner' : undefined}>
          <span>{rank}</span> <span>{name}</span> <strong>{points}</strong>
        </li>
      ))}
    </ol>
  );
}

function Podium({ title, standings }: StandingsProps): ReactElement {
  return (
    <ol className="podium" aria-label={title}>
      {standings.map(({ rank, name, points }, index) => (
        <li key={index}>
          {name}{' '}
          <span className="podium-step" data-rank={rank}>
            <strong>{rank}</strong> {points}
          </span>
        </li>
      ))}
    </ol>
  );
}

export function Leaderboards({ view: { teams, standings } }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="band leaderboards">
      <Leaderboard title={t('teams')} standings={teams} />
      <Leaderboard title={t('leaderboard')} standings={standings.slice(0, SHOWN_PLAYER_COUNT)} />
    </div>
  );
}

/** The podium is that of the teams when there are any. */
export function GameResults({ view: { title, teams, standings } }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  const hasTeams = teams.length > 0;
  const headings = [t('rank'), t('student'), t('points')];
  const rows = standings.map(({ rank, name, points }) => [rank, name, points]);
  return (
    <section className="finished">
      <div className="band split">
        <h2 className="prompt">{t('finalResults')}</h2>
        <ExportButton title={title} rows={[headings, ...rows]} />
      </div>
      <div className="band leaderboards">
        <Podium title={t('finalResults')} standings={hasTeams ? teams : standings.slice(0, PODIUM_SIZE)} />
        <Leaderboard
          title={t('leaderboard')}
          standings={standings.slice(hasTeams ? 0 : PODIUM_SIZE, SHOWN_PLAYER_COUNT)}
        />
      </div>
      <details className="band">
        <summary>{t('allPlayers')}</summary>
        <Table label={t('allPlayers')} headings={headings}>
          {rows.map((cells, rowIndex) => (
            <tr key={rowIndex}>
              {cells.map((cell, index) => (
                <td key={index}>{cell}</td>
              ))}
            </tr>
          ))}
        </Table>
      </details>
    </section>
  );
}
