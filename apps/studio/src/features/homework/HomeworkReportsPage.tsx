import { Link } from 'react-router';
import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useFormatDate, useUiLang } from '../../i18n/i18n';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';
import { useClassContext } from '../../common/classes/classContext';
import { ReportView } from './ReportView';

export function HomeworkReportsPage(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass, itemId } = useClassContext();
  const { id: classId, homework } = schoolClass;
  const uiLang = useUiLang();
  const formatDate = useFormatDate();
  const query = useApiQuery(endpoints.listHomeworkReports, { classId, id: itemId });
  const title = homework.find(({ id }) => id === itemId)?.title[uiLang] ?? t('homework');

  return (
    <Page title={title} actions={<Link to={`/classes/${classId}/homework`}>{t('backToClass')}</Link>}>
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
