import { listNextLessons } from '@coach/content';
import { buildDailyPlan, type PlanPart } from '@coach/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useDueCardCount, useProfile, useProgress } from '@/store/useProgress';

export interface PlanEntry extends PlanPart {
  subtitle: string;
  href: string;
}

export function useDailyPlan(): PlanEntry[] {
  const { t } = useTranslation();
  const today = useToday();
  const { level, goal, uiLang } = useProfile();
  const activityLog = useProgress('activityLog');
  const completions = useProgress('completions');
  const dueCount = useDueCardCount();
  const [lesson] = useMemo(() => listNextLessons(level, goal, completions, 1), [level, goal, completions]);

  const details = {
    review: { subtitle: t('review.due', { count: dueCount }), href: '/review' },
    lesson: lesson
      ? { subtitle: lesson.title[uiLang], href: `/lesson/${lesson.id}` }
      : { subtitle: t('lesson.allFinished'), href: '/path' },
    story: { subtitle: '', href: '/story' },
  };
  const parts = buildDailyPlan(activityLog, today, {
    review: dueCount > 0,
    lesson: lesson !== undefined,
    story: false,
  });
  return parts.filter(({ kind }) => kind !== 'story').map((part) => ({ ...part, ...details[part.kind] }));
}
