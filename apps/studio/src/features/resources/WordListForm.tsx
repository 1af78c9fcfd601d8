import { MAX_LIST_WORD_COUNT } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readUtf8 } from '../../files/uploads';
import { InputField, TextAreaField, TitleField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import { parseWordList } from './parseWordList';
import { useCreateResource } from './useCreateResource';
import { WordListPreview } from './WordListPreview';

export function WordListForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [swapsColumns, setSwapsColumns] = useState(false);
  const { words, problems } = useMemo(() => parseWordList(text, swapsColumns), [text, swapsColumns]);
  const fileReading = useMutation({ mutationFn: readUtf8, onSuccess: (fileText) => setText(fileText) });

  function clearForm(): void {
    setText('');
    setSwapsColumns(false);
    fileReading.reset();
  }

  const request = useCreateResource(classId, () => ({ kind: 'wordList', words }), clearForm);
  return (
    <Form
      submitLabel={t('saveWords', { count: words.length })}
      request={request}
      isSubmitDisabled={words.length === 0 || words.length > MAX_LIST_WORD_COUNT}
      otherActions={
        words.length > 0 && (
          <button type="button" onClick={() => setSwapsColumns(!swapsColumns)}>
            {t('swapColumns')}
          </button>
        )
      }
    >
      <TitleField />
      <TextAreaField
        label={t('pasteWords')}
        placeholder={t('wordListExample')}
        spellCheck={false}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <InputField
        label={t('uploadWords')}
        type="file"
        accept=".csv,.tsv,.txt"
        onChange={({ target }) => target.files?.[0] && fileReading.mutate(target.files[0])}
      />
      {fileReading.error instanceof TypeError ? (
        <p role="alert" className="notice error">
          {t('notUtf8')}
        </p>
      ) : (
        <RequestError error={fileReading.error} />
      )}
      {fileReading.isSuccess && words.length === 0 && (
        <p role="alert" className="notice error">
          {t('noWordsFound')}
        </p>
      )}
      <WordListPreview words={words} problems={problems} />
    </Form>
  );
}
