import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from './Row';
import { useShowToast } from './Toast';

/** A row that leaves the app. */
export function LinkRow({ url, ...props }: { title: string; subtitle?: string; url: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (
    <Row
      icon="open-in-new"
      onPress={() => Linking.openURL(url).catch(() => showToast(t('common.loadFailed')))}
      {...props}
    />
  );
}
