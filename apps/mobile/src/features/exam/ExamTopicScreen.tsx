import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import {
  computeTopicReadiness,
  findExamTopic,
  findNextTopicStep,
  listExamQuestions,
  listMainQuestions,
  listTopicSpokenDates,
  TOPIC_VISIT_ANSWER_COUNT,
  type ExamQuestion,
} from '@coach/content';
import { EXAM_STEPS, TIME_FRAMES, type ExamRecords } from '@coach/domain';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Figure } from '@/ui/Figure';
import { Block, Inline, SectionHeader } from '@/ui/Layout';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { describeSteps } from './describeSteps';
import { HomeworkNotice } from './HomeworkNotice';
import { useSpeakHref } from './useSpeakHref';

function TopicProgress({ topicId, records }: { topicId: string; records: ExamRecords }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const readiness = computeTopicReadiness(topicId, records);
  const label = t('exam.readiness', { percent: readiness.percent });
  const spokenCount = listTopicSpokenDates(topicId, records).filter((date) => date === today).length;
  const isVisitDone = spokenCount >= TOPIC_VISIT_ANSWER_COUNT;

  return (
    <>
      <Block hasRule gap="sm">
        <Inline gap="xl">
          {EXAM_STEPS.map((step) => (
            <Figure key={step} value={`${readiness[step]}/${TIME_FRAMES.length}`} label={t(`exam.${step}`)} />
          ))}
        </Inline>
        <ProgressBar label={label} fraction={readiness.percent / 100} />
        <Text variant="caption" color="muted">
          {isVisitDone
            ? label
            : `${label} · ${t('exam.spokenToday', { done: spokenCount, total: TOPIC_VISIT_ANSWER_COUNT })}`}
        </Text>
      </Block>
      {isVisitDone && <Notice tone="success" title={t('exam.topicDone')} />}
    </>
  );
}

function NextStepButton({ topicId, records }: { topicId: string; records: ExamRecords }): ReactElement {
  const { t } = useTranslation();
  const getSpeakHref = useSpeakHref();
  const nextStep = findNextTopicStep(topicId, records);
  if (!nextStep)
    return (
      <Button label={t('exam.sayAll')} onPress={() => router.navigate(`/exam/practice?kind=topic&id=${topicId}`)} />
    );

  const { step, question } = nextStep;
  const href: Href = step === 'spoken' ? getSpeakHref(question.id) : `/exam/answers/${question.id}`;
  return <Button label={t(`exam.${step}Action`)} onPress={() => router.navigate(href)} />;
}

export function ExamTopicScreen(): ReactElement {
  const { t } = useTranslation();
  const { uiLang, examLevel } = useProfile();
  const records = useProgress('examRecords');
  const { id: topicId, ...homeworkParams } = useLocalSearchParams<{ id: string; homeworkId?: string }>();
  const topic = findExamTopic(topicId);
  if (!topic) return <NotFoundScreen />;

  const mainQuestions = listMainQuestions().filter((question) => question.topic === topicId);
  const questions = listExamQuestions(examLevel).filter((question) => question.topic === topicId);
  const getLastDate = (id: string): string => records[id]?.spokenDates?.at(-1) ?? '';
  const [leastRecentId = ''] = questions
    .map(({ id }) => id)
    .sort((a, b) => getLastDate(a).localeCompare(getLastDate(b)));
  const openQuestion = (id: string): void =>
    router.navigate({ pathname: '/exam/question/[id]', params: { id, ...homeworkParams } });

  function renderQuestion({ id, es, timeFrame }: ExamQuestion): ReactElement {
    const record = records[id];
    return (
      <Row
        key={id}
        isSpanish
        icon={record?.spokenDates ? 'check-bold' : record && 'pencil-outline'}
        iconColor={record?.spokenDates ? 'success' : 'accent'}
        title={es}
        subtitle={[t(`exam.${timeFrame}`), describeSteps(record, t)].filter(Boolean).join(' · ')}
        detail={record?.bestScore ? String(record.bestScore) : undefined}
        onPress={() => openQuestion(id)}
      />
    );
  }

  return (
    <Screen
      title={topic.title[uiLang]}
      coachContext={{ text: topic.keywords.join(' ') }}
      footer={
        homeworkParams.homeworkId ? (
          <Button label={t('exam.nextQuestion')} onPress={() => openQuestion(leastRecentId)} />
        ) : (
          <NextStepButton topicId={topicId} records={records} />
        )
      }
    >
      <HomeworkNotice topicId={topicId} />
      {!homeworkParams.homeworkId && <TopicProgress topicId={topicId} records={records} />}
      <SectionHeader title={t('exam.mainQuestions')} />
      {mainQuestions.map(renderQuestion)}
      <SectionHeader title={t('exam.moreQuestions')} />
      {questions.filter((question) => !mainQuestions.includes(question)).map(renderQuestion)}
    </Screen>
  );
}
