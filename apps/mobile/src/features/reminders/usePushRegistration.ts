import { listCompletions } from '@coach/domain';
import { endpoints, isTemporaryError } from '@coach/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { useProfile, useProgress } from '@/store/useProgress';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the permission after the first lesson, and keeps the server's push token and time zone current. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications, clock } = useDevice();
  const { uiLang } = useProfile();
  const hasFinishedLesson = listCompletions(useProgress('completions'), 'lesson').length > 0;
  const { isGranted, hasAsked, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (hasFinishedLesson && !hasAsked) requestPermission();
  }, [hasFinishedLesson, hasAsked, requestPermission]);

  // The query also runs on each return to the foreground, which registers a changed time zone or token.
  useQuery({
    queryKey: ['pushRegistration', uiLang],
    enabled: isGranted === true,
    retry: (_failureCount, error) => isTemporaryError(error),
    queryFn: async () => {
      const token = await notifications.getPushToken();
      return api.call(endpoints.registerPushToken, { token, uiLang, timeZone: clock.getTimeZone() });
    },
  });
}
