import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useFormatDate, useUiLang } from '../../i18n/i18n';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';
import type { ClassItemProps } from '../classes/classProps';
import { ReportView } from './ReportView';

export function HomeworkReportsPage({ schoolClass: { id: classId, homework }, itemId }: ClassItemProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const formatDate = useFormatDate();
  const query = useApiQuery(endpoints.listHomeworkReports, { classId, id: itemId });
  const title = homework.find(({ id }) => id === itemId)?.title[uiLang] ?? t('homework');

  return (
    <Page title={title} actions={<a href={`#/classes/${classId}/homework`}>{t('backToClass')}</a>}>
      {query.data ? (
        <p className="band muted">{t(query.data.length > 0 ? 'estimateNote' : 'noStudents')}</p>
      ) : (
        <RequestStatus query={query} />
      )}
      {query.data?.map(({ userId, displayName, attempts }) => (
        <section key={userId} className="band reports">
          <h2>{displayName}</h2>
          <div>
            {attempts.length === 0 && <p className="muted">{t('notStarted')}</p>}
            {attempts.map(({ id, createdAt, report }) => (
              <details key={id}>
                <summary>
                  <strong>{t('estimatedMark', { mark: report.estimatedMark })}</strong> ·{' '}
                  {t(report.isComplete ? 'handedIn' : 'inProgress')} · {formatDate(createdAt)}
                </summary>
                <ReportView report={report} />
              </details>
            ))}
          </div>
        </section>
      ))}
    </Page>
  );
}
