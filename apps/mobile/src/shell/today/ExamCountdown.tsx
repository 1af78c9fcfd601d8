import { countDaysBetween } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useProfile } from '@/store/useProgress';
import { Row } from '@/ui/Row';

export function ExamCountdown(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { examDate, goal, uiLang } = useProfile();

  if (!examDate || examDate < today) {
    if (goal !== 'exam') return null;
    return <Row icon="calendar-plus" title={t('home.setExamDate')} onPress={() => router.navigate('/exam')} />;
  }
  return (
    <Row
      icon="calendar-outline"
      title={t('home.examCountdown', { count: countDaysBetween(today, examDate) })}
      subtitle={formatDate(examDate, uiLang)}
      onPress={() => router.navigate('/exam')}
    />
  );
}
