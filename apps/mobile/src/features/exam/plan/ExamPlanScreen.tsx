import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import type { ExamPlanDay } from '@coach/domain';
import { DateSetting } from '@/common/profile/DateSetting';
import { formatDate } from '@/i18n/formatDate';
import { useProfile } from '@/store/useProgress';
import { Block, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useDescribeExamTask } from './useDescribeExamTask';
import { useExamPlan } from './useExamPlan';

const WEEK_DAYS = 7;

export function ExamPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { uiLang, examDate } = useProfile();
  const { days, omittedCount, nextTask, doneTasks } = useExamPlan().getPlan();
  const describeTask = useDescribeExamTask();
  const hasExamDate = days.at(-1)?.date === examDate;

  function renderDay({ date, tasks }: ExamPlanDay, dayIndex: number): ReactElement {
    const isToday = dayIndex === 0;
    const dateText = isToday
      ? t('navigation.today')
      : formatDate(date, uiLang, { weekday: 'long', day: 'numeric', month: 'short' });
    const weekTitle = dayIndex % WEEK_DAYS === 0 && t('exam.week', { number: dayIndex / WEEK_DAYS + 1 });
    const sectionTitle = date === examDate ? t('exam.examDay') : weekTitle;
    return (
      <>
        {sectionTitle && <SectionHeader title={sectionTitle} />}
        {(isToday && !nextTask ? doneTasks : tasks).map((task) => {
          const { title, icon, href } = describeTask(task);
          const isDone = isToday && doneTasks.some(({ id }) => id === task.id);
          return (
            <Row
              key={task.id}
              icon={isDone ? 'check-bold' : icon}
              iconColor={isDone ? 'success' : 'accent'}
              title={title}
              subtitle={dateText}
              detail={isDone ? t('common.done') : undefined}
              onPress={() => router.navigate(href)}
            />
          );
        })}
      </>
    );
  }

  return (
    <Screen title={t('exam.plan')} isScrollable={false}>
      <List
        data={hasExamDate ? days : days.slice(0, -1)}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => renderDay(item, index)}
        ListHeaderComponent={
          <>
            <Block hasRule>
              <Text color="muted">{t(hasExamDate ? 'exam.planHelp' : 'exam.planHasNoDate')}</Text>
            </Block>
            <DateSetting field="examDate" />
            {omittedCount > 0 && <Notice tone="accent" title={t('exam.planOmits', { total: omittedCount })} />}
          </>
        }
      />
    </Screen>
  );
}
