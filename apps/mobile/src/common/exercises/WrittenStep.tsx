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
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AnswerFeedback } from './AnswerFeedback';
import { OptionList, SentenceBuilder, TypedAnswerField } from './AnswerInputs';
import { IllustratedPrompt } from './IllustratedPrompt';
import type { StepProps } from './stepProps';
import { SkillPauseButton } from '@/common/audio/SkillPauseButton';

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
  const draftAnswerRef = useRef('');
  const [hasDraftAnswer, setHasDraftAnswer] = useState(false);
  const [judgement, setJudgement] = useState<Judgement>();
  const [answerEvents, setAnswerEvents] = useState<LearnerEvent[]>([]);

  function setDraftAnswer(answer: string): void {
    draftAnswerRef.current = answer;
    setHasDraftAnswer(answer.trim() !== '');
  }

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
    if (hasDraftAnswer)
      return <Button label={t('exercises.check')} onPress={() => submitAnswer(draftAnswerRef.current)} />;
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
            <TypedAnswerField
              autoFocus
              isReadOnly={judgement !== undefined}
              onChange={setDraftAnswer}
              onSubmit={() => hasDraftAnswer && !judgement && submitAnswer(draftAnswerRef.current)}
            />
            {exercise.kind === 'spoken' && !judgement && <SkillPauseButton skill="speaking" />}
          </Block>
        );
    }
  }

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
      <IllustratedPrompt exercise={exercise} />
      {renderInput()}
    </Screen>
  );
}
