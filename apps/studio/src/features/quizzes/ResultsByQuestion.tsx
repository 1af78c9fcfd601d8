import type { QuizResults } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../common/questions/OptionList';

export function ResultsByQuestion({ questions, students }: QuizResults): ReactElement {
  const { t } = useTranslation();

  function countAnswers(questionIndex: number, optionIndex: number): number {
    return students.filter(({ optionIndexes }) => optionIndexes[questionIndex] === optionIndex).length;
  }

  return (
    <section className="band stack">
      <h2>{t('byQuestion')}</h2>
      {questions.map((question, index) => (
        <div key={index} className="stack numbered" data-number={index + 1}>
          <h3 lang={question.spanishPart === 'options' ? undefined : 'es'}>{question.prompt}</h3>
          <OptionList
            question={question}
            answerIndex={question.answerIndex}
            optionCounts={question.options.map((_, optionIndex) => countAnswers(index, optionIndex))}
          />
        </div>
      ))}
    </section>
  );
}
