import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';
import type { CapsuleEntry } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/ui/theme';
import { EntryView } from './EntryView';

interface ComparisonProps {
  firstEntry: CapsuleEntry;
  /** undefined while there is only the first entry. */
  latestEntry: CapsuleEntry | undefined;
}

export function Comparison({ firstEntry, latestEntry }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const columnStyle = [styles.column, !hasLargeText && styles.half];
  return (
    <Block hasRule>
      <View style={{ flexDirection: hasLargeText ? 'column' : 'row', gap: spacing.sm }}>
        <View style={columnStyle}>
          <Text role="heading" variant="title" color="muted">
            {t('capsule.then')}
          </Text>
          <EntryView entry={firstEntry} />
        </View>
        <View style={{ minWidth: 1, minHeight: 1, backgroundColor: colors.rule }} />
        <View style={columnStyle}>
          <Text role="heading" variant="title" color="accent">
            {t('capsule.now')}
          </Text>
          {latestEntry ? <EntryView entry={latestEntry} /> : <Text color="muted">{t('capsule.awaitingAnswer')}</Text>}
        </View>
      </View>
    </Block>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  column: { gap: spacing.xs },
});
