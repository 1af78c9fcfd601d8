import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { buildDrill, listVerbSet, startRun, VERB_SETS, type VerbSet } from '@coach/content';
import { TENSES, type Tense } from '@coach/spanish';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOODS, TENSE_GROUPS } from '@/common/verbs/tenseGroups';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useDrillRun } from '@/common/exercises/useDrillRun';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { SectionHeader } from '@/ui/Layout';
import { Row, SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useShowToast } from '@/ui/Toast';
import { toggleElement } from '@/ui/toggleElement';

const EXERCISE_COUNT = 10;

const drillSettingsDocument: StoredDocument<{ verbSet: VerbSet; tenses: Tense[] }> = {
  key: 'drillSettings',
  defaultValue: { verbSet: 'frequent', tenses: ['present'] },
};

export function DrillScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useExerciseContext();
  const showToast = useShowToast();
  const { showsVos } = useProfile();
  const { infinitive, ...params } = useLocalSearchParams<{ infinitive?: string; tense?: string }>();
  const [savedSettings, saveSettings] = useLearnerDocument(drillSettingsDocument);
  const linkedTense = TENSES.find((tense) => tense === params.tense);
  const [{ verbSet, tenses }, setSettings] = useState(
    linkedTense ? { ...savedSettings, tenses: [linkedTense] } : savedSettings,
  );
  const [run, setRun] = useDrillRun();

  function toggleTense(tense: Tense): void {
    setSettings({
      verbSet,
      tenses: toggleElement(tenses, tense),
    });
  }

  function startDrill(): void {
    saveSettings({ verbSet, tenses });
    const infinitives = infinitive ? [infinitive] : listVerbSet(verbSet);
    const exercises = buildDrill({ infinitives, tenses, showsVos, exerciseCount: EXERCISE_COUNT }, context);
    if (exercises.length === 0) showToast(t('conjugator.missingTense'));
    else setRun(startRun(exercises));
  }

  if (run) return <RunScreen title={t('drill.title')} run={run} onChange={setRun} onLeave={() => setRun(undefined)} />;

  return (
    <Screen
      title={t('drill.title')}
      footer={<Button label={t('drill.start')} isDisabled={tenses.length === 0} onPress={startDrill} />}
    >
      {infinitive ? (
        <Row isSpanish icon="table" title={infinitive} />
      ) : (
        VERB_SETS.map((value) => (
          <SelectionRow
            key={value}
            title={t(`drill.${value}`)}
            isChecked={value === verbSet}
            onPress={() => setSettings({ verbSet: value, tenses })}
          />
        ))
      )}
      {MOODS.map((mood) => (
        <Fragment key={mood}>
          <SectionHeader title={t(`tenses.${mood}`)} />
          {TENSE_GROUPS[mood].map((tense) => (
            <SelectionRow
              key={tense}
              role="checkbox"
              title={t(`tenses.${tense}`)}
              isChecked={tenses.includes(tense)}
              onPress={() => toggleTense(tense)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
