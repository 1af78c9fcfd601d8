import { ApiError, NetworkError } from '@coach/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { useIsOnline } from './useApi';

export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return t(`errors.${error.code}`);
  return t(error instanceof NetworkError ? 'errors.unreachable' : 'errors.internal_error');
}

/** Why a request that the learner started has failed. */
export function RequestError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return <Notice tone="error" title={isOnline ? describeError(error, t) : t('common.needsConnection')} />;
}

export function OfflineState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="wifi-off" title={t('common.needsConnection')} body={t('common.offlineBody')} />;
}

/** What a screen shows in place of a query's data while it has none: offline, failed or loading. */
export function RequestStatus({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      body={describeError(query.error, t)}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}

/** For a screen that has data to show offline, and actions that need a connection. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice tone="accent" icon="wifi-off" title={t('common.needsConnection')} />;
}
