import { endpoints } from '@coach/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { Screen } from '@/ui/Screen';
import { AttemptView } from './AttemptView';

export function AttemptScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getSkillAttempt, { id: useLocalSearchParams<{ id: string }>().id });
  if (query.data) return <AttemptView attempt={query.data} />;
  return (
    <Screen title={t('common.history')}>
      <RequestStatus query={query} />
    </Screen>
  );
}
