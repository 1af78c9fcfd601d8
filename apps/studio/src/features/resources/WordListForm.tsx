import { MAX_LIST_WORD_COUNT } from '@coach/contract';
import {
  chooseColumn,
  ListFileError,
  parseWordList,
  readListFile,
  type ColumnChoice,
  type ParsedWordList,
} from '@coach/lists';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readBytes } from '../../files/uploads';
import { useDraft } from '../../ui/draft';
import { InputField, SelectField, TextAreaField, TitleField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import { useCreateResource } from './useCreateResource';
import { WordListPreview } from './WordListPreview';

const MAX_COLUMN_LABEL_LENGTH = 30;

function UploadField({ hasWords, onRead }: { hasWords: boolean; onRead: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const fileReading = useMutation({
    mutationFn: async (file: File) => readListFile(await readBytes(file)),
    onSuccess: onRead,
  });
  return (
    <>
      <InputField
        label={t('uploadWords')}
        type="file"
        accept=".xlsx,.csv,.tsv,.txt,.md"
        onChange={({ target }) => target.files?.[0] && fileReading.mutate(target.files[0])}
      />
      {fileReading.error instanceof ListFileError ? (
        <p role="alert" className="notice error">
          {t(fileReading.error.code)}
        </p>
      ) : (
        <RequestError error={fileReading.error} />
      )}
      {fileReading.isSuccess && !hasWords && (
        <p role="alert" className="notice error">
          {t('noWordsFound')}
        </p>
      )}
    </>
  );
}

interface ColumnFieldsProps {
  list: ParsedWordList;
  onChange: (choice: ColumnChoice) => void;
}

function ColumnFields({ list: { columns, choice }, onChange }: ColumnFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="field-pair">
      {(['esIndex', 'meaningIndex'] as const).map((field) => (
        <SelectField
          key={field}
          label={t(field === 'esIndex' ? 'spanishColumn' : 'meaningColumn')}
          value={choice[field]}
          onChange={({ target }) => onChange(chooseColumn(choice, field, Number(target.value)))}
        >
          {columns.map(({ index, label }) => (
            <option key={index} value={index}>
              {label.slice(0, MAX_COLUMN_LABEL_LENGTH)}
            </option>
          ))}
        </SelectField>
      ))}
    </div>
  );
}

export default function WordListForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft<{ text: string; choice?: ColumnChoice }>('wordList', { text: '' });
  const { text, choice } = draft.values;
  const list = useMemo(() => parseWordList(text, choice), [text, choice]);
  const { words } = list;
  const request = useCreateResource(classId, draft, () => ({ kind: 'wordList', words }));
  return (
    <Form
      submitLabel={t('saveWords', { count: words.length })}
      request={request}
      draft={draft}
      isSubmitDisabled={words.length === 0 || words.length > MAX_LIST_WORD_COUNT}
    >
      <TitleField />
      <TextAreaField label={t('pasteWords')} placeholder={t('wordListExample')} spellCheck={false} name="text" />
      <UploadField
        hasWords={words.length > 0}
        onRead={(fileText) => draft.updateValues({ text: fileText, choice: undefined })}
      />
      {list.columns.length > 1 && (
        <ColumnFields list={list} onChange={(newChoice) => draft.updateValues({ choice: newChoice })} />
      )}
      <WordListPreview {...list} />
    </Form>
  );
}
