import { useDevice } from '@/device/useDevice';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Screen, type ScreenProps } from '@/ui/Screen';
import { SpanishField } from '@/ui/SpanishField';
import { buildAnswerDrafts, getStepCoachContext, judgeAnswer, type Judgement, type RunExercise } from '@coach/content';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PromptArea } from '@/ui/PromptArea';
import { AnswerFeedback } from './AnswerFeedback';
import { OptionList, SentenceBuilder } from './AnswerInputs';
import { ExercisePrompt } from './ExercisePrompt';

const MAX_ANSWER_LENGTH = 200;

interface ExerciseStepProps {
  exercise: RunExercise;
  screenProps: ScreenProps;
  /** Returns false when the save failed. */
  onAnswer: (isCorrect: boolean) => boolean;
  onContinue: () => void;
}

export function ExerciseStep({ exercise, screenProps, onAnswer, onContinue }: ExerciseStepProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const recordEvents = useRecordEvents();
  const [draftAnswer, setDraftAnswer] = useState('');
  const [judgement, setJudgement] = useState<Judgement>();
  const hasDraftAnswer = draftAnswer.trim() !== '';

  function submitAnswer(answer: string): void {
    const newJudgement = judgeAnswer(exercise, answer);
    if (!recordEvents(exercise.isRepeat ? [] : buildAnswerDrafts(exercise, newJudgement))) return;
    if (!onAnswer(newJudgement.isCorrect)) return;
    Keyboard.dismiss();
    device.playHaptic(newJudgement.isCorrect ? 'success' : 'error');
    setJudgement(newJudgement);
  }

  function renderAction(): ReactNode {
    if (judgement) return <Button label={t('common.continue')} onPress={onContinue} />;
    if (hasDraftAnswer) return <Button label={t('exercises.check')} onPress={() => submitAnswer(draftAnswer)} />;
    return <Button variant="secondary" label={t('exercises.dontKnow')} onPress={() => submitAnswer('')} />;
  }

  function renderInput(): ReactElement {
    switch (exercise.kind) {
      case 'choice':
        return <OptionList exercise={exercise} chosenOption={judgement?.answer} onChoose={submitAnswer} />;
      case 'build':
        return <SentenceBuilder exercise={exercise} isDisabled={judgement !== undefined} onChange={setDraftAnswer} />;
      case 'typed':
        return (
          <Block>
            <SpanishField
              label={t('exercises.answerLabel')}
              isLabelHidden
              value={draftAnswer}
              onChangeText={setDraftAnswer}
              onSubmitEditing={() => hasDraftAnswer && !judgement && submitAnswer(draftAnswer)}
              readOnly={judgement !== undefined}
              maxLength={MAX_ANSWER_LENGTH}
              autoCapitalize="none"
              autoFocus
            />
          </Block>
        );
    }
  }

  const prompt = <ExercisePrompt exercise={exercise} />;
  return (
    <Screen
      coachContext={getStepCoachContext(exercise)}
      {...screenProps}
      footer={renderAction()}
      feedback={judgement && <AnswerFeedback exercise={exercise} judgement={judgement} />}
    >
      {/* The keyboard takes the spare height of a typed exercise. */}
      {exercise.kind === 'typed' ? prompt : <PromptArea>{prompt}</PromptArea>}
      {renderInput()}
    </Screen>
  );
}
