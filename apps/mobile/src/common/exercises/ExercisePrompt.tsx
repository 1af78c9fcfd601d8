import { ListeningPrompt } from '@/common/audio/ListeningPrompt';
import { Block } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import { getSubject, type RunExercise } from '@coach/content';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** A longer prompt is a sentence, and is set smaller. */
const MAX_DISPLAY_LENGTH = 16;

function describeTask({ instruction, conjugation }: RunExercise, isSpoken: boolean, t: TFunction): string {
  if (conjugation) return t(`tenses.${conjugation.tense}`);
  const hasSpokenWording = instruction === 'reproduce' || instruction === 'translate' || instruction === 'readAloud';
  return t(isSpoken && hasSpokenWording ? `speaking.${instruction}` : `exercises.${instruction}`);
}

export function ExercisePrompt({
  exercise,
  isSpoken = false,
}: {
  exercise: RunExercise;
  isSpoken?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { instruction, spanishPrompt, translatedPrompt, audioPrompt, conjugation, pattern, address } = exercise;
  const isHeadword = instruction === 'chooseMeaning' && spanishPrompt && spanishPrompt.length <= MAX_DISPLAY_LENGTH;
  const origin = exercise.isRepeat
    ? t('exercises.repeat')
    : exercise.isFromMistakes && pattern && t('exercises.fromMistakes', { pattern: t(`patterns.${pattern}`) });
  return (
    <Block gap="sm">
      {origin && (
        <Text variant="caption" color="muted">
          {origin}
        </Text>
      )}
      <Text role="heading" variant="label" color="accent">
        {describeTask(exercise, isSpoken, t)}
      </Text>
      {spanishPrompt && (
        <SpanishText variant={isHeadword ? 'display' : 'heading'}>
          {conjugation ? `${getSubject(conjugation.person, conjugation.tense)} · ${spanishPrompt}` : spanishPrompt}
        </SpanishText>
      )}
      {translatedPrompt &&
        (spanishPrompt ? (
          <Text color={instruction === 'fillGap' || exercise.kind === 'choice' ? 'muted' : 'text'}>
            {translatedPrompt}
          </Text>
        ) : (
          <Text variant="heading">{translatedPrompt}</Text>
        ))}
      {audioPrompt && <ListeningPrompt text={audioPrompt} isTextHidden={'textVersion' in exercise} />}
      {address && (
        <Text variant="caption" color="accent">
          {t('exercises.address', { address })}
        </Text>
      )}
    </Block>
  );
}
