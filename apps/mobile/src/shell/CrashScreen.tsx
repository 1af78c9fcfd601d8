import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { findDefaultUiLang } from '@/i18n/createI18n';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

function CrashMessage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} onBack={null}>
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
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  const device = useDevice();
  return (
    <LanguageProvider uiLang={findDefaultUiLang(device.listLanguageCodes())}>
      <CrashMessage {...props} />
    </LanguageProvider>
  );
}
