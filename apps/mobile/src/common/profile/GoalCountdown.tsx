import { countDaysBetween } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useProfile } from '@/store/useProgress';
import { Row } from '@/ui/Row';

/** The days to the exam and to the trip, for each that lies ahead. */
export function GoalCountdown(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate, tripDate, goal, uiLang } = useProfile();
  const openExam = (): void => router.navigate('/exam');
  return (
    <>
      {examDate && examDate >= today ? (
        <Row
          icon="calendar-outline"
          title={t('home.examCountdown', { count: countDaysBetween(today, examDate) })}
          subtitle={formatDate(examDate, uiLang)}
          onPress={openExam}
        />
      ) : (
        goal === 'exam' && <Row icon="calendar-plus" title={t('home.setExamDate')} onPress={openExam} />
      )}
      {tripDate && tripDate >= today && (
        <Row
          icon="airplane"
          title={t('home.tripCountdown', { count: countDaysBetween(today, tripDate) })}
          subtitle={formatDate(tripDate, uiLang)}
          onPress={() => router.navigate('/on-the-go')}
        />
      )}
    </>
  );
}
