import { endpoints, MAX_QUIZ_QUESTION_COUNT, type ClassQuestion } from '@coach/contract';
import type { LocalDate } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { DueDateField, TitleField } from '../../ui/Fields';
import { Form, getDueDate, getFormText } from '../../ui/Form';
import { hasDuplicateOptions, QuestionEditor } from './QuestionEditor';
import type { QuestionSet } from './useQuestionSources';

export const EMPTY_QUESTION: ClassQuestion = { prompt: '', options: [], answerIndex: -1, spanishPart: 'both' };

export interface QuizDraft extends QuestionSet {
  dueDate: LocalDate | null;
}

function removeBlankOptions(question: ClassQuestion): ClassQuestion {
  const options = question.options.filter((option) => option.trim());
  return { ...question, options, answerIndex: options.indexOf(question.options[question.answerIndex] ?? '') };
}

interface QuizEditorProps {
  classId: string;
  draft: QuizDraft;
  onClose: () => void;
}

export function QuizEditor({ classId, draft, onClose }: QuizEditorProps): ReactElement {
  const { t } = useTranslation();
  const [questions, setQuestions] = useState(draft.questions);
  const request = useApiMutation(async ({ api, newId }, formData: FormData) => {
    await api.call(endpoints.createQuiz, {
      classId,
      id: newId,
      title: getFormText(formData, 'title'),
      dueDate: getDueDate(formData),
      questions: questions.map(removeBlankOptions),
    });
    onClose();
  });

  function discardDraft(): void {
    if (questions === draft.questions || confirm(t('discardQuiz'))) onClose();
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
          <TitleField defaultValue={draft.title} autoFocus />
          <DueDateField defaultValue={draft.dueDate ?? ''} />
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
