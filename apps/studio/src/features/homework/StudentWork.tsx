import { endpoints, isHandedInLate, MAX_COMMENT_LENGTH, type Homework, type StudentReports } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/requests';
import { useFormatDate } from '../../i18n/i18n';
import { useDraft } from '../../ui/draft';
import { TextAreaField } from '../../ui/Fields';
import { Form, getFormText } from '../../ui/Form';
import { ReportView } from './ReportView';

const STATUS_CLASS_NAMES = { handedIn: 'ready', late: 'incorrect', inProgress: 'begun', notStarted: 'muted' };

interface StudentWorkProps {
  classId: string;
  homework: Homework;
  student: StudentReports;
}

function getStatus(
  { finishedAt, doneCount, attempts }: StudentReports,
  { dueDate }: Homework,
): keyof typeof STATUS_CLASS_NAMES {
  if (!finishedAt) return doneCount > 0 || attempts.length > 0 ? 'inProgress' : 'notStarted';
  return isHandedInLate(finishedAt, dueDate, Intl.DateTimeFormat().resolvedOptions().timeZone) ? 'late' : 'handedIn';
}

function CommentForm({ classId, homework, student: { userId, displayName, comment } }: StudentWorkProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(`comment.${userId}`, {});
  const request = useApiMutation(
    (api, formData: FormData) =>
      api.call(endpoints.saveHomeworkComment, {
        classId,
        id: homework.id,
        userId,
        comment: getFormText(formData, 'comment').trim() || null,
      }),
    [endpoints.listHomeworkReports],
  );
  const isSaved = (draft.values.comment?.trim() ?? comment ?? '') === (comment ?? '');

  return (
    <Form
      submitLabel={t('sendComment')}
      request={request}
      draft={draft}
      isSubmitDisabled={isSaved}
      secondaryActions={
        <span role="status" className="correct">
          {isSaved && comment && t('commentSent')}
        </span>
      }
    >
      <TextAreaField
        label={t('commentFor', { name: displayName })}
        name="comment"
        defaultValue={comment ?? ''}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </Form>
  );
}

/** One student's line. That of oral homework opens to the transcripts and the comment. */
export function StudentWork(props: StudentWorkProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { homework, student } = props;
  const { displayName, finishedAt, doneCount, requiredCount, attempts, comment } = student;
  const status = getStatus(student, homework);
  const marks = attempts.flatMap(({ report }) => report.estimatedMark ?? []);
  const details = [
    finishedAt ? formatDate(finishedAt) : t('doneOf', { doneCount, requiredCount }),
    marks.length > 0 && t('estimatedMarks', { marks: marks.join(', ') }),
    comment && t('commentSent'),
  ];
  const summary = (
    <>
      <strong>{displayName}</strong>
      <span className={`badge ${STATUS_CLASS_NAMES[status]}`}>{t(status)}</span>
      <span className="muted">{details.filter(Boolean).join(' · ')}</span>
    </>
  );
  if (homework.unitId)
    return (
      <div className="band work">
        <div className="work-summary">{summary}</div>
      </div>
    );

  return (
    <details className="band work">
      <summary className="work-summary">{summary}</summary>
      <div className="columns">
        <div className="stack">
          {attempts.length === 0 && <p className="muted">{t('noAnswers')}</p>}
          {attempts.map(({ id, createdAt, report }) => (
            <ReportView key={id} createdAt={createdAt} report={report} />
          ))}
        </div>
        <CommentForm {...props} />
      </div>
    </details>
  );
}
