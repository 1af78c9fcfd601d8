import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { RequestStatus } from '../../ui/RequestStatus';
import { ExportButton, Table } from '../../ui/Table';
import type { ClassProps } from '../../common/classes/classContext';

const SUGGESTED_PATTERN_COUNT = 3;
const FREQUENT_MISTAKE_COUNT = 3;

function CountCell({ count = 0 }: { count: number | undefined }): ReactElement {
  if (count === 0) return <td className="muted">–</td>;
  return <td className={count >= FREQUENT_MISTAKE_COUNT ? 'frequent' : 'incorrect'}>{count}</td>;
}

export function MistakesTab({ schoolClass: { id: classId, name } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.getClassProgress, { classId });
  if (!query.data) return <RequestStatus query={query} />;

  const { students, patterns } = query.data;
  if (patterns.length === 0) return <p className="band muted">{t('noMistakes')}</p>;

  const headings = [t('student'), ...patterns.map(({ title }) => title[uiLang])];
  const csvRows = students.map(({ displayName, mistakeCounts }) => [
    displayName,
    ...patterns.map(({ pattern }) => mistakeCounts[pattern] ?? 0),
  ]);
  return (
    <>
      <section className="band stack">
        <h2>{t('teachNext')}</h2>
        <ol className="steps">
          {patterns.slice(0, SUGGESTED_PATTERN_COUNT).map(({ pattern, title, studentCount }) => (
            <li key={pattern}>
              <mark>{title[uiLang]}</mark>{' '}
              <span className="muted">{t('sharedBy', { studentCount, total: students.length })}</span>
            </li>
          ))}
        </ol>
      </section>
      <section className="band stack grid">
        <div className="split">
          <div>
            <h2>{t('mistakesByStudent')}</h2>
            <p className="caption">{t('mistakesBody')}</p>
          </div>
          <ExportButton title={`${name} - ${t('mistakes')}`} rows={[headings, ...csvRows]} />
        </div>
        <Table label={t('mistakesByStudent')} headings={headings}>
          {students.map(({ userId, displayName, mistakeCounts }) => (
            <tr key={userId}>
              <th scope="row">{displayName}</th>
              {patterns.map(({ pattern }) => (
                <CountCell key={pattern} count={mistakeCounts[pattern]} />
              ))}
            </tr>
          ))}
        </Table>
      </section>
    </>
  );
}
