import { listAllItems, listTopics, type Item } from '@coach/content';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';
import { findPictureName } from '@/common/pictures/pictures';
import { List } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';

const ITEM_KINDS = ['word', 'verb', 'phrase'] as const;

function countItemsByTopic(kind: Item['kind']): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of listAllItems()) {
    if (item.kind === kind) counts.set(item.topic, (counts.get(item.topic) ?? 0) + 1);
  }
  return counts;
}

export function TopicList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const [kind, setKind] = useState<Item['kind']>('word');
  const counts = useMemo(() => countItemsByTopic(kind), [kind]);
  const topics = listTopics().filter(({ id }) => counts.has(id));
  return (
    <List
      data={topics.flatMap((_, index) => (index % 2 === 0 ? [topics.slice(index, index + 2)] : []))}
      initialNumToRender={4}
      ListHeaderComponent={
        <>
          {header}
          <SegmentedControl
            values={ITEM_KINDS}
            selectedValue={kind}
            getLabel={(value) => t(`library.${value}`)}
            onSelect={setKind}
          />
        </>
      }
      renderItem={({ item: rowTopics, index: rowIndex }) => (
        <TileGrid isRow>
          {rowTopics.map(({ id, title }, columnIndex) => (
            <Tile
              key={id}
              picture={findPictureName('topics', id)}
              title={title[uiLang]}
              subtitle={String(counts.get(id))}
              background={getTileBackground(2 * rowIndex + columnIndex)}
              onPress={() => router.navigate(`/topic/${id}?kind=${kind}`)}
            />
          ))}
        </TileGrid>
      )}
    />
  );
}
