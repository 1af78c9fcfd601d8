import { getHeadword, type Item } from '@coach/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';

export function ItemRow({ item }: { item: Item }): ReactElement {
  const lang = useMeaningLang();
  return (
    <Row
      isSpanish
      marginText={item.level}
      title={getHeadword(item)}
      subtitle={item[lang]}
      onPress={() => router.navigate(`/item/${item.id}`)}
    />
  );
}
