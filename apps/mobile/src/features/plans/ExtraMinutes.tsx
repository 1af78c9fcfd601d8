import { MINUTE_PACK_IDS, MINUTE_PACK_SECONDS } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { formatSeconds } from '@/i18n/formatSeconds';
import type { Checkout } from './useCheckout';

export function ExtraMinutes({ seconds, checkout }: { seconds: number; checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const packIds = MINUTE_PACK_IDS.filter((packId) => checkout.prices[packId]);
  return (
    <Block hasRule gap="sm" margin={<Icon name="timer-plus-outline" />}>
      <Text variant="label">{t('plans.extraMinutes', { minutes: formatSeconds(seconds) })}</Text>
      <Text variant="caption" color="muted">
        {t('plans.extraMinutesDetail')}
      </Text>
      {packIds.map((packId) => (
        <Button
          key={packId}
          variant="secondary"
          label={t('plans.buyMinutes', {
            minutes: secondsToMinutes(MINUTE_PACK_SECONDS[packId]),
            price: checkout.prices[packId],
          })}
          isDisabled={checkout.isBusy || checkout.isDeliveryDelayed || !isOnline}
          onPress={() => checkout.buyProduct(packId)}
        />
      ))}
      {packIds.length === 0 && isOnline && !checkout.isLoading && (
        <>
          <Text>{t('plans.storeClosed')}</Text>
          <Button variant="link" label={t('common.tryAgain')} onPress={checkout.reloadPrices} />
        </>
      )}
    </Block>
  );
}
