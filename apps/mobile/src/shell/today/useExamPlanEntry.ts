import { AREA_PICTURES } from '@/common/pictures/pictures';
import { useToday } from '@/device/useToday';
import type { PlanEntry } from './planEntry';
import { useProfile, useTodaysActivity } from '@/store/useProgress';
import { computeExamReadiness, findExamTopic, TIME_FRAME_TENSES } from '@coach/content';
import {
  countDaysBetween,
  hasActivity,
  pickExamTask,
  TIME_FRAMES,
  type Completions,
  type ExamTask,
  type UiLang,
} from '@coach/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useRemainingLiveSeconds } from '@/common/entitlements/useRemainingLiveSeconds';

type TaskDetails = Pick<PlanEntry, 'title' | 'subtitle' | 'href'>;

function describeTask(task: ExamTask, t: TFunction, uiLang: UiLang): TaskDetails {
  switch (task.kind) {
    case 'mock':
      return { title: t('exam.mock'), href: '/exam/mock' };
    case 'timeFrame':
      return {
        title: `${t('drill.title')}: ${t(`exam.${task.timeFrame}`)}`,
        href: `/drill?tense=${TIME_FRAME_TENSES[task.timeFrame][0]}`,
      };
    case 'topics': {
      const [title = '', ...otherTitles] = task.topicIds.map((id) => findExamTopic(id)?.title[uiLang]);
      const subtitle = otherTitles.length > 0 ? t('exam.moreTopics', { topics: otherTitles.join(' · ') }) : undefined;
      return { title, subtitle, href: `/exam/topic/${task.topicIds[0]}` };
    }
  }
}

/** The exam's part of today's plan, while an exam date lies ahead. */
export function useExamPlanEntry(completions: Completions): PlanEntry | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate, uiLang } = useProfile();
  const day = useTodaysActivity();
  const remainingSeconds = useRemainingLiveSeconds();
  if (!examDate || examDate < today) return undefined;

  const daysLeft = countDaysBetween(today, examDate);
  // A spoken task could not be finished without live seconds, and so neither could the day's plan.
  const task: ExamTask =
    remainingSeconds === 0
      ? { kind: 'timeFrame', timeFrame: TIME_FRAMES[daysLeft % TIME_FRAMES.length] ?? 'present' }
      : pickExamTask(daysLeft, computeExamReadiness(completions));
  const isDone = hasActivity(day, 'exam') || (task.kind === 'timeFrame' && hasActivity(day, 'drill'));
  const entry = { label: t('exam.planTitle'), actionLabel: t('exam.planAction'), picture: AREA_PICTURES.exam } as const;

  // The answers just given have changed the weakest topic, so task no longer names what was done.
  if (isDone) return { ...entry, status: 'done', title: t('exam.summary'), href: '/exam' };
  return { ...entry, status: 'open', ...describeTask(task, t, uiLang) };
}
