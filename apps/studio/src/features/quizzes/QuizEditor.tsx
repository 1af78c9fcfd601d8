import { endpoints, MAX_QUIZ_QUESTION_COUNT, type ClassQuestion } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { EMPTY_QUESTION, type QuizValues } from './quizDraft';
import { DueDateField, TitleField } from '../../ui/Fields';
import { Form, getDueDate } from '../../ui/Form';
import { hasDuplicateOptions, QuestionEditor } from './QuestionEditor';

function removeBlankOptions(question: ClassQuestion): ClassQuestion {
  const options = question.options.filter((option) => option.trim());
  return { ...question, options, answerIndex: options.indexOf(question.options[question.answerIndex] ?? '') };
}

export function QuizEditor({ classId, draft }: { classId: string; draft: Draft<QuizValues> }): ReactElement {
  const { t } = useTranslation();
  const { title = '', questions = [] } = draft.values;
  const setQuestions = (newQuestions: ClassQuestion[]): void => draft.updateValues({ questions: newQuestions });
  const request = useCreateRequest(draft, ({ api, id, formData }) =>
    api.call(endpoints.createQuiz, {
      classId,
      id,
      title,
      dueDate: getDueDate(formData),
      questions: questions.map(removeBlankOptions),
    }),
  );

  function discardDraft(): void {
    if (questions.every(({ prompt }) => prompt === '') || confirm(t('discardQuiz'))) draft.resetDraft();
  }

  return (
    <div className="band">
      <Form
        title={t('newQuiz')}
        submitLabel={t('setQuiz')}
        request={request}
        draft={draft}
        isSubmitDisabled={questions.length === 0 || questions.some(hasDuplicateOptions)}
        secondaryActions={
          <>
            <button
              type="button"
              disabled={questions.length >= MAX_QUIZ_QUESTION_COUNT}
              onClick={() => setQuestions([...questions, EMPTY_QUESTION])}
            >
              {t('addQuestion')}
            </button>
            <button type="button" className="link" onClick={discardDraft}>
              {t('cancel')}
            </button>
          </>
        }
      >
        <div className="field-pair">
          <TitleField autoFocus />
          <DueDateField />
        </div>
        {questions.map((question, index) => (
          <QuestionEditor
            key={index}
            number={index + 1}
            question={question}
            onChange={(changes) => setQuestions(questions.with(index, { ...question, ...changes }))}
            onRemove={() => setQuestions(questions.toSpliced(index, 1))}
          />
        ))}
      </Form>
    </div>
  );
}
