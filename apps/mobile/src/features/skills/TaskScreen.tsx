import { endpoints } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { Screen } from '@/ui/Screen';
import { PassageTask } from './PassageTask';
import { WritingTask } from './WritingTask';

export function TaskScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getSkillTask, { taskId: useLocalSearchParams<{ id: string }>().id });
  const task = query.data;
  if (task) return task.type === 'writing' ? <WritingTask task={task} /> : <PassageTask task={task} />;
  return (
    <Screen title={t('skills.title')}>
      <RequestStatus query={query} />
    </Screen>
  );
}
