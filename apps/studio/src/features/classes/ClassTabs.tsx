import { Activity, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardTab } from '../board/BoardTab';
import { PlayTab } from '../games/PlayTab';
import { HomeworkTab } from '../homework/HomeworkTab';
import { QuizzesTab } from '../quizzes/QuizzesTab';
import { ResourcesTab } from '../resources/ResourcesTab';
import { MistakesTab } from '../students/MistakesTab';
import { StudentsTab } from '../students/StudentsTab';
import type { ClassProps } from './classProps';

const TABS = [
  { name: 'play', Tab: PlayTab },
  { name: 'board', Tab: BoardTab },
  { name: 'resources', Tab: ResourcesTab },
  { name: 'quizzes', Tab: QuizzesTab },
  { name: 'homework', Tab: HomeworkTab },
  { name: 'mistakes', Tab: MistakesTab },
  { name: 'students', Tab: StudentsTab },
] as const;

/** Hidden tabs stay mounted, so a half-written post or quiz survives a look at another tab. */
export function ClassTabs({ schoolClass, section }: ClassProps & { section: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const currentName = TABS.find(({ name }) => name === section)?.name ?? 'play';
  return (
    <>
      <nav className="band tabs">
        {TABS.map(({ name }) => (
          <a key={name} href={`#/classes/${schoolClass.id}/${name}`} aria-current={name === currentName && 'page'}>
            {t(name)}
          </a>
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
