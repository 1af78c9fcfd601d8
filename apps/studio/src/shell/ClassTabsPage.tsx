import { Activity, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardTab } from '../features/board/BoardTab';
import { PlayTab } from '../features/games/PlayTab';
import { HomeworkTab } from '../features/homework/HomeworkTab';
import { QuizzesTab } from '../features/quizzes/QuizzesTab';
import { ResourcesTab } from '../features/resources/ResourcesTab';
import { RolePlaysTab } from '../features/rolePlays/RolePlaysTab';
import { ReadinessTab } from '../features/students/ReadinessTab';
import { MistakesTab } from '../features/students/MistakesTab';
import { StudentsTab } from '../features/students/StudentsTab';
import { Link, useParams } from 'react-router';
import { useClassContext, type ClassProps } from '../common/classes/classContext';
import { ClosedClassNotice } from '../features/classes/ClosedClassNotice';
import { Page } from '../ui/Page';
import { ConnectionNotice } from '../ui/RequestStatus';

const TABS = [
  { name: 'play', Tab: PlayTab },
  { name: 'board', Tab: BoardTab },
  { name: 'resources', Tab: ResourcesTab },
  { name: 'quizzes', Tab: QuizzesTab },
  { name: 'homework', Tab: HomeworkTab },
  { name: 'rolePlays', Tab: RolePlaysTab },
  { name: 'readiness', Tab: ReadinessTab },
  { name: 'mistakes', Tab: MistakesTab },
  { name: 'students', Tab: StudentsTab },
] as const;

/** Hidden tabs stay mounted, since a draft cannot store a chosen file. */
function ClassTabs({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { tabName } = useParams();
  const currentName = TABS.find(({ name }) => name === tabName)?.name ?? 'play';
  return (
    <>
      <nav className="band tabs">
        {TABS.map(({ name }) => (
          <Link key={name} to={`/classes/${schoolClass.id}/${name}`} aria-current={name === currentName && 'page'}>
            {t(name)}
          </Link>
        ))}
      </nav>
      {TABS.map(({ name, Tab }) => (
        <Activity key={name} mode={name === currentName ? 'visible' : 'hidden'}>
          <Tab schoolClass={schoolClass} />
        </Activity>
      ))}
    </>
  );
}

export function ClassTabsPage(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass, connectionError } = useClassContext();
  const actions = (
    <>
      <Link to="/">{t('allClasses')}</Link>
      {schoolClass.isActive && (
        <Link className="button" to={`/classes/${schoolClass.id}/code`}>
          {t('showCode')} <span className="code">{schoolClass.code}</span>
        </Link>
      )}
    </>
  );
  return (
    <Page title={schoolClass.name} actions={actions}>
      <ConnectionNotice error={connectionError} />
      {schoolClass.isActive ? <ClassTabs schoolClass={schoolClass} /> : <ClosedClassNotice schoolClass={schoolClass} />}
    </Page>
  );
}
