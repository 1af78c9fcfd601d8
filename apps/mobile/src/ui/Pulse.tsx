import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const PEAK_SCALE = 1.25;

/** Enlarges children briefly each time trigger changes to a value other than 0. */
export function Pulse({ trigger, children }: PropsWithChildren<{ trigger: number }>): ReactElement {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (trigger !== 0)
      scale.set(withSequence(withTiming(PEAK_SCALE, { duration: 90 }), withTiming(1, { duration: 220 })));
  }, [trigger, scale]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
