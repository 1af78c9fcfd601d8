import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import type { Badge, BadgeMetric } from '@coach/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Stamp } from '@/ui/Stamp';

const METRIC_ICONS: Record<BadgeMetric, IconName> = {
  streak: 'fire',
  lessons: 'notebook-outline',
  words: 'head-lightbulb-outline',
  reviews: 'cards-outline',
  chapters: 'book-open-variant-outline',
  mistakes: 'eraser',
  skills: 'pencil-outline',
  scenes: 'microphone-outline',
  exam: 'school-outline',
  arcade: 'gamepad-variant-outline',
  capsule: 'email-seal-outline',
};

export function describeBadge({ metric, target }: Badge, t: TFunction): string {
  return t(`badges.${metric}`, { count: target });
}

export function BadgeStamp({ badge, isEarned }: { badge: Badge; isEarned: boolean }): ReactElement {
  const color = isEarned ? 'accent' : 'muted';
  return (
    <Stamp size={74} isFilled={isEarned}>
      <Icon name={METRIC_ICONS[badge.metric]} color={color} size={22} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.1}>
        {badge.target}
      </Text>
    </Stamp>
  );
}
