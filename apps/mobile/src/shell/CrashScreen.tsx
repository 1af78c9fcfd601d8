import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { findDefaultUiLang } from '@/i18n/createI18n';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, type ScreenProps } from '@/ui/Screen';

/** Replaces one screen. The navigator and the other screens stay mounted. */
export function CrashScreen({ retry, onBack }: ErrorBoundaryProps & Pick<ScreenProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={onBack}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('navigation.crashTitle')}
        body={t('navigation.crashBody')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </Screen>
  );
}

/** Shown in place of the root layout, so it cannot use the stores or the saved language. */
export function RootCrashScreen(props: ErrorBoundaryProps): ReactElement {
  const device = useDevice();
  return (
    <LanguageProvider uiLang={findDefaultUiLang(device.listLanguageCodes())}>
      <CrashScreen {...props} onBack={null} />
    </LanguageProvider>
  );
}
