import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useDeviceDocument, useDeviceStore } from '@/store/useDocument';
import { useShowToast } from '@/ui/Toast';
import { useSessionControl } from './SessionProvider';
import { deletedUserIdDocument, eraseAccount, revokeSignedOutTokens } from './signedOutAccounts';

/** Revokes ended sessions, and erases a deleted account once no screen reads its store. Both resume after a restart. */
export function AccountCleanup(): null {
  const { t } = useTranslation();
  const device = useDevice();
  const deviceStore = useDeviceStore();
  const showToast = useShowToast();
  const { session, signOut } = useSessionControl();
  const [deletedUserId, setDeletedUserId] = useDeviceDocument(deletedUserIdDocument);
  const isSignedIn = session?.userId === deletedUserId;

  // As a query it runs again on reconnecting, on returning to the app, and when its key changes.
  useQuery({
    queryKey: ['signedOutAccounts', session?.userId],
    enabled: !deletedUserId,
    async queryFn() {
      const result = await revokeSignedOutTokens({ device, deviceStore });
      if (result.deletedUserId) setDeletedUserId(result.deletedUserId);
      return result;
    },
  });

  const eraseDeletedAccount = useEffectEvent(async (userId: string) => {
    void device.updateWidget([]);
    device.sharing.deleteSharedFiles();
    await eraseAccount({ device, deviceStore }, userId);
    setDeletedUserId(null);
    showToast(t('settings.deleted'));
  });

  useEffect(() => {
    if (isSignedIn) void signOut();
    else if (deletedUserId) void eraseDeletedAccount(deletedUserId);
  }, [deletedUserId, isSignedIn, signOut]);
  return null;
}
