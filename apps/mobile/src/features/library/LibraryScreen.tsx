import { loadSearchIndex, searchItems } from '@coach/content';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';
import { ItemRow } from '@/common/items/ItemRow';
import { TopicList } from './TopicList';

const MAX_RESULT_COUNT = 50;

function ReferenceLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row icon="table" title={t('conjugator.title')} onPress={() => router.navigate('/conjugator')} />
      <Row icon="book-open-outline" title={t('notes.title')} onPress={() => router.navigate('/notes')} />
      <Row icon="bag-suitcase-outline" title={t('dialogues.title')} onPress={() => router.navigate('/on-the-go')} />
    </>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => searchItems(query, MAX_RESULT_COUNT).filter((word) => 'id' in word), [query]);
  return (
    <List
      data={items}
      renderItem={({ item }) => <ItemRow item={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title={t('common.noResults')}
          body={t('library.noResultsBody')}
          action={{
            label: t('library.searchVerbs'),
            onPress: () => router.navigate({ pathname: '/conjugator', params: { query } }),
          }}
        />
      }
    />
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <Screen isTab isFullWidth title={t('navigation.library')} isScrollable={false}>
      <SearchField label={t('library.search')} value={query} onChangeText={setQuery} onFocus={loadSearchIndex} />

      {deferredQuery ? <SearchResults query={deferredQuery} /> : <TopicList header={<ReferenceLinks />} />}
    </Screen>
  );
}
