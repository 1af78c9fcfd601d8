import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams } from 'expo-router';
import { endpoints } from '@coach/contract';
import { useApiQuery } from '@/api/useApiQuery';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/**
 * The progress of the homework from which the screen was opened. Otherwise it offers the open homework on topicId, which
 * is null for a mock: a teacher reads only what the student chose to do as homework.
 */
export function HomeworkNotice({ topicId }: { topicId: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const { homeworkId } = useLocalSearchParams<{ homeworkId?: string }>();
  const homework = useApiQuery(endpoints.getMyClass, {}).data?.schoolClass?.homework.find((candidate) =>
    homeworkId
      ? candidate.id === homeworkId
      : candidate.topicId === topicId && !candidate.unitId && !candidate.isFinished,
  );
  if (!homework) return null;

  const { id, isFinished, doneCount: done, requiredCount: total } = homework;
  if (isFinished) return <Notice tone="success" title={t('exam.homeworkHandedIn')} />;
  if (homeworkId)
    return <Notice tone="accent" icon="school-outline" title={t('exam.homeworkProgress', { done, total })} />;
  return (
    <Notice tone="accent" icon="school-outline" title={t('exam.homeworkIsSet')}>
      <Button variant="link" label={t('exam.doAsHomework')} onPress={() => router.setParams({ homeworkId: id })} />
    </Notice>
  );
}
