import { Link } from 'react-router';
import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';
import { useClassContext } from '../../common/classes/classContext';
import { useDescribeTask } from '../../common/classes/useDescribeTask';
import { describeHomework } from './describeHomework';
import { StudentWork } from './StudentWork';

export function HomeworkReportsPage(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass, itemId } = useClassContext();
  const classId = schoolClass.id;
  const uiLang = useUiLang();
  const describeTask = useDescribeTask(schoolClass);
  const query = useApiQuery(endpoints.listHomeworkReports, { classId, id: itemId });
  const homework = schoolClass.homework.find(({ id }) => id === itemId);

  return (
    <Page
      title={homework?.title[uiLang] ?? t('homework')}
      actions={<Link to={`/classes/${classId}/homework`}>{t('backToClass')}</Link>}
    >
      {homework && query.data ? (
        <>
          <div className="band">
            <h2>{describeTask(homework)}</h2>
            <p className="muted">
              {describeHomework(homework, t)}. {t(homework.unitId ? 'unitNote' : 'estimateNote')}
            </p>
          </div>
          {query.data.length === 0 && <p className="band muted">{t('noStudents')}</p>}
          {query.data.map((student) => (
            <StudentWork key={student.userId} classId={classId} homework={homework} student={student} />
          ))}
        </>
      ) : (
        <RequestStatus query={query} />
      )}
    </Page>
  );
}
