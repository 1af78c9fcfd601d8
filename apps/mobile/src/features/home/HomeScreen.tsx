import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { AdCard } from '@/features/ads/AdCard';
import { CapsuleInvitation } from '@/features/capsule/CapsuleInvitation';
import { ClassLink } from '@/features/classes/ClassLink';
import { DayCelebration } from '@/features/rewards/DayCelebration';
import { MilestoneRecorder } from '@/features/rewards/MilestoneRecorder';
import { TodaysBadges } from '@/features/rewards/TodaysBadges';
import { formatDate } from '@/i18n/formatDate';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { ExamCountdown } from './ExamCountdown';
import { ProgressFigures } from './ProgressFigures';
import { useDailyPlan } from './useDailyPlan';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const plan = useDailyPlan();
  const nextPart = plan.find(({ isDone }) => !isDone);

  return (
    <Screen
      isTab
      title={t('navigation.today')}
      footer={
        nextPart ? (
          <Button label={nextPart.actionLabel} onPress={() => router.push(nextPart.href)} />
        ) : (
          <Button variant="secondary" label={t('home.practiseMore')} onPress={() => router.navigate('/practice')} />
        )
      }
    >
      <Block hasRule>
        <SpanishText color="muted">
          {formatDate(today, 'es', { weekday: 'long', day: 'numeric', month: 'long' })}
        </SpanishText>
      </Block>
      <ProgressFigures />
      <ExamCountdown />
      <SectionHeader title={t('home.plan')} />
      {plan.map(({ title, isDone, subtitle, href }) => (
        <Row
          key={title}
          icon={isDone ? 'check-bold' : 'checkbox-blank-outline'}
          iconColor={isDone ? 'success' : 'border'}
          title={title}
          subtitle={subtitle}
          detail={isDone ? t('common.done') : undefined}
          onPress={() => router.push(href)}
        />
      ))}
      {!nextPart && <Notice tone="success" icon="star-outline" title={t('home.planDone')} />}
      {!nextPart && <DayCelebration />}
      <MilestoneRecorder />
      <TodaysBadges />
      <SectionHeader title={t('home.shortcuts')} />
      <CapsuleInvitation />
      <Row icon="map-marker-path" title={t('lesson.path')} onPress={() => router.push('/path')} />
      <Row
        icon="alarm-light-outline"
        iconColor="error"
        title={t('dialogues.emergencies')}
        onPress={() => router.push('/on-the-go/emergencies')}
      />
      <ClassLink />
      <AdCard />
    </Screen>
  );
}
