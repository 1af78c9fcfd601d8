import { ApiError, endpoints, signInCodeSchema } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useApiMutation } from '../../api/requests';
import { useSessionControl } from '../../api/SessionProvider';
import { useUiLang } from '../../i18n/i18n';
import { InputField } from '../../ui/Fields';
import { Form, getFormText } from '../../ui/Form';
import { Page } from '../../ui/Page';

function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const request = useApiMutation(async ({ api }, formData: FormData) => {
    const email = getFormText(formData, 'email');
    await api.call(endpoints.requestSignInCode, { email, uiLang });
    onCodeSent(email);
  });
  return (
    <Form submitLabel={t('sendCode')} request={request}>
      <p className="muted">{t('signInBody')}</p>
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

function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { changeSession } = useSessionControl();
  const request = useApiMutation(async ({ api }, formData: FormData) => {
    const code = getFormText(formData, 'code');
    if (!v.is(signInCodeSchema, code)) throw new ApiError('code_incorrect');
    changeSession(await api.call(endpoints.verifySignInCode, { email, code }));
  });
  return (
    <Form
      submitLabel={t('signIn')}
      request={request}
      otherActions={
        <button type="button" className="link" onClick={onBack}>
          {t('requestNewCode')}
        </button>
      }
    >
      <p className="muted">{t('codeSent', { email })}</p>
      <InputField
        label={t('signInCode')}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        required
        autoFocus
      />
    </Form>
  );
}

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState<string>();
  return (
    <Page title={t('signInTitle')}>
      <div className="band columns">
        {email ? <CodeForm email={email} onBack={() => setEmail(undefined)} /> : <EmailForm onCodeSent={setEmail} />}
      </div>
    </Page>
  );
}
