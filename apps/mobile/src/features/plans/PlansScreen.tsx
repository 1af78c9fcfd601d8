import { PLANS, PREMIUM_PRODUCT_ID, QUOTA_KINDS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useIsOnline } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CheckoutError } from './CheckoutError';
import { ExtraMinutes } from './ExtraMinutes';
import { LegalLinks } from './LegalLinks';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PlanSummary } from './PlanSummary';
import { QuotaMeter } from './QuotaMeter';
import { useCheckout } from './useCheckout';
import { useEntitlements } from './useEntitlements';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useEntitlements();
  const checkout = useCheckout();
  const entitlements = query.data;
  const price = checkout.prices[PREMIUM_PRODUCT_ID];
  const offersPremium = isOnline && price !== undefined && entitlements && entitlements.plan !== 'premium';

  return (
    <Screen
      title={t('plans.title')}
      feedback={checkout.error && <CheckoutError error={checkout.error} />}
      footer={
        offersPremium && (
          <>
            <Button
              label={t('plans.buyPremium', { price })}
              isBusy={checkout.isBusy}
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
        <Notice tone="accent" icon="wifi-off" title={t('common.showingSaved')} />
      )}
      {entitlements ? (
        <>
          {QUOTA_KINDS.map((kind) => (
            <QuotaMeter key={kind} kind={kind} quota={entitlements.quotas[kind]} />
          ))}
          <ExtraMinutes seconds={entitlements.extraLiveSeconds} checkout={checkout} />
        </>
      ) : (
        <RequestStatus query={query} />
      )}
      <SectionHeader title={t('plans.compare')} />
      {PLANS.map((plan) => (
        <PlanSummary key={plan} plan={plan} isCurrent={plan === entitlements?.plan} />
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
