import { getHeadword, repeatsItem, searchLibrary, type Word } from '@coach/content';
import { getVerb } from '@coach/spanish';
import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHidesVulgarWords } from '@/common/entitlements/useHidesVulgarWords';
import { WordSheet } from '@/common/glosses/WordSheet';
import { ItemRow } from '@/common/items/ItemRow';
import { describeReading } from '@/common/verbs/describeDiagnosis';
import { useMeaningLang, useUiLang } from '@/i18n/LanguageProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List } from '@/ui/Screen';
import { MissActions } from './MissActions';

/** The other words follow the notes and lines, which would otherwise be screens away. */
const LEADING_WORD_COUNT = 4;

function DictionaryRow({ entry }: { entry: Word }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const [isOpen, setIsOpen] = useState(false);

  function openVerb(): void {
    setIsOpen(false);
    router.navigate(`/verb/${entry.es}`);
  }

  const canConjugate = entry.partOfSpeech === 'verb' && getVerb(entry.es);
  return (
    <>
      <Row isSpanish title={getHeadword(entry)} subtitle={entry[lang]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <WordSheet
          word={entry.es}
          glosses={[{ entry, readings: [] }]}
          footer={canConjugate && <Button variant="secondary" label={t('library.conjugate')} onPress={openVerb} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function buildSection(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionHeader key={title} title={title} />, ...rows] : [];
}

interface SearchResultsProps {
  query: string;
  onSearch: (query: string) => void;
}

export const SearchResults = memo(function SearchResults({ query, onSearch }: SearchResultsProps) {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const lang = useMeaningLang();
  const schoolMode = useHidesVulgarWords();
  const { words, verbs, notes, lines, spellings } = useMemo(
    () => searchLibrary(query, { schoolMode }),
    [query, schoolMode],
  );

  const wordRows = words
    .filter((word) => !repeatsItem(word, words, lang))
    .map((word) =>
      'id' in word ? (
        <ItemRow key={word.id} item={word} />
      ) : (
        <DictionaryRow key={`${word.es}|${word.en}`} entry={word} />
      ),
    );
  const verbRows = verbs.map(({ headword, readings }) => (
    <Row
      key={`verb:${headword}`}
      isSpanish
      icon="table"
      title={headword}
      subtitle={readings.map((reading) => `${reading.form}: ${describeReading(reading, t).toLowerCase()}`).join('\n')}
      onPress={() => router.navigate(`/verb/${headword}`)}
    />
  ));
  const noteRows = notes.map(({ id, level, title }) => (
    <Row key={id} marginText={level} title={title[uiLang]} onPress={() => router.navigate(`/notes/${id}`)} />
  ));
  const lineRows = lines.map(({ dialogue, line }, index) => (
    <Row
      key={`line:${index}`}
      isSpanish
      title={line.es}
      subtitle={`${line[lang]}\n${dialogue.title[uiLang]}`}
      onPress={() => router.navigate(`/dialogue/${dialogue.id}`)}
    />
  ));
  const spellingRows = spellings.map((spelling) => (
    <Row key={spelling} isSpanish icon="magnify" title={spelling} onPress={() => onSearch(spelling)} />
  ));
  const resultRows = [
    ...wordRows.slice(0, LEADING_WORD_COUNT),
    ...buildSection(t('library.verbForms'), verbRows),
    ...buildSection(t('notes.title'), noteRows),
    ...buildSection(t('dialogues.title'), lineRows),
    ...buildSection(t('library.moreWords'), wordRows.slice(LEADING_WORD_COUNT)),
  ];
  const missRows = [
    <EmptyState key="no results" icon="text-search" title={t('common.noResults')} body={t('library.noResultsBody')} />,
    ...buildSection(t('conjugator.suggestions'), spellingRows),
  ];
  return (
    <List
      data={[...(resultRows.length > 0 ? resultRows : missRows), <MissActions key="miss actions" query={query} />]}
      renderItem={({ item }) => item}
    />
  );
});
