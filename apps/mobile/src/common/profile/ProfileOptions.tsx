import { GOALS, LEVELS, UI_LANGS, type Goal, type Level, type UiLang } from '@coach/domain';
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

export function GoalOptions({ selectedValue, onSelect }: OptionsProps<Goal>): ReactNode {
  const { t } = useTranslation();
  return GOALS.map((goal) => (
    <SelectionRow
      key={goal}
      title={t(`learner.${goal}`)}
      subtitle={t(`learner.${goal}Detail`)}
      isChecked={goal === selectedValue}
      onPress={() => onSelect(goal)}
    />
  ));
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
