import { BADGES } from '@coach/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProgress } from '@/store/useProgress';
import { Block, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { BadgeStamp, describeBadge } from './BadgeStamp';

export function TodaysBadges(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const badgeDates = useProgress('badgeDates');
  return BADGES.filter(({ id }) => badgeDates[id] === today).map((badge) => (
    <Block key={badge.id} hasRule>
      <Split trailing={<BadgeStamp badge={badge} isEarned />}>
        <Text variant="label" color="accent">
          {t('rewards.newBadge')}
        </Text>
        <Text>{describeBadge(badge, t)}</Text>
      </Split>
    </Block>
  ));
}
