import type { SpeechJudgement, SpokenExercise } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { RecordingComparison } from '@/common/speaking/RecordingComparison';
import type { Utterance } from '@/common/speaking/SpeakingControl';
import { Notice } from '@/ui/Notice';
import { HighlightedText, Text } from '@/ui/Text';

/** Without utterance, the learner asked for the solution. Without judgement, nothing was transcribed. */
export interface SpeechAttempt {
  utterance?: Utterance;
  judgement?: SpeechJudgement;
}

type Outcome = 'solution' | 'limitReached' | 'unavailable' | 'nothingHeard' | 'understood' | 'notUnderstood';

function getOutcome({ utterance, judgement }: SpeechAttempt): Outcome {
  if (!utterance) return 'solution';
  if ('failure' in utterance) return utterance.failure;
  if (utterance.transcript === '') return 'nothingHeard';
  return judgement?.isUnderstood ? 'understood' : 'notUnderstood';
}

export function SpeechFeedback({
  exercise: { solution },
  attempt,
}: {
  exercise: SpokenExercise;
  attempt: SpeechAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const outcome = getOutcome(attempt);
  const { expectedText = solution.es, missedSpans = [], isUnderstood } = attempt.judgement ?? {};
  const missedWords = missedSpans.map(({ start, end }) => expectedText.slice(start, end)).join(', ');
  return (
    <Notice
      tone={isUnderstood ? 'success' : 'accent'}
      icon={isUnderstood ? 'check-bold' : 'ear-hearing'}
      title={t(`speaking.${outcome}`)}
    >
      <HighlightedText text={expectedText} spans={missedSpans} />
      {missedWords ? (
        <Text variant="caption">{t('speaking.missedWords', { words: missedWords })}</Text>
      ) : (
        solution.translation && <Text variant="caption">{solution.translation}</Text>
      )}
      {attempt.utterance ? (
        <RecordingComparison recording={attempt.utterance.recording} modelText={expectedText} />
      ) : (
        <PlayButtons source={expectedText} playsOnMount />
      )}
    </Notice>
  );
}
