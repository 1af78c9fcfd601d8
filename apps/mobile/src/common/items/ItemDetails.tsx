import { SidePicture } from '@/ui/Picture';
import { findPictureName } from '@/common/pictures/pictures';
import { Syllables } from './Syllables';
import { ItemUsageRows } from './ItemUsageRows';
import { useRegionalItem } from './useRegionalItem';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { ItemPicture } from './ItemPicture';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { SpanishText, Text } from '@/ui/Text';
import { getHeadword, getSpokenHeadword, type Item } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptArea } from '@/ui/PromptArea';
import { ItemExample } from './ItemExample';
import { ReportButton } from '@/common/reports/ReportButton';

interface ItemDetailsProps {
  item: Item;
  /** Shown above the headword, which then sits where the prompt of an exercise does. */
  label?: string;
  playsOnMount?: boolean;
}

export function ItemDetails({ item: libraryItem, label, playsOnMount }: ItemDetailsProps): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const item = useRegionalItem(libraryItem);
  const grammarLabels = [t(`words.${item.partOfSpeech}`), item.gender && t(`words.${item.gender}`)].filter(Boolean);

  const headword = (
    <Block gap="xs">
      {label ? (
        <Text variant="label" color="accent">
          {label}
        </Text>
      ) : null}
      <Split trailing={<SidePicture name={findPictureName('items', item.id)} size={72} />}>
        <SpanishText variant={item.kind === 'phrase' ? 'title' : 'display'}>{getHeadword(item)}</SpanishText>
        <Syllables word={item.es} />
      </Split>
      <Split trailing={<PlayButtons source={getSpokenHeadword(item)} playsOnMount={playsOnMount} />}>
        <Text variant="label">{item[lang]}</Text>
        <Text variant="caption" color="muted">
          {grammarLabels.join(', ')}
        </Text>
      </Split>
    </Block>
  );

  return (
    <>
      {label ? <PromptArea>{headword}</PromptArea> : headword}
      <Block hasRule gap="xs" background="surface" margin={<Icon name="format-quote-open" color="muted" />}>
        <ItemExample item={item} />
        <Split trailing={<PlayButtons source={item.example.es} />}>
          <Text color="muted">{item.example[lang]}</Text>
        </Split>
      </Block>
      <ItemUsageRows item={libraryItem} />
      <ItemPicture key={item.id} itemId={item.id} />
      <ReportButton contentId={item.id} />
    </>
  );
}
