import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { goBack } from './goBack';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('navigation.notFoundTitle')}
        body={t('navigation.notFoundBody')}
        action={{ label: t('navigation.leave'), onPress: goBack }}
      />
    </Screen>
  );
}
