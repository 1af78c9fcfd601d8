import { endpoints, MAX_QUIZ_QUESTION_COUNT, type ClassQuestion } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { DueDateField, TitleField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { hasDuplicateOptions, QuestionEditor } from './QuestionEditor';
import type { QuizDraft } from './useQuizDraft';

export const EMPTY_QUESTION: ClassQuestion = { prompt: '', options: [], answerIndex: -1, spanishPart: 'both' };

function removeBlankOptions(question: ClassQuestion): ClassQuestion {
  const options = question.options.filter((option) => option.trim());
  return { ...question, options, answerIndex: options.indexOf(question.options[question.answerIndex] ?? '') };
}

interface QuizEditorProps {
  classId: string;
  draft: QuizDraft;
  onChange: (draft: QuizDraft) => void;
  onClose: () => void;
}

export function QuizEditor({ classId, draft, onChange, onClose }: QuizEditorProps): ReactElement {
  const { t } = useTranslation();
  const { title, dueDate, questions } = draft;
  const setQuestions = (newQuestions: ClassQuestion[]): void => onChange({ ...draft, questions: newQuestions });
  const request = useApiMutation<FormData>(async ({ api, newId }) => {
    await api.call(endpoints.createQuiz, {
      classId,
      id: newId,
      title,
      dueDate,
      questions: questions.map(removeBlankOptions),
    });
    onClose();
  });

  function discardDraft(): void {
    if (questions.every(({ prompt }) => prompt === '') || confirm(t('discardQuiz'))) onClose();
  }

  return (
    <div className="band">
      <Form
        title={t('newQuiz')}
        submitLabel={t('setQuiz')}
        request={request}
        isSubmitDisabled={questions.length === 0 || questions.some(hasDuplicateOptions)}
        otherActions={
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
          <TitleField value={title} onChange={({ target }) => onChange({ ...draft, title: target.value })} autoFocus />
          <DueDateField
            value={dueDate ?? ''}
            onChange={({ target }) => onChange({ ...draft, dueDate: target.value || null })}
          />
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
