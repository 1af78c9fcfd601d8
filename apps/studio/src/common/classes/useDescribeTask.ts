import type { ClassSummary } from '@coach/contract';
import type { LocalDate } from '@coach/domain';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../i18n/i18n';

interface Task {
  dueDate: LocalDate | null;
  finishedCount: number;
}

export function useDescribeTask({ memberCount }: ClassSummary): (task: Task) => string {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return ({ dueDate, finishedCount }) => {
    const progress = t('handedInCount', { finishedCount, memberCount });
    return dueDate ? `${progress} · ${t('due', { date: formatDate(dueDate) })}` : progress;
  };
}
