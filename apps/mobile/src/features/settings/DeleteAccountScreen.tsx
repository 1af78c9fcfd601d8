import { endpoints } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '@/api/RequestStatus';
import { useRequestSync } from '@/common/sync/useSync';
import { useApi } from '@/api/useApi';
import { ManageSubscriptionRow } from '@/common/entitlements/ManageSubscriptionRow';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useDeviceDocument } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { SelectionRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { deletedUserIdDocument } from '@/common/session/signedOutAccounts';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const requestSync = useRequestSync();
  const { session } = useSessionControl();
  const [, setDeletedUserId] = useDeviceDocument(deletedUserIdDocument);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const {
    mutate: deleteAccount,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => api.call(endpoints.deleteAccount, {}),
    onSuccess: () => setDeletedUserId(session?.userId ?? null),
    // When only the response was lost, the next request learns of the deletion.
    onError: () => void requestSync(),
  });

  return (
    <Screen
      title={t('settings.deleteAccount')}
      feedback={error && <RequestError error={error} />}
      footer={
        <Button
          icon="delete-outline"
          label={t('settings.deleteNow')}
          isDisabled={!isConfirmed}
          isBusy={isPending}
          onPress={deleteAccount}
        />
      }
    >
      <Block hasRule gap="xs" margin={<Icon name="alert-outline" color="error" />}>
        <Text variant="label">{session?.email}</Text>
        <Text>{t('settings.deleteDetail')}</Text>
      </Block>
      <Block hasRule gap="xs" margin={<Icon name="credit-card-outline" />}>
        <Text variant="label">{t('settings.cancelFirst')}</Text>
        <Text>{t('settings.cancelFirstDetail')}</Text>
      </Block>
      <ManageSubscriptionRow />
      <SelectionRow
        role="checkbox"
        title={t('settings.deleteConfirmation')}
        isChecked={isConfirmed}
        onPress={() => setIsConfirmed(!isConfirmed)}
      />
    </Screen>
  );
}
