import { getStory, getStoryProgress, listNextLessons } from '@coach/content';
import { buildDailyPlan, type PlanPart } from '@coach/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useExamPlanEntry } from '@/features/exam/useExamPlanEntry';
import { useDueCardCount, useProfile, useProgress } from '@/store/useProgress';

export interface PlanEntry {
  title: string;
  subtitle: string;
  /** The label of Home's main button while this entry is next. */
  actionLabel: string;
  href: string;
  isDone: boolean;
}

interface PartDetails extends Pick<PlanEntry, 'subtitle' | 'href'> {
  isAvailable: boolean;
}

function useReviewDetails(): PartDetails {
  const { t } = useTranslation();
  const dueCount = useDueCardCount();
  return { subtitle: t('review.due', { count: dueCount }), href: '/review', isAvailable: dueCount > 0 };
}

function useLessonDetails(): PartDetails {
  const { t } = useTranslation();
  const { level, goal, uiLang } = useProfile();
  const completions = useProgress('completions');
  const [lesson] = useMemo(() => listNextLessons(level, goal, completions, 1), [level, goal, completions]);
  if (!lesson) return { subtitle: t('lesson.allFinished'), href: '/path', isAvailable: false };
  return { subtitle: t('home.next', { title: lesson.title[uiLang] }), href: `/lesson/${lesson.id}`, isAvailable: true };
}

function useStoryDetails(): PartDetails {
  const { t } = useTranslation();
  const { level, uiLang } = useProfile();
  const story = getStory(level);
  const { finishedCount, unlockedCount } = getStoryProgress(story, useProgress('completions'), useToday());
  const chapter = story.chapters[finishedCount];
  if (!chapter) return { subtitle: t('story.allFinished'), href: '/story', isAvailable: false };
  if (finishedCount === unlockedCount)
    return { subtitle: t('story.unlocksTomorrow'), href: '/story', isAvailable: false };
  return {
    subtitle: `${unlockedCount}. ${chapter.title[uiLang]}`,
    href: `/story/${level}/${unlockedCount}`,
    isAvailable: true,
  };
}

export function useDailyPlan(): PlanEntry[] {
  const { t } = useTranslation();
  const details: Record<PlanPart['kind'], PartDetails> = {
    review: useReviewDetails(),
    lesson: useLessonDetails(),
    story: useStoryDetails(),
  };
  const parts = buildDailyPlan(useProgress('activityLog'), useToday(), details);
  const entries = parts.map(({ kind, isDone }) => ({
    ...details[kind],
    isDone,
    title: t(`home.${kind}`),
    actionLabel: t(`home.${kind}Action`),
  }));
  const examEntry = useExamPlanEntry();
  return examEntry ? [...entries, examEntry] : entries;
}
