import { useToday } from '@/device/useToday';
import { countKnownWords } from '@/store/cards';
import { useProgress, useStoreValue } from '@/store/useProgress';
import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { BADGE_METRICS, BADGES, computeBadgeMetrics, computeStreak } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGroup } from './BadgeGroup';
import { MilestoneRecorder } from '@/common/score/MilestoneRecorder';
import { StreakCalendar } from './StreakCalendar';

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const activityLog = useProgress('activityLog');
  const badgeDates = useProgress('badgeDates');
  const metrics = computeBadgeMetrics(
    {
      activityLog,
      completions: useProgress('completions'),
      mistakes: useProgress('mistakes'),
      capsuleEntries: useProgress('capsuleEntries'),
    },
    useStoreValue(countKnownWords),
  );

  return (
    <Screen title={t('rewards.title')}>
      <MilestoneRecorder />
      <Block hasRule>
        <Inline gap="lg">
          <Figure value={computeStreak(activityLog, today)} label={t('home.streak')} />
          <Figure value={metrics.streak} label={t('rewards.longestStreak')} />
          <Figure value={Object.keys(activityLog).length} label={t('rewards.totalDays')} />
        </Inline>
      </Block>
      <StreakCalendar activityLog={activityLog} today={today} />
      <SectionHeader
        title={t('rewards.badgeCount', { earned: Object.keys(badgeDates).length, total: BADGES.length })}
      />
      {BADGE_METRICS.map((metric) => (
        <BadgeGroup key={metric} metric={metric} value={metrics[metric]} badgeDates={badgeDates} />
      ))}
    </Screen>
  );
}
