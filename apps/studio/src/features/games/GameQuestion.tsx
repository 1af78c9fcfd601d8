import type { GameView } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../common/questions/OptionList';

export function GameQuestion({ view, remainingMs }: { view: GameView; remainingMs: number }): ReactElement | null {
  const { t } = useTranslation();
  const { phase, question, questionIndex, questionCount, questionSeconds, answerIndex, standings, host } = view;
  if (!question) return null;
  return (
    <section className={`band stack ${phase}`}>
      <div className="split muted">
        <span>{t('questionOf', { number: questionIndex + 1, total: questionCount })}</span>
        <span>{t('answeredCount', { answerCount: host?.answerCount, playerCount: standings.length })}</span>
      </div>
      <div className="split">
        <div aria-live="polite">
          <h2 className="prompt" lang={question.spanishPart === 'options' ? undefined : 'es'}>
            {question.prompt}
          </h2>
          {question.hint && <p className="muted">{question.hint}</p>}
        </div>
        {phase === 'question' && (
          <span role="timer" className="countdown">
            {Math.ceil(remainingMs / 1000)}
          </span>
        )}
      </div>
      {phase === 'question' && <progress aria-hidden max={1000 * questionSeconds} value={remainingMs} />}
      <OptionList question={question} answerIndex={answerIndex} optionCounts={host?.optionCounts ?? []} />
    </section>
  );
}
