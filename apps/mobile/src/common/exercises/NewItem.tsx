import { Portrait } from '@/ui/Portrait';
import { Picture } from '@/ui/Picture';
import { findPictureName } from '@/common/pictures/pictures';
import { Syllables } from '@/common/items/Syllables';
import {
  getHeadword,
  getRegionalText,
  getSpokenHeadword,
  getSubject,
  listPersons,
  type Item,
  type LocalizedText,
} from '@coach/content';
import { getVerb, getVerbForms } from '@coach/spanish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { GlossedText } from '@/common/glosses/GlossedText';
import { ItemUsageRows } from '@/common/items/ItemUsageRows';
import { useRegionalItem } from '@/common/items/useRegionalItem';
import { FormTable } from '@/common/notes/FormTable';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useProfile } from '@/store/useProgress';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { SpanishText, Text } from '@/ui/Text';

function PresentForms({ infinitive }: { infinitive: string }): ReactElement {
  const persons = listPersons(useProfile());
  const rows = persons.map((person) => [
    getSubject(person, 'present'),
    getVerbForms(infinitive, 'present', person)[0] ?? '',
  ]);
  return (
    <Block hasRule>
      <FormTable rows={rows} />
    </Block>
  );
}

export function NewItem({
  item: libraryItem,
  example = libraryItem.example,
}: {
  item: Item;
  example?: LocalizedText;
}): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const { variety } = useProfile();
  const item = useRegionalItem(libraryItem);
  const pictureName = findPictureName('items', item.id);
  return (
    <>
      <PromptArea
        illustration={
          pictureName ? (
            <Picture name={pictureName} size={ILLUSTRATION_SIZE} />
          ) : (
            <Portrait id="coach" size={ILLUSTRATION_SIZE} />
          )
        }
      >
        <Block gap="sm">
          <Text variant="label" color="accent">
            {t(`exercises.${item.kind}IsNew`)}
          </Text>
          <SpanishText variant={item.kind === 'phrase' ? 'title' : 'display'}>{getHeadword(item)}</SpanishText>
          <Syllables word={item.es} />
          <Text variant="label">{item[lang]}</Text>
          <PlayButtons source={getSpokenHeadword(item)} playsOnMount isProminent />
        </Block>
      </PromptArea>
      <Block hasRule gap="xs" background="surface" margin={<Icon name="format-quote-open" color="muted" />}>
        <GlossedText text={getRegionalText(example.es, variety)} />
        <Text color="muted">{example[lang]}</Text>
      </Block>
      {item.kind === 'verb' && getVerb(item.es)?.isImpersonal === false && <PresentForms infinitive={item.es} />}
      <ItemUsageRows item={libraryItem} />
    </>
  );
}
