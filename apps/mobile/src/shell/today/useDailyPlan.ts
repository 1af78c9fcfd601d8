import { AREA_PICTURES, findPictureName } from '@/common/pictures/pictures';
import { findChapter, findLesson, getStory, getStoryProgress, findUnit, listNextEntries } from '@coach/content';
import { countRoundCards, findNewContentId, getGradeCounts, hasActivity, type Completions } from '@coach/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { describePathEntry } from '@/features/lesson/describePathEntry';
import { useHasSavedRun } from '@/features/lesson/useLessonRun';
import { useDueCardCount, useProfile, useProgress, useTodaysActivity } from '@/store/useProgress';
import type { PlanEntry } from './planEntry';
import { useExamPlanEntry } from './useExamPlanEntry';

function useReviewEntry(): PlanEntry {
  const { t } = useTranslation();
  const day = useTodaysActivity();
  const dueCount = useDueCardCount();
  const { gradeCount } = getGradeCounts(day);
  const roundSize = countRoundCards(day, dueCount);
  const entry = {
    label: t('home.review'),
    actionLabel: t('home.reviewAction'),
    picture: AREA_PICTURES.review,
    href: '/review',
  } as const;

  if (hasActivity(day, 'review'))
    return { ...entry, status: 'done', title: t('review.reviewed', { count: gradeCount }) };
  const roundHint = t(gradeCount > 0 ? 'review.roundRemainder' : 'review.oneRound', { count: roundSize });
  return {
    ...entry,
    status: dueCount > 0 ? 'open' : 'empty',
    title: t('review.due', { count: dueCount }),
    subtitle: dueCount > roundSize ? roundHint : undefined,
  };
}

/** Repeating a lesson does not finish this entry. */
function useLessonEntry(completions: Completions): PlanEntry {
  const { t } = useTranslation();
  const profile = useProfile();
  const [nextEntry] = useMemo(() => listNextEntries(profile, completions, 1), [profile, completions]);
  const hasSavedRun = useHasSavedRun(nextEntry?.lesson);
  const finishedId = findNewContentId(completions, 'lesson', useToday());
  const finishedTitle = finishedId && (findUnit(finishedId) ?? findLesson(finishedId))?.title[profile.uiLang];
  const entry = {
    label: t('home.lesson'),
    actionLabel: t(hasSavedRun ? 'home.resumeLessonAction' : 'home.lessonAction'),
    picture: AREA_PICTURES.notes,
    href: '/path',
  } as const;

  if (finishedTitle) return { ...entry, status: 'done', title: finishedTitle };
  if (!nextEntry) return { ...entry, status: 'empty', title: t('lesson.allFinished') };
  const labels = nextEntry.lesson ? entry : { label: t('scene.title'), actionLabel: t('scene.start') };
  return { ...labels, ...describePathEntry(nextEntry, profile), status: 'open' };
}

/** Rereading a chapter does not finish this entry. */
function useStoryEntry(completions: Completions): PlanEntry {
  const { t } = useTranslation();
  const today = useToday();
  const { level, uiLang } = useProfile();
  const finishedId = findNewContentId(completions, 'story', today);
  const finishedChapter = finishedId && findChapter(finishedId);
  const entry = {
    label: t('home.story'),
    actionLabel: t('home.storyAction'),
    picture: findPictureName('stories', level),
    href: '/story',
  } as const;
  if (finishedChapter)
    return {
      ...entry,
      status: 'done',
      title: `${finishedChapter.chapterNumber}. ${finishedChapter.chapter.title[uiLang]}`,
    };

  const story = getStory(level);
  const { finishedCount, unlockedCount } = getStoryProgress(story, completions, today);
  const chapter = story.chapters[finishedCount];
  if (!chapter) return { ...entry, status: 'empty', title: t('story.allFinished') };
  if (finishedCount === unlockedCount) return { ...entry, status: 'empty', title: t('story.unlocksTomorrow') };
  return {
    ...entry,
    status: 'open',
    title: `${unlockedCount}. ${chapter.title[uiLang]}`,
    spanishPreview: chapter.paragraphs[0]?.es,
    href: `/story/${level}/${unlockedCount}`,
  };
}

export function useDailyPlan(): PlanEntry[] {
  const completions = useProgress('completions');
  const { goal } = useProfile();
  const examEntry = useExamPlanEntry();
  const courseEntries = [useReviewEntry(), useLessonEntry(completions), useStoryEntry(completions)];
  const entries = goal === 'exam' ? [examEntry, ...courseEntries] : [...courseEntries, examEntry];
  return entries.filter((entry) => entry !== undefined);
}
