import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { EmptyState } from '@/ui/EmptyState';
import { useEntitlements } from './useEntitlements';

/** Shows children on the Premium and Class plans, and otherwise description with a link to Plans. */
export function PaidPlanGate({ description, children }: PropsWithChildren<{ description: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useEntitlements();
  if (query.data && query.data.plan !== 'free') return children;
  if (!query.data || query.isPaused || query.error) return <RequestStatus query={query} />;
  return (
    <EmptyState
      icon="star-outline"
      title={t('plans.paidFeature')}
      body={description}
      action={{ label: t('live.seePlans'), onPress: () => router.navigate('/plans') }}
    />
  );
}
