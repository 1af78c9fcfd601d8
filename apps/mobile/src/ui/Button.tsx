import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ignoreDoubleTap } from './doubleTap';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, MIN_TARGET_SIZE, spacing, useColors, type ColorName } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** True for a control such as a key, on which each of two quick taps counts. */
  isRepeatable?: boolean;
}

/** The base of every control: a role, a 44-point target, a pressed state, and one press for a double tap. */
export function Touchable({ style, isRepeatable, onPress, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress && !isRepeatable ? ignoreDoubleTap(onPress) : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A chip is one of several minor actions under a text. */
  variant?: 'primary' | 'secondary' | 'link' | 'chip';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy }: ButtonProps): ReactElement {
  const colors = useColors();
  const contentColor = variant === 'primary' ? 'page' : 'accent';
  const variantStyles = {
    primary: [styles.box, { borderColor: colors.accent, backgroundColor: colors.accent }],
    secondary: [styles.box, { borderColor: colors.accent }],
    link: styles.link,
    chip: [styles.chip, { borderColor: colors.rule, backgroundColor: colors.page }],
  };
  const isCentered = variant === 'primary' || variant === 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} color={contentColor} size={20} />}
      <Text
        variant={variant === 'chip' ? 'caption' : 'label'}
        color={contentColor}
        style={[styles.label, isCentered && styles.centered]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** An IconButton for the one thing to press in a prompt. */
export function RoundButton({
  icon,
  label,
  onPress,
}: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.roundButton, { backgroundColor: colors.accent }]}
    >
      <Icon name={icon} color="page" size={34} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  box: {
    minHeight: 50,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  link: { alignSelf: 'flex-start', justifyContent: 'flex-start', gap: spacing.xs },
  chip: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  iconButton: { alignItems: 'center' },
  roundButton: { width: 68, height: 68, borderRadius: 34, alignItems: 'center' },
});
