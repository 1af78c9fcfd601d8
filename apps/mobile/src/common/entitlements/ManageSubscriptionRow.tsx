import { endpoints } from '@coach/contract';
import { getLocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/useApiQuery';
import { useDevice } from '@/device/useDevice';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';
import { useShowToast } from '@/ui/Toast';

/** Shows nothing to a learner who has never subscribed. */
export function ManageSubscriptionRow(): ReactElement | null {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { billing, clock } = useDevice();
  const showToast = useShowToast();
  const subscription = useApiQuery(endpoints.getBillingDetails, {}).data?.subscription;
  if (!subscription) return null;

  const date = formatDate(getLocalDate(new Date(subscription.renewsAt), clock.getTimeZone()), uiLang);
  const status = t(`plans.${subscription.status}Status`, { date });
  if (subscription.store !== billing.store)
    return <Row icon="autorenew" title={status} subtitle={t('plans.otherStore')} />;
  return (
    <Row
      icon="autorenew"
      title={t('plans.manage')}
      subtitle={status}
      onPress={() => billing.openSubscriptionSettings().catch(() => showToast(t('plans.storeClosed')))}
    />
  );
}
