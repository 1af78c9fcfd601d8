import { getHeadword, getSpokenHeadword, type Gloss } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { getWordCardSource } from '@/common/cards/wordCards';
import { describeReading } from '@/common/verbs/describeDiagnosis';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block, Split } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';

interface GlossViewProps {
  gloss: Gloss;
  /** Where the learner met the word. Its card shows this. */
  sentence?: string;
}

export function GlossView({ gloss: { entry, readings, derivation }, sentence }: GlossViewProps): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const headword = getHeadword(entry);
  const source = getWordCardSource(entry, lang, sentence);
  const grammarLabels = [
    t(`words.${entry.partOfSpeech}`),
    ...(entry.gender ? [t(`words.${entry.gender}`)] : []),
    ...readings.map((reading) => describeReading(reading, t).toLowerCase()),
  ];
  return (
    <Block hasRule gap="xs">
      {derivation && (
        <Text variant="caption" color="accent">
          {t(`library.${derivation}Of`)}
        </Text>
      )}
      <Split trailing={<PlayButtons source={getSpokenHeadword(entry)} />}>
        <SpanishText variant="heading">{headword}</SpanishText>
      </Split>
      <Text variant="label">{entry[lang]}</Text>
      <Text variant="caption" color="muted">
        {grammarLabels.join(' · ')}
      </Text>
      {entry.partOfSpeech !== 'name' && <AddToReviewButton variant="link" sources={[source]} />}
    </Block>
  );
}
