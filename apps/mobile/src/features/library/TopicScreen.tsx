import { findTopic, listAllItems } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useUiLang } from '@/i18n/LanguageProvider';
import { List, Screen } from '@/ui/Screen';
import { ItemRow } from '@/common/items/ItemRow';

export function TopicScreen(): ReactElement {
  const uiLang = useUiLang();
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  const topic = findTopic(id);
  if (!topic) return <NotFoundScreen />;

  const items = listAllItems().filter((item) => item.topic === id && (!kind || item.kind === kind));
  return (
    <Screen
      coachContext={{ itemIds: items.slice(0, 10).map((item) => item.id) }}
      title={topic.title[uiLang]}
      isScrollable={false}
    >
      <List data={items} renderItem={({ item }) => <ItemRow item={item} hasPicture />} />
    </Screen>
  );
}
