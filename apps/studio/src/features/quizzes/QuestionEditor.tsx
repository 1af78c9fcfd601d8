import { endpoints, MAX_QUIZ_OPTION_COUNT, MAX_QUIZ_TEXT_LENGTH, type ClassQuestion } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaticApiQuery } from '../../api/requests';
import { useUiLang } from '../../i18n/i18n';
import { InputField, NOT_BLANK_PATTERN, SelectField } from '../../ui/Fields';

export function hasDuplicateOptions({ options }: ClassQuestion): boolean {
  const filledOptions = options.map((option) => option.trim()).filter(Boolean);
  return new Set(filledOptions).size < filledOptions.length;
}

interface QuestionEditorProps {
  number: number;
  question: ClassQuestion;
  onChange: (changes: Partial<ClassQuestion>) => void;
  onRemove: () => void;
}

export function QuestionEditor({ number, question, onChange, onRemove }: QuestionEditorProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const patterns = useStaticApiQuery(endpoints.getCourseCatalog, {}).data?.patterns ?? [];
  const options = Array.from({ length: MAX_QUIZ_OPTION_COUNT }, (_, index) => question.options[index] ?? '');
  const textLimits = { pattern: NOT_BLANK_PATTERN, maxLength: MAX_QUIZ_TEXT_LENGTH };

  return (
    <fieldset className="stack numbered" aria-label={t('questionNumber', { number })} data-number={number}>
      <div className="field-pair">
        <InputField
          {...textLimits}
          label={t('question')}
          required
          autoFocus={number > 1 && !question.prompt}
          value={question.prompt}
          onChange={(event) => onChange({ prompt: event.target.value })}
        />
        <InputField
          {...textLimits}
          label={t('optionalHint')}
          value={question.hint ?? ''}
          onChange={(event) => onChange({ hint: event.target.value || undefined })}
        />
      </div>
      <p className="caption">{t('optionsHelp')}</p>
      <div className="field-pair">
        {options.map((option, index) => (
          <div key={index} className="choice">
            <input
              type="radio"
              name={`answer${number}`}
              aria-label={t('optionIsCorrect', { number: index + 1 })}
              required
              checked={index === question.answerIndex}
              onChange={() => onChange({ answerIndex: index })}
            />
            <input
              {...textLimits}
              aria-label={t('optionNumber', { number: index + 1 })}
              required={index < 2 || index === question.answerIndex}
              value={option}
              onChange={(event) => onChange({ options: options.with(index, event.target.value) })}
            />
          </div>
        ))}
      </div>
      {hasDuplicateOptions(question) && (
        <p role="alert" className="notice error">
          {t('duplicateOptions')}
        </p>
      )}
      <div className="field-pair">
        <SelectField
          label={t('mistakeKind')}
          value={question.pattern ?? ''}
          onChange={(event) => onChange({ pattern: patterns.find(({ id }) => id === event.target.value)?.id })}
        >
          <option value="">{t('none')}</option>
          {patterns.map(({ id, title }) => (
            <option key={id} value={id}>
              {title[uiLang]}
            </option>
          ))}
        </SelectField>
        <button type="button" className="link" onClick={onRemove}>
          {t('removeQuestion')}
        </button>
      </div>
    </fieldset>
  );
}
