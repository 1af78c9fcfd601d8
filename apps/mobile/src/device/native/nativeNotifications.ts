import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '@/device/notifications';

/** The server's messages and app.json name it too. */
const ANDROID_CHANNEL_ID = 'default';

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission(channelName) {
      // Android asks for the permission only once a channel exists. On iOS this call does nothing.
      await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.DEFAULT,
      });
      await ExpoNotifications.requestPermissionsAsync();
    },
    getPushToken: async () => (await ExpoNotifications.getExpoPushTokenAsync()).data,
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const href = response?.notification.request.content.data?.href;
        ExpoNotifications.clearLastNotificationResponse();
        if (typeof href === 'string') listener(href);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
