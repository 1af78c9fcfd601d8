import { findPictureName } from '@/common/pictures/pictures';
import { listScenarios } from '@coach/content';
import { countDaysBetween } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/device/useToday';
import { useProfile, useProgress } from '@/store/useProgress';
import { FeaturedRow } from '@/ui/FeaturedRow';

/** A scene of the learner's level that changes each day. Scenes that the learner has not finished come first. */
export function SuggestedScene(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { level, goal, uiLang } = useProfile();
  const completions = useProgress('completions');
  const scenarios = listScenarios().filter(
    (scenario) => scenario.level === level && scenario.learnerGoals.includes(goal),
  );
  const newScenarios = scenarios.filter(({ id }) => !completions[`live:${id}`]);
  const candidates = newScenarios.length > 0 ? newScenarios : scenarios;
  const scenario = candidates[countDaysBetween('1970-01-01', today) % candidates.length];
  if (!scenario) return null;

  return (
    <FeaturedRow
      label={t('live.suggested')}
      title={scenario.title[uiLang]}
      picture={findPictureName('scenes', scenario.id)}
      spanishPreview={`—${scenario.opening}`}
      onPress={() => router.navigate(`/live/scenario/${scenario.id}`)}
    />
  );
}
