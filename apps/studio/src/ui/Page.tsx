import { Link, useNavigate } from 'react-router';
import { endpoints } from '@coach/contract';
import { UI_LANGS } from '@coach/domain';
import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionControl } from '../api/SessionProvider';

const LANGUAGE_NAMES = { en: 'English', es: 'Español', pt: 'Português' };

function AccountControls(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const { session, api, changeSession } = useSessionControl();

  function signOut(): void {
    // A shared classroom computer must sign out even when the server cannot be reached.
    api.call(endpoints.revokeSession, {}).catch((error) => console.warn('Revoking the session failed', error));
    changeSession(null);
    sessionStorage.clear();
    void navigate('/');
  }

  return (
    <div className="inline">
      <select
        aria-label={t('language')}
        value={i18n.language}
        onChange={(event) => i18n.changeLanguage(event.target.value)}
      >
        {UI_LANGS.map((uiLang) => (
          <option key={uiLang} value={uiLang} lang={uiLang}>
            {LANGUAGE_NAMES[uiLang]}
          </option>
        ))}
      </select>
      {session && (
        <button className="link" onClick={signOut}>
          {t('signOut')}
        </button>
      )}
    </div>
  );
}

interface PageProps extends PropsWithChildren {
  title: string;
  /** For a page that learners open. */
  isPublic?: boolean;
  actions?: ReactNode;
  /** Large type, and no account controls. */
  isProjected?: boolean;
}

export function Page({ title, actions, isPublic, isProjected, children }: PageProps): ReactElement {
  const headingRef = useRef<HTMLHeadingElement>(null);
  const siteName = isPublic ? 'Spanish Coach' : 'Spanish Coach Studio';
  useEffect(() => {
    document.title = `${title} · ${siteName}`;
    // Navigation unmounts the focused control, so the focus moves to the heading.
    if (document.activeElement === document.body) headingRef.current?.focus();
  }, [title, siteName]);

  return (
    <div className={isProjected ? 'page projected' : 'page'}>
      {!isProjected && (
        <header className="band split">
          {isPublic ? (
            <span className="brand">{siteName}</span>
          ) : (
            <Link to="/" className="brand">
              {siteName}
            </Link>
          )}
          <AccountControls />
        </header>
      )}
      <main>
        <div className="band split title">
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          <div className="inline">{actions}</div>
        </div>
        {children}
      </main>
    </div>
  );
}
