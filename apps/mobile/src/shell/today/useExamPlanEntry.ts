import { useTranslation } from 'react-i18next';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { useToday } from '@/device/useToday';
import { useProfile } from '@/store/useProgress';
import { useDescribeExamTask } from '@/features/exam/plan/useDescribeExamTask';
import { useExamPlan } from '@/features/exam/plan/useExamPlan';
import type { PlanEntry } from './planEntry';

/** The exam's part of today's plan, while an exam date lies ahead, or the goal is the exam and no date is set. */
export function useExamPlanEntry(): PlanEntry | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate, goal } = useProfile();
  const { getPlan } = useExamPlan();
  const describeTask = useDescribeExamTask();
  if (examDate ? examDate < today : goal !== 'exam') return undefined;

  const { nextTask, doneTasks } = getPlan();
  const entry = { label: t('exam.planTitle'), actionLabel: t('exam.planAction') };
  if (nextTask) return { ...entry, ...describeTask(nextTask), status: 'open' };
  const title = doneTasks.map((task) => describeTask(task).title).join(' · ');
  return { ...entry, title, picture: AREA_PICTURES.exam, href: '/exam', status: 'done' };
}
