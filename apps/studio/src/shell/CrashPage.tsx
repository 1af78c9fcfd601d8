import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from '../ui/Page';

export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('crashTitle')} actions={<Link to="/">{t('allClasses')}</Link>}>
      <div className="band stack">
        <p>{t('crashBody')}</p>
        <button onClick={() => location.reload()}>{t('tryAgain')}</button>
      </div>
    </Page>
  );
}
