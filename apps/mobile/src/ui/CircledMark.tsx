import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Inline } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';

const [WIDTH, HEIGHT] = [132, 96];
/** An open ellipse whose end overlaps its start. */
const LOOP_PATH = 'M 98 15 C 62 0, 8 16, 6 50 C 4 82, 52 94, 84 88 C 116 82, 131 60, 125 40 C 118 17, 84 8, 44 20';
/** At least the length of LOOP_PATH. */
const LOOP_LENGTH = 420;
const DRAW_MS = 700;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CircledMarkProps extends PropsWithChildren {
  /** Up to five characters. */
  value: number | string;
  label: string;
}

/** value inside an ellipse that is drawn on mount. children go above the label. */
export function CircledMark({ value, label, children }: CircledMarkProps): ReactElement {
  const colors = useColors();
  const dashOffset = useSharedValue(LOOP_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  useEffect(() => dashOffset.set(withTiming(0, { duration: DRAW_MS })), [dashOffset]);

  return (
    <Inline gap="lg">
      <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.mark}>
        <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <AnimatedPath
            d={LOOP_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={LOOP_LENGTH}
            animatedProps={animatedProps}
          />
        </Svg>
        <Text variant="display" color="accent" maxFontSizeMultiplier={1}>
          {value}
        </Text>
      </View>
      <View style={styles.texts}>
        {children}
        <Text variant={children ? 'body' : 'label'} color={children ? 'muted' : 'text'}>
          {label}
        </Text>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-4deg' }],
  },
  texts: { flexShrink: 1 },
});
