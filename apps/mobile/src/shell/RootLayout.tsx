import { QueryProvider, useQueryEventSources } from '@/api/QueryProvider';
import { useDevice } from '@/device/useDevice';
import { SessionProvider, useSessionControl } from '@/common/session/SessionProvider';
import { AccountCleanup } from '@/common/session/AccountCleanup';
import { useDeviceUiLang } from '@/common/profile/useDeviceUiLang';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { openDeviceStore } from '@/store/openStores';
import { DeviceStoreContext } from '@/store/useDocument';
import { useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';
import { useAppFonts } from '@/ui/useAppFonts';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { JoinLinkSaver } from '@/features/classes/joinLink';

function RootStack(): ReactElement {
  const colors = useColors();
  const { session } = useSessionControl();
  const uiLang = useDeviceUiLang();
  return (
    <LanguageProvider uiLang={uiLang}>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={session !== undefined}>
            <Stack.Screen name="(learner)" />
          </Stack.Protected>
          <Stack.Protected guard={session === undefined}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
      <AccountCleanup />
      <JoinLinkSaver />
    </LanguageProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const device = useDevice();
  const [deviceStore] = useState(() => openDeviceStore(device));
  const areFontsReady = useAppFonts();
  useQueryEventSources();
  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);
  if (!areFontsReady) return null;

  return (
    <DeviceStoreContext value={deviceStore}>
      <ToastProvider>
        <SessionProvider>
          <QueryProvider>
            <StatusBar />
            <RootStack />
          </QueryProvider>
        </SessionProvider>
      </ToastProvider>
    </DeviceStoreContext>
  );
}
