import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalSearchParams } from 'expo-router';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile, useProgress, useRecordEvents } from '@/store/useProgress';
import { IconButton } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useRolePlays } from '@/features/exam/rolePlays/useRolePlays';
import { RecordStep } from './RecordStep';
import { ReviewStep } from './ReviewStep';
import { RunSummary } from './RunSummary';
import { buildAnswerDrafts, planRunPrompts, type RunRequest, type SelfMarkedRun } from './selfMarkedRun';

/** The phone asks, and the learner records and marks each answer. An unfinished run continues on the next visit. */
export function SelfMarkedScreen(): ReactElement {
  const { t } = useTranslation();
  const request = useLocalSearchParams<RunRequest>();
  const recordEvents = useRecordEvents();
  const context = { ...useRolePlays(), examLevel: useProfile().examLevel, records: useProgress('examRecords') };
  const createRun = (): SelfMarkedRun => ({ prompts: planRunPrompts(request, context), ticks: [] });
  const [savedRun, setSavedRun] = useLearnerDocument<SelfMarkedRun | null>({
    key: `selfMarkedRun.${request.kind}.${request.id ?? ''}`,
    defaultValue: null,
  });
  const [run, setRun] = useState(() => savedRun ?? createRun());
  // A recording in progress ends after a restart has replaced run, so it is stored with the run that it answers.
  const [recording, setRecording] = useState<{ run: SelfMarkedRun; wav: Uint8Array }>();
  const { prompts, ticks } = run;
  const prompt = prompts[ticks.length];
  if (prompts.length === 0) return <NotFoundScreen />;
  if (!prompt) return <RunSummary run={run} />;

  function changeRun(newRun: SelfMarkedRun): void {
    const isInProgress = newRun.ticks.length > 0 && newRun.ticks.length < newRun.prompts.length;
    setSavedRun(isInProgress ? newRun : null);
    setRun(newRun);
    setRecording(undefined);
  }

  function finishAnswer(tickedIndexes: number[]): void {
    const newRun = { prompts, ticks: [...ticks, tickedIndexes] };
    if (!recordEvents(buildAnswerDrafts(request, newRun))) return;
    if (prompts.length === 1) goBack();
    else changeRun(newRun);
  }

  const screenProps = {
    title:
      prompts.length === 1
        ? t('exam.onYourOwn')
        : t('exam.questionOf', { number: ticks.length + 1, total: prompts.length }),
    headerAction: ticks.length > 0 && (
      <IconButton icon="restart" label={t('exam.restart')} onPress={() => changeRun(createRun())} />
    ),
  };
  return recording?.run === run ? (
    <ReviewStep
      {...screenProps}
      prompt={prompt}
      wav={recording.wav}
      isLast={ticks.length === prompts.length - 1}
      onRetry={() => setRecording(undefined)}
      onFinish={finishAnswer}
    />
  ) : (
    <RecordStep key={ticks.length} {...screenProps} prompt={prompt} onRecorded={(wav) => setRecording({ run, wav })} />
  );
}
