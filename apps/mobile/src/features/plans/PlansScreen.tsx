import { PLANS, QUOTA_KINDS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { PlanSummary } from './PlanSummary';
import { QuotaMeter } from './QuotaMeter';
import { useEntitlements } from './useEntitlements';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEntitlements();
  const entitlements = query.data;
  return (
    <Screen title={t('plans.title')}>
      {entitlements && (query.isPaused || query.isError) && (
        <Notice tone="accent" icon="wifi-off" title={t('common.showingSaved')} />
      )}
      {entitlements ? (
        QUOTA_KINDS.map((kind) => <QuotaMeter key={kind} kind={kind} quota={entitlements.quotas[kind]} />)
      ) : (
        <RequestStatus query={query} />
      )}
      <SectionHeader title={t('plans.compare')} />
      {PLANS.map((plan) => (
        <PlanSummary key={plan} plan={plan} isCurrent={plan === entitlements?.plan} />
      ))}
    </Screen>
  );
}
