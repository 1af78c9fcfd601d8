import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWER_CHECKS, buildChecklist, CHECK_EXAMPLES, type AnswerCheck } from '@coach/content';
import type { TimeFrame } from '@coach/domain';
import { useProfile } from '@/store/useProgress';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/ui/theme';
import { useDescribeCheck } from '@/features/exam/useDescribeCheck';

/** Follows text as it is typed. */
export function AnswerChecklist({ text, timeFrame }: { text: string; timeFrame: TimeFrame }): ReactElement {
  const { t } = useTranslation();
  const { examLevel } = useProfile();
  const describeCheck = useDescribeCheck('written');
  const deferredText = useDeferredValue(text);
  const { wordCount, passedChecks } = useMemo(
    () => buildChecklist(deferredText, timeFrame, examLevel),
    [deferredText, timeFrame, examLevel],
  );

  function getHint(check: AnswerCheck): string {
    if (check === 'length') return t('exam.wordsSoFar', { wordCount });
    return CHECK_EXAMPLES[check === 'timeFrame' ? timeFrame : check];
  }

  return (
    <View style={styles.list}>
      {ANSWER_CHECKS.map((check) => {
        const isPassed = passedChecks.includes(check);
        const label = describeCheck(check, timeFrame);
        return (
          <View
            key={check}
            accessible
            aria-label={`${label}: ${isPassed ? t('common.done') : getHint(check)}`}
            style={styles.row}
          >
            <Icon
              name={isPassed ? 'check-circle' : 'circle-outline'}
              color={isPassed ? 'success' : 'border'}
              size={18}
            />
            <Text variant="caption" style={styles.text}>
              {label}
              {!isPassed && (
                <Text variant="caption" color="muted">
                  {' '}
                  · {getHint(check)}
                </Text>
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
