import { useNavigate } from 'react-router';
import { endpoints } from '@coach/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../ui/draft';
import { useCreateRequest } from '../../ui/useCreateRequest';
import { SelectField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { useClassContext } from '../classes/classContext';
import type { QuestionSet } from './useQuestionSources';

const TEAM_COUNTS = [0, 2, 3, 4];
const QUESTION_SECONDS = [10, 20, 30, 60];

interface NewGameFormProps extends PropsWithChildren {
  classId: string;
  title: string;
  loadQuestions: (formData: FormData) => Promise<QuestionSet>;
}

export function NewGameForm({ classId, title, loadQuestions, children }: NewGameFormProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openGame = useClassContext().schoolClass.game;
  const draft = useDraft('game', {});
  const request = useCreateRequest(draft, async ({ api, id, formData }) => {
    const questionSet = await loadQuestions(formData);
    await api.call(endpoints.createGame, {
      classId,
      id,
      title: questionSet.title,
      questions: questionSet.questions,
      questionSeconds: Number(formData.get('questionSeconds')),
      teamCount: Number(formData.get('teamCount')),
    });
    await navigate(`/classes/${classId}/play/${id}`);
  });

  return (
    <Form
      title={title}
      submitLabel={t('openLobby')}
      request={request}
      draft={draft}
      confirmation={openGame ? t('endOpenGame', { title: openGame.title }) : undefined}
    >
      {children}
      <div className="field-pair">
        <SelectField label={t('teams')} name="teamCount" defaultValue={0}>
          {TEAM_COUNTS.map((teamCount) => (
            <option key={teamCount} value={teamCount}>
              {teamCount || t('noTeams')}
            </option>
          ))}
        </SelectField>
        <SelectField label={t('questionSeconds')} name="questionSeconds" defaultValue={20}>
          {QUESTION_SECONDS.map((seconds) => (
            <option key={seconds}>{seconds}</option>
          ))}
        </SelectField>
      </div>
    </Form>
  );
}
