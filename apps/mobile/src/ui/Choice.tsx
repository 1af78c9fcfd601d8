import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Button';
import { Icon } from './Icon';
import { SpanishText, Text } from './Text';
import { CORNER_RADIUS, spacing, useColors, type ColorName } from './theme';

export type ChoiceState = 'idle' | 'selected' | 'correct' | 'incorrect';

const STATE_COLORS: Record<ChoiceState, { border: ColorName; background: ColorName }> = {
  idle: { border: 'border', background: 'page' },
  selected: { border: 'accent', background: 'accentSurface' },
  correct: { border: 'success', background: 'successSurface' },
  incorrect: { border: 'error', background: 'errorSurface' },
};

interface ChoiceProps {
  label: string;
  onPress: () => void;
  state?: ChoiceState;
  isSpanish?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An answer option or a word tile. */
export function Choice({ label, onPress, state = 'idle', isSpanish, isDisabled, style }: ChoiceProps): ReactElement {
  const colors = useColors();
  const { border, background } = STATE_COLORS[state];
  const Label = isSpanish ? SpanishText : Text;
  return (
    <Touchable
      testID="choice"
      aria-selected={state === 'selected' || undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.choice, style, { borderColor: colors[border], backgroundColor: colors[background] }]}
    >
      <Label style={styles.label}>{label}</Label>
      {state === 'correct' && <Icon name="check" color="success" size={20} />}
      {state === 'incorrect' && <Icon name="close" color="error" size={20} />}
    </Touchable>
  );
}

/** The gap that a Spanish tile leaves, so that the other tiles stay where the learner saw them. */
export function ChoicePlaceholder({ label }: { label: string }): ReactElement {
  const { surface } = useColors();
  return (
    <View aria-hidden style={[styles.choice, { borderColor: surface, backgroundColor: surface }]}>
      <SpanishText style={[styles.label, styles.invisible]}>{label}</SpanishText>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
