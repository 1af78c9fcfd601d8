import { ApiError, MAX_UPLOAD_BYTES, NetworkError } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessages } from '../i18n/errorMessages';

function getMessageKey(error: Error): keyof typeof errorMessages {
  if (error instanceof NetworkError) return 'unreachable';
  if (error instanceof ApiError && error.code in errorMessages) return error.code as keyof typeof errorMessages;
  return 'internal_error';
}

export function RequestError({ error }: { error: Error | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <p role="alert" className="notice error">
      {t(getMessageKey(error), { megabytes: MAX_UPLOAD_BYTES / 1_000_000 })}
    </p>
  );
}

/** The offline, error or loading state of a query that has no data. */
export function RequestStatus({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="band stack">
      {!query.error && <p role="status">{t(query.isPaused ? 'unreachable' : 'loading')}</p>}
      <RequestError error={query.error} />
      {query.error && <button onClick={() => query.refetch()}>{t('tryAgain')}</button>}
    </div>
  );
}

export function ConnectionNotice({ error }: { error: Error | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <div className="band">
      {error instanceof NetworkError ? (
        <p role="status" className="notice">
          {t('reconnecting')}
        </p>
      ) : (
        <RequestError error={error} />
      )}
    </div>
  );
}
