import { OfflineNotice } from '@/api/RequestStatus';
import { useProfile, useProgress } from '@/store/useProgress';
import { IconButton } from '@/ui/Button';
import { SectionHeader } from '@/ui/Layout';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';
import { findPictureName } from '@/common/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { listDialogues, listScenarios, type Dialogue, type Scenario } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function ScenarioSection({
  title,
  scenarios,
}: {
  title: string;
  scenarios: (Scenario | Dialogue)[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { uiLang } = useProfile();
  const completions = useProgress('completions');
  if (scenarios.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <TileGrid>
        {scenarios.map((scenario, index) => (
          <Tile
            key={scenario.id}
            picture={
              'category' in scenario
                ? findPictureName('dialogueCategories', scenario.category)
                : findPictureName('scenes', scenario.id)
            }
            title={scenario.title[uiLang]}
            subtitle={completions[`live:${scenario.id}`] && t('common.done')}
            background={getTileBackground(index)}
            onPress={() => router.navigate(`/live/scenario/${scenario.id}`)}
          />
        ))}
      </TileGrid>
    </>
  );
}

export function ScenariosScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [level, setLevel] = useState(profile.level);
  const scenarios = listScenarios().filter((scenario) => scenario.level === level);
  const goalScenarios = scenarios.filter(({ learnerGoals }) => learnerGoals.includes(profile.goal));
  return (
    <Screen
      isFullWidth
      title={t('live.title')}
      headerAction={
        <IconButton icon="history" label={t('common.history')} onPress={() => router.navigate('/live/history')} />
      }
    >
      <OfflineNotice />
      <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
      <ScenarioSection title={t('live.forYourGoal')} scenarios={goalScenarios} />
      <ScenarioSection
        title={t('live.moreScenes')}
        scenarios={scenarios.filter((scenario) => !goalScenarios.includes(scenario))}
      />
      <ScenarioSection
        title={t('dialogues.title')}
        scenarios={listDialogues().filter((dialogue) => dialogue.level === level)}
      />
    </Screen>
  );
}
