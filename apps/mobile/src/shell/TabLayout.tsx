import { Icon } from '@/ui/Icon';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Button';
import { Tabs, type BottomTabBarButtonProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', title: 'navigation.today', icon: 'notebook-outline' },
  { name: 'library', title: 'navigation.library', icon: 'bookshelf' },
  { name: 'practice', title: 'navigation.practice', icon: 'pencil-outline' },
  { name: 'chat', title: 'navigation.coach', icon: 'message-text-outline' },
  { name: 'profile', title: 'navigation.profile', icon: 'account-outline' },
] as const;

/** A Touchable, so that a double tap on a screen's footer does not also press the tab that replaces it. */
function TabButton({ onPress, style, children, ...props }: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      onPress={onPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        // Five enlarged labels do not fit the bar, and would be cut to a few letters.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, fontWeight: '500', letterSpacing: -0.2 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: t(title),
            tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
