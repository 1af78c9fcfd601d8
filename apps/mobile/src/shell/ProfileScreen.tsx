import { Tile, TileGrid } from '@/ui/Tile';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { AreaTile } from './AreaTile';
import { CanDoList } from '@/features/lesson/CanDoList';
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
    <Screen isTab isFullWidth title={t('navigation.profile')}>
      <CanDoList />
      <ProgressFigures />
      <TileGrid>
        <Tile
          picture={AREA_PICTURES.rewards}
          title={t('rewards.title')}
          subtitle={t('rewards.badgeCount', { earned: badgeCount, total: BADGES.length })}
          background="sandSurface"
          onPress={() => router.navigate('/rewards')}
        />
        <AreaTile area="score" background="accentSurface" />
        <AreaTile area="capsule" background="roseSurface" />
      </TileGrid>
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
