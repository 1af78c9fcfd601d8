import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError, RequestStatus } from '@/api/RequestStatus';
import { Button } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Screen } from '@/ui/Screen';
import { AnswerNotice } from './AnswerNotice';
import { QuestionView } from './QuestionView';
import { QuizSummary } from './QuizSummary';
import { useClassItemKey } from './useClassItemKey';
import { useClassQuiz } from './useClassQuiz';

export function ClassQuizScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, questionIndex, pendingIndex, error, chooseOption, showNextQuestion } = useClassQuiz(useClassItemKey());
  if (!query.data) {
    return (
      <Screen title={t('classes.tasks')}>
        <RequestStatus query={query} />
      </Screen>
    );
  }

  const { title, questions } = query.data;
  const question = questions[questionIndex];
  if (!question) {
    return (
      <Screen title={title} footer={<Button label={t('common.finish')} onPress={goBack} />}>
        <QuizSummary questions={questions} />
      </Screen>
    );
  }

  const { result, options } = question;
  const answerNotice = result && (
    <AnswerNotice isCorrect={result.optionIndex === result.answerIndex} answer={options[result.answerIndex]} />
  );
  return (
    <Screen
      key={questionIndex}
      title={title}
      isFullWidth
      progress={questionIndex / questions.length}
      feedback={answerNotice ?? (error && <RequestError error={error} />)}
      footer={result && <Button label={t('common.continue')} onPress={showNextQuestion} />}
    >
      <QuestionView
        label={t('classes.questionNumber', { number: questionIndex + 1, total: questions.length })}
        question={question}
        chosenIndex={result?.optionIndex ?? pendingIndex}
        answerIndex={result?.answerIndex ?? null}
        onChoose={chooseOption}
      />
    </Screen>
  );
}
