import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Block, Inline } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { BADGES, type EarnedBadges, type BadgeMetric } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BadgeStamp, describeBadge } from './BadgeStamp';

interface BadgeGroupProps {
  metric: BadgeMetric;
  value: number;
  earnedBadges: EarnedBadges;
}

/** The badges of one metric, and how far it is to the next. */
export function BadgeGroup({ metric, value, earnedBadges }: BadgeGroupProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const badges = BADGES.filter((badge) => badge.metric === metric);
  const nextBadge = badges.find(({ id }) => !earnedBadges[id]);
  return (
    <Block hasRule gap="sm">
      <Text role="heading" variant="label">
        {t(`badges.${metric}Title`)}
      </Text>
      <Inline>
        {badges.map((badge) => {
          const date = earnedBadges[badge.id]?.date;
          const status = date ? formatDate(date, uiLang, { day: 'numeric', month: 'short' }) : t('rewards.notYet');
          return (
            <View key={badge.id} accessible aria-label={`${describeBadge(badge, t)}: ${status}`} style={styles.badge}>
              <BadgeStamp badge={badge} isEarned={date !== undefined} />
              <Text variant="caption" color="muted">
                {status}
              </Text>
            </View>
          );
        })}
      </Inline>
      {nextBadge && (
        <>
          <ProgressBar label={describeBadge(nextBadge, t)} fraction={value / nextBadge.target} />
          <Text variant="caption" color="muted">
            {t('rewards.nextBadge', { badge: describeBadge(nextBadge, t), value })}
          </Text>
        </>
      )}
    </Block>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', flexGrow: 1, flexBasis: '30%', minWidth: 74 } });
