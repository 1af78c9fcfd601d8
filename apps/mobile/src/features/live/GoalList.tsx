import type { Scenario } from '@coach/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Row } from '@/ui/Row';

export function GoalList({ scenario, reachedIndexes }: { scenario: Scenario; reachedIndexes: number[] }): ReactNode {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  return scenario.goals.map(({ title }, index) =>
    reachedIndexes.includes(index) ? (
      <Row key={index} icon="check-bold" iconColor="success" title={title[uiLang]} detail={t('common.done')} />
    ) : (
      <Row key={index} marginText={String(index + 1)} title={title[uiLang]} />
    ),
  );
}
