import type { LocalizedText } from '@coach/content';
import type { ReactElement } from 'react';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block, Split } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import { AddToReviewButton } from './AddToReviewButton';

/** A suggested phrase that can be heard and added to review. */
export function PhraseBlock({ phrase }: { phrase: LocalizedText }): ReactElement {
  const lang = useMeaningLang();
  return (
    <Block hasRule gap="xs">
      <SpanishText>{phrase.es}</SpanishText>
      <Text variant="caption" color="muted">
        {phrase[lang]}
      </Text>
      <Split trailing={<PlayButtons source={phrase.es} />}>
        <AddToReviewButton
          variant="link"
          sources={[{ ownCard: { source: 'word', prompt: phrase[lang], es: phrase.es } }]}
        />
      </Split>
    </Block>
  );
}
