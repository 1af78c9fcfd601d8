import { subscribeToSocket, type ServerMessage, type SocketEndpoint } from '@coach/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSessionControl } from './SessionProvider';

/** Subscribes to a class socket. Returns the error while it is disconnected. */
export function useSubscription<E extends SocketEndpoint>(
  endpoint: E,
  { classId, id }: { classId: string; id?: string },
  onMessage: (message: ServerMessage<E>) => void,
): Error | undefined {
  const { api } = useSessionControl();
  const [error, setError] = useState<Error>();
  const handleMessage = useEffectEvent((message: ServerMessage<E>) => {
    setError(undefined);
    onMessage(message);
  });

  useEffect(() => {
    const input = id ? { classId, id } : { classId };
    return subscribeToSocket(api, endpoint, input, {
      onMessage: (message) => handleMessage(message),
      onDisconnect: setError,
    });
  }, [api, endpoint, classId, id]);
  return error;
}
