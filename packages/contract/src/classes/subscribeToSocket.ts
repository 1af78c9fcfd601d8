import type * as v from 'valibot';
import type { ApiClient } from '../client';
import { ApiError, isTemporaryError, NetworkError } from '../errors';
import type { ServerMessage, SocketEndpoint } from '../sockets';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

interface SubscriptionListeners<E extends SocketEndpoint> {
  onMessage: (message: ServerMessage<E>) => void;
  /** After a NetworkError the socket reconnects. An ApiError is a refusal, and ends the subscription. */
  onDisconnect: (error: ApiError | NetworkError) => void;
}

/** Keeps a socket connected until the returned function is called. */
export function subscribeToSocket<E extends SocketEndpoint>(
  api: ApiClient,
  endpoint: E,
  input: v.InferInput<E['input']>,
  listeners: SubscriptionListeners<E>,
): () => void {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function openConnection(): { close: () => void } {
    return api.connect(endpoint, input, {
      onMessage(message) {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        listeners.onMessage(message);
      },
      onClose(error) {
        if (error instanceof ApiError && !isTemporaryError(error)) return listeners.onDisconnect(error);
        // Jitter keeps a whole school from reconnecting in the same instant after a restart.
        retryTimer = setTimeout(() => (connection = openConnection()), retryDelayMs * (0.5 + Math.random()));
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        listeners.onDisconnect(new NetworkError(`${endpoint.path} disconnected`, { cause: error }));
      },
    });
  }

  let connection = openConnection();
  return () => {
    clearTimeout(retryTimer);
    connection.close();
  };
}
