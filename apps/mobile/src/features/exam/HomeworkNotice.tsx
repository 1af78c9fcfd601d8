import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalSearchParams } from 'expo-router';
import { endpoints } from '@coach/contract';
import { useApiQuery } from '@/api/useApiQuery';
import { Notice } from '@/ui/Notice';

/** The progress of the homework from which the screen was opened, if it was. */
export function HomeworkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { homeworkId } = useLocalSearchParams<{ homeworkId?: string }>();
  const query = useApiQuery(endpoints.getMyClass, {}, { enabled: homeworkId !== undefined });
  const homework = query.data?.schoolClass?.homework.find(({ id }) => id === homeworkId);
  if (!homework) return null;

  const { isFinished, doneCount: done, requiredCount: total } = homework;
  return isFinished ? (
    <Notice tone="success" title={t('exam.homeworkHandedIn')} />
  ) : (
    <Notice tone="accent" icon="school-outline" title={t('exam.homeworkProgress', { done, total })} />
  );
}
