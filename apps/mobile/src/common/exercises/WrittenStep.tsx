import {
  buildAnswerDrafts,
  buildDisputeDrafts,
  getStepCoachContext,
  judgeAnswer,
  type Judgement,
} from '@coach/content';
import type { LearnerEvent } from '@coach/domain';
import { usePlayFeedback } from '@/common/audio/usePlayFeedback';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { SpanishField } from '@/ui/SpanishField';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PromptArea } from '@/ui/PromptArea';
import { AnswerFeedback } from './AnswerFeedback';
import { OptionList, SentenceBuilder } from './AnswerInputs';
import { ExerciseIllustration } from './ExerciseIllustration';
import { ExercisePrompt } from './ExercisePrompt';
import type { StepProps } from './stepProps';
import { SkillPauseButton } from '@/common/audio/SkillPauseButton';

const MAX_ANSWER_LENGTH = 200;

export function WrittenStep({
  exercise,
  screenProps,
  allowsSelfMarking,
  onAnswer,
  onContinue,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = usePlayFeedback();
  const recordEvents = useRecordEvents();
  const [draftAnswer, setDraftAnswer] = useState('');
  const [judgement, setJudgement] = useState<Judgement>();
  const [answerEvents, setAnswerEvents] = useState<LearnerEvent[]>([]);
  const hasDraftAnswer = draftAnswer.trim() !== '';

  function submitAnswer(answer: string): void {
    const newJudgement = judgeAnswer(exercise, answer);
    const events = recordEvents(exercise.isRepeat ? [] : buildAnswerDrafts(exercise, newJudgement));
    if (!events || !onAnswer(newJudgement.isCorrect)) return;
    setAnswerEvents(events);
    Keyboard.dismiss();
    playFeedback(newJudgement.isCorrect ? 'correct' : 'incorrect');
    setJudgement(newJudgement);
  }

  function disputeJudgement(answer: string): void {
    if (recordEvents(buildDisputeDrafts(exercise, answer, answerEvents)) && onAnswer(true))
      setJudgement({ answer, isCorrect: true });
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
      case 'spoken':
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
            {exercise.kind === 'spoken' && !judgement && <SkillPauseButton skill="speaking" />}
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
      feedback={
        judgement && (
          <AnswerFeedback
            exercise={exercise}
            judgement={judgement}
            onDispute={allowsSelfMarking ? disputeJudgement : undefined}
          />
        )
      }
    >
      {/* The keyboard takes the spare height of a typed exercise. */}
      {'acceptedAnswers' in exercise ? (
        prompt
      ) : (
        <PromptArea illustration={<ExerciseIllustration exercise={exercise} />}>{prompt}</PromptArea>
      )}
      {renderInput()}
    </Screen>
  );
}
