import { computeExamReadiness, findExamTopic, TIME_FRAME_TENSES } from '@coach/content';
import { countDaysBetween, hasActivity, pickExamTask } from '@coach/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import type { PlanEntry } from '@/features/home/useDailyPlan';
import { useProfile, useProgress } from '@/store/useProgress';

/** The exam's part of today's plan, while an exam date lies ahead. */
export function useExamPlanEntry(): PlanEntry | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate, uiLang } = useProfile();
  const completions = useProgress('completions');
  const activityLog = useProgress('activityLog');
  if (!examDate || examDate < today) return undefined;

  const task = pickExamTask(countDaysBetween(today, examDate), computeExamReadiness(completions));
  const entry = {
    title: t('exam.planTitle'),
    actionLabel: t('exam.planAction'),
    isDone: hasActivity(activityLog, today, task.kind === 'timeFrame' ? 'drill' : 'exam'),
  };
  switch (task.kind) {
    case 'mock':
      return { ...entry, subtitle: t('exam.mock'), href: '/exam/mock' };
    case 'timeFrame':
      return {
        ...entry,
        subtitle: `${t('drill.title')}: ${t(`exam.${task.timeFrame}`)}`,
        href: `/drill?tense=${TIME_FRAME_TENSES[task.timeFrame][0]}`,
      };
    case 'topics':
      return {
        ...entry,
        subtitle: task.topicIds.map((id) => findExamTopic(id)?.title[uiLang]).join(', '),
        href: `/exam/topic/${task.topicIds[0]}`,
      };
  }
}
