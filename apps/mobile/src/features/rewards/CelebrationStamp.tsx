import { formatDate } from '@/i18n/formatDate';
import { Icon } from '@/ui/Icon';
import { useUiLang } from '@/i18n/LanguageProvider';
import { SpanishText, Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import type { LocalDate } from '@coach/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { Stamp } from '@/ui/Stamp';

const AREA_SIZE = 236;
const STAMP_SIZE = 184;
const RAY_COUNT = 20;
/** The sheet fades in first. */
const START_DELAY_MS = 250;
const DROP_MS = 300;

/** The stamp drops onto the page, and then pen strokes burst from it. Reduced motion shows the end state at once. */
export function CelebrationStamp({ date }: { date: LocalDate }): ReactElement {
  const colors = useColors();
  const uiLang = useUiLang();
  const dropProgress = useSharedValue(0);
  const burstProgress = useSharedValue(0);
  const stampStyle = useAnimatedStyle(() => ({
    opacity: dropProgress.get(),
    transform: [{ scale: 2 - dropProgress.get() }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: burstProgress.get(),
    transform: [{ scale: 0.7 + 0.3 * burstProgress.get() }],
  }));

  useEffect(() => {
    dropProgress.set(withDelay(START_DELAY_MS, withTiming(1, { duration: DROP_MS, easing: Easing.in(Easing.cubic) })));
    burstProgress.set(withDelay(START_DELAY_MS + DROP_MS, withTiming(1, { easing: Easing.out(Easing.cubic) })));
  }, [dropProgress, burstProgress]);

  return (
    <View style={styles.area}>
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Svg width={AREA_SIZE} height={AREA_SIZE} viewBox="-50 -50 100 100">
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Line
              key={index}
              x1={42}
              x2={index % 2 === 0 ? 49 : 45}
              stroke={index % 2 === 0 ? colors.accent : colors.margin}
              strokeWidth={1.2}
              strokeLinecap="round"
              transform={`rotate(${(360 * index) / RAY_COUNT})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={stampStyle}>
        <Stamp size={STAMP_SIZE} isFilled>
          <Icon name="star-outline" size={28} />
          <SpanishText variant="heading" color="accent" maxFontSizeMultiplier={1}>
            ¡Muy bien!
          </SpanishText>
          <Text color="accent" maxFontSizeMultiplier={1}>
            {formatDate(date, uiLang, { day: 'numeric', month: 'short' })}
          </Text>
        </Stamp>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { width: AREA_SIZE, height: AREA_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
