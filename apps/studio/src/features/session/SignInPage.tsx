import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControl } from '../../api/SessionProvider';
import { CodeFlow } from '../../common/session/CodeFlow';
import { Page } from '../../ui/Page';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const { changeSession } = useSessionControl();
  return (
    <Page title={t('signInTitle')}>
      <div className="band columns">
        <div className="stack">
          <p className="muted">{t('signInBody')}</p>
          <CodeFlow
            name="signIn"
            submitLabel={t('signIn')}
            sendCredentials={(api, credentials) =>
              api.call(endpoints.verifySignInCode, credentials).then(changeSession)
            }
          />
        </div>
      </div>
    </Page>
  );
}
