import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { AdCard } from '@/features/ads/AdCard';
import { useStartSpeakRound } from '@/features/lesson/useStartSpeakRound';
import { SuggestedScene } from '@/features/live/SuggestedScene';
import { useDueCardCount, useProfile } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { AreaTile } from './AreaTile';
import { Tile, TileGrid } from '@/ui/Tile';
import { AREA_PICTURES } from '@/common/pictures/pictures';

function ReviewTile(): ReactElement {
  const { t } = useTranslation();
  const dueCount = useDueCardCount();
  return (
    <Tile
      picture={AREA_PICTURES.review}
      title={t('review.title')}
      subtitle={t('review.due', { count: dueCount })}
      background="sandSurface"
      onPress={() => router.navigate('/review')}
    />
  );
}

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const hasExamGoal = useProfile().goal === 'exam';
  const schoolMode = useEntitlements().data?.schoolMode;
  const startSpeakRound = useStartSpeakRound();
  const examTile = <AreaTile area="exam" background="lilacSurface" />;
  return (
    <Screen isTab isFullWidth title={t('navigation.practice')}>
      <SuggestedScene />
      <SectionHeader title={t('navigation.speaking')} />
      <TileGrid>
        {hasExamGoal && examTile}
        <Tile
          picture={AREA_PICTURES.speak}
          title={t('speaking.round')}
          subtitle={t('speaking.roundSummary')}
          background="roseSurface"
          onPress={startSpeakRound}
        />
        <AreaTile area="live" background="roseSurface" />
        <AreaTile area="sounds" background="roseSurface" />
      </TileGrid>
      <SectionHeader title={t('navigation.wordsAndGrammar')} />
      <TileGrid>
        <ReviewTile />
        <AreaTile area="mistakes" background="sandSurface" />
        <AreaTile area="drill" background="sandSurface" />
        <AreaTile area="arcade" background="sandSurface" />
      </TileGrid>
      <SectionHeader title={t('navigation.realSpanish')} />
      <TileGrid>
        <AreaTile area="skills" background="sageSurface" />
        <AreaTile area="music" background="sageSurface" />
        {schoolMode === false && <AreaTile area="news" background="sageSurface" />}
      </TileGrid>
      {!hasExamGoal && <TileGrid>{examTile}</TileGrid>}
      <AdCard />
    </Screen>
  );
}
