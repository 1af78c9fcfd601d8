import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useFormatDate } from '../../i18n/i18n';
import { RemoveStudentButton } from './RemoveStudentButton';
import { RenameStudentButton } from './RenameStudentButton';
import { RequestStatus } from '../../ui/RequestStatus';
import { ExportButton, Table } from '../../ui/Table';
import type { ClassProps } from '../../common/classes/classContext';

export function Roster({ schoolClass: { id: classId, name } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const query = useApiQuery(endpoints.getClassProgress, { classId });
  if (!query.data) return <RequestStatus query={query} />;

  const { students } = query.data;
  if (students.length === 0) return <p className="band muted">{t('noStudents')}</p>;

  const headings = [t('student'), t('level'), t('score'), t('streak'), t('lastActive')];
  const csvRows = students.map(({ displayName, level, score, streak, lastActiveDate }) => [
    displayName,
    level,
    score,
    streak,
    lastActiveDate,
  ]);
  return (
    <section className="band stack">
      <div className="split">
        <h2>{t('studentCount', { count: students.length })}</h2>
        <ExportButton title={name} rows={[headings, ...csvRows]} />
      </div>
      <Table label={t('students')} headings={[...headings, t('membership')]}>
        {students.map(({ userId, displayName, level, score, streak, lastActiveDate }) => (
          <tr key={userId}>
            <th scope="row">{displayName}</th>
            <td>{level}</td>
            <td>{score}</td>
            <td>{streak}</td>
            <td>{lastActiveDate ? formatDate(lastActiveDate) : '–'}</td>
            <td>
              <div className="inline">
                <RenameStudentButton classId={classId} userId={userId} displayName={displayName} />
                <RemoveStudentButton classId={classId} userId={userId} displayName={displayName} />
              </div>
            </td>
          </tr>
        ))}
      </Table>
    </section>
  );
}
