import { startRun } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { useLearnerDocument } from '@/store/useDocument';
import { RunScreen } from './RunScreen';
import { useDrillRun } from './useDrillRun';
import { quizDocument } from './useStartQuiz';

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const [questions] = useLearnerDocument(quizDocument);
  const [run, setRun] = useDrillRun({ createInitialRun: () => startRun(questions) });
  return run?.steps.length ? (
    <RunScreen title={t('navigation.practice')} run={run} onChange={setRun} />
  ) : (
    <NotFoundScreen />
  );
}
