import { Button } from '@/ui/Button';
import type { Goal, Level } from '@coach/domain';
import { DateRow, type DateField } from '@/common/profile/DateRow';
import { Row } from '@/ui/Row';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalOptions, LevelOptions } from '@/common/profile/ProfileOptions';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useOnboarding } from './onboardingDraft';
import { PlacementQuiz } from './PlacementQuiz';
import { startPlacement } from './placementState';

const GOAL_DATE_FIELDS: Partial<Record<Goal, DateField>> = { travel: 'tripDate', exam: 'examDate' };

/** Goal, its date, self-rated level and the placement quiz. Back on the first step calls onLeave. */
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

  const dateField = draft.goal && GOAL_DATE_FIELDS[draft.goal];
  if (step === 'date' && dateField) {
    const date = draft.dates?.[dateField];
    return (
      <Screen
        title={t(`onboarding.${dateField}Title`)}
        onBack={goToPreviousStep}
        footer={
          <Button
            variant={date ? 'primary' : 'secondary'}
            label={t(date ? 'common.continue' : 'onboarding.noDate')}
            onPress={() => goToStep('level')}
          />
        }
      >
        <Block hasRule>
          <Text color="muted">{t('onboarding.dateBody')}</Text>
        </Block>
        <DateRow
          field={dateField}
          date={date}
          onChange={(newDate) => updateDraft({ dates: { [dateField]: newDate } })}
        />
      </Screen>
    );
  }

  if (step === 'level') {
    return (
      <Screen title={t('onboarding.levelTitle')} onBack={goToPreviousStep}>
        <Block hasRule>
          <Text color="muted">{t('onboarding.levelBody')}</Text>
        </Block>
        <Row
          icon="sprout-outline"
          title={t('onboarding.fromZero')}
          subtitle={t('onboarding.fromZeroDetail')}
          onPress={() => goToStep('email', { level: 'A1' })}
        />
        <LevelOptions selectedValue={draft.placement?.startLevel} onSelect={openPlacement} />
      </Screen>
    );
  }

  return (
    <Screen title={t('onboarding.goalTitle')} onBack={onLeave}>
      <Block hasRule>
        <Text color="muted">{t('onboarding.goalBody')}</Text>
      </Block>
      <GoalOptions
        selectedValue={draft.goal}
        onSelect={(goal) =>
          goToStep(GOAL_DATE_FIELDS[goal] ? 'date' : 'level', { goal, dates: goal === draft.goal ? draft.dates : {} })
        }
      />
    </Screen>
  );
}
