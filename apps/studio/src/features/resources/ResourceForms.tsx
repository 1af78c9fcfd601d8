import { useDraft } from '../../ui/draft';
import { MAX_UPLOAD_BYTES, requireFound } from '@coach/contract';
import { Activity, lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readBase64 } from '../../files/uploads';
import { InputField, TitleField } from '../../ui/Fields';
import { findFormFile, Form, getFormText } from '../../ui/Form';
import { useCreateResource } from './useCreateResource';

/** The list parser brings the dictionary and a spreadsheet reader, which no other page needs. */
const WordListForm = lazy(() => import('./WordListForm'));

function LinkForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft('link', {});
  const request = useCreateResource(classId, draft, (formData) => ({
    kind: 'link',
    url: getFormText(formData, 'url'),
  }));
  return (
    <Form submitLabel={t('share')} request={request} draft={draft}>
      <TitleField />
      <InputField label={t('webAddress')} name="url" type="url" pattern="https?://.+" placeholder="https://" required />
    </Form>
  );
}

function FileForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft('file', {});
  const request = useCreateResource(classId, draft, async (formData) => {
    const file = requireFound(findFormFile(formData, 'file'));
    return { kind: 'file', fileName: file.name, base64: await readBase64(file) };
  });
  return (
    <Form submitLabel={t('share')} request={request} draft={draft}>
      <TitleField />
      <InputField
        label={t('fileWithLimit', { megabytes: MAX_UPLOAD_BYTES / 1_000_000 })}
        name="file"
        type="file"
        required
      />
    </Form>
  );
}

const FORMS = [
  { kind: 'wordList', KindForm: WordListForm },
  { kind: 'file', KindForm: FileForm },
  { kind: 'link', KindForm: LinkForm },
] as const;

export function ResourceForms({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft('resource', { kind: 'wordList' });
  const currentKind = draft.values.kind;
  return (
    <section className="stack">
      <h2>{t('newResource')}</h2>
      <div className="inline" role="radiogroup" aria-label={t('newResource')}>
        {FORMS.map(({ kind }) => (
          <label key={kind} className="choice">
            <input
              type="radio"
              name="resourceKind"
              checked={kind === currentKind}
              onChange={() => draft.updateValues({ kind })}
            />
            {t(kind)}
          </label>
        ))}
      </div>
      {FORMS.map(({ kind, KindForm }) => (
        <Activity key={kind} mode={kind === currentKind ? 'visible' : 'hidden'}>
          <Suspense fallback={<p className="caption">{t('loading')}</p>}>
            <KindForm classId={classId} />
          </Suspense>
        </Activity>
      ))}
    </section>
  );
}
