import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { Screen } from '@/ui/Screen';
import { endpoints } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassPage } from './ClassPage';
import { JoinForm } from './JoinForm';

export function MyClassScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getMyClass, {});
  const linkCode = useLocalSearchParams<{ code?: string }>().code;

  if (query.data?.schoolClass) return <ClassPage schoolClass={query.data.schoolClass} linkCode={linkCode} />;
  if (query.data) return <JoinForm key={linkCode} initialCode={linkCode ?? ''} />;
  return (
    <Screen title={t('classes.title')}>
      <RequestStatus query={query} />
    </Screen>
  );
}
