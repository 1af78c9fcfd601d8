import { listAllItems, listTopics, type Item } from '@coach/content';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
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
  return (
    <List
      data={listTopics().filter(({ id }) => counts.has(id))}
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
      renderItem={({ item: topic }) => (
        <Row
          icon={topic.icon as IconName}
          title={topic.title[uiLang]}
          detail={String(counts.get(topic.id))}
          onPress={() => router.navigate(`/topic/${topic.id}?kind=${kind}`)}
        />
      )}
    />
  );
}
