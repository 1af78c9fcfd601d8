import { startRun } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useLearnerDocument } from '@/store/useDocument';
import { RunScreen } from '@/common/exercises/RunScreen';
import { useDrillRun } from '@/common/exercises/useDrillRun';
import { quizDocument } from '@/common/exercises/useStartQuiz';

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
