import { addLocalDays, getWeeklyPeriod, isActiveDay, type ActivityLog, type LocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayMark } from './DayMark';

/** This week with its active days filled. The streak figure says the same to a screen reader. */
export function WeekStrip({ activityLog, today }: { activityLog: ActivityLog; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { startDate } = getWeeklyPeriod(today);
  return (
    <View aria-hidden style={styles.week}>
      {[...t('rewards.weekdayInitials')].map((initial, dayIndex) => {
        const date = addLocalDays(startDate, dayIndex);
        return (
          <DayMark key={date} label={initial} isActive={isActiveDay(activityLog[date])} isToday={date === today} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', justifyContent: 'space-between' } });
