import { addLocalDays, getWeeklyPeriod, type ActivityLog, type LocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpanishText } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** As on a Spanish calendar, where X is miércoles. */
const WEEKDAY_INITIALS = ['L', 'M', 'X', 'J', 'V', 'S', 'D'];

/** This week with its active days inked in. The streak figure says the same to a screen reader. */
export function WeekStrip({ activityLog, today }: { activityLog: ActivityLog; today: LocalDate }): ReactElement {
  const colors = useColors();
  const { startDate } = getWeeklyPeriod(today);
  return (
    <View aria-hidden style={styles.week}>
      {WEEKDAY_INITIALS.map((initial, dayIndex) => {
        const date = addLocalDays(startDate, dayIndex);
        const isActive = activityLog[date] !== undefined;
        const borderColor = isActive || date === today ? colors.accent : colors.rule;
        return (
          <View key={date} style={[styles.day, { borderColor }, isActive && { backgroundColor: colors.accent }]}>
            <SpanishText variant="caption" color={isActive ? 'page' : 'muted'} maxFontSizeMultiplier={1.2}>
              {initial}
            </SpanishText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: 32, height: 32, borderRadius: 16, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
