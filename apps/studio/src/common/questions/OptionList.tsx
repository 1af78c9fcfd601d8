import type { QuestionPrompt } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface OptionListProps {
  question: QuestionPrompt;
  answerIndex: number | null;
  /** How many students chose each option. Empty while the question is open. */
  optionCounts: number[];
}

export function OptionList({ question, answerIndex, optionCounts }: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const totalCount = optionCounts.reduce((sum, count) => sum + count, 0);
  return (
    <ul className="options">
      {question.options.map((option, index) => (
        <li key={option} className={index === answerIndex ? 'correct' : undefined}>
          <span lang={question.spanishPart === 'prompt' ? undefined : 'es'}>{option}</span>
          {index === answerIndex && (
            <span role="img" aria-label={t('correct')}>
              ✓
            </span>
          )}
          {optionCounts.length > 0 && (
            <>
              <strong>{optionCounts[index]}</strong>
              <progress aria-hidden max={Math.max(totalCount, 1)} value={optionCounts[index]} />
            </>
          )}
        </li>
      ))}
    </ul>
  );
}
