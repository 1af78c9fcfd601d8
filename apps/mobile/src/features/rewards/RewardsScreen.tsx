import {
  BADGE_METRICS,
  BADGES,
  computeBadgeMetrics,
  computeLongestStreak,
  computeStreak,
  listActiveDates,
} from '@coach/domain';
import { useToday } from '@/device/useToday';
import { countKnownWords } from '@/store/cards';
import { useProgress, useStoreQuery } from '@/store/useProgress';
import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGroup } from './BadgeGroup';
import { MilestoneRecorder } from '@/common/score/MilestoneRecorder';
import { StreakCalendar } from './StreakCalendar';

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const activityLog = useProgress('activityLog');
  const earnedBadges = useProgress('earnedBadges');
  const metrics = computeBadgeMetrics(
    {
      activityLog,
      completions: useProgress('completions'),
      mistakes: useProgress('mistakes'),
      capsuleEntries: useProgress('capsuleEntries'),
    },
    useStoreQuery('cards', countKnownWords),
    today,
  );

  return (
    <Screen title={t('rewards.title')}>
      <MilestoneRecorder />
      <Block hasRule>
        <Inline gap="lg">
          <Figure value={computeStreak(activityLog, today)} label={t('home.streak')} />
          <Figure value={computeLongestStreak(activityLog, today)} label={t('rewards.longestStreak')} />
          <Figure value={listActiveDates(activityLog, today).length} label={t('rewards.totalDays')} />
        </Inline>
      </Block>
      <StreakCalendar activityLog={activityLog} today={today} />
      <SectionHeader
        title={t('rewards.badgeCount', { earned: Object.keys(earnedBadges).length, total: BADGES.length })}
      />
      {BADGE_METRICS.map((metric) => (
        <BadgeGroup key={metric} metric={metric} value={metrics[metric]} earnedBadges={earnedBadges} />
      ))}
    </Screen>
  );
}
