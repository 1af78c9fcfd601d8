import { MAX_LIST_CELL_LENGTH, MAX_LIST_WORD_COUNT, type ListWord } from '@coach/contract';
import type { RowProblem } from '@coach/lists';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { useShowToast } from '@/ui/Toast';
import { ImportForm } from './ImportForm';
import { useListImport } from './useListImport';

const MAX_QUOTED_LENGTH = 60;

/** A string is the title of the rows after it. */
type PreviewEntry = string | RowProblem | ListWord;

function PreviewRow({ entry }: { entry: PreviewEntry }): ReactElement {
  const { t } = useTranslation();
  if (typeof entry === 'string') return <SectionHeader title={entry} />;
  if ('es' in entry) return <Row isSpanish title={entry.es} subtitle={entry.meaning} />;
  return (
    <Row
      icon="alert-circle-outline"
      iconColor={entry.cause === 'title' ? 'muted' : 'error'}
      title={t('cards.rowText', { rowNumber: entry.rowNumber, text: entry.text.slice(0, MAX_QUOTED_LENGTH) })}
      subtitle={t(`cards.${entry.cause}Row`, { limit: MAX_LIST_CELL_LENGTH })}
    />
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const listImport = useListImport();
  const { words, problems } = listImport.list;

  function addCards(): void {
    const count = listImport.addCards();
    if (count === undefined) return;
    showToast(t('cards.added', { count }));
    goBack();
  }

  const entries: PreviewEntry[] = [
    ...(problems.length > 0 ? [t('cards.skippedRows', { count: problems.length }), ...problems] : []),
    ...(words.length > 0 ? [t('cards.preview'), ...words] : []),
  ];
  return (
    <Screen
      title={t('cards.import')}
      isScrollable={false}
      footer={
        <Button
          label={t('cards.addCount', { count: words.length })}
          isDisabled={words.length === 0 || words.length > MAX_LIST_WORD_COUNT}
          onPress={addCards}
        />
      }
    >
      <List
        data={entries}
        ListHeaderComponent={<ImportForm listImport={listImport} />}
        renderItem={({ item }) => <PreviewRow entry={item} />}
      />
    </Screen>
  );
}
