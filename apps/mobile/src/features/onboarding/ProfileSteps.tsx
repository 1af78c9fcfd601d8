import type { Level } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalOptions, LevelOptions } from '@/common/profile/ProfileOptions';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useOnboarding } from './onboardingDraft';
import { PlacementQuiz } from './PlacementQuiz';
import { startPlacement } from './placementState';

/** Goal, self-rated level and the placement quiz. Back on the first step calls onLeave. */
export function ProfileSteps({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { draft, step, updateDraft, goToStep, goToPreviousStep } = useOnboarding();

  /** The same startLevel resumes the quiz. */
  function openPlacement(startLevel: Level): void {
    const placement = draft.placement?.startLevel === startLevel ? draft.placement : startPlacement(startLevel);
    goToStep('placement', { placement, level: undefined });
  }

  if (step === 'placement' && draft.placement) {
    return (
      <PlacementQuiz
        state={draft.placement}
        onChange={(placement) => updateDraft({ placement })}
        onAcceptLevel={(level) => goToStep('email', { level })}
        onBack={goToPreviousStep}
      />
    );
  }

  if (step === 'level') {
    return (
      <Screen title={t('onboarding.levelTitle')} onBack={goToPreviousStep}>
        <Block hasRule>
          <Text color="muted">{t('onboarding.levelBody')}</Text>
        </Block>
        <LevelOptions selectedValue={draft.placement?.startLevel} onSelect={openPlacement} />
      </Screen>
    );
  }

  return (
    <Screen title={t('onboarding.goalTitle')} onBack={onLeave}>
      <Block hasRule>
        <Text color="muted">{t('onboarding.goalBody')}</Text>
      </Block>
      <GoalOptions selectedValue={draft.goal} onSelect={(goal) => goToStep('level', { goal })} />
    </Screen>
  );
}
