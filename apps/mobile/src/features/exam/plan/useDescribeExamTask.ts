import { useTranslation } from 'react-i18next';
import type { Href } from 'expo-router';
import { findExamTopic, TOPIC_VISIT_ANSWER_COUNT } from '@coach/content';
import { MOCK_SECONDS, type ExamTask, type TimeFrame } from '@coach/domain';
import { useUiLang } from '@/i18n/LanguageProvider';
import type { IconName } from '@/ui/Icon';
import { findPictureName } from '@/common/pictures/pictures';
import { useRolePlays } from '@/features/exam/rolePlays/useRolePlays';
import { useHasLiveSeconds } from '@/features/exam/useHasLiveSeconds';

interface TaskDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  picture: string | undefined;
  href: Href;
}

/** Every task can be finished with no live seconds and no connection. */
export function useDescribeExamTask(): (task: ExamTask) => TaskDescription {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { allRolePlays } = useRolePlays();
  const hasSecondsForMock = useHasLiveSeconds(MOCK_SECONDS);

  function describeTask({ kind, id }: ExamTask): Omit<TaskDescription, 'picture'> {
    switch (kind) {
      case 'topic':
        return {
          title: findExamTopic(id)?.title[uiLang] ?? '',
          subtitle: t('exam.topicTask', { count: TOPIC_VISIT_ANSWER_COUNT }),
          icon: findExamTopic(id)?.icon as IconName,
          href: `/exam/topic/${id}`,
        };
      case 'rolePlay':
        return {
          title: allRolePlays.find((rolePlay) => rolePlay.id === id)?.title[uiLang] ?? '',
          subtitle: t('exam.rolePlayTask'),
          icon: 'drama-masks',
          href: `/exam/role-play/${id}`,
        };
      case 'timeFrame':
        return {
          title: t('exam.timeFrameTitle', { timeFrame: t(`exam.${id as TimeFrame}`) }),
          subtitle: t('exam.timeFrameTask'),
          icon: 'clock-outline',
          href: `/exam/practice?kind=timeFrame&id=${id}`,
        };
      case 'mock':
        return {
          title: t(hasSecondsForMock ? 'exam.mock' : 'exam.selfMarkedMock'),
          subtitle: t(hasSecondsForMock ? 'exam.mockTask' : 'exam.selfMarkedMockTask'),
          icon: 'school-outline',
          href: hasSecondsForMock ? '/exam/mock' : '/exam/practice?kind=mock',
        };
    }
  }

  return (task) => ({
    ...describeTask(task),
    picture: findPictureName('examTopics', task.id) ?? findPictureName('examTasks', task.kind),
  });
}
