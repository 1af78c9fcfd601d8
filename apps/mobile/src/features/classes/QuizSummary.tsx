import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import type { LearnerQuiz } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';

function isCorrect({ result }: LearnerQuiz['questions'][number]): boolean {
  return result !== null && result.optionIndex === result.answerIndex;
}

export function QuizSummary({ questions }: Pick<LearnerQuiz, 'questions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Block hasRule>
        <CircledMark
          value={`${questions.filter(isCorrect).length}/${questions.length}`}
          label={t('classes.handedIn')}
        />
      </Block>
      {questions.map((question, index) => (
        <Row
          key={index}
          icon={isCorrect(question) ? 'check' : 'close'}
          iconColor={isCorrect(question) ? 'success' : 'error'}
          isSpanish={question.spanishPart !== 'options'}
          title={question.prompt}
          subtitle={question.result ? question.options[question.result.answerIndex] : undefined}
        />
      ))}
    </>
  );
}
