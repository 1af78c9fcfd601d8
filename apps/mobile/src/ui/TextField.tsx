import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Block, Split } from './Layout';
import { Text } from './Text';
import { CORNER_RADIUS, spacing, typography, useColors } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is clear from where it is. The label becomes the placeholder. */
  isLabelHidden?: boolean;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, isLabelHidden, error, trailing, style, ...props }: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Split trailing={trailing}>
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.muted}
          style={[styles.input, { color: colors.text, borderColor: error ? colors.error : colors.border }, style]}
          {...props}
        />
      </Split>
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <Block hasRule>
      <TextField
        isLabelHidden
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxLength={100}
        {...props}
      />
    </Block>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    fontSize: typography.body.fontSize,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
