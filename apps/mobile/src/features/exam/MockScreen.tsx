import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalSearchParams } from 'expo-router';
import { shuffleList } from '@coach/content';
import { useDevice } from '@/device/useDevice';
import { Block } from '@/ui/Layout';
import { Row, SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AttemptRow } from './AttemptRow';
import { ExaminerOfflineNotice } from './ExaminerOfflineNotice';
import { ExamSession, type AttemptRequest } from './ExamSession';
import { HomeworkNotice } from './HomeworkNotice';
import { showReport } from './report/showReport';
import { useRolePlays } from './rolePlays/useRolePlays';
import { StartButtons } from './StartButtons';
import { useExamAttempts } from './useExamAttempts';

export function MockScreen(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const homeworkParams = useLocalSearchParams<{ homeworkId?: string }>();
  const { examRolePlays } = useRolePlays();
  const attempts = useExamAttempts().data ?? [];
  const unfinishedMocks = attempts.filter(
    ({ mode, hasAnswers, result }) => mode === 'mock' && hasAnswers && !result?.isComplete,
  );
  const [hasRolePlay, setHasRolePlay] = useState(false);
  const [attempt, setAttempt] = useState<AttemptRequest>();

  if (attempt)
    return <ExamSession title={t('exam.mock')} attempt={attempt} onEnd={(reason) => showReport(attempt.id, reason)} />;

  function startMock(): void {
    const [rolePlay] = hasRolePlay ? shuffleList(examRolePlays, Math.random) : [];
    setAttempt({ id: device.createId(), mode: 'mock', contentId: rolePlay?.id, card: rolePlay?.card });
  }

  return (
    <Screen
      title={t('exam.mock')}
      footer={
        <StartButtons
          label={t('exam.startMock')}
          onStart={startMock}
          selfMarkedHref={`/exam/practice?kind=${hasRolePlay ? 'mock' : 'conversation'}`}
        />
      }
    >
      <HomeworkNotice topicId={null} />
      <ExaminerOfflineNotice />
      {unfinishedMocks.map((mock) => (
        <AttemptRow
          key={mock.id}
          attempt={mock}
          title={t('exam.resumeMock')}
          href={{ pathname: '/exam/resume/[id]', params: { id: mock.id, ...homeworkParams } }}
        />
      ))}
      <Block hasRule>
        <Text variant="heading">{t('exam.mockIntro')}</Text>
      </Block>
      <SelectionRow
        role="checkbox"
        title={t('exam.addRolePlay')}
        isChecked={hasRolePlay}
        onPress={() => setHasRolePlay(!hasRolePlay)}
      />
      <Row
        icon="account-voice"
        title={t('exam.withExaminer')}
        subtitle={`${t('exam.mockDuration')}. ${t('exam.mockAdvice')}`}
      />
      {!homeworkParams.homeworkId && (
        <Row icon="checkbox-marked-circle-outline" title={t('exam.onYourOwn')} subtitle={t('exam.selfMarkedHelp')} />
      )}
    </Screen>
  );
}
