import { findScene, findUnit, getRegionalText, isScenePassed, type Scene, type Unit } from '@coach/content';
import type { EventDraft } from '@coach/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPathEvents } from '@/features/lesson/useRecordPathEvents';
import { useProfile, useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Notice } from '@/ui/Notice';
import { Screen, type ScreenProps } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { SceneComposer } from './SceneComposer';
import { SceneTranscript } from './SceneTranscript';
import { LiveSceneRow, UnitStampSummary } from './UnitStampSummary';
import { UnitTest } from './UnitTest';
import { useScene } from './useScene';

function GuidedScene({ unit, scene }: { unit: Unit; scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const { uiLang, variety } = useProfile();
  const completions = useProgress('completions');
  const recordPathEvents = useRecordPathEvents();
  const [isTesting, setIsTesting] = useState(false);
  const openLessons = unit.lessons.filter(({ id }) => !completions[`lesson:${id}`]);
  // With lessons still open, the scene counts as practice, and the unit's stamp waits for the test.
  const { state, submitAnswer, showHint, restartScene } = useScene(scene, () =>
    openLessons.length > 0 ? recordPathEvents([{ type: 'activityFinished', kind: 'drill' }]) : finishUnit(),
  );

  function finishUnit(): boolean {
    const skipDrafts = openLessons.map(({ id }): EventDraft => ({ type: 'lessonSkipped', contentId: id }));
    return recordPathEvents([...skipDrafts, { type: 'activityFinished', kind: 'lesson', contentId: unit.id }]);
  }

  function buildControls(): Pick<ScreenProps, 'feedback' | 'footer'> {
    const turn = scene.turns[state.turnIndex];
    if (turn) {
      const exampleAnswer = getRegionalText(turn.branches[0]?.example.es ?? '', variety);
      return {
        feedback: (
          <Notice tone="accent" icon="arrow-right-bold" title={turn.task[uiLang]}>
            {state.hintedTurnIndexes.includes(state.turnIndex) ? (
              <SpanishText>{exampleAnswer}</SpanishText>
            ) : (
              <Button variant="link" icon="lightbulb-outline" label={t('scene.hint')} onPress={showHint} />
            )}
          </Notice>
        ),
        footer: <SceneComposer exampleAnswer={exampleAnswer} onSubmit={submitAnswer} />,
      };
    }
    if (!isScenePassed(scene, state)) {
      return {
        feedback: <Notice tone="accent" title={t('scene.tooManyHints')} />,
        footer: <Button label={t('common.tryAgain')} onPress={restartScene} />,
      };
    }
    if (openLessons.length === 0) {
      return {
        feedback: <UnitStampSummary unit={unit} />,
        footer: <Button label={t('common.finish')} onPress={goBack} />,
      };
    }
    return {
      feedback: (
        <>
          <Notice tone="success" title={t('scene.passedEarly')} />
          <LiveSceneRow unit={unit} />
        </>
      ),
      footer: <Button label={t('scene.testOut')} onPress={() => setIsTesting(true)} />,
    };
  }

  if (isTesting) return <UnitTest unit={unit} onPass={finishUnit} passSummary={<UnitStampSummary unit={unit} />} />;
  return (
    <Screen
      isFullWidth
      title={unit.title[uiLang]}
      coachContext={{ text: scene.turns[state.turnIndex]?.line.es }}
      {...buildControls()}
    >
      <SceneTranscript scene={scene} state={state} />
    </Screen>
  );
}

export function SceneScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [unit, scene] = [findUnit(id), findScene(id)];
  return unit && scene ? <GuidedScene key={id} unit={unit} scene={scene} /> : <NotFoundScreen />;
}
