import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useApiQuery } from '@/api/useApiQuery';
import { Screen } from '@/ui/Screen';
import { ClassPage } from './ClassPage';
import { JoinForm } from './JoinForm';
import { useJoinLinkCode } from './joinLink';

export function MyClassScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getMyClass, {});
  const linkCode = useJoinLinkCode();

  if (query.data?.schoolClass) return <ClassPage schoolClass={query.data.schoolClass} />;
  if (query.data) return <JoinForm key={linkCode} initialCode={linkCode ?? ''} />;
  return (
    <Screen title={t('classes.title')}>
      <RequestStatus query={query} />
    </Screen>
  );
}
