import { useRegionalItem } from './useRegionalItem';
import { getHeadword, type Item } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';

export function ItemRow({ item }: { item: Item }): ReactElement {
  const lang = useMeaningLang();
  const headword = getHeadword(useRegionalItem(item));
  return (
    <Row
      isSpanish
      marginText={item.level}
      title={headword}
      subtitle={item[lang]}
      onPress={() => router.navigate(`/item/${item.id}`)}
    />
  );
}
