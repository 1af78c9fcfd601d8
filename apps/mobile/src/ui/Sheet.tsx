import { createContext, useContext, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ignoreDoubleTap } from './doubleTap';
import { IconButton } from './Button';
import { Block, Split } from './Layout';
import { MarginLine } from './PageLines';
import { MAX_SCALED_FONT_SIZE, MaxFontSizeContext, Text } from './Text';
import { spacing, useColors } from './theme';

/** Called when a Sheet below the provider opens or closes, so that the covered screen can pause. */
export const SheetOpenContext = createContext<((isOpen: boolean) => void) | undefined>(undefined);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view while children scroll. */
  footer?: ReactNode;
}

/** A short page over the bottom of the screen. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const onOpenChange = useContext(SheetOpenContext);
  useEffect(() => {
    onOpenChange?.(true);
    return () => onOpenChange?.(false);
  }, [onOpenChange]);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoreDoubleTap(onClose)}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
        />
        <View style={[styles.sheet, { backgroundColor: colors.page, paddingBottom: insets.bottom + spacing.sm }]}>
          <Block hasRule>
            <Split trailing={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}>
              <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
                {title}
              </Text>
            </Split>
          </Block>
          <ScrollView keyboardShouldPersistTaps="handled">
            <MaxFontSizeContext value={MAX_SCALED_FONT_SIZE}>{children}</MaxFontSizeContext>
          </ScrollView>
          {footer && <Block>{footer}</Block>}
          <MarginLine />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
});
