import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/Button';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useColors } from '@/ui/theme';

const MAX_SCALE = 5;
const BUTTON_ZOOM_FACTOR = 1.6;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** A picture on the whole screen. A pinch or the buttons zoom it, and a drag moves it. */
export function ImageViewer({
  uri,
  label,
  onClose,
}: {
  uri: string;
  label: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const updateTransform = (zoomFactor: number, changeX: number, changeY: number): void => {
    'worklet';
    const { scale: previousScale, x, y } = transform.get();
    const scale = clampValue(previousScale * zoomFactor, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    transform.set({
      scale,
      x: clampValue((x * scale) / previousScale + changeX, -overflow * width, overflow * width),
      y: clampValue((y * scale) / previousScale + changeY, -overflow * height, overflow * height),
    });
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => updateTransform(scaleChange, 0, 0)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => updateTransform(1, changeX, changeY)),
  );
  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      {/* On Android a Modal is a window of its own, which needs its own root view for gestures. */}
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.viewport}>
            <Animated.Image
              accessible
              alt={label}
              source={{ uri }}
              resizeMode="contain"
              resizeMethod="scale"
              style={[styles.fill, imageStyle]}
            />
          </View>
        </GestureDetector>
        <View style={[styles.toolbar, { borderColor: colors.rule }]}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon="magnify-minus-outline"
            label={t('classes.zoomOut')}
            onPress={() => updateTransform(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('classes.zoomIn')}
            onPress={() => updateTransform(BUTTON_ZOOM_FACTOR, 0, 0)}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.sm, borderTopWidth: 1 },
});
