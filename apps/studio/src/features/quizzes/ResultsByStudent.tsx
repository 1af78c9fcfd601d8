import type { ClassQuestion, QuizResults } from '@coach/contract';
import { formatLocalDate } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton, Table } from '../../ui/Table';

type Status = 'notStarted' | 'inProgress' | 'late' | 'handedIn';

function getStatus({ optionIndexes, lastAnsweredAt }: QuizResults['students'][number], dueDate: string | null): Status {
  if (!lastAnsweredAt) return 'notStarted';
  if (optionIndexes.includes(null)) return 'inProgress';
  return dueDate && formatLocalDate(new Date(lastAnsweredAt)) > dueDate ? 'late' : 'handedIn';
}

function AnswerCell({ question, optionIndex }: { question: ClassQuestion; optionIndex: number | null }): ReactElement {
  const { t } = useTranslation();
  if (optionIndex === null) return <td className="muted">–</td>;
  const result = optionIndex === question.answerIndex ? 'correct' : 'incorrect';
  return (
    <td className={result}>
      <span role="img" aria-label={t(result)} title={question.options[optionIndex]}>
        {result === 'correct' ? '✓' : '✗'}
      </span>
    </td>
  );
}

export function ResultsByStudent({ title, dueDate, questions, students }: QuizResults): ReactElement {
  const { t } = useTranslation();
  const headings = [t('student'), t('status'), t('correctAnswers')];
  const csvRows = students.map((student) => [
    student.displayName,
    t(getStatus(student, dueDate)),
    student.correctCount,
    ...questions.map(({ options }, index) => options[student.optionIndexes[index] ?? -1] ?? ''),
  ]);

  return (
    <section className="band stack">
      <div className="split">
        <h2>{t('byStudent')}</h2>
        <ExportButton title={title} rows={[[...headings, ...questions.map(({ prompt }) => prompt)], ...csvRows]} />
      </div>
      <Table label={t('byStudent')} headings={[...headings, ...questions.map((_, index) => index + 1)]}>
        {students.map((student) => (
          <tr key={student.userId}>
            <th scope="row">{student.displayName}</th>
            <td>{t(getStatus(student, dueDate))}</td>
            <td>{student.lastAnsweredAt ? `${student.correctCount}/${questions.length}` : '–'}</td>
            {questions.map((question, index) => (
              <AnswerCell key={index} question={question} optionIndex={student.optionIndexes[index] ?? null} />
            ))}
          </tr>
        ))}
      </Table>
      {students.length === 0 && <p className="muted">{t('noStudents')}</p>}
    </section>
  );
}
