import { useParams } from 'react-router';
import { CLASS_CODE_LENGTH } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../ui/Page';

/** The target of a class's QR code. Every camera and chat app opens a web address, and not all open the app's scheme. */
export function JoinLinkPage(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useParams();
  return (
    <Page isPublic title={t('joinTitle')}>
      <div className="band stack">
        <a className="button primary" href={`spanishcoach://class?${new URLSearchParams({ code })}`}>
          {t('openApp')}
        </a>
        <p className="muted">{t('joinInstructions')}</p>
        <p className="code large">{code.slice(0, CLASS_CODE_LENGTH)}</p>
      </div>
    </Page>
  );
}
