import { ApiError, endpoints, signInCodeSchema, type ApiClient, type Credentials } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useApiMutation } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { useDraft, type Draft } from '../../ui/draft';
import { InputField } from '../../ui/Fields';
import { Form } from '../../ui/Form';

/** codeLength is set once a code has been sent. */
type CodeFlowValues = { email: string; codeLength?: number };

interface CodeFlowProps {
  name: string;
  submitLabel: string;
  sendCredentials: (api: ApiClient, credentials: Credentials) => Promise<void>;
}

function EmailForm({ draft }: { draft: Draft<CodeFlowValues> }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { email } = draft.values;
  const request = useApiMutation<FormData>(async (api) => {
    const { codeLength } = await api.call(endpoints.requestSignInCode, { email, uiLang });
    draft.updateValues({ email, codeLength });
  });
  return (
    <Form submitLabel={t('sendCode')} request={request} draft={draft}>
      <InputField
        label={t('email')}
        name="email"
        type="email"
        pattern=".+@.+\..+"
        autoComplete="email"
        required
        autoFocus
      />
    </Form>
  );
}

/** The Form has no draft, so the code is not stored. */
function CodeForm({
  draft,
  submitLabel,
  sendCredentials,
}: CodeFlowProps & { draft: Draft<CodeFlowValues> }): ReactElement {
  const { t } = useTranslation();
  const { email, codeLength } = draft.values;
  const request = useApiMutation(async (api, formData: FormData) => {
    const code = formData.get('code');
    if (!v.is(signInCodeSchema, code)) throw new ApiError('code_incorrect');
    await sendCredentials(api, { email, code });
    draft.resetDraft();
  });
  return (
    <Form
      submitLabel={submitLabel}
      request={request}
      secondaryActions={
        <button type="button" className="link" onClick={() => draft.updateValues({ codeLength: undefined })}>
          {t('requestNewCode')}
        </button>
      }
    >
      <p className="muted">{t('codeSent', { email })}</p>
      <InputField
        label={t('signInCode', { codeLength })}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        required
        autoFocus
      />
    </Form>
  );
}

/** Asks for an address, and then for the code that was sent to it. */
export function CodeFlow(props: CodeFlowProps): ReactElement {
  const draft = useDraft<CodeFlowValues>(props.name, { email: '' });
  return draft.values.codeLength ? <CodeForm {...props} draft={draft} /> : <EmailForm draft={draft} />;
}
