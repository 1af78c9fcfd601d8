import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import { useSessionControl } from '@/common/session/SessionProvider';
import type { StoredDocument } from '@/store/documents';
import { deleteLearnerStore } from '@/store/openStores';
import { useDeviceDocument } from '@/store/useDocument';
import { useTrySave } from '@/store/useTrySave';
import { useShowToast } from '@/ui/Toast';

/** An account that the server has deleted and whose files are still on this phone. */
export const deletedUserIdDocument: StoredDocument<string | null> = { key: 'deletedUserId', defaultValue: null };

/** Signs a deleted account out, and removes its files once no screen reads them. It resumes after a restart. */
export function DeletedAccountCleanup(): null {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useShowToast();
  const trySave = useTrySave();
  const { session, signOut } = useSessionControl();
  const [deletedUserId, setDeletedUserId] = useDeviceDocument(deletedUserIdDocument);
  const isSignedIn = session?.userId === deletedUserId;

  useEffect(() => {
    if (isSignedIn) void signOut();
    if (isSignedIn || !deletedUserId) return;
    trySave(() => {
      void device.updateWidget([]);
      device.sharing.deleteSharedFiles();
      deleteLearnerStore(device, deletedUserId);
      setDeletedUserId(null);
      showToast(t('settings.deleted'));
    });
  }, [device, deletedUserId, isSignedIn, signOut, setDeletedUserId, showToast, trySave, t]);
  return null;
}
