import { loadSearchIndex } from '@coach/content';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';
import { SearchResults } from './SearchResults';
import { TopicList } from './TopicList';

function ReferenceLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row icon="text-box-outline" title={t('reader.title')} onPress={() => router.navigate('/texts')} />
      <Row icon="cards-outline" title={t('cards.title')} onPress={() => router.navigate('/cards')} />
      <Row icon="table" title={t('conjugator.title')} onPress={() => router.navigate('/conjugator')} />
      <Row icon="book-open-outline" title={t('notes.title')} onPress={() => router.navigate('/notes')} />
      <Row icon="bag-suitcase-outline" title={t('dialogues.title')} onPress={() => router.navigate('/on-the-go')} />
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  return (
    <Screen isTab isFullWidth title={t('navigation.library')} isScrollable={false}>
      <SearchField label={t('library.search')} value={query} onChangeText={setQuery} onFocus={loadSearchIndex} />

      {deferredQuery ? (
        <SearchResults query={deferredQuery} onSearch={setQuery} />
      ) : (
        <TopicList header={<ReferenceLinks />} />
      )}
    </Screen>
  );
}
