import type { LearnerClass } from '@coach/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { BoardTab } from './BoardTab';
import { GamesTab } from './GamesTab';
import { MembershipSheet } from './MembershipSheet';
import { OtherClassNotice } from './OtherClassNotice';
import { ResourcesTab } from './ResourcesTab';
import { TasksTab } from './TasksTab';
import { useClassUpdates } from './useClassUpdates';
import { listWordLists, WordListDownload } from './useWordList';

const TABS = { board: BoardTab, tasks: TasksTab, resources: ResourcesTab, games: GamesTab };
type TabName = keyof typeof TABS;

export function ClassPage({ schoolClass, linkCode }: { schoolClass: LearnerClass; linkCode?: string }): ReactElement {
  const { t } = useTranslation();
  const { id: classId, name, game } = schoolClass;
  const { isConnected } = useClassUpdates(classId);
  const [tabName, setTabName] = useState<TabName>('board');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Tab = TABS[tabName];

  return (
    <Screen
      title={name}
      isScrollable={false}
      headerAction={
        <IconButton icon="information-outline" label={t('classes.about')} onPress={() => setIsSheetOpen(true)} />
      }
      footer={
        game && (
          <Button
            icon="play"
            label={t('classes.joinGame')}
            onPress={() => router.navigate(`/class/${classId}/game/${game.id}`)}
          />
        )
      }
    >
      {linkCode ? <OtherClassNotice schoolClass={schoolClass} code={linkCode} /> : null}
      <SegmentedControl
        values={Object.keys(TABS) as TabName[]}
        selectedValue={tabName}
        getLabel={(value) => t(`classes.${value}`)}
        onSelect={setTabName}
      />
      {!isConnected && <Notice tone="accent" icon="wifi-off" title={t('common.showingSaved')} />}
      <Tab schoolClass={schoolClass} />
      {listWordLists(schoolClass).map(({ id }) => (
        <WordListDownload key={id} classId={classId} id={id} />
      ))}
      {isSheetOpen && <MembershipSheet schoolClass={schoolClass} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
