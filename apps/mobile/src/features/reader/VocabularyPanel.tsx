import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlossView } from '@/common/glosses/GlossView';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useVocabularySummary } from './useVocabularySummary';

/** The share of text's words that the learner knows, and its most useful new words. Its height does not change. */
export function VocabularyPanel({ textId, text }: { textId: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const summary = useVocabularySummary(textId, text);
  const [isOpen, setIsOpen] = useState(false);
  const { knownFraction = 0, usefulWords = [] } = summary ?? {};
  const label = summary ? t('reader.knownShare', { percent: Math.round(knownFraction * 100) }) : t('reader.counting');
  return (
    <>
      <Block hasRule gap="sm">
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} fraction={knownFraction} />
      </Block>
      <Row
        icon="lightbulb-outline"
        title={t('reader.usefulWords')}
        detail={summary && String(usefulWords.length)}
        onPress={usefulWords.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Sheet title={t('reader.usefulWords')} onClose={() => setIsOpen(false)}>
          {usefulWords.map(({ word, sentence }) => (
            <GlossView key={word.es} gloss={{ entry: word, readings: [] }} sentence={sentence} />
          ))}
        </Sheet>
      )}
    </>
  );
}
