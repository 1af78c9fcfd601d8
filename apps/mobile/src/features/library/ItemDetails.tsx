import { findExampleFormIndex, getHeadword, getSpokenHeadword, type Item } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/features/audio/PlayButtons';
import { ItemPicture } from '@/features/images/ItemPicture';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { HighlightedText, SpanishText, Text } from '@/ui/Text';
import { ReportButton } from './ReportButton';

export function ItemDetails({ item, playsOnMount }: { item: Item; playsOnMount?: boolean }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const formIndex = findExampleFormIndex(item);
  const falseFriendNote = item.falseFriend?.[lang];
  const grammarLabels = [t(`words.${item.partOfSpeech}`), item.gender && t(`words.${item.gender}`)].filter(Boolean);

  return (
    <>
      <Block hasRule gap="xs">
        <SpanishText variant={item.kind === 'phrase' ? 'title' : 'display'}>{getHeadword(item)}</SpanishText>
        <Split trailing={<PlayButtons source={getSpokenHeadword(item)} playsOnMount={playsOnMount} />}>
          <Text variant="label">{item[lang]}</Text>
          <Text variant="caption" color="muted">
            {grammarLabels.join(', ')}
          </Text>
        </Split>
      </Block>
      <Block hasRule gap="xs" margin={<Icon name="format-quote-open" color="muted" />}>
        <HighlightedText
          text={item.example.es}
          spans={[{ start: formIndex, end: formIndex + item.exampleForm.length }]}
        />
        <Split trailing={<PlayButtons source={item.example.es} />}>
          <Text color="muted">{item.example[lang]}</Text>
        </Split>
      </Block>
      {item.variants && (
        <Row isSpanish icon="earth" title={item.variants.join(', ')} subtitle={t('library.latinAmerica')} />
      )}
      {falseFriendNote && (
        <Row icon="alert-outline" iconColor="error" title={t('library.falseFriend')} subtitle={falseFriendNote} />
      )}
      <ItemPicture key={item.id} itemId={item.id} />
      <ReportButton contentId={item.id} />
    </>
  );
}
