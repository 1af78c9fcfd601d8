import { findGlosses, getHeadword, getSpokenHeadword, type Gloss } from '@coach/content';
import type { CardSource } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { describeReading } from '@/common/verbs/describeDiagnosis';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Block, Split } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { SpanishText, Text } from '@/ui/Text';

function GlossView({ gloss: { entry, readings } }: { gloss: Gloss }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const headword = getHeadword(entry);
  const source: CardSource =
    'id' in entry ? { itemId: entry.id } : { ownCard: { source: 'word', prompt: entry[lang], es: headword } };
  const grammarLabels = [
    t(`words.${entry.partOfSpeech}`),
    ...readings.map((reading) => describeReading(reading, t).toLowerCase()),
  ];
  return (
    <Block hasRule gap="xs">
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

export function WordSheet({ word, onClose }: { word: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const glosses = findGlosses(word);
  return (
    <Sheet title={word} onClose={onClose}>
      {glosses.map((gloss, index) => (
        <GlossView key={index} gloss={gloss} />
      ))}
      {glosses.length === 0 && (
        <Block>
          <Text color="muted">{t('library.noGloss')}</Text>
        </Block>
      )}
    </Sheet>
  );
}
