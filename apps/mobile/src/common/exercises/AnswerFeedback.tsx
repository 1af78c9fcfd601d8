import { PlayButtons } from '@/common/audio/PlayButtons';
import { Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { HighlightedText, Text } from '@/ui/Text';
import type { Exercise, Judgement } from '@coach/content';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDiagnosis, describeReading } from '@/common/verbs/describeDiagnosis';

function describeResult({ isCorrect, explanation }: Judgement, t: TFunction): string {
  if (explanation?.result === 'accentError') return t('exercises.accentError');
  return t(isCorrect ? 'exercises.correct' : 'exercises.incorrect');
}

function describeCause(
  { conjugation }: Exercise,
  { explanation, diagnosis }: Judgement,
  t: TFunction,
): string | undefined {
  const reading = explanation?.otherReading;
  if (reading)
    return t('diagnosis.accentChangesForm', { form: reading.form, reading: describeReading(reading, t).toLowerCase() });
  return diagnosis && conjugation && describeDiagnosis(diagnosis, conjugation, t);
}

export function AnswerFeedback({ exercise, judgement }: { exercise: Exercise; judgement: Judgement }): ReactElement {
  const { t } = useTranslation();
  const { accentIndexes = [], expected = '' } = judgement.explanation ?? {};
  const solution = accentIndexes.length > 0 ? expected : exercise.solution.es;
  const cause = describeCause(exercise, judgement, t);
  return (
    <Notice
      tone={judgement.isCorrect ? 'success' : 'error'}
      icon={judgement.isCorrect ? 'check-bold' : 'close-thick'}
      title={describeResult(judgement, t)}
    >
      <Split trailing={<PlayButtons source={solution} playsOnMount={!exercise.audioPrompt} />}>
        <HighlightedText text={solution} spans={accentIndexes.map((index) => ({ start: index, end: index + 1 }))} />
      </Split>
      {exercise.solution.translation && <Text variant="caption">{exercise.solution.translation}</Text>}
      {cause && <Text>{cause}</Text>}
    </Notice>
  );
}
