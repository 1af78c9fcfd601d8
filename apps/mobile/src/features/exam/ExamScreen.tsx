import { computeExamReadiness, listExamTopics, listRolePlays } from '@coach/content';
import { EXAM_LEVELS } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/api/RequestStatus';
import { DateSetting } from '@/common/profile/DateSetting';
import { useProfile, useProgress, useRecordEvents } from '@/store/useProgress';
import { Button, IconButton } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useExamYear } from './useExamYear';

export function ExamScreen(): ReactElement {
  const { t } = useTranslation();
  const { uiLang, examLevel } = useProfile();
  const recordEvents = useRecordEvents();
  const rolePlays = listRolePlays(useExamYear());
  const { byTopic } = computeExamReadiness(useProgress('completions'));
  return (
    <Screen
      title={t('exam.title')}
      headerAction={
        <IconButton icon="history" label={t('common.history')} onPress={() => router.navigate('/exam/history')} />
      }
      footer={<Button label={t('exam.mock')} onPress={() => router.navigate('/exam/mock')} />}
    >
      <OfflineNotice />
      <SegmentedControl
        values={EXAM_LEVELS}
        selectedValue={examLevel}
        getLabel={(value) => t(`exam.${value}`)}
        onSelect={(value) => recordEvents([{ type: 'profileUpdated', changes: { examLevel: value } }])}
      />
      <DateSetting field="examDate" />
      <Row icon="text-box-edit-outline" title={t('exam.myAnswers')} onPress={() => router.navigate('/exam/answers')} />
      <SectionHeader title={t('exam.topics')} />
      {listExamTopics().map(({ id, icon, title }) => (
        <Row
          key={id}
          icon={icon as IconName}
          title={title[uiLang]}
          detail={t('exam.readiness', { percent: Math.round(byTopic[id] ?? 0) })}
          onPress={() => router.navigate(`/exam/topic/${id}`)}
        />
      ))}
      <SectionHeader title={t('exam.rolePlays')} />
      {rolePlays.map(({ id, title }) => (
        <Row
          key={id}
          icon="drama-masks"
          title={title[uiLang]}
          onPress={() => router.navigate(`/exam/role-play/${id}`)}
        />
      ))}
    </Screen>
  );
}
