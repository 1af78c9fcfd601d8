import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { countDaysBetween, EXAM_LEVELS } from '@coach/domain';
import { DateSetting } from '@/common/profile/DateSetting';
import { useToday } from '@/device/useToday';
import { useUiLang } from '@/i18n/LanguageProvider';
import { useProfile, useProgress, useRecordEvents } from '@/store/useProgress';
import { Button, IconButton } from '@/ui/Button';
import { FeaturedRow } from '@/ui/FeaturedRow';
import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { describeSteps } from './describeSteps';
import { ExaminerOfflineNotice } from './ExaminerOfflineNotice';
import { useDescribeExamTask } from './plan/useDescribeExamTask';
import { useExamPlan } from './plan/useExamPlan';
import { useRolePlays } from './rolePlays/useRolePlays';
import { TopicGrid } from './TopicGrid';
import { useExamAttempts } from './useExamAttempts';

/** The last mark is that of a mock, or of any attempt until a mock has been finished. */
function ExamFigures({ daysLeft }: { daysLeft: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const attempts = useExamAttempts().data?.filter(({ result }) => result?.isComplete) ?? [];
  const lastMock = attempts.find(({ mode }) => mode === 'mock');
  const mark = (lastMock ?? attempts[0])?.result?.estimatedMark ?? undefined;
  const markLabel = t(lastMock ? 'exam.lastMock' : 'exam.lastMark');
  if (daysLeft === undefined && mark === undefined) return null;

  return (
    <Block hasRule>
      <Inline gap="xxl">
        {daysLeft !== undefined && <Figure value={daysLeft} label={t('exam.daysLeft', { count: daysLeft })} />}
        <Figure value={mark ?? '–'} label={mark === undefined ? t('exam.noMarkYet') : markLabel} />
      </Inline>
    </Block>
  );
}

function RolePlayRows(): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const records = useProgress('examRecords');
  const { allRolePlays } = useRolePlays();

  return (
    <>
      {allRolePlays.map(({ id, title, source }) => (
        <Row
          key={id}
          icon="drama-masks"
          title={title[uiLang]}
          subtitle={[t(`exam.${source}Card`), describeSteps(records[id], t)].filter(Boolean).join(' · ')}
          onPress={() => router.navigate(`/exam/role-play/${id}`)}
        />
      ))}
      <Row
        icon="plus"
        title={t('exam.addCard')}
        subtitle={t('exam.addCardHint')}
        onPress={() => router.navigate('/exam/card')}
      />
    </>
  );
}

export function ExamScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { examLevel, examDate } = useProfile();
  const recordEvents = useRecordEvents();
  const { nextTask } = useExamPlan().getPlan();
  const describeTask = useDescribeExamTask();
  const task = nextTask && describeTask(nextTask);
  const daysLeft = examDate && examDate >= today ? countDaysBetween(today, examDate) : undefined;
  // The row stays where it first was, so that its picker does not move away when a date is chosen.
  const [asksForDate] = useState(daysLeft === undefined);

  return (
    <Screen
      isFullWidth
      title={t('exam.title')}
      headerAction={
        <IconButton icon="history" label={t('common.history')} onPress={() => router.navigate('/exam/history')} />
      }
      footer={task && <Button label={t('exam.startTask')} onPress={() => router.navigate(task.href)} />}
    >
      <ExamFigures daysLeft={daysLeft} />
      {asksForDate && <DateSetting field="examDate" />}
      {task ? (
        <FeaturedRow {...task} label={t('navigation.today')} onPress={() => router.navigate(task.href)} />
      ) : (
        <Notice tone="success" title={t('exam.dayDone')} />
      )}
      <ExaminerOfflineNotice />
      <Row icon="calendar-month-outline" title={t('exam.plan')} onPress={() => router.navigate('/exam/plan')} />
      <Row icon="school-outline" title={t('exam.mock')} onPress={() => router.navigate('/exam/mock')} />
      <SectionHeader title={t('exam.topics')} />
      <TopicGrid />
      <Row icon="text-box-edit-outline" title={t('exam.myAnswers')} onPress={() => router.navigate('/exam/answers')} />
      <SectionHeader title={t('exam.rolePlays')} />
      <RolePlayRows />
      <SectionHeader title={t('exam.yourExam')} />
      <SegmentedControl
        values={EXAM_LEVELS}
        selectedValue={examLevel}
        getLabel={(value) => t(`exam.${value}`)}
        onSelect={(value) => recordEvents([{ type: 'profileUpdated', changes: { examLevel: value } }])}
      />
      {!asksForDate && <DateSetting field="examDate" />}
    </Screen>
  );
}
