import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { computeArcadeScore } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import type { ArcadeRound } from './useArcadeRound';

export function RoundResult({
  round: { tally, previousBestPoints, missedSolutions },
}: {
  round: ArcadeRound;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {tally.points > previousBestPoints && <Notice tone="success" icon="trophy-outline" title={t('arcade.newBest')} />}
      <Block hasRule>
        <CircledMark value={tally.points} label={t('arcade.points')} />
        <Inline gap="xl">
          <Figure value={Math.max(tally.points, previousBestPoints)} label={t('arcade.best')} />
          <Figure value={computeArcadeScore(tally)} label={t('common.outOf100')} />
        </Inline>
      </Block>
      {missedSolutions.length > 0 && <SectionHeader title={t('arcade.missed')} />}
      {missedSolutions.map(({ es, translation }) => (
        <Row key={es} isSpanish icon="close" iconColor="error" title={es} subtitle={translation} />
      ))}
    </>
  );
}
