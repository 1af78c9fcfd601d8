import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from './Toast';

/** Returns a function that leaves the app for url, and says so when the phone cannot open it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (url) => void Linking.openURL(url).catch(() => showToast(t('common.loadFailed')));
}
