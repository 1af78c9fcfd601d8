import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '@/createRequiredContext';
import { Text } from './Text';
import { CORNER_RADIUS, spacing, useColors } from './theme';

const TOAST_DURATION_MS = 5000;

const [ToastContext, useShowToast] = createRequiredContext<(message: string) => void>('ToastContext');
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string>();

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <View role="alert" style={[styles.toast, { top: insets.top + spacing.sm, backgroundColor: colors.text }]}>
          <Text color="page">{message}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
});
