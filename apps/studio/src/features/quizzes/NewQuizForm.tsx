import { endpoints } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import type { MouseEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { EMPTY_QUESTION, type QuizValues } from './quizDraft';
import { DueDateField } from '../../ui/Fields';
import { Form, getDueDate } from '../../ui/Form';
import { RequestError } from '../../ui/RequestStatus';
import type { ClassProps } from '../../common/classes/classContext';
import { SourceFields } from '../../common/questions/SourceFields';
import { useQuestionSources } from '../../common/questions/useQuestionSources';

export function NewQuizForm({ schoolClass, draft }: ClassProps & { draft: Draft<QuizValues> }): ReactElement {
  const { t } = useTranslation();
  const { groups, generateQuestions } = useQuestionSources(schoolClass);

  const preview = useMutation({
    mutationFn: generateQuestions,
    onSuccess: (questionSet) => draft.updateValues(questionSet),
  });
  const request = useCreateRequest(draft, async ({ api, id, formData }) => {
    preview.reset();
    const questionSet = await generateQuestions(formData);
    await api.call(endpoints.createQuiz, {
      ...questionSet,
      classId: schoolClass.id,
      id,
      dueDate: getDueDate(formData),
    });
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
      draft={draft}
      secondaryActions={
        <>
          <button type="button" aria-busy={preview.isPending} onClick={previewQuiz}>
            {t('editFirst')}
          </button>
          <button type="button" className="link" onClick={() => draft.updateValues({ questions: [EMPTY_QUESTION] })}>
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
