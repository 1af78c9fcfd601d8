import { findPictureName } from '@/common/pictures/pictures';
import { useRegionalItem } from './useRegionalItem';
import { getHeadword, type Item } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';

export function ItemRow({ item, hasPicture }: { item: Item; hasPicture?: boolean }): ReactElement {
  const lang = useMeaningLang();
  const headword = getHeadword(useRegionalItem(item));
  return (
    <Row
      isSpanish
      marginText={item.level}
      title={headword}
      subtitle={item[lang]}
      picture={hasPicture ? findPictureName('items', item.id) : undefined}
      onPress={() => router.navigate(`/item/${item.id}`)}
    />
  );
}
