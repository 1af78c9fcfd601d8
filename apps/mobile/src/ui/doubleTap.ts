import type { GestureResponderEvent } from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

const DOUBLE_TAP_TIMEOUT_MS = 350;

let previousTap = { x: 0, y: 0, time: -Infinity };

/**
 * Wraps a press handler so that it ignores the second tap of a double tap. All controls share previousTap, since the
 * second tap often lands on the control that has replaced the first one.
 */
export function ignoreDoubleTap(
  onPress: (event: GestureResponderEvent) => void,
): (event: GestureResponderEvent) => void {
  return (event) => {
    // A press from a screen reader or a keyboard has no position, so its distance is NaN and it is never ignored.
    const { pageX = NaN, pageY = NaN, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
    const distance = Math.hypot(pageX - previousTap.x, pageY - previousTap.y);
    if (distance < MIN_TARGET_SIZE && timestamp - previousTap.time < DOUBLE_TAP_TIMEOUT_MS) return;
    previousTap = { x: pageX, y: pageY, time: timestamp };
    onPress(event);
  };
}
