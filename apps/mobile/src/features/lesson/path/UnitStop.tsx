import type { Unit } from '@coach/content';
import type { Completions } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Picture } from '@/ui/Picture';
import { findUnitPicture } from '@/common/pictures/pictures';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Touchable } from '@/ui/Button';
import { Stamp } from '@/ui/Stamp';
import { Text } from '@/ui/Text';
import { CORNER_RADIUS, MARGIN_WIDTH, spacing, useColors, useHasLargeText } from '@/ui/theme';

const STAMP_SIZE = 76;

/** The dashed line from the previous stop's stamp to this one's. */
function Trail({ endsOnRight }: { endsOnRight: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.trail}>
      <Svg width="100%" height="100%" viewBox="-1 0 102 40" preserveAspectRatio="none">
        <Path
          d={endsOnRight ? 'M0 0 C0 40 100 0 100 40' : 'M100 0 C100 40 0 0 0 40'}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="2 7"
          strokeLinecap="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

interface UnitStopProps {
  unit: Unit;
  index: number;
  isNext: boolean;
  completions: Completions;
  onPress: () => void;
}

/** One unit on the map. Its stamp is filled, with the date, once its scene is passed. */
export function UnitStop({ unit, index, isNext, completions, onPress }: UnitStopProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const isOnRight = index % 2 === 1;
  const scene = completions[`lesson:${unit.id}`];
  const isStamped = scene?.isSkipped === false;
  const closedCount = unit.lessons.filter(({ id }) => completions[`lesson:${id}`]).length;
  const unitLabel = [t('lesson.unit', { number: index + 1 }), unit.audience && t(`learner.${unit.audience}`)]
    .filter(Boolean)
    .join(' · ');

  function describeStatus(): string {
    if (!scene) return t('lesson.pathProgress', { done: closedCount, total: unit.lessons.length });
    return scene.isSkipped
      ? t('lesson.skipped')
      : formatDate(scene.firstDate, uiLang, { day: 'numeric', month: 'long', year: 'numeric' });
  }

  return (
    <View style={styles.stop}>
      {index > 0 && <Trail endsOnRight={isOnRight} />}
      <Touchable
        onPress={onPress}
        style={[
          styles.body,
          isOnRight && styles.reversed,
          hasLargeText && styles.stacked,
          isNext && { backgroundColor: colors.accentSurface },
        ]}
      >
        <Stamp size={STAMP_SIZE} isFilled={isStamped}>
          <Picture name={findUnitPicture(unit)} size={50} />
        </Stamp>
        <View style={styles.texts}>
          <Text variant="caption" color={isNext ? 'accent' : 'muted'}>
            {unitLabel}
          </Text>
          <Text variant="heading">{unit.title[uiLang]}</Text>
          <Text variant="caption" color={isStamped ? 'success' : 'muted'}>
            {describeStatus()}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { marginLeft: MARGIN_WIDTH + spacing.sm, marginRight: spacing.sm },
  trail: { height: 36, marginHorizontal: STAMP_SIZE / 2 + spacing.sm },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  reversed: { flexDirection: 'row-reverse' },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
