import { usePurchaseRecovery } from '@/features/plans/usePurchaseRecovery';
import { useNotificationTaps } from '@/features/reminders/useNotificationTaps';
import { usePushRegistration } from '@/features/reminders/usePushRegistration';
import { useWidgetUpdates } from '@/features/widget/useWidgetUpdates';

/** Synchronizes the store, notifications and the widget with the signed-in account. */
export function DeviceEffects(): null {
  usePurchaseRecovery();
  usePushRegistration();
  useNotificationTaps();
  useWidgetUpdates();
  return null;
}
