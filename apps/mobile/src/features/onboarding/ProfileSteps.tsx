import { Button } from '@/ui/Button';
import { GOALS, type Goal, type Level } from '@coach/domain';
import { DateRow, type DateField } from '@/common/profile/DateRow';
import { Row } from '@/ui/Row';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_PICTURES } from '@/common/pictures/pictures';
import { LevelOptions } from '@/common/profile/ProfileOptions';
import { Block, Split } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Portrait } from '@/ui/Portrait';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { getTileBackground, Tile, TileGrid } from '@/ui/Tile';
import { useOnboarding } from './onboardingDraft';
import { PlacementQuiz } from './PlacementQuiz';
import { startPlacement } from './placementState';

const GOAL_DATE_FIELDS: Partial<Record<Goal, DateField>> = { travel: 'tripDate', exam: 'examDate' };

function CoachHint({ text }: { text: string }): ReactElement {
  return (
    <Block hasRule>
      <Split trailing={<Portrait id="coach" size={72} />}>
        <Text>{text}</Text>
      </Split>
    </Block>
  );
}

/** Goal, its date, self-rated level and the placement quiz. Back on the first step calls onLeave. */
export function ProfileSteps({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { draft, step, updateDraft, goToStep, goToPreviousStep } = useOnboarding();

  /** The same startLevel resumes the quiz. */
  function openPlacement(startLevel: Level): void {
    const placement = draft.placement?.startLevel === startLevel ? draft.placement : startPlacement(startLevel);
    goToStep('placement', { placement, level: undefined });
  }

  function selectGoal(goal: Goal): void {
    goToStep(GOAL_DATE_FIELDS[goal] ? 'date' : 'level', { goal, dates: goal === draft.goal ? draft.dates : {} });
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
        <CoachHint text={t('onboarding.dateBody')} />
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
        <CoachHint text={t('onboarding.levelBody')} />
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
    <Screen title={t('onboarding.goalTitle')} isFullWidth onBack={onLeave}>
      <CoachHint text={t('onboarding.goalBody')} />
      <TileGrid>
        {GOALS.map((goal, index) => (
          <Tile
            key={goal}
            picture={<Picture name={GOAL_PICTURES[goal]} size={96} />}
            title={t(`learner.${goal}`)}
            subtitle={t(`learner.${goal}Detail`)}
            background={getTileBackground(index)}
            onPress={() => selectGoal(goal)}
          />
        ))}
      </TileGrid>
    </Screen>
  );
}
