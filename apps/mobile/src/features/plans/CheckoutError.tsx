import { hasErrorCode } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { BillingError } from '@/device/billing';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

export function CheckoutError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'payment_pending')) return <Notice tone="accent" title={t('errors.payment_pending')} />;
  if (hasErrorCode(error, 'payment_declined') || error instanceof BillingError) {
    return (
      <Notice tone="error" title={t('errors.payment_declined')}>
        <Text>{error.message}</Text>
      </Notice>
    );
  }
  return <RequestError error={error} />;
}
