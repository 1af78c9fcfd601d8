import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassProps } from '../classes/classProps';
import { SourceFields } from '../quizzes/SourceFields';
import { useQuestionSources } from '../quizzes/useQuestionSources';
import { NewGameForm } from './NewGameForm';

export function PlayTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { id: classId, game } = schoolClass;
  const { groups, generateQuestions } = useQuestionSources(schoolClass);
  return (
    <div className="band columns">
      <NewGameForm classId={classId} title={t('newGame')} loadQuestions={generateQuestions}>
        <SourceFields groups={groups} />
      </NewGameForm>
      <section className="stack">
        {game && (
          <p className="notice">
            {t('gameIsOpen')} <a href={`#/classes/${classId}/play/${game.id}`}>{game.title}</a>
          </p>
        )}
        <h2>{t('howToPlay')}</h2>
        <ol className="steps">
          <li>{t('howToPlayLobby')}</li>
          <li>{t('howToPlayAnswers')}</li>
          <li>{t('howToPlayReconnect')}</li>
        </ol>
        <a href={`#/classes/${classId}/resources`}>{t('addWeekWords')}</a>
      </section>
    </div>
  );
}
