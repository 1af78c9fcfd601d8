import { endpoints } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/requests';
import { Page } from '../../ui/Page';
import { RequestStatus } from '../../ui/RequestStatus';
import type { ClassItemProps } from '../classes/classProps';
import { NewGameForm } from '../games/NewGameForm';
import { ResultsByQuestion } from './ResultsByQuestion';
import { ResultsByStudent } from './ResultsByStudent';

export function QuizResultsPage({ schoolClass: { id: classId }, itemId }: ClassItemProps): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(endpoints.getQuizResults, { classId, id: itemId });
  const results = query.data;
  return (
    <Page
      title={results?.title ?? t('quizzes')}
      actions={<a href={`#/classes/${classId}/quizzes`}>{t('backToClass')}</a>}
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
