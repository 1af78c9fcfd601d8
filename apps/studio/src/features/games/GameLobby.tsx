import type { Standing } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinInstructions } from '../../common/classes/JoinInstructions';

export function GameLobby({ code, players }: { code: string; players: Standing[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <JoinInstructions code={code} instructions={t('lobbyInstructions')} />
      <section className="band stack">
        <h2 aria-live="polite">{t('playerCount', { count: players.length })}</h2>
        <ul className="inline players">
          {players.map(({ name }, index) => (
            <li key={index}>{name}</li>
          ))}
        </ul>
      </section>
    </>
  );
}
