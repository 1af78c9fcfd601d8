import { useIsOnline } from '@/api/useApi';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Layout';
import { MIN_TARGET_SIZE } from '@/ui/theme';
import { formatSeconds } from '@/i18n/formatSeconds';
import { useRemainingLiveSeconds } from '@/common/entitlements/useRemainingLiveSeconds';

/** Shows the live time left, and says so in place of starting when there is no connection or no time. */
export function StartSessionButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const seconds = useRemainingLiveSeconds();

  if (!isOnline)
    return (
      <Inline style={{ minHeight: MIN_TARGET_SIZE }}>
        <Icon name="wifi-off" />
        <Text variant="label">{t('common.needsConnection')}</Text>
      </Inline>
    );
  return (
    <>
      {seconds !== undefined && (
        <Text variant="caption" color="muted">
          {t('live.balance', { time: formatSeconds(seconds) })}
        </Text>
      )}
      {seconds === 0 ? (
        <Button label={t('live.seePlans')} onPress={() => router.navigate('/plans')} />
      ) : (
        <Button icon="microphone" label={label} onPress={onPress} />
      )}
    </>
  );
}
