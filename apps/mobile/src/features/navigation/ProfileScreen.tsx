import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassLink } from '@/features/classes/ClassLink';
import { ProgressFigures } from '@/features/home/ProgressFigures';
import { useEntitlements } from '@/features/plans/useEntitlements';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useEntitlements().data?.plan;
  return (
    <Screen isTab title={t('navigation.profile')}>
      <ProgressFigures />
      <ClassLink />
      <SectionHeader title={t('settings.account')} />
      <Row
        icon="star-outline"
        title={t('plans.title')}
        detail={plan && t(`plans.${plan}`)}
        onPress={() => router.push('/plans')}
      />
      <Row icon="cog-outline" title={t('settings.title')} onPress={() => router.push('/settings')} />
    </Screen>
  );
}
