import type { ReactElement } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import prompt from './prompt.json';

/** The same at every level and in every month, so that the answers can be compared. */
export const CAPSULE_PROMPT = prompt;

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
