import { getSubject, type Exercise } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListeningPrompt } from '@/features/audio/ListeningPrompt';
import { Block } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';

export function ExercisePrompt({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { instruction, spanishPrompt, translatedPrompt, audioPrompt, conjugation } = exercise;
  return (
    <Block gap="sm">
      <Text role="heading" variant="label" color="accent">
        {conjugation ? t(`tenses.${conjugation.tense}`) : t(`exercises.${instruction}`)}
      </Text>
      {audioPrompt && <ListeningPrompt text={audioPrompt} />}
      {spanishPrompt && (
        <SpanishText variant="heading">
          {conjugation ? `${getSubject(conjugation.person, conjugation.tense)} · ${spanishPrompt}` : spanishPrompt}
        </SpanishText>
      )}
      {translatedPrompt &&
        (spanishPrompt ? (
          <Text color="muted">{translatedPrompt}</Text>
        ) : (
          <Text variant="heading">{translatedPrompt}</Text>
        ))}
    </Block>
  );
}
