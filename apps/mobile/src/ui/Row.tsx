import { useMarginWidth } from './fullWidth';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './Button';
import { Icon, type IconName } from './Icon';
import { SidePicture } from './Picture';
import { SpanishText, Text } from './Text';
import { MARGIN_WIDTH, spacing, useColors, useHasLargeText, type ColorName } from './theme';

interface RowProps {
  title: string;
  isSpanish?: boolean;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. */
  detail?: string;
  /** The name of a Picture at the end of the row. */
  picture?: string;
  /** Shown in the margin. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in the margin in place of an icon, such as a number. */
  marginText?: string;
  onPress?: () => void;
  /** A second control beside the row's own. */
  trailing?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
}

/** One ruled line of a list. */
export function Row({
  title,
  isSpanish,
  subtitle,
  detail,
  picture,
  icon,
  iconColor,
  marginText,
  onPress,
  trailing,
  role = 'button',
  isChecked,
}: RowProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const bodyStyle = [styles.body, { paddingLeft: useMarginWidth(Boolean(icon ?? marginText)) + spacing.md }];
  const detailText = detail ? (
    <Text variant="caption" color="muted" style={!hasLargeText && styles.detail}>
      {detail}
    </Text>
  ) : null;
  const content = (
    <>
      <View style={styles.texts}>
        {isSpanish ? <SpanishText>{title}</SpanishText> : <Text variant="label">{title}</Text>}
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && detailText}
      </View>
      {!hasLargeText && detailText}
      {picture && <SidePicture name={picture} size={44} />}
    </>
  );

  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      <View style={styles.margin}>
        {icon && <Icon name={icon} color={iconColor} />}
        {!icon && marginText && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {marginText}
          </Text>
        )}
      </View>
      {onPress ? (
        <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={bodyStyle}>
          {content}
          {role === 'button' && !trailing && !hasLargeText && <Icon name="chevron-right" color="border" size={20} />}
        </Touchable>
      ) : (
        <View accessible style={bodyStyle}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const SELECTION_ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

interface SelectionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'isSpanish'> {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function SelectionRow({ role = 'radio', isChecked, ...props }: SelectionRowProps): ReactElement {
  const icon = SELECTION_ICONS[role][isChecked ? 1 : 0];
  return <Row role={role} isChecked={isChecked} icon={icon} iconColor={isChecked ? 'accent' : 'border'} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, paddingRight: spacing.sm },
  // The body extends under the margin mark, so a tap on the mark also presses the row.
  margin: { position: 'absolute', width: MARGIN_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
  detail: { maxWidth: '40%', textAlign: 'right' },
});
