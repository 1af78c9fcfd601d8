import { Link } from 'react-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, ItemRow } from '../../ui/ItemList';
import type { ClassProps } from '../../common/classes/classContext';
import { DeleteItemButton } from '../../common/classes/DeleteItemButton';
import { useDescribeTask } from '../../common/classes/useDescribeTask';
import { NewQuizForm } from './NewQuizForm';
import { QuizEditor } from './QuizEditor';
import { useDraft } from '../../ui/draft';
import type { QuizValues } from './quizDraft';

export function QuizzesTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { id: classId, quizzes } = schoolClass;
  const describeTask = useDescribeTask(schoolClass);
  const draft = useDraft<QuizValues>('quiz', {});
  if (draft.values.questions) return <QuizEditor classId={classId} draft={draft} />;

  return (
    <div className="band columns">
      <NewQuizForm schoolClass={schoolClass} draft={draft} />
      <ItemList title={t('setForClass')} emptyText={t('noQuizzes')}>
        {quizzes.map((quiz) => (
          <ItemRow
            key={quiz.id}
            detail={describeTask(quiz)}
            action={<DeleteItemButton kind="quiz" classId={classId} id={quiz.id} title={quiz.title} />}
          >
            <Link to={`/classes/${classId}/quizzes/${quiz.id}`}>{quiz.title}</Link>
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
