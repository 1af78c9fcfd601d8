import { formatLocalDate, isActiveDay, listActiveDates, type ActivityLog, type LocalDate } from '@coach/domain';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { IconButton } from '@/ui/Button';
import { Block, Split } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { DayMark } from './DayMark';

export function StreakCalendar({ activityLog, today }: { activityLog: ActivityLog; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const [monthOffset, setMonthOffset] = useState(0);
  const start = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const startDate = formatLocalDate(start);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map(formatLocalDate);
  const hasEarlierActivity = listActiveDates(activityLog, today).some((date) => date < startDate);

  return (
    <Block hasRule gap="xs">
      <Split
        trailing={
          <>
            <IconButton
              icon="chevron-left"
              label={t('rewards.previousMonth')}
              isDisabled={!hasEarlierActivity}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('rewards.nextMonth')}
              isDisabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </>
        }
      >
        <Text role="heading" variant="label">
          {formatDate(startDate, uiLang, { month: 'long', year: 'numeric' })}
        </Text>
      </Split>
      <View style={styles.grid}>
        {[...t('rewards.weekdayInitials')].map((initial, index) => (
          <View key={index} aria-hidden style={styles.cell}>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {initial}
            </Text>
          </View>
        ))}
        {Array.from({ length: getISODay(start) - 1 }, (_, index) => (
          <View key={index} style={styles.cell} />
        ))}
        {dates.map((date, index) => (
          <View
            key={date}
            accessible
            aria-label={t(isActiveDay(activityLog[date]) ? 'rewards.activeDay' : 'rewards.inactiveDay', {
              date: formatDate(date, uiLang),
            })}
            style={styles.cell}
          >
            <DayMark label={String(index + 1)} isActive={isActiveDay(activityLog[date])} isToday={date === today} />
          </View>
        ))}
      </View>
    </Block>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '14.2%', alignItems: 'center' },
});
