import { classSocket, endpoints, type TeacherClass } from '@coach/contract';
import { useQueryClient } from '@tanstack/react-query';
import { Activity, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { useSubscription } from '../../api/useSubscription';
import { Page } from '../../ui/Page';
import { ConnectionNotice, RequestStatus } from '../../ui/RequestStatus';
import { GamePage } from '../games/GamePage';
import { HomeworkReportsPage } from '../homework/HomeworkReportsPage';
import { QuizResultsPage } from '../quizzes/QuizResultsPage';
import { ClassTabs } from './ClassTabs';
import { ClosedClassNotice } from './ClosedClassNotice';
import { CodePage } from './CodePage';

interface ClassPageProps {
  classId: string;
  section: string | undefined;
  itemId: string | undefined;
}

function renderSubpage(schoolClass: TeacherClass, section?: string, itemId?: string): ReactElement | undefined {
  if (section === 'code') return <CodePage schoolClass={schoolClass} />;
  if (section === 'play' && itemId) return <GamePage key={itemId} schoolClass={schoolClass} itemId={itemId} />;
  if (section === 'quizzes' && itemId) return <QuizResultsPage schoolClass={schoolClass} itemId={itemId} />;
  if (section === 'homework' && itemId) return <HomeworkReportsPage schoolClass={schoolClass} itemId={itemId} />;
  return undefined;
}

export function ClassPage({ classId, section, itemId }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useApiQuery(endpoints.getClass, { classId });
  const connectionError = useSubscription(classSocket, { classId }, () => void queryClient.invalidateQueries());
  const schoolClass = query.data;

  if (!schoolClass) {
    return (
      <Page title={t('classes')}>
        <RequestStatus query={query} />
      </Page>
    );
  }

  const subpage = renderSubpage(schoolClass, section, itemId);
  const actions = (
    <>
      <a href="#/">{t('allClasses')}</a>
      {schoolClass.isActive && (
        <a className="button" href={`#/classes/${classId}/code`}>
          {t('showCode')} <span className="code">{schoolClass.code}</span>
        </a>
      )}
    </>
  );
  return (
    <>
      {subpage}
      <Activity mode={subpage ? 'hidden' : 'visible'}>
        <Page title={schoolClass.name} actions={actions}>
          <ConnectionNotice error={connectionError} />
          {schoolClass.isActive ? (
            <ClassTabs schoolClass={schoolClass} section={section} />
          ) : (
            <ClosedClassNotice schoolClass={schoolClass} />
          )}
        </Page>
      </Activity>
    </>
  );
}
