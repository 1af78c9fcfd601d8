import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { Row } from '@/ui/Row';

export function SchoolModeStatus(): ReactElement | null {
  const { t } = useTranslation();
  const schoolMode = useEntitlements().data?.schoolMode;
  if (schoolMode === undefined) return null;

  const state = schoolMode ? 'schoolModeOn' : 'schoolModeOff';
  return (
    <Row
      icon={schoolMode ? 'shield-check-outline' : 'shield-outline'}
      title={t(`settings.${state}`)}
      subtitle={t(`settings.${state}Detail`)}
      onPress={() => router.navigate('/class')}
    />
  );
}
