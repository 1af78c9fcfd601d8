import { useMemo } from 'react';
import { listExamParts, type RolePlay } from '@coach/content';
import {
  addLocalDays,
  MOCK_ID,
  planExam,
  type ExamPlan,
  type ExamRecords,
  type ExamTask,
  type LocalDate,
} from '@coach/domain';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { createLazyGetter } from '@coach/spanish';
import { useRolePlays } from '@/features/exam/rolePlays/useRolePlays';

/** The plan's length while no exam date lies ahead. */
const DEFAULT_PLAN_DAYS = 70;

interface ExamPlanState extends ExamPlan {
  /** Undefined once today's work is done. */
  nextTask: ExamTask | undefined;
  /** The parts practised today, whether they were planned or not. */
  doneTasks: ExamTask[];
}

function buildPlanState(
  records: ExamRecords,
  rolePlays: RolePlay[],
  today: LocalDate,
  examDate: LocalDate,
): ExamPlanState {
  const parts = listExamParts(
    records,
    rolePlays.map(({ id }) => id),
  );
  const mockDates = records[MOCK_ID]?.spokenDates ?? [];
  const plan = planExam({ today, examDate, parts, mockDates });
  const doneTasks = parts.filter(({ visitDates }) => visitDates.includes(today)).map(({ task }) => task);
  const hasMockToday = mockDates.includes(today);
  if (hasMockToday) doneTasks.unshift({ kind: 'mock', id: MOCK_ID });

  // Other work, such as a teacher's homework, takes the place of a planned task, which then moves to a later day.
  const tasks = plan.days[0]?.tasks ?? [];
  const isDayDone = hasMockToday || doneTasks.length >= tasks.length;
  const nextTask = isDayDone ? undefined : tasks.find((task) => !doneTasks.some(({ id }) => id === task.id));
  return { ...plan, nextTask, doneTasks };
}

/** The plan is built by the first call of getPlan, so Today does no exam work for a learner who has no exam. */
export function useExamPlan(): { getPlan: () => ExamPlanState } {
  const today = useToday();
  const profile = useProfile();
  const records = useProgress('examRecords');
  const { examRolePlays } = useRolePlays();
  const examDate =
    profile.examDate && profile.examDate >= today ? profile.examDate : addLocalDays(today, DEFAULT_PLAN_DAYS);

  return useMemo(
    () => ({ getPlan: createLazyGetter(() => buildPlanState(records, examRolePlays, today, examDate)) }),
    [records, examRolePlays, today, examDate],
  );
}
