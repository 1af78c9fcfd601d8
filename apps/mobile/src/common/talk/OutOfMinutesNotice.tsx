import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function OutOfMinutesNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="accent" icon="timer-sand-empty" title={t('live.outOfMinutes')}>
      <Button variant="link" label={t('live.seePlans')} onPress={() => router.navigate('/plans')} />
    </Notice>
  );
}
