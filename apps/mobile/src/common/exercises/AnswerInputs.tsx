import { Choice, ChoicePlaceholder, type ChoiceState } from '@/ui/Choice';
import { Block, Inline } from '@/ui/Layout';
import { SpanishField } from '@/ui/SpanishField';
import { Text } from '@/ui/Text';
import { toggleElement } from '@/ui/toggleElement';
import type { BuildExercise, ChoiceExercise } from '@coach/content';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const MAX_ANSWER_LENGTH = 200;

interface OptionListProps {
  exercise: Pick<ChoiceExercise, 'options' | 'answer' | 'hasSpanishOptions'>;
  /** Set once the learner has answered. */
  chosenOption: string | undefined;
  onChoose: (option: string) => void;
}

export function OptionList({ exercise, chosenOption, onChoose }: OptionListProps): ReactElement {
  function getOptionState(option: string): ChoiceState {
    if (chosenOption === undefined) return 'idle';
    if (option === exercise.answer) return 'correct';
    return option === chosenOption ? 'incorrect' : 'idle';
  }

  return (
    <Block gap="sm">
      {exercise.options.map((option) => (
        <Choice
          key={option}
          label={option}
          isSpanish={exercise.hasSpanishOptions}
          state={getOptionState(option)}
          isDisabled={chosenOption !== undefined}
          onPress={() => onChoose(option)}
        />
      ))}
    </Block>
  );
}

interface TypedAnswerFieldProps {
  isReadOnly?: boolean;
  autoFocus?: boolean;
  onChange: (answer: string) => void;
  onSubmit?: () => void;
}

/** Holds its own text, so that a keystroke renders only the field. */
export function TypedAnswerField({ isReadOnly, autoFocus, onChange, onSubmit }: TypedAnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <SpanishField
      label={t('exercises.answerLabel')}
      isLabelHidden
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChange(newText);
      }}
      onSubmitEditing={onSubmit}
      readOnly={isReadOnly}
      maxLength={MAX_ANSWER_LENGTH}
      autoCapitalize="none"
      autoFocus={autoFocus}
    />
  );
}

interface SentenceBuilderProps {
  exercise: BuildExercise;
  isDisabled: boolean;
  onChange: (sentence: string) => void;
}

export function SentenceBuilder({ exercise: { tiles }, isDisabled, onChange }: SentenceBuilderProps): ReactElement {
  const { t } = useTranslation();
  const [usedIndexes, setUsedIndexes] = useState<number[]>([]);

  function toggleTile(tileIndex: number): void {
    const indexes = toggleElement(usedIndexes, tileIndex);
    setUsedIndexes(indexes);
    onChange(indexes.map((index) => tiles[index]).join(' '));
  }

  function renderTile(index: number, state: ChoiceState): ReactElement {
    return (
      <Choice
        key={index}
        isSpanish
        label={tiles[index] ?? ''}
        state={state}
        isDisabled={isDisabled}
        onPress={() => toggleTile(index)}
      />
    );
  }

  return (
    <>
      <Block hasRule>
        <Inline style={styles.sentence}>
          {usedIndexes.length === 0 ? (
            <Text color="muted">{t('exercises.tapTiles')}</Text>
          ) : (
            usedIndexes.map((index) => renderTile(index, 'selected'))
          )}
        </Inline>
      </Block>
      <Block>
        <Inline>
          {tiles.map((tile, index) =>
            usedIndexes.includes(index) ? <ChoicePlaceholder key={index} label={tile} /> : renderTile(index, 'idle'),
          )}
        </Inline>
      </Block>
    </>
  );
}

const styles = StyleSheet.create({ sentence: { minHeight: 108 } });
