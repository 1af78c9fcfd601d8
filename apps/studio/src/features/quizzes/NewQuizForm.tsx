import { endpoints } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import type { MouseEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { DueDateField } from '../../ui/Fields';
import { Form, getDueDate } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import type { ClassProps } from '../classes/classProps';
import { EMPTY_QUESTION } from './QuizEditor';
import { SourceFields } from './SourceFields';
import { useQuestionSources } from './useQuestionSources';
import type { QuizDraft } from './useQuizDraft';

export function NewQuizForm({
  schoolClass,
  onEdit,
}: ClassProps & { onEdit: (draft: QuizDraft) => void }): ReactElement {
  const { t } = useTranslation();
  const { groups, generateQuestions } = useQuestionSources(schoolClass);

  async function generateDraft(formData: FormData): Promise<QuizDraft> {
    return { ...(await generateQuestions(formData)), dueDate: getDueDate(formData) };
  }

  const preview = useMutation({ mutationFn: generateDraft, onSuccess: (draft) => onEdit(draft) });
  const request = useApiMutation(async ({ api, newId }, formData: FormData) => {
    preview.reset();
    await api.call(endpoints.createQuiz, { classId: schoolClass.id, id: newId, ...(await generateDraft(formData)) });
  });

  function previewQuiz({ currentTarget: { form } }: MouseEvent<HTMLButtonElement>): void {
    request.reset();
    if (form?.reportValidity()) preview.mutate(new FormData(form));
  }

  return (
    <Form
      title={t('newQuiz')}
      submitLabel={t('setQuiz')}
      request={request}
      otherActions={
        <>
          <button type="button" aria-busy={preview.isPending} onClick={previewQuiz}>
            {t('editFirst')}
          </button>
          <button
            type="button"
            className="link"
            onClick={() => onEdit({ title: '', dueDate: null, questions: [EMPTY_QUESTION] })}
          >
            {t('writeOwn')}
          </button>
        </>
      }
    >
      <SourceFields groups={groups} />
      <DueDateField />
      <RequestError error={preview.error} />
    </Form>
  );
}
