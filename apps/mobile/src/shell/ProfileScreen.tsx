import { BADGES } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassLink } from '@/features/classes/ClassLink';
import { ProgressFigures } from './today/ProgressFigures';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { useProgress } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useEntitlements().lastKnown?.plan;
  const badgeCount = Object.keys(useProgress('earnedBadges')).length;
  return (
    <Screen isTab title={t('navigation.profile')}>
      <ProgressFigures />
      <Row
        icon="seal-variant"
        title={t('rewards.title')}
        subtitle={t('rewards.badgeCount', { earned: badgeCount, total: BADGES.length })}
        onPress={() => router.navigate('/rewards')}
      />
      <Row
        icon="chart-bar"
        title={t('score.title')}
        subtitle={t('score.summary')}
        onPress={() => router.navigate('/score')}
      />
      <Row
        icon="email-seal-outline"
        title={t('capsule.title')}
        subtitle={t('capsule.summary')}
        onPress={() => router.navigate('/capsule')}
      />
      <ClassLink />
      <SectionHeader title={t('settings.account')} />
      <Row
        icon="star-outline"
        title={t('plans.title')}
        detail={plan && t(`plans.${plan}`)}
        onPress={() => router.navigate('/plans')}
      />
      <Row icon="cog-outline" title={t('settings.title')} onPress={() => router.navigate('/settings')} />
    </Screen>
  );
}
