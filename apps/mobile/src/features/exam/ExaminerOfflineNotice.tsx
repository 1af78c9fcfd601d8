import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/useApi';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

export function ExaminerOfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice tone="accent" icon="wifi-off" title={t('common.needsConnection')}>
      <Text variant="caption">{t('exam.offlineBody')}</Text>
    </Notice>
  );
}
