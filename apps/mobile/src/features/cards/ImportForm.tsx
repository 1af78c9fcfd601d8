import { ApiError, MAX_LIST_WORD_COUNT } from '@coach/contract';
import { chooseColumn, ListFileError } from '@coach/lists';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Block, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';
import type { ListImport } from './useListImport';

const MAX_COLUMN_LABEL_LENGTH = 20;

function ColumnChooser({ list: { columns, choice }, setChoice }: ListImport): ReactElement[] {
  const { t } = useTranslation();
  const labels = Object.fromEntries(
    columns.map(({ index, label }) => [index, label.slice(0, MAX_COLUMN_LABEL_LENGTH)]),
  );
  return (['esIndex', 'meaningIndex'] as const).map((field) => (
    <Fragment key={field}>
      <SectionHeader title={t(field === 'esIndex' ? 'cards.spanishColumn' : 'cards.meaningColumn')} />
      <SegmentedControl
        values={Object.keys(labels)}
        selectedValue={String(choice[field])}
        getLabel={(index) => labels[index] ?? ''}
        onSelect={(index) => setChoice(chooseColumn(choice, field, Number(index)))}
      />
    </Fragment>
  ));
}

function FileErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof ListFileError) return <Notice tone="error" title={t(`cards.${error.code}`)} />;
  return <Notice tone="error" title={t(error instanceof ApiError ? 'cards.fileTooLarge' : 'cards.fileUnreadable')} />;
}

export function ImportForm({ listImport }: { listImport: ListImport }): ReactElement {
  const { t } = useTranslation();
  const { text, setText, fileReading, list } = listImport;
  const { length } = list.words;
  return (
    <>
      <Block hasRule>
        <TextField
          label={t('cards.pasteWords')}
          placeholder={t('cards.wordListExample')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
        <Button
          variant="secondary"
          icon="file-outline"
          label={t('cards.chooseFile')}
          isBusy={fileReading.isPending}
          onPress={() => fileReading.mutate()}
        />
      </Block>
      {fileReading.error && <FileErrorNotice error={fileReading.error} />}
      {fileReading.isSuccess && !text.trim() && <Notice tone="error" title={t('cards.noWordsFound')} />}
      {length > MAX_LIST_WORD_COUNT && (
        <Notice tone="error" title={t('cards.tooManyWords', { length, limit: MAX_LIST_WORD_COUNT })} />
      )}
      {list.columns.length > 1 && <ColumnChooser {...listImport} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { height: 130, textAlignVertical: 'top' } });
