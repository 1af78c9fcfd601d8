import { getStory, getStoryProgress, listLessons, listNextLessons } from '@coach/content';
import { buildDailyPlan, computeRoundSize, type PlanPart } from '@coach/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useDueCardCount, useProfile, useProgress } from '@/store/useProgress';
import type { FeaturedRowProps } from '@/ui/FeaturedRow';
import { useExamPlanEntry } from './useExamPlanEntry';
import { describeLesson } from '@/features/lesson/describeLesson';

export interface PlanEntry extends Omit<FeaturedRowProps, 'onPress'> {
  /** The label of Home's main button while this entry is next. */
  actionLabel: string;
  href: string;
  status: PlanPart['status'];
}

interface PartDetails extends Omit<PlanEntry, 'label' | 'actionLabel' | 'status'> {
  isAvailable: boolean;
}

function useReviewDetails(): PartDetails {
  const { t } = useTranslation();
  const dueCount = useDueCardCount();
  const roundSize = computeRoundSize(dueCount);
  return {
    title: t('review.due', { count: dueCount }),
    subtitle: dueCount > roundSize ? t('review.oneRound', { count: roundSize }) : undefined,
    icon: 'cards-outline',
    href: '/review',
    isAvailable: dueCount > 0,
  };
}

function useLessonDetails(): PartDetails {
  const { t } = useTranslation();
  const today = useToday();
  const { level, goal, uiLang } = useProfile();
  const completions = useProgress('completions');
  const [nextLesson] = useMemo(() => listNextLessons(level, goal, completions, 1), [level, goal, completions]);
  const finishedLesson = listLessons(level).find(({ id }) => {
    const completion = completions[`lesson:${id}`];
    return completion?.firstDate === today && !completion.isSkipped;
  });

  if (finishedLesson) return { ...describeLesson(finishedLesson, uiLang), href: '/path', isAvailable: false };
  if (!nextLesson)
    return { title: t('lesson.allFinished'), icon: 'notebook-outline', href: '/path', isAvailable: false };
  return { ...describeLesson(nextLesson, uiLang), href: `/lesson/${nextLesson.id}`, isAvailable: true };
}

function useStoryDetails(): PartDetails {
  const { t } = useTranslation();
  const { level, uiLang } = useProfile();
  const story = getStory(level);
  const { finishedCount, unlockedCount } = getStoryProgress(story, useProgress('completions'), useToday());
  const chapter = story.chapters[finishedCount];
  const icon = 'book-open-variant-outline';

  if (!chapter) return { title: t('story.allFinished'), icon, href: '/story', isAvailable: false };
  if (finishedCount === unlockedCount)
    return { title: t('story.unlocksTomorrow'), icon, href: '/story', isAvailable: false };
  return {
    title: `${unlockedCount}. ${chapter.title[uiLang]}`,
    spanishPreview: chapter.paragraphs[0]?.es,
    icon,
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
  const entries = parts.map(({ kind, status }) => ({
    ...details[kind],
    status,
    label: t(`home.${kind}`),
    actionLabel: t(`home.${kind}Action`),
  }));
  const examEntry = useExamPlanEntry();
  return examEntry ? [...entries, examEntry] : entries;
}
