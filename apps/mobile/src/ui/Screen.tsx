import type { CoachContext } from '@coach/content';
import { useFocusEffect } from 'expo-router';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  FlatList,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { FullWidthContext, useMarginWidth } from './fullWidth';
import { goBack } from './goBack';
import { BlankLines, MarginLine } from './PageLines';
import { ProgressBar } from './ProgressBar';
import { MaxFontSizeContext, Text } from './Text';
import { MARGIN_WIDTH, MAX_BAR_FONT_SIZE, spacing, useColors } from './theme';

/** The coach button. The signed-in layout provides it, and every Screen below that shows it. */
export const CoachButtonContext = createContext<ComponentType<{ coachContext?: CoachContext }> | undefined>(undefined);

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** What the screen shows, for the coach. */
  coachContext?: CoachContext;
  /** From 0 to 1. A bar replaces the title, which becomes its label. */
  progress?: number;
  /** A tab has no back arrow, and the tab bar keeps it clear of the home indicator. */
  isTab?: boolean;
  /** Removes the margin and the ruled lines, for exercises, games, talk and tiles. */
  isFullWidth?: boolean;
  /** Stays under the header while children scroll. */
  banner?: ReactNode;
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

function Page({
  title,
  coachContext,
  progress,
  isTab,
  onBack = goBack,
  headerAction,
  banner,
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
  const marginWidth = useMarginWidth();
  const hasBackArrow = !isTab && onBack !== null;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <MaxFontSizeContext value={MAX_BAR_FONT_SIZE}>
          <View style={[styles.header, { borderColor: colors.rule }]}>
            <View style={[styles.back, { width: hasBackArrow ? MARGIN_WIDTH : marginWidth }]}>
              {hasBackArrow && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
            </View>
            <View style={styles.title}>
              {progress === undefined ? (
                <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={headerAction ? 1 : 1.2}>
                  {title}
                </Text>
              ) : (
                <ProgressBar label={title} fraction={progress} />
              )}
            </View>
            <View style={styles.headerAction}>{headerAction}</View>
            {CoachButton && <CoachButton coachContext={coachContext} />}
          </View>
          {banner}
        </MaxFontSizeContext>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onContentSizeChange={() => feedback && scrollViewRef.current?.scrollToEnd()}
          >
            {children}
            <BlankLines />
            {feedback}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <MaxFontSizeContext value={MAX_BAR_FONT_SIZE}>
            <View style={[styles.footer, { paddingLeft: marginWidth + spacing.md, borderColor: colors.rule }]}>
              {footer}
            </View>
          </MaxFontSizeContext>
        )}
      </KeyboardAvoidingView>
      <MarginLine />
      {Platform.OS === 'android' && onBack && onBack !== goBack && <HardwareBackHandler onBack={onBack} />}
    </View>
  );
}

export function Screen({ isFullWidth = false, ...props }: ScreenProps): ReactElement {
  return (
    <FullWidthContext value={isFullWidth}>
      <Page {...props} />
    </FullWidthContext>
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
      ListFooterComponent={props.inverted ? null : <BlankLines />}
      ListFooterComponentStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, borderBottomWidth: 2 },
  back: { alignItems: 'center' },
  headerAction: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minWidth: 96, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
  },
});
