import type { Exercise, Fault, Judgement } from '@coach/content';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { CorrectedText } from '@/common/corrections/CorrectedText';
import { describeDiagnosis, describeReading } from '@/common/verbs/describeDiagnosis';
import { Button } from '@/ui/Button';
import { Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { HighlightedText, Text } from '@/ui/Text';

function describeResult({ isCorrect, explanation, fixes = [] }: Judgement, hasCause: boolean, t: TFunction): string {
  if (!isCorrect) return t(hasCause ? 'exercises.nearly' : 'exercises.incorrect');
  if (fixes.length > 0) return t('exercises.slip');
  return t(explanation?.result === 'accentError' ? 'exercises.accentError' : 'exercises.correct');
}

function describeFault(fault: Fault, t: TFunction): string | undefined {
  const { actual, expected, pattern } = fault;
  if (fault.kind === 'verbForm') return describeDiagnosis(fault.diagnosis, fault.prompt, t);
  if (fault.kind !== 'otherWord') return t(`faults.${fault.kind}`, { actual, expected });
  return pattern && t('faults.otherWord', { actual, expected, pattern: t(`patterns.${pattern}`) });
}

function listCauses(
  { conjugation }: Exercise,
  { explanation, diagnosis, faults = [] }: Judgement,
  t: TFunction,
): (string | undefined)[] {
  const reading = explanation?.otherReading;
  if (reading)
    return [
      t('diagnosis.accentChangesForm', { form: reading.form, reading: describeReading(reading, t).toLowerCase() }),
    ];
  return diagnosis && conjugation
    ? [describeDiagnosis(diagnosis, conjugation, t)]
    : faults.map((fault) => describeFault(fault, t));
}

interface AnswerFeedbackProps {
  exercise: Exercise;
  judgement: Judgement;
  onDispute?: (answer: string) => void;
}

export function AnswerFeedback({ exercise, judgement, onDispute }: AnswerFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const { answer, isCorrect, explanation, fixes = [], faults = [] } = judgement;
  const { accentIndexes = [], expected = '' } = explanation ?? {};
  const solution = accentIndexes.length > 0 ? expected : exercise.solution.es;
  const showsFixes = fixes.length > 0 && (isCorrect || faults.length > 0);
  const causes = listCauses(exercise, judgement, t).filter(Boolean);
  return (
    <Notice
      tone={isCorrect ? 'success' : 'error'}
      icon={isCorrect ? 'check-bold' : 'close-thick'}
      title={describeResult(judgement, causes.length > 0 || showsFixes, t)}
    >
      {showsFixes && <CorrectedText text={answer} fixes={fixes} />}
      {causes.map((cause, index) => (
        <Text key={index}>{cause}</Text>
      ))}
      {solution !== '' && (
        <Split trailing={<PlayButtons source={solution} playsOnMount={!exercise.audioPrompt} />}>
          <HighlightedText text={solution} spans={accentIndexes.map((index) => ({ start: index, end: index + 1 }))} />
        </Split>
      )}
      {exercise.solution.translation && <Text variant="caption">{exercise.solution.translation}</Text>}
      {onDispute && !isCorrect && fixes.length > 0 && (
        <Button variant="link" label={t('exercises.dispute')} onPress={() => onDispute(answer)} />
      )}
    </Notice>
  );
}
