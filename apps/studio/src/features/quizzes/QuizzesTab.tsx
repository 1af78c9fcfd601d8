import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList, ItemRow } from '../../ui/ItemList';
import type { ClassProps } from '../classes/classProps';
import { DeleteItemButton } from '../classes/DeleteItemButton';
import { useDescribeTask } from '../classes/useDescribeTask';
import { NewQuizForm } from './NewQuizForm';
import { QuizEditor } from './QuizEditor';
import { useQuizDraft } from './useQuizDraft';

export function QuizzesTab({ schoolClass }: ClassProps): ReactElement {
  const { t } = useTranslation();
  const { id: classId, quizzes } = schoolClass;
  const describeTask = useDescribeTask(schoolClass);
  const [draft, setDraft] = useQuizDraft(classId);
  if (draft) return <QuizEditor classId={classId} draft={draft} onChange={setDraft} onClose={() => setDraft(null)} />;

  return (
    <div className="band columns">
      <NewQuizForm schoolClass={schoolClass} onEdit={setDraft} />
      <ItemList title={t('setForClass')} emptyText={t('noQuizzes')}>
        {quizzes.map((quiz) => (
          <ItemRow
            key={quiz.id}
            detail={describeTask(quiz)}
            action={<DeleteItemButton kind="quiz" classId={classId} id={quiz.id} title={quiz.title} />}
          >
            <a href={`#/classes/${classId}/quizzes/${quiz.id}`}>{quiz.title}</a>
          </ItemRow>
        ))}
      </ItemList>
    </div>
  );
}
