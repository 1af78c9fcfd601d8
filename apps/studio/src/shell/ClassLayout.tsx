import { classSocket, endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useParams } from 'react-router';
import { useApiQuery, useInvalidateQueries } from '../api/requests';
import { useSubscription } from '../api/useSubscription';
import { STUDENT_QUERIES, type ClassContext } from '../common/classes/classContext';
import { Page } from '../ui/Page';
import { RequestStatus } from '../ui/RequestStatus';

export function ClassLayout(): ReactElement {
  const { t } = useTranslation();
  const { classId = '', itemId = '' } = useParams();
  const invalidateQueries = useInvalidateQueries();
  const query = useApiQuery(endpoints.getClass, { classId });
  const connectionError = useSubscription(classSocket, { classId }, (message) =>
    invalidateQueries(message.type === 'post' || message.isContentOnly ? [endpoints.getClass] : STUDENT_QUERIES),
  );

  if (!query.data) {
    return (
      <Page title={t('classes')}>
        <RequestStatus query={query} />
      </Page>
    );
  }
  const context: ClassContext = { schoolClass: query.data, itemId, connectionError };
  return <Outlet key={`${classId}/${itemId}`} context={context} />;
}
