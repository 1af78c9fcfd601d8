import type { CapsuleEntry } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Block } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';
import { EntryView } from './EntryView';

interface ComparisonProps {
  firstEntry: CapsuleEntry;
  /** undefined while there is only the first entry. */
  latestEntry: CapsuleEntry | undefined;
}

export function Comparison({ firstEntry, latestEntry }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Block hasRule>
      <View style={styles.columns}>
        <View style={styles.column}>
          <Text role="heading" variant="title" color="muted">
            {t('capsule.then')}
          </Text>
          <EntryView entry={firstEntry} />
        </View>
        <View style={{ width: 1, backgroundColor: colors.rule }} />
        <View style={styles.column}>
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
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
});
