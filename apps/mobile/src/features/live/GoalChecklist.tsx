import type { Scenario } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Pulse } from '@/ui/Pulse';
import { Text } from '@/ui/Text';
import { spacing, useHasSpareHeight } from '@/ui/theme';

/** The goals during a session. It takes the spare height, so that it sits above the microphone. */
export function GoalChecklist({
  scenario: { goals },
  reachedIndexes,
}: {
  scenario: Scenario;
  reachedIndexes: number[];
}): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const showsAllGoals = useHasSpareHeight();
  const nextIndex = goals.findIndex((_, index) => !reachedIndexes.includes(index));
  return (
    <View style={styles.list}>
      {goals.map(({ title }, index) => {
        if (!showsAllGoals && index !== nextIndex && index !== reachedIndexes.at(-1)) return null;
        const isReached = reachedIndexes.includes(index);
        return (
          <View key={index} accessible role="checkbox" aria-checked={isReached} aria-disabled style={styles.goal}>
            <Pulse trigger={Number(isReached)}>
              <Icon
                name={isReached ? 'check-bold' : 'checkbox-blank-outline'}
                color={isReached ? 'success' : 'border'}
                size={20}
              />
            </Pulse>
            <Text variant="caption" color={isReached ? 'success' : 'text'} style={styles.title}>
              {title[uiLang]}
            </Text>
          </View>
        );
      })}
      {reachedIndexes.length === goals.length && (
        <Text variant="label" color="success">
          {t('live.goalsReached')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  goal: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
