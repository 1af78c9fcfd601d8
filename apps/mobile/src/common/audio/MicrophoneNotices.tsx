import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function MicrophoneDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="microphone-off" title={t('live.microphoneDenied')}>
      <Button variant="link" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}

export function MicrophoneBusyNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="microphone-off" title={t('live.microphoneBusy')}>
      <Button variant="link" label={t('common.tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
