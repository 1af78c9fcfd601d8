import { TeachingPage } from './TeachingPage';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Icon } from '@/ui/Icon';
import { Block, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import {
  advanceRun,
  getRunScore,
  getStepCoachContext,
  isExercise,
  isRunFinished,
  prepareJudging,
  type Run,
} from '@coach/content';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { spacing } from '@/ui/theme';
import { FinishedSound } from '@/common/audio/FinishedSound';
import { ExerciseStep } from './ExerciseStep';
import praise from './praise.json';

/** Longer than the screen's opening transition. */
const PREPARATION_DELAY_MS = 600;
const HIGH_SCORE = 70;
const MIN_SHOWN_STREAK = 3;

function getPraise(score: number): string {
  if (score === 100) return praise.perfectScore;
  return score >= HIGH_SCORE ? praise.highScore : praise.lowScore;
}

function AnswerStreak({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline
      gap="xs"
      accessible
      role="img"
      aria-label={t('exercises.inARow', { count })}
      style={{ paddingRight: spacing.sm }}
    >
      <Icon name="lightning-bolt" size={20} />
      <Text variant="label" color="accent">
        {count}
      </Text>
    </Inline>
  );
}

interface RunScreenProps {
  title: string;
  run: Run;
  /** Called as soon as an answer is marked, before Continue. Returns false when the save failed. */
  onChange: (run: Run) => boolean;
  /** Shown under the result when the run is finished. */
  summary?: ReactNode;
  onLeave?: () => void;
}

/** Takes the learner through a run, one step a page, and ends with the result. */
export function RunScreen({ title, run: savedRun, onChange, summary, onLeave = goBack }: RunScreenProps): ReactElement {
  const { t } = useTranslation();
  // The answered step stays on screen, with its feedback, until Continue.
  const [answeredRun, setAnsweredRun] = useState<Run>();
  const run = answeredRun ?? savedRun;
  const step = run.steps[run.stepIndex];
  const headerAction = run.correctStreak >= MIN_SHOWN_STREAK && <AnswerStreak count={run.correctStreak} />;
  const screenProps = {
    title,
    isFullWidth: true,
    progress: run.stepIndex / run.steps.length,
    onBack: onLeave,
    headerAction,
  };

  useEffect(() => {
    const timer = setTimeout(prepareJudging, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function saveAnswer(isCorrect: boolean): boolean {
    // A dispute of the last repeat changes no score, and must not finish the run a second time.
    if (isRunFinished(savedRun)) return true;
    const isSaved = onChange(advanceRun(run, isCorrect));
    if (isSaved) setAnsweredRun(run);
    return isSaved;
  }

  if (!step) {
    return (
      <Screen title={title} onBack={onLeave} footer={<Button label={t('common.finish')} onPress={onLeave} />}>
        <Block hasRule>
          <CircledMark value={`${run.correctCount}/${run.answerCount}`} label={t('exercises.rightFirstTime')}>
            <SpanishText variant="title">{getPraise(getRunScore(run))}</SpanishText>
          </CircledMark>
        </Block>
        {summary}
        <FinishedSound />
      </Screen>
    );
  }

  if (isExercise(step))
    return (
      <ExerciseStep
        key={run.stepIndex}
        exercise={step}
        allowsSelfMarking={!run.isTest}
        screenProps={screenProps}
        onAnswer={saveAnswer}
        onContinue={() => setAnsweredRun(undefined)}
      />
    );

  return (
    <Screen
      coachContext={getStepCoachContext(step)}
      key={run.stepIndex}
      {...screenProps}
      footer={<Button label={t('common.continue')} onPress={() => onChange(advanceRun(run, true))} />}
    >
      <TeachingPage step={step} />
    </Screen>
  );
}
