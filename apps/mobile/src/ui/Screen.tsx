import type { CoachContext } from '@coach/content';
import { useFocusEffect } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';
import { createContext, useCallback, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';
import { BackHandler, FlatList, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { goBack } from './goBack';
import { BlankLines, MarginLine } from './PageLines';
import { ProgressBar } from './ProgressBar';
import { MaxFontSizeContext, Text } from './Text';
import { MARGIN_WIDTH, MAX_BAR_FONT_SIZE, MIN_TARGET_SIZE, spacing, useColors } from './theme';

/** The coach button. The signed-in layout provides it, and every Screen below that shows it. */
export const CoachButtonContext = createContext<ComponentType<{ coachContext?: CoachContext }> | undefined>(undefined);

/** The blank space under the last row, which lets it scroll clear of the coach button. */
const COACH_BUTTON_CLEARANCE = MIN_TARGET_SIZE + spacing.xl;

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** What the screen shows, for the coach. */
  coachContext?: CoachContext;
  /** From 0 to 1. A bar replaces the title, which becomes its label. */
  progress?: number;
  /** A tab has no back arrow, and the tab bar keeps it clear of the home indicator. */
  isTab?: boolean;
  /** null hides the back arrow. */
  onBack?: (() => void) | null;
  headerAction?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False when children scroll by themselves, as List does. */
  isScrollable?: boolean;
  /** The result of an answer, kept in view at the bottom of the page. */
  feedback?: ReactNode;
}

/** Makes Android's back button do what the back arrow does. */
function HardwareBackHandler({ onBack }: { onBack: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return null;
}

export function Screen({
  title,
  coachContext,
  progress,
  isTab,
  onBack = goBack,
  headerAction,
  footer,
  isScrollable = true,
  feedback,
  children,
}: ScreenProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const CoachButton = useContext(CoachButtonContext);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <MaxFontSizeContext value={MAX_BAR_FONT_SIZE}>
          <View style={[styles.header, { borderColor: colors.rule }]}>
            <View style={styles.back}>
              {!isTab && onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
            </View>
            <View style={styles.title}>
              {progress === undefined ? (
                <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2}>
                  {title}
                </Text>
              ) : (
                <ProgressBar label={title} fraction={progress} />
              )}
            </View>
            {headerAction}
          </View>
        </MaxFontSizeContext>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onContentSizeChange={() => feedback && scrollViewRef.current?.scrollToEnd()}
          >
            {children}
            <BlankLines minHeight={footer ? spacing.lg : COACH_BUTTON_CLEARANCE} />
            {feedback}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <MaxFontSizeContext value={MAX_BAR_FONT_SIZE}>
            <View style={[styles.footer, { borderColor: colors.rule }]}>{footer}</View>
          </MaxFontSizeContext>
        )}
      </KeyboardAvoidingView>
      <MarginLine />
      {CoachButton && (
        <View style={[styles.coachButton, { bottom: bottomInset + spacing.lg }]}>
          <CoachButton coachContext={coachContext} />
        </View>
      )}
      {Platform.OS === 'android' && onBack && onBack !== goBack && <HardwareBackHandler onBack={onBack} />}
    </View>
  );
}

/** A virtualized list, for a Screen with isScrollable false. */
export function List<Entry>(props: FlatListProps<Entry>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListFooterComponent={props.inverted ? null : <BlankLines minHeight={COACH_BUTTON_CLEARANCE} />}
      ListFooterComponentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, borderBottomWidth: 2 },
  back: { width: MARGIN_WIDTH, alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: { flexGrow: 1 },

  coachButton: { position: 'absolute', left: (MARGIN_WIDTH - MIN_TARGET_SIZE) / 2 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: MARGIN_WIDTH + spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
  },
});
