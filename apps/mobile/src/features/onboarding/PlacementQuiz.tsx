import { Portrait } from '@/ui/Portrait';
import { estimateLevel, LEVELS, PLACEMENT_QUESTION_COUNT, type Level } from '@coach/domain';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { useDevice } from '@/device/useDevice';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircledMark } from '@/ui/CircledMark';
import { ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { answerPlacement, type PlacementState } from './placementState';

interface PlacementQuizProps {
  state: PlacementState;
  onChange: (state: PlacementState) => void;
  onAcceptLevel: (level: Level) => void;
  onBack?: () => void;
}

export function PlacementQuiz({ state, onChange, onAcceptLevel, onBack }: PlacementQuizProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { exercise, results, startLevel } = state;

  function submitAnswer(answer?: string): void {
    device.playHaptic('selection');
    onChange(answerPlacement(state, answer));
  }

  if (!exercise) {
    const level = estimateLevel(startLevel, results);
    return (
      <Screen
        title={t('onboarding.resultTitle')}
        onBack={onBack}
        footer={<Button label={t('onboarding.startAt', { level })} onPress={() => onAcceptLevel(level)} />}
      >
        <Block hasRule>
          <CircledMark value={level} label={t(`learner.level${level}`)} />
        </Block>
        <Block>
          <Text color="muted">{t('onboarding.resultBody')}</Text>
        </Block>
        {level !== 'A1' && <SectionHeader title={t('onboarding.startLower')} />}
        {LEVELS.filter((lowerLevel) => lowerLevel < level).map((lowerLevel) => (
          <Row
            key={lowerLevel}
            marginText={lowerLevel}
            title={t(`learner.level${lowerLevel}`)}
            onPress={() => onAcceptLevel(lowerLevel)}
          />
        ))}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('onboarding.quizTitle')}
      isFullWidth
      progress={results.length / PLACEMENT_QUESTION_COUNT}
      onBack={onBack}
      footer={<Button variant="secondary" label={t('exercises.dontKnow')} onPress={submitAnswer} />}
    >
      <PromptArea illustration={<Portrait id="coach" size={ILLUSTRATION_SIZE} />}>
        <Block gap="sm">
          <Text variant="caption" color="muted">
            {t('onboarding.questionNumber', { number: results.length + 1, total: PLACEMENT_QUESTION_COUNT })}
          </Text>
          <SpanishText variant="heading">{exercise.spanishPrompt}</SpanishText>
        </Block>
      </PromptArea>
      <Block gap="sm">
        {exercise.options.map((option) => (
          <Choice key={option} isSpanish label={option} onPress={() => submitAnswer(option)} />
        ))}
      </Block>
    </Screen>
  );
}
