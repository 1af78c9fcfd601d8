import type { ReactElement } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';

/** The same at every level and in every month, so that the answers can be compared. */
export const CAPSULE_PROMPT = {
  es: '¿Quién eres y cómo es un día de tu vida?',
  en: 'Who are you, and what is a day in your life like?',
  pt: 'Quem é você e como é um dia da sua vida?',
};

export function CapsulePrompt(): ReactElement {
  const lang = useMeaningLang();
  return (
    <Block hasRule gap="xs">
      <SpanishText variant="heading">{CAPSULE_PROMPT.es}</SpanishText>
      <Text variant="caption" color="muted">
        {CAPSULE_PROMPT[lang]}
      </Text>
    </Block>
  );
}
