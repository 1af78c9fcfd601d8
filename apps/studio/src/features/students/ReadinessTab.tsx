import { endpoints, type ClassProgress } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useStaticApiQuery } from '../../api/requests';
import type { ClassProps } from '../../common/classes/classContext';
import { useUiLang } from '../../i18n/i18n';
import { RequestStatus } from '../../ui/RequestStatus';
import { ExportButton, Table } from '../../ui/Table';

type TopicReadiness = ClassProgress['students'][number]['readiness'][string];

/** Each name is also a class name and a message key. */
const BANDS = [
  { name: 'ready', minPercent: 100 },
  { name: 'halfway', minPercent: 50 },
  { name: 'begun', minPercent: 1 },
] as const;

function computeMean(values: number[]): number {
  return Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
}

function ReadinessCell({ readiness }: { readiness: TopicReadiness | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!readiness?.percent) return <td className="muted">–</td>;
  const band = BANDS.find(({ minPercent }) => readiness.percent >= minPercent);
  return (
    <td className={band?.name} title={t('readinessSteps', readiness)}>
      {readiness.percent}
    </td>
  );
}

export function ReadinessTab({ schoolClass: { id: classId, name } }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const query = useApiQuery(endpoints.getClassProgress, { classId });
  const catalogQuery = useStaticApiQuery(endpoints.getCourseCatalog, {});
  if (!query.data) return <RequestStatus query={query} />;
  if (!catalogQuery.data) return <RequestStatus query={catalogQuery} />;
  if (query.data.students.length === 0) return <p className="band muted">{t('noStudents')}</p>;

  const topics = catalogQuery.data.examTopics;
  const students = query.data.students.map((student) => {
    const topicPercents = topics.map(({ id }) => student.readiness[id]?.percent ?? 0);
    return { ...student, percents: [computeMean(topicPercents), ...topicPercents] };
  });
  const columnTitles = [t('allTopics'), ...topics.map(({ title }) => title[uiLang])];
  const csvRows = [
    [t('student'), ...columnTitles],
    ...students.map(({ displayName, percents }) => [displayName, ...percents]),
  ];

  return (
    <section className="band stack readiness">
      <div className="split">
        <h2>{t('readinessTitle')}</h2>
        <div className="inline">
          {BANDS.map((band) => (
            <span key={band.name} className={`badge ${band.name}`}>
              {t(band.name)}
            </span>
          ))}
          <ExportButton title={`${name} - ${t('readiness')}`} rows={csvRows} />
        </div>
      </div>
      <Table
        label={t('readinessTitle')}
        headings={[t('student'), ...columnTitles.map((title) => <span key={title}>{title}</span>)]}
      >
        {students.map(({ userId, displayName, readiness, percents }) => (
          <tr key={userId}>
            <th scope="row">{displayName}</th>
            <td>
              <strong>{percents[0]}</strong>
            </td>
            {topics.map(({ id }) => (
              <ReadinessCell key={id} readiness={readiness[id]} />
            ))}
          </tr>
        ))}
        <tr>
          <th scope="row">{t('wholeClass')}</th>
          {columnTitles.map((title, index) => (
            <td key={title}>
              <strong>{computeMean(students.map(({ percents }) => percents[index] ?? 0))}</strong>
            </td>
          ))}
        </tr>
      </Table>
      <p className="caption">{t('readinessBody')}</p>
    </section>
  );
}
