import { FittingUnitOffer } from '@/features/lesson/path/FittingUnitOffer';
import { NextSoundRow } from '@/features/sounds/NextSoundRow';
import { PathRow } from './PathRow';
import { UpdateNotice } from './UpdateNotice';
import { useToday } from '@/device/useToday';
import { AdCard } from '@/features/ads/AdCard';
import { CapsuleInvitation } from '@/features/capsule/CapsuleInvitation';
import { ClassLink } from '@/features/classes/ClassLink';
import { DayCelebration } from '@/features/rewards/DayCelebration';
import { MilestoneRecorder } from '@/common/score/MilestoneRecorder';
import { TodaysBadges } from '@/features/rewards/TodaysBadges';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { listActiveMistakes } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProgress } from '@/store/useProgress';
import { spacing } from '@/ui/theme';
import { JoinLinkOpener } from '@/features/classes/joinLink';
import { SuggestedScene } from '@/features/live/SuggestedScene';
import { useRemainingLiveSeconds } from '@/common/entitlements/useRemainingLiveSeconds';
import { MistakeRow } from '@/features/mistakes/MistakeRow';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { GoalCountdown } from '@/common/profile/GoalCountdown';
import { PlanRow } from './PlanRow';
import { ProgressFigures } from './ProgressFigures';
import { useDailyPlan } from './useDailyPlan';
import { WordOfTheDay } from './WordOfTheDay';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const uiLang = useUiLang();
  const plan = useDailyPlan();
  const nextPart = plan.find(({ status }) => status === 'open');
  const [topMistake] = listActiveMistakes(useProgress('mistakes'));
  const isInClass = useEntitlements().data?.schoolMode;
  const remainingLiveSeconds = useRemainingLiveSeconds();

  return (
    <Screen
      isTab
      title={t('navigation.today')}
      headerAction={
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.date}>
          {`${formatDate(today, uiLang, { weekday: 'long' })}\n${formatDate(today, uiLang)}`}
        </Text>
      }
      footer={
        nextPart ? (
          <Button label={nextPart.actionLabel} onPress={() => router.navigate(nextPart.href)} />
        ) : (
          <Button variant="secondary" label={t('home.practiseMore')} onPress={() => router.navigate('/practice')} />
        )
      }
    >
      <UpdateNotice />
      <ProgressFigures />
      <GoalCountdown />
      {isInClass && <ClassLink />}
      <SectionHeader title={t('home.plan')} />
      {plan.map((entry) => (
        <PlanRow key={entry.label} entry={entry} isNext={entry === nextPart} />
      ))}
      {!nextPart && <Notice tone="success" icon="star-outline" title={t('home.planDone')} />}
      {!nextPart && <DayCelebration />}
      {!nextPart && remainingLiveSeconds !== 0 && <SuggestedScene />}
      <PathRow />
      <NextSoundRow />
      <FittingUnitOffer />
      <MilestoneRecorder />
      <JoinLinkOpener />
      <TodaysBadges />
      {topMistake && <SectionHeader title={t('home.topMistake')} />}
      {topMistake && <MistakeRow record={topMistake} />}
      <WordOfTheDay />
      <SectionHeader title={t('home.shortcuts')} />
      <CapsuleInvitation />
      <Row
        icon="alarm-light-outline"
        iconColor="error"
        title={t('dialogues.emergencies')}
        onPress={() => router.navigate('/on-the-go/emergencies')}
      />
      {!isInClass && <ClassLink />}
      <AdCard />
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { textAlign: 'right', paddingRight: spacing.sm } });
