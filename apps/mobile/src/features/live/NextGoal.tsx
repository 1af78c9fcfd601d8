import type { Scenario } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';

/** Shows only the first unmet goal, so that the transcript keeps most of the screen. */
export function NextGoal({
  scenario: { goals },
  reachedIndexes,
}: {
  scenario: Scenario;
  reachedIndexes: number[];
}): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const goal = goals.find((_, index) => !reachedIndexes.includes(index));
  if (!goal) return <Notice tone="success" title={t('live.goalsReached')} />;

  return (
    <Row
      icon="flag-outline"
      title={goal.title[uiLang]}
      subtitle={t('live.goalProgress', { done: reachedIndexes.length, total: goals.length })}
    />
  );
}
