import { advanceRun, findItem, findNote, getRunScore, getStepFocus, isExercise, type Run } from '@coach/content';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemDetails } from '@/features/library/ItemDetails';
import { NoteDetails } from '@/features/notes/NoteDetails';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { goBack, Screen } from '@/ui/Screen';
import { SpanishText } from '@/ui/Text';
import { ExerciseStep } from './ExerciseStep';

const HIGH_SCORE = 80;

interface RunScreenProps {
  title: string;
  run: Run;
  onChange: (run: Run) => void;
  /** Shown under the result when the run is finished. */
  summary?: ReactNode;
  onLeave?: () => void;
}

/** Takes the learner through a run, one step a page, and ends with the result. */
export function RunScreen({ title, run, onChange, summary, onLeave = goBack }: RunScreenProps): ReactElement {
  const { t } = useTranslation();
  const step = run.steps[run.stepIndex];
  const screenProps = { title, progress: run.stepIndex / run.steps.length, onBack: onLeave };
  const continueRun = (isCorrect: boolean): void => onChange(advanceRun(run, isCorrect));

  if (!step) {
    return (
      <Screen title={title} onBack={onLeave} footer={<Button label={t('common.finish')} onPress={onLeave} />}>
        <Block hasRule margin={<Icon name="check-decagram-outline" color="success" size={36} />}>
          <SpanishText variant="display">{getRunScore(run) >= HIGH_SCORE ? '¡Muy bien!' : '¡Poco a poco!'}</SpanishText>
          <Figure value={`${run.correctCount}/${run.answerCount}`} label={t('exercises.rightFirstTime')} />
        </Block>
        {summary}
      </Screen>
    );
  }

  if (isExercise(step))
    return <ExerciseStep key={run.stepIndex} exercise={step} screenProps={screenProps} onContinue={continueRun} />;

  const item = step.kind === 'item' && findItem(step.itemId);
  const note = step.kind === 'note' && findNote(step.noteId);
  return (
    <Screen
      focus={getStepFocus(step)}
      key={run.stepIndex}
      {...screenProps}
      footer={<Button label={t('common.continue')} onPress={() => continueRun(true)} />}
    >
      {item && <ItemDetails item={item} playsOnMount />}
      {note && <NoteDetails note={note} />}
    </Screen>
  );
}
