import { Link } from 'react-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassProps } from '../../common/classes/classContext';
import { SourceFields } from '../../common/questions/SourceFields';
import { useQuestionSources } from '../../common/questions/useQuestionSources';
import { NewGameForm } from '../../common/questions/NewGameForm';
import { useFormatDate } from '../../i18n/i18n';
import { ItemList, ItemRow } from '../../ui/ItemList';

export function PlayTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { id: classId, game, finishedGames } = schoolClass;
  const formatDate = useFormatDate();
  const { groups, generateQuestions } = useQuestionSources(schoolClass);
  return (
    <div className="band columns">
      <NewGameForm classId={classId} title={t('newGame')} loadQuestions={generateQuestions}>
        <SourceFields groups={groups} />
      </NewGameForm>
      <section className="stack">
        {game && (
          <p className="notice">
            {t('gameIsOpen')} <Link to={`/classes/${classId}/play/${game.id}`}>{game.title}</Link>
          </p>
        )}
        {finishedGames.length > 0 && (
          <ItemList title={t('finishedGames')}>
            {finishedGames.map(({ id, title, createdAt }) => (
              <ItemRow key={id} action={createdAt && <span className="caption">{formatDate(createdAt)}</span>}>
                <Link to={`/classes/${classId}/play/${id}`}>{title}</Link>
              </ItemRow>
            ))}
          </ItemList>
        )}
        <h2>{t('howToPlay')}</h2>
        <ol className="steps">
          <li>{t('howToPlayLobby')}</li>
          <li>{t('howToPlayAnswers')}</li>
          <li>{t('howToPlayReconnect')}</li>
        </ol>
        <Link to={`/classes/${classId}/resources`}>{t('addWeekWords')}</Link>
      </section>
    </div>
  );
}
