import { getStepCoachContext, judgeSpeech, type SpokenExercise } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkillPauseButton } from '@/common/audio/SkillPauseButton';
import { SpeakingControl, type Utterance } from '@/common/speaking/SpeakingControl';
import { usePlayFeedback } from '@/common/audio/usePlayFeedback';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { IllustratedPrompt } from './IllustratedPrompt';
import { SpeechFeedback, type SpeechAttempt } from './SpeechFeedback';
import type { StepProps } from './stepProps';

/** A transcript can be wrong, so a spoken answer never records a mistake, and the learner can overrule its result. */
export function SpokenStep({ exercise, screenProps, onAnswer, onContinue }: StepProps<SpokenExercise>): ReactElement {
  const { t } = useTranslation();
  const playFeedback = usePlayFeedback();
  const [attempt, setAttempt] = useState<SpeechAttempt>();
  const [isSolutionRequested, setIsSolutionRequested] = useState(false);

  function judgeUtterance(utterance: Utterance): void {
    const transcript = 'transcript' in utterance && utterance.transcript;
    const judgement = transcript ? judgeSpeech(exercise, transcript) : undefined;
    if (judgement?.isUnderstood) {
      if (!onAnswer(!isSolutionRequested)) return;
      playFeedback('correct');
    }
    setAttempt({ utterance, judgement });
  }

  function showSolution(): void {
    // With an audio prompt the solution has been heard already.
    setIsSolutionRequested(!exercise.audioPrompt);
    setAttempt({});
  }

  function finishStep(isCounted: boolean): void {
    if (onAnswer(isCounted && !isSolutionRequested)) onContinue();
  }

  function renderFooter(): ReactElement {
    if (attempt?.judgement?.isUnderstood) return <Button label={t('common.continue')} onPress={onContinue} />;
    const isSolutionVisible = attempt || exercise.spanishPrompt === exercise.solution.es;
    return (
      <>
        <SpeakingControl
          expectedText={exercise.solution.es}
          isRetry={Boolean(attempt?.utterance)}
          onUtterance={judgeUtterance}
        />
        <Inline gap="md" style={styles.links}>
          {attempt?.utterance ? (
            <Button variant="link" icon="check" label={t('speaking.countIt')} onPress={() => finishStep(true)} />
          ) : (
            <SkillPauseButton skill="speaking" />
          )}
          {isSolutionVisible ? (
            <Button variant="link" label={t('speaking.skip')} onPress={() => finishStep(false)} />
          ) : (
            <Button variant="link" label={t('speaking.showSolution')} onPress={showSolution} />
          )}
        </Inline>
      </>
    );
  }

  return (
    <Screen
      coachContext={getStepCoachContext(exercise)}
      {...screenProps}
      footer={renderFooter()}
      feedback={attempt && <SpeechFeedback exercise={exercise} attempt={attempt} />}
    >
      <IllustratedPrompt exercise={exercise} isSpoken />
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-between' } });
