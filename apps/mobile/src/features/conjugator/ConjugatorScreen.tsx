import { listVerbSet } from '@coach/content';
import { getDictionaryForm, getVerbMeaning, searchVerbs, suggestVerbs, type VerbReading } from '@coach/spanish';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeReading } from '@/common/verbs/describeDiagnosis';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { useLearnerDocument } from '@/store/useDocument';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';
import { recentVerbsDocument } from './recentVerbs';
import { useVerbFilter } from './useVerbFilter';

const MAX_RESULT_COUNT = 15;
const MAX_SUGGESTION_COUNT = 5;

function VerbRow({ infinitive, readings = [] }: { infinitive: string; readings?: VerbReading[] }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const readingLines = readings.map((reading) => `${reading.form}: ${describeReading(reading, t).toLowerCase()}`);
  return (
    <Row
      isSpanish
      title={infinitive}
      subtitle={[getVerbMeaning(infinitive, lang), ...readingLines].join('\n')}
      onPress={() => router.navigate(`/verb/${infinitive}`)}
    />
  );
}

function VerbSection({ title, infinitives }: { title: string; infinitives: string[] }): ReactElement | null {
  if (infinitives.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {infinitives.map((infinitive) => (
        <VerbRow key={infinitive} infinitive={infinitive} />
      ))}
    </>
  );
}

const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const isVerbAllowed = useVerbFilter();
  const results = searchVerbs(query, MAX_RESULT_COUNT).filter(({ verb }) => isVerbAllowed(verb.infinitive));
  if (results.length > 0) {
    return results.map(({ headword, readings }) => (
      <VerbRow key={headword} infinitive={headword} readings={readings.filter(({ tense }) => tense !== 'infinitive')} />
    ));
  }
  return (
    <>
      <EmptyState icon="text-search" title={t('conjugator.unknown')} body={t('conjugator.unknownBody')} />
      <VerbSection
        title={t('conjugator.suggestions')}
        infinitives={suggestVerbs(query, MAX_SUGGESTION_COUNT).map(getDictionaryForm)}
      />
    </>
  );
});

export function ConjugatorScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState(useLocalSearchParams<{ query?: string }>().query ?? '');
  const deferredQuery = useDeferredValue(query).trim();
  const [recentVerbs] = useLearnerDocument(recentVerbsDocument);
  const isVerbAllowed = useVerbFilter();
  return (
    <Screen title={t('conjugator.title')}>
      <SearchField label={t('conjugator.search')} value={query} onChangeText={setQuery} autoFocus />

      {deferredQuery ? (
        <SearchResults query={deferredQuery} />
      ) : (
        <>
          <VerbSection title={t('conjugator.recent')} infinitives={recentVerbs.filter(isVerbAllowed)} />
          <VerbSection title={t('drill.frequent')} infinitives={listVerbSet('frequent').slice(0, MAX_RESULT_COUNT)} />
        </>
      )}
    </Screen>
  );
}
