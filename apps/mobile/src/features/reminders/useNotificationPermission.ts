import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/useDevice';
import type { StoredDocument } from '@/store/documents';
import { useDeviceDocument } from '@/store/useDocument';

const hasAskedDocument: StoredDocument<boolean> = { key: 'hasAskedForNotifications', defaultValue: false };

interface NotificationPermission {
  /** undefined until the system has answered. It is read again on each return to the foreground. */
  isGranted: boolean | undefined;
  hasAsked: boolean;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const [hasAsked, setHasAsked] = useDeviceDocument(hasAskedDocument);
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    networkMode: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(t('settings.notificationChannel')),
    onMutate: () => setHasAsked(true),
    onSettled: () => refetch(),
  });
  return { isGranted, hasAsked, requestPermission };
}
