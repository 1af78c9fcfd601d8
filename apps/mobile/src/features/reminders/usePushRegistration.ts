import { endpoints } from '@coach/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { useProfile, useProgress } from '@/store/useProgress';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the permission after the first lesson, and keeps the server's push token and reminder current. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications, clock } = useDevice();
  const { uiLang, reminderTime } = useProfile();
  const hasFinishedLesson = Object.values(useProgress('activityLog')).some((kinds) => kinds?.includes('lesson'));
  const { isGranted, hasAsked, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (hasFinishedLesson && !hasAsked) requestPermission();
  }, [hasFinishedLesson, hasAsked, requestPermission]);

  // The query also runs when the app comes to the front, which picks up a new time zone or token.
  useQuery({
    queryKey: ['pushRegistration', uiLang, reminderTime],
    enabled: isGranted === true,
    queryFn: async () => {
      await api.call(endpoints.setReminder, { time: reminderTime, timeZone: clock.getTimeZone() });
      return api.call(endpoints.registerPushToken, { token: await notifications.getPushToken(), uiLang });
    },
  });
}
