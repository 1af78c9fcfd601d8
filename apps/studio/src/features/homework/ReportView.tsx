import { formatFixes, type AnswerReport, type ExamReport } from '@coach/contract';
import { splitBySpans } from '@coach/domain';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../i18n/i18n';

function CorrectedTurn({ text, corrections }: AnswerReport['turns'][number]): ReactElement {
  return (
    <p>
      {splitBySpans(text, corrections).map((segment, index) =>
        segment.span ? (
          <span key={index}>
            <del className="incorrect">{segment.text}</del> <ins className="correct">{formatFixes(segment.span)}</ins>
          </span>
        ) : (
          segment.text
        ),
      )}
    </p>
  );
}

export function ReportView({ createdAt, report }: { createdAt: string; report: ExamReport }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { estimatedMark, criteria, answers } = report;
  const hasTypedTurn = answers.some(({ turns }) => turns.some(({ isSpoken }) => isSpoken === false));
  return (
    <div className="stack report">
      <p>
        <strong>{estimatedMark === null ? t('unfinished') : t('estimatedMark', { mark: estimatedMark })}</strong>{' '}
        {hasTypedTurn && <span className="badge halfway">{t('typedAnswers')}</span>}
        <br />
        <span className="caption">
          {[formatDate(createdAt), ...criteria.map(({ name, score }) => `${t(`${name}Criterion`)} ${score}`)].join(
            ' · ',
          )}
        </span>
      </p>
      {answers.map(({ prompt, turns }, index) => (
        <div key={index} lang="es">
          <h3>{prompt.text}</h3>
          {turns.map((turn) => (
            <Fragment key={turn.turnIndex}>
              {turn.followUp && <h3>{turn.followUp}</h3>}
              <CorrectedTurn {...turn} />
            </Fragment>
          ))}
        </div>
      ))}
    </div>
  );
}
