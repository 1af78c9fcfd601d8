import { Link } from 'react-router';
import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';
import { useClassContext } from '../../common/classes/classContext';
import { NewGameForm } from '../../common/questions/NewGameForm';
import { ResultsByQuestion } from './ResultsByQuestion';
import { ResultsByStudent } from './ResultsByStudent';

export function QuizResultsPage(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass, itemId } = useClassContext();
  const classId = schoolClass.id;
  const query = useApiQuery(endpoints.getQuizResults, { classId, id: itemId });
  const results = query.data;
  return (
    <Page
      title={results?.title ?? t('quizzes')}
      actions={<Link to={`/classes/${classId}/quizzes`}>{t('backToClass')}</Link>}
    >
      {results ? (
        <>
          <ResultsByStudent {...results} />
          <ResultsByQuestion {...results} />
          <div className="band columns">
            <NewGameForm classId={classId} title={t('playQuiz')} loadQuestions={async () => results} />
          </div>
        </>
      ) : (
        <RequestStatus query={query} />
      )}
    </Page>
  );
}
