import type { GameView, Standing } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

function StandingList({ title, standings }: { title: string; standings: Standing[] }): ReactElement | null {
  if (standings.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {standings.map(({ rank, name, points }, index) => (
        <Row key={index} marginText={String(rank)} title={name} detail={String(points)} />
      ))}
    </>
  );
}

export function GameStandings({ view: { player, teams, standings } }: { view: GameView }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {player && (
        <Block hasRule gap="xs">
          <Inline gap="xxl">
            <Figure value={player.points} label={t('arcade.points')} />
            <Figure value={player.rank} label={t('classes.rank')} />
          </Inline>
          {player.teamName && <Text color="muted">{t('classes.yourTeam', { team: player.teamName })}</Text>}
        </Block>
      )}
      <StandingList title={t('classes.teams')} standings={teams} />
      <StandingList title={t('classes.leaders')} standings={standings} />
    </>
  );
}
