import { GOALS, LEVELS, UI_LANGS, VARIETIES, type Goal, type Level, type UiLang, type Variety } from '@coach/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '@/i18n/LanguageProvider';
import { SelectionRow } from '@/ui/Row';

interface OptionsProps<Value> {
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function LanguageOptions({ selectedValue, onSelect }: OptionsProps<UiLang>): ReactNode {
  return UI_LANGS.map((uiLang) => (
    <SelectionRow
      key={uiLang}
      title={LANGUAGE_NAMES[uiLang]}
      isChecked={uiLang === selectedValue}
      onPress={() => onSelect(uiLang)}
    />
  ));
}

function DetailedOptions<Value extends Goal | Variety>({
  values,
  selectedValue,
  onSelect,
}: OptionsProps<Value> & { values: readonly Value[] }): ReactNode {
  const { t } = useTranslation();
  return values.map((value) => {
    const key: Goal | Variety = value;
    return (
      <SelectionRow
        key={key}
        title={t(`learner.${key}`)}
        subtitle={t(`learner.${key}Detail`)}
        isChecked={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    );
  });
}

export function GoalOptions(props: OptionsProps<Goal>): ReactNode {
  return <DetailedOptions values={GOALS} {...props} />;
}

export function VarietyOptions(props: OptionsProps<Variety>): ReactNode {
  return <DetailedOptions values={VARIETIES} {...props} />;
}

export function LevelOptions({ selectedValue, onSelect }: OptionsProps<Level>): ReactNode {
  const { t } = useTranslation();
  return LEVELS.map((level) => (
    <SelectionRow
      key={level}
      title={`${level} · ${t(`learner.level${level}`)}`}
      subtitle={t(`learner.level${level}Detail`)}
      isChecked={level === selectedValue}
      onPress={() => onSelect(level)}
    />
  ));
}
