import { computeStreak, isActiveDay } from '@coach/domain';
import { useToday } from '@/device/useToday';
import { useScore } from '@/common/score/useScore';
import { useProfile, useProgress } from '@/store/useProgress';
import { Touchable } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { Block, Inline } from '@/ui/Layout';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import { WeekStrip } from '@/features/rewards/WeekStrip';

export function ProgressFigures(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { level } = useProfile();
  const activityLog = useProgress('activityLog');
  const streak = useMemo(() => computeStreak(activityLog, today), [activityLog, today]);
  const score = useScore();
  return (
    <Block
      hasRule
      margin={<Icon name="fire" size={32} color={isActiveDay(activityLog[today]) ? 'accent' : 'border'} />}
    >
      <Inline gap="md" style={styles.figures}>
        <Touchable onPress={() => router.navigate('/rewards')}>
          <Figure value={streak} label={t('home.streak')} />
        </Touchable>
        <Touchable onPress={() => router.navigate('/score')}>
          <Figure value={score.total} label={t('home.score')} />
        </Touchable>
        <Touchable onPress={() => router.navigate('/path')}>
          <Figure value={level} label={t('learner.level')} />
        </Touchable>
      </Inline>
      <WeekStrip activityLog={activityLog} today={today} />
    </Block>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between' } });
