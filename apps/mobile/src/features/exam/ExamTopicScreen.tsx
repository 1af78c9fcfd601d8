import { findExamTopic, listExamQuestions } from '@coach/content';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { useProfile, useProgress } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { Row, SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

export function ExamTopicScreen(): ReactElement {
  const { t } = useTranslation();
  const { uiLang, examLevel } = useProfile();
  const completions = useProgress('completions');
  const { id: topicId, ...homeworkParams } = useLocalSearchParams<{ id: string; homeworkId?: string }>();
  const [isTextShown, setIsTextShown] = useState(false);
  const topic = findExamTopic(topicId);
  if (!topic) return <NotFoundScreen />;

  const questions = listExamQuestions(examLevel).filter((question) => question.topic === topicId);
  const getScore = (id: string): number => completions[`exam:${id}`]?.bestScore ?? -1;
  const [weakestId = ''] = questions.map(({ id }) => id).sort((a, b) => getScore(a) - getScore(b));
  const openQuestion = (id: string): void =>
    router.navigate({ pathname: '/exam/question/[id]', params: { id, ...homeworkParams } });
  return (
    <Screen
      title={topic.title[uiLang]}
      coachContext={{ text: topic.keywords.join(' ') }}
      footer={<Button label={t('exam.nextQuestion')} onPress={() => openQuestion(weakestId)} />}
    >
      <SelectionRow
        role="checkbox"
        title={t('exam.showQuestions')}
        isChecked={isTextShown}
        onPress={() => setIsTextShown(!isTextShown)}
      />
      {questions.map(({ id, es, timeFrame }, index) => (
        <Row
          key={id}
          isSpanish={isTextShown}
          icon={getScore(id) >= 0 ? 'check-bold' : undefined}
          iconColor="success"
          title={isTextShown ? es : t('exam.questionNumber', { number: index + 1 })}
          subtitle={t(`exam.${timeFrame}`)}
          detail={getScore(id) >= 0 ? String(getScore(id)) : undefined}
          onPress={() => openQuestion(id)}
        />
      ))}
    </Screen>
  );
}
