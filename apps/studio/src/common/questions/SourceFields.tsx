import { MAX_QUIZ_QUESTION_COUNT } from '@coach/contract';
import { LEVELS } from '@coach/domain';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InputField, SelectField } from '../../ui/Fields';
import { DraftContext } from '../../ui/draft';
import type { SourceGroup } from './useQuestionSources';

/** Defaults to the newest word list, or else the first topic: a new class has no mistakes yet. */
export function SourceFields({ groups }: { groups: SourceGroup[] }): ReactElement {
  const { t } = useTranslation();
  const chosenValue = use(DraftContext)?.values.source;
  const values = groups.flatMap(({ options }) => options.map(({ value }) => value));
  const currentValue =
    values.find((value) => value === chosenValue) ?? values.find((value) => value !== 'mistakes') ?? 'mistakes';
  const currentGroup = groups.find(({ options }) => options.some(({ value }) => value === currentValue));

  return (
    <>
      <SelectField label={t('questionSource')} name="source" value={currentValue}>
        {groups.map(({ label, options }) => (
          <optgroup key={label} label={label}>
            {options.map(({ value, title }) => (
              <option key={value} value={value}>
                {title}
              </option>
            ))}
          </optgroup>
        ))}
      </SelectField>
      <div className="field-pair">
        <InputField
          label={t('questions')}
          name="questionCount"
          type="number"
          min={1}
          max={MAX_QUIZ_QUESTION_COUNT}
          defaultValue={10}
          required
        />
        {currentGroup?.hasLevel && (
          <SelectField label={t('level')} name="level" defaultValue="A2">
            {LEVELS.map((level) => (
              <option key={level}>{level}</option>
            ))}
          </SelectField>
        )}
      </div>
    </>
  );
}
