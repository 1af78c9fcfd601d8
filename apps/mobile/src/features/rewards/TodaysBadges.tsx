import { BADGES } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProgress } from '@/store/useProgress';
import { Icon } from '@/ui/Icon';
import { Block, Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { BadgeStamp, describeBadge } from './BadgeStamp';

export function TodaysBadges(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const earnedBadges = useProgress('earnedBadges');
  const badges = BADGES.filter(({ id }) => earnedBadges[id]?.date === today);
  if (badges.length === 0) return null;

  return (
    <Block hasRule gap="sm" margin={<Icon name="seal-variant" />}>
      <Text variant="label" color="accent">
        {t('rewards.newBadge', { count: badges.length })}
      </Text>
      <Inline aria-hidden>
        {badges.map((badge) => (
          <BadgeStamp key={badge.id} badge={badge} isEarned />
        ))}
      </Inline>
      <Text>{badges.map((badge) => describeBadge(badge, t)).join(' · ')}</Text>
    </Block>
  );
}
