import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalSearchParams } from 'expo-router';
import { RequestStatus } from '@/api/RequestStatus';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ExamSession } from './ExamSession';
import { showReport } from './report/showReport';
import { useExamAttempts } from './useExamAttempts';

export function ResumeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useExamAttempts();
  const mode = query.data?.find((attempt) => attempt.id === id)?.mode;

  if (mode) {
    const title = t(mode === 'single' ? 'exam.title' : `exam.${mode}`);
    return <ExamSession title={title} attempt={{ id, mode }} onEnd={(reason) => showReport(id, reason)} />;
  }
  if (query.isSuccess && query.fetchStatus === 'idle') return <NotFoundScreen />;
  return (
    <Screen title={t('exam.title')}>
      <RequestStatus query={query} />
    </Screen>
  );
}
