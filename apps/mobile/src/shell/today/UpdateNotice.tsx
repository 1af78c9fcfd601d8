import { hasErrorCode } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!hasErrorCode(useEntitlements().error, 'app_outdated')) return null;
  return (
    <Notice tone="accent" icon="cellphone-arrow-down" title={t('errors.app_outdated')}>
      <Text>{t('session.outdatedBody')}</Text>
    </Notice>
  );
}
