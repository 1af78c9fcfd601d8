import { useDraft } from '../../ui/draft';
import { MAX_LIST_WORD_COUNT } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readUtf8 } from '../../files/uploads';
import { InputField, TextAreaField, TitleField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import { parseWordList } from './parseWordList';
import { useCreateResource } from './useCreateResource';
import { WordListPreview } from './WordListPreview';

function UploadField({ hasWords, onRead }: { hasWords: boolean; onRead: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const fileReading = useMutation({ mutationFn: readUtf8, onSuccess: onRead });
  return (
    <>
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
      {fileReading.isSuccess && !hasWords && (
        <p role="alert" className="notice error">
          {t('noWordsFound')}
        </p>
      )}
    </>
  );
}

export function WordListForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft<{ text: string; swapsColumns: boolean }>('wordList', { text: '', swapsColumns: false });
  const { text, swapsColumns } = draft.values;
  const { words, problems } = useMemo(() => parseWordList(text, swapsColumns), [text, swapsColumns]);
  const request = useCreateResource(classId, draft, () => ({ kind: 'wordList', words }));
  return (
    <Form
      submitLabel={t('saveWords', { count: words.length })}
      request={request}
      draft={draft}
      isSubmitDisabled={words.length === 0 || words.length > MAX_LIST_WORD_COUNT}
      secondaryActions={
        words.length > 0 && (
          <button type="button" onClick={() => draft.updateValues({ swapsColumns: !swapsColumns })}>
            {t('swapColumns')}
          </button>
        )
      }
    >
      <TitleField />
      <TextAreaField label={t('pasteWords')} placeholder={t('wordListExample')} spellCheck={false} name="text" />
      <UploadField hasWords={words.length > 0} onRead={(fileText) => draft.updateValues({ text: fileText })} />
      <WordListPreview words={words} problems={problems} />
    </Form>
  );
}
