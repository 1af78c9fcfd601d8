import { searchNotes } from '@coach/content';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('notes.title')} isScrollable={false}>
      <SearchField label={t('notes.search')} value={query} onChangeText={setQuery} />
      <List
        data={searchNotes(query)}
        renderItem={({ item: note }) => (
          <Row
            marginText={note.level}
            title={note.title[uiLang]}
            onPress={() => router.navigate(`/notes/${note.id}`)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="text-search" title={t('common.noResults')} body={t('notes.noResultsBody')} />
        }
      />
    </Screen>
  );
}
