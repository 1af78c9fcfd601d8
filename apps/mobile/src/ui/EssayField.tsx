import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpanishField, type SpanishFieldProps } from './SpanishField';

/** A field for a paragraph or more. Text over limit is kept, with an error beside it, and never cut. */
export function EssayField({ limit, ...props }: SpanishFieldProps & { limit: number }): ReactElement {
  const { t } = useTranslation();
  const { length } = props.value;
  return (
    <SpanishField
      isLabelHidden
      multiline
      error={length > limit ? t('common.tooLong', { length, limit }) : undefined}
      style={styles.field}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ field: { minHeight: 170, maxHeight: 260, textAlignVertical: 'top' } });
