import { buildUnitTest, isRunFinished, startRun, UNIT_TEST_PASS_COUNT, type Run, type Unit } from '@coach/content';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useExerciseContext } from '@/common/exercises/useExerciseContext';
import { Notice } from '@/ui/Notice';

interface UnitTestProps {
  unit: Unit;
  /** Returns false when its save failed. */
  onPass: () => boolean;
  passSummary: ReactNode;
}

function isPassed(run: Run): boolean {
  return isRunFinished(run) && run.correctCount >= UNIT_TEST_PASS_COUNT;
}

export function UnitTest({ unit, onPass, passSummary }: UnitTestProps): ReactElement {
  const { t } = useTranslation();
  const context = useExerciseContext();
  const [run, setRun] = useState<Run>(() => ({ ...startRun(buildUnitTest(unit, context)), isTest: true }));

  function changeRun(newRun: Run): boolean {
    if (isPassed(newRun) && !onPass()) return false;
    setRun(newRun);
    return true;
  }

  const summary = isPassed(run) ? (
    passSummary
  ) : (
    <Notice tone="accent" title={t('scene.testFailed', { count: UNIT_TEST_PASS_COUNT })} />
  );
  return <RunScreen title={t('scene.testOut')} run={run} onChange={changeRun} summary={summary} />;
}
