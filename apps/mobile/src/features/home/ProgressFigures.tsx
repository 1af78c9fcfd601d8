import { computeScore, computeStreak } from '@coach/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { Figure } from '@/ui/Figure';
import { Block, Inline } from '@/ui/Layout';
import { WeekStrip } from './WeekStrip';

export function ProgressFigures(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { level } = useProfile();
  const activityLog = useProgress('activityLog');
  const streak = useMemo(() => computeStreak(activityLog, today), [activityLog, today]);
  const score = computeScore(useProgress('gradeCounts'), useProgress('recentScores'), today);
  return (
    <Block hasRule>
      <Inline gap="xxl">
        <Figure value={streak} label={t('home.streak')} />
        <Figure value={score.total} label={t('home.score')} />
        <Figure value={level} label={t('learner.level')} />
      </Inline>
      <WeekStrip activityLog={activityLog} today={today} />
    </Block>
  );
}
