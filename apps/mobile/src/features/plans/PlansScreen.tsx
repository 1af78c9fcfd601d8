import { RequestStatus } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { getRemainingQuota, type Entitlements } from '@coach/contract';
import { PLANS, PREMIUM_PRODUCT_ID, QUOTA_KINDS, type QuotaKind } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckoutError } from './CheckoutError';
import { ExtraMinutes } from './ExtraMinutes';
import { LegalLinks } from '@/common/session/LegalLinks';
import { ManageSubscriptionRow } from '@/common/entitlements/ManageSubscriptionRow';
import { PlanSummary } from './PlanSummary';
import { QuotaMeter } from '@/common/entitlements/QuotaMeter';
import { useCheckout } from './useCheckout';
import { useEntitlements } from '@/common/entitlements/useEntitlements';

function findExhaustedQuota({ quotas, extraLiveSeconds }: Entitlements): QuotaKind | undefined {
  return QUOTA_KINDS.find(
    (kind) => getRemainingQuota(quotas[kind]) === 0 && !(kind === 'liveSeconds' && extraLiveSeconds > 0),
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useEntitlements();
  const checkout = useCheckout();
  const entitlements = query.lastKnown;
  const hasLapsed = query.data?.plan !== entitlements?.plan;
  const price = checkout.prices[PREMIUM_PRODUCT_ID];
  const exhaustedKind = entitlements && findExhaustedQuota(entitlements);
  // A class member already has more live talk and interactions than Premium gives.
  const canUpgrade = entitlements && entitlements.plan !== 'premium' && !entitlements.schoolMode;
  const offersPremium = canUpgrade && isOnline && price !== undefined;

  return (
    <Screen
      title={t('plans.title')}
      feedback={
        checkout.isDeliveryDelayed ? (
          <Notice tone="accent" title={t('plans.interrupted')} />
        ) : (
          checkout.error && <CheckoutError error={checkout.error} />
        )
      }
      footer={
        offersPremium && (
          <>
            <Button
              label={t('plans.buyPremium', { price })}
              isBusy={checkout.isBusy}
              isDisabled={checkout.isDeliveryDelayed}
              onPress={() => checkout.buyProduct(PREMIUM_PRODUCT_ID)}
            />
            <Text variant="caption" color="muted">
              {t('plans.renewalTerms')}
            </Text>
          </>
        )
      }
    >
      {entitlements && (!isOnline || query.error) && (
        <Notice tone="accent" icon="wifi-off" title={t(hasLapsed ? 'plans.lapsed' : 'common.showingSaved')} />
      )}
      {entitlements ? (
        <>
          {exhaustedKind && (
            <Notice
              tone="error"
              icon="timer-sand-empty"
              title={t('plans.exhausted', { quota: t(`plans.${exhaustedKind}`) })}
            />
          )}
          {canUpgrade && <PlanSummary plan="premium" isFeatured />}
          <SectionHeader title={t('plans.current', { plan: t(`plans.${entitlements.plan}`) })} />
          {QUOTA_KINDS.map((kind) => (
            <QuotaMeter key={kind} kind={kind} quota={entitlements.quotas[kind]} />
          ))}
          <ExtraMinutes seconds={entitlements.extraLiveSeconds} checkout={checkout} />
        </>
      ) : (
        <RequestStatus query={query} />
      )}
      <SectionHeader title={t('plans.compare')} />
      {PLANS.filter((plan) => !(canUpgrade && plan === 'premium')).map((plan) => (
        <PlanSummary key={plan} plan={plan} />
      ))}
      <SectionHeader title={t('plans.purchases')} />
      <ManageSubscriptionRow />
      <Row
        icon="restore"
        title={t('plans.restore')}
        onPress={checkout.isBusy ? undefined : checkout.restorePurchases}
      />
      <LegalLinks />
    </Screen>
  );
}
