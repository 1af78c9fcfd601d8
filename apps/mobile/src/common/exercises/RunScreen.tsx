import { ItemDetails } from '@/common/items/ItemDetails';
import { NoteDetails } from '@/common/notes/NoteDetails';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { advanceRun, findItem, findNote, getRunScore, getStepCoachContext, isExercise, type Run } from '@coach/content';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { ExerciseStep } from './ExerciseStep';

const HIGH_SCORE = 70;
const MIN_SHOWN_STREAK = 3;

function getPraise(score: number): string {
  if (score === 100) return '¡Perfecto!';
  return score >= HIGH_SCORE ? '¡Muy bien!' : 'Poco a poco';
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
  onChange: (run: Run) => void;
  /** Receives, as soon as an answer is marked, the run that Continue will lead to. */
  onAnswer?: (nextRun: Run) => void;
  /** Shown under the result when the run is finished. */
  summary?: ReactNode;
  onLeave?: () => void;
}

/** Takes the learner through a run, one step a page, and ends with the result. */
export function RunScreen({ title, run, onChange, onAnswer, summary, onLeave = goBack }: RunScreenProps): ReactElement {
  const { t } = useTranslation();
  const step = run.steps[run.stepIndex];
  const headerAction = run.correctStreak >= MIN_SHOWN_STREAK && <AnswerStreak count={run.correctStreak} />;
  const screenProps = { title, progress: run.stepIndex / run.steps.length, onBack: onLeave, headerAction };
  const continueRun = (isCorrect: boolean): void => onChange(advanceRun(run, isCorrect));

  if (!step) {
    return (
      <Screen title={title} onBack={onLeave} footer={<Button label={t('common.finish')} onPress={onLeave} />}>
        <Block hasRule>
          <CircledMark value={`${run.correctCount}/${run.answerCount}`} label={t('exercises.rightFirstTime')}>
            <SpanishText variant="title">{getPraise(getRunScore(run))}</SpanishText>
          </CircledMark>
        </Block>
        {summary}
      </Screen>
    );
  }

  if (isExercise(step))
    return (
      <ExerciseStep
        key={run.stepIndex}
        exercise={step}
        screenProps={screenProps}
        onAnswer={(isCorrect) => onAnswer?.(advanceRun(run, isCorrect))}
        onContinue={continueRun}
      />
    );

  const item = step.kind === 'item' && findItem(step.itemId);
  const note = step.kind === 'note' && findNote(step.noteId);
  return (
    <Screen
      coachContext={getStepCoachContext(step)}
      key={run.stepIndex}
      {...screenProps}
      footer={<Button label={t('common.continue')} onPress={() => continueRun(true)} />}
    >
      {item && <ItemDetails item={item} label={t(`exercises.${item.kind}IsNew`)} playsOnMount />}
      {note && <NoteDetails note={note} />}
    </Screen>
  );
}
