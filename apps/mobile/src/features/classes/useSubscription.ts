import { hasErrorCode, subscribeToSocket, type ServerMessage, type SocketEndpoint } from '@coach/contract';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useApi, useIsOnline } from '@/api/useApi';
import { useRefreshMembership } from './useRefreshMembership';

/**
 * Subscribes to a class socket while the screen is focused and online. Returns the error while it is disconnected.
 * A locked phone's socket ends without a close event, so each return to the foreground opens a new one.
 */
export function useSubscription<E extends SocketEndpoint>(
  endpoint: E,
  { classId, id }: { classId: string; id?: string },
  onMessage: (message: ServerMessage<E>) => void,
): Error | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isEnabled = useIsFocused() && isForeground && isOnline;
  const refreshMembership = useRefreshMembership();
  const [error, setError] = useState<Error>();
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToSocket(api, endpoint, id ? { classId, id } : { classId }, {
      onMessage(message) {
        setError(undefined);
        handleMessage(message);
      },
      onDisconnect(cause) {
        setError(cause);
        if (hasErrorCode(cause, 'forbidden')) void refreshMembership();
      },
    });
  }, [api, endpoint, classId, id, isEnabled, refreshMembership]);

  return error;
}
