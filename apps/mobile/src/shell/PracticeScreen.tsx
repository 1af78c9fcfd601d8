import { AdCard } from '@/features/ads/AdCard';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { useDueCardCount } from '@/store/useProgress';
import { useStartSpeakRound } from '@/features/lesson/useStartSpeakRound';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/ui/Layout';
import { SuggestedScene } from '@/features/live/SuggestedScene';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const dueCount = useDueCardCount();
  const schoolMode = useEntitlements().data?.schoolMode;
  const startSpeakRound = useStartSpeakRound();
  return (
    <Screen isTab title={t('navigation.practice')}>
      <SuggestedScene />
      <Row
        icon="account-voice"
        title={t('speaking.round')}
        subtitle={t('speaking.roundSummary')}
        onPress={startSpeakRound}
      />
      <Row
        icon="ear-hearing"
        title={t('sounds.title')}
        subtitle={t('sounds.summary')}
        onPress={() => router.navigate('/sounds')}
      />
      <Row
        icon="microphone-outline"
        title={t('live.title')}
        subtitle={t('live.summary')}
        onPress={() => router.navigate('/live')}
      />
      <Row
        icon="school-outline"
        title={t('exam.title')}
        subtitle={t('exam.summary')}
        onPress={() => router.navigate('/exam')}
      />
      <SectionHeader title={t('navigation.wordsAndGrammar')} />
      <Row
        icon="cards-outline"
        title={t('review.title')}
        subtitle={t('review.due', { count: dueCount })}
        onPress={() => router.navigate('/review')}
      />
      <Row
        icon="eraser"
        title={t('mistakes.title')}
        subtitle={t('mistakes.summary')}
        onPress={() => router.navigate('/mistakes')}
      />
      <Row
        icon="timer-sand"
        title={t('drill.title')}
        subtitle={t('drill.summary')}
        onPress={() => router.navigate('/drill')}
      />
      <Row
        icon="gamepad-variant-outline"
        title={t('arcade.title')}
        subtitle={t('arcade.summary')}
        onPress={() => router.navigate('/arcade')}
      />
      <SectionHeader title={t('navigation.realSpanish')} />
      <Row
        icon="pencil-outline"
        title={t('skills.title')}
        subtitle={t('skills.summary')}
        onPress={() => router.navigate('/skills')}
      />
      <Row
        icon="music-note-outline"
        title={t('music.title')}
        subtitle={t('music.summary')}
        onPress={() => router.navigate('/music')}
      />
      {schoolMode === false && (
        <Row
          icon="newspaper-variant-outline"
          title={t('news.title')}
          subtitle={t('news.summary')}
          onPress={() => router.navigate('/news')}
        />
      )}
      <AdCard />
    </Screen>
  );
}
