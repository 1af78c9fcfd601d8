import type { AnswerReport, ExamReport } from '@coach/contract';
import { splitBySpans } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

function CorrectedTurn({ text, corrections }: AnswerReport['turns'][number]): ReactElement {
  return (
    <p>
      {splitBySpans(text, corrections).map((segment, index) =>
        segment.span ? (
          <span key={index}>
            <del className="incorrect">{segment.text}</del> <ins className="correct">{segment.span.fix}</ins>
          </span>
        ) : (
          segment.text
        ),
      )}
    </p>
  );
}

export function ReportView({ report: { criteria, answers } }: { report: ExamReport }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="stack">
      <ul className="criteria">
        {criteria.map(({ name, score }) => (
          <li key={name}>
            <strong>{score}</strong> <span className="caption">{t(`${name}Criterion`)}</span>
          </li>
        ))}
      </ul>
      {answers.map(({ prompt, turns }, index) => (
        <div key={index} lang="es">
          <h3>{prompt.text}</h3>
          {turns.map((turn) => (
            <CorrectedTurn key={turn.turnIndex} {...turn} />
          ))}
        </div>
      ))}
    </div>
  );
}
