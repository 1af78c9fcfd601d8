import { applyGrade, getSchedule, GRADES, type Card, type Grade } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';

const GRADE_COLORS = {
  again: { text: 'error', background: 'errorSurface' },
  hard: { text: 'text', background: 'surface' },
  good: { text: 'page', background: 'accent' },
  easy: { text: 'success', background: 'successSurface' },
} as const;

interface GradeButtonsProps {
  card: Card;
  isPractice: boolean;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, isPractice, onGrade }: GradeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const schedule = getSchedule(card);
  const grades: readonly Grade[] = isPractice ? ['again', 'good'] : GRADES;
  return (
    <Inline>
      {grades.map((grade) => (
        <Touchable
          key={grade}
          onPress={() => onGrade(grade)}
          style={[styles.button, { backgroundColor: colors[GRADE_COLORS[grade].background] }]}
        >
          <Text variant="label" color={GRADE_COLORS[grade].text}>
            {t(`review.${grade}`)}
          </Text>
          {!isPractice && (
            <Text variant="caption" color={GRADE_COLORS[grade].text}>
              {t('common.days', { count: applyGrade(schedule, grade).intervalDays })}
            </Text>
          )}
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 56, alignItems: 'center', padding: spacing.xs, borderRadius: CORNER_RADIUS },
});
