import type { QuestionPrompt } from '@coach/contract';
import type { ReactElement } from 'react';
import { AREA_PICTURES } from '@/common/pictures/pictures';
import { Choice, type ChoiceState } from '@/ui/Choice';
import { Block } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { ILLUSTRATION_SIZE, PromptArea } from '@/ui/PromptArea';
import { SpanishText, Text } from '@/ui/Text';

interface QuestionViewProps {
  label: string;
  question: QuestionPrompt;
  chosenIndex: number | null;
  /** null while the answer is unknown to this phone. */
  answerIndex: number | null;
  isClosed?: boolean;
  onChoose: (optionIndex: number) => void;
}

export function QuestionView({
  label,
  question,
  chosenIndex,
  answerIndex,
  isClosed,
  onChoose,
}: QuestionViewProps): ReactElement {
  const { prompt, hint, options, spanishPart } = question;
  const PromptText = spanishPart === 'options' ? Text : SpanishText;

  function getOptionState(index: number): ChoiceState {
    if (index === answerIndex) return 'correct';
    if (index !== chosenIndex) return 'idle';
    return answerIndex === null ? 'selected' : 'incorrect';
  }

  return (
    <>
      <PromptArea illustration={<Picture name={AREA_PICTURES.classes} size={ILLUSTRATION_SIZE} />}>
        <Block gap="sm">
          <Text role="heading" variant="label" color="accent">
            {label}
          </Text>
          <PromptText variant="heading">{prompt}</PromptText>
          {hint && <Text color="muted">{hint}</Text>}
        </Block>
      </PromptArea>
      <Block gap="sm">
        {options.map((option, index) => (
          <Choice
            key={option}
            label={option}
            isSpanish={spanishPart !== 'prompt'}
            state={getOptionState(index)}
            isDisabled={isClosed || chosenIndex !== null}
            onPress={() => onChoose(index)}
          />
        ))}
      </Block>
    </>
  );
}
