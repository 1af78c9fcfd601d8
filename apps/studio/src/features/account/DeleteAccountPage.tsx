import { endpoints } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeFlow } from '../../common/session/CodeFlow';
import { Page } from '../../ui/Page';

/** Google Play requires that an account can be deleted without the app. */
export function DeleteAccountPage(): ReactElement {
  const { t } = useTranslation();
  const [result, setResult] = useState<{ hadAccount: boolean }>();
  return (
    <Page isPublic title={t('deleteAccountTitle')}>
      <div className="band columns">
        {result ? (
          <p role="status" className="notice">
            {t(result.hadAccount ? 'accountDeleted' : 'noAccount')}
          </p>
        ) : (
          <div className="stack">
            <p>{t('deleteAccountBody')}</p>
            <p className="notice">{t('deleteAccountSubscription')}</p>
            <CodeFlow
              name="deleteAccount"
              submitLabel={t('deleteAccount')}
              sendCredentials={(api, credentials) =>
                api.call(endpoints.deleteAccountWithCode, credentials).then(setResult)
              }
            />
          </div>
        )}
      </div>
    </Page>
  );
}
