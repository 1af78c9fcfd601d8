import { MAX_UPLOAD_BYTES, requireFound } from '@coach/contract';
import { Activity, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readBase64 } from '../../files/uploads';
import { InputField, TitleField } from '../../ui/Fields';
import { findFormFile, Form, getFormText } from '../../ui/Form';
import { useCreateResource } from './useCreateResource';
import { WordListForm } from './WordListForm';

function LinkForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const request = useCreateResource(classId, (formData) => ({ kind: 'link', url: getFormText(formData, 'url') }));
  return (
    <Form submitLabel={t('share')} request={request}>
      <TitleField />
      <InputField label={t('webAddress')} name="url" type="url" pattern="https?://.+" placeholder="https://" required />
    </Form>
  );
}

function FileForm({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const request = useCreateResource(classId, async (formData) => {
    const file = requireFound(findFormFile(formData, 'file'));
    return { kind: 'file', fileName: file.name, base64: await readBase64(file) };
  });
  return (
    <Form submitLabel={t('share')} request={request}>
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
  const [currentKind, setCurrentKind] = useState('wordList');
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
              onChange={() => setCurrentKind(kind)}
            />
            {t(kind)}
          </label>
        ))}
      </div>
      {FORMS.map(({ kind, KindForm }) => (
        <Activity key={kind} mode={kind === currentKind ? 'visible' : 'hidden'}>
          <KindForm classId={classId} />
        </Activity>
      ))}
    </section>
  );
}
