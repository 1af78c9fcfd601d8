import * as v from 'valibot';
import { ApiError, errorBodySchema, NetworkError } from './errors';

/** A client offers this subprotocol and then its token, since a browser can set no other header on a WebSocket. */
const SOCKET_PROTOCOL = 'coach.v1';
export const NORMAL_CLOSE_CODE = 1000;

/** Text frames are JSON messages. A failure is a last message with an error body. */
export interface SocketEndpoint {
  path: string;
  /** The query string. */
  input: v.GenericSchema<Record<string, string | undefined>, unknown>;
  clientMessage: v.GenericSchema;
  serverMessage: v.GenericSchema;
}

export type ClientMessage<E extends SocketEndpoint> = v.InferOutput<E['clientMessage']>;
export type ServerMessage<E extends SocketEndpoint> = v.InferOutput<E['serverMessage']>;

export interface SocketListeners<Message> {
  onMessage: (message: Message) => void;
  onBinary?: (bytes: Uint8Array) => void;
  /** error is undefined after a normal close. Not called after the client's own close(). */
  onClose: (error: ApiError | NetworkError | undefined) => void;
}

/** Frames that are sent while the socket is not open are dropped. */
export interface SocketConnection<Message> {
  sendMessage: (message: Message) => void;
  sendBinary: (bytes: Uint8Array) => void;
  close: () => void;
}

export function connectSocket<E extends SocketEndpoint>(
  client: { apiUrl: string; WebSocket: typeof WebSocket; token: string },
  endpoint: E,
  input: v.InferInput<E['input']>,
  listeners: SocketListeners<ServerMessage<E>>,
): SocketConnection<ClientMessage<E>> {
  const query = new URLSearchParams(input as Record<string, string>);
  const socket = new client.WebSocket(`${client.apiUrl.replace(/^http/, 'ws')}${endpoint.path}?${query}`, [
    SOCKET_PROTOCOL,
    client.token,
  ]);
  let serverError: ApiError | undefined;

  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }) => {
    if (typeof data !== 'string') return listeners.onBinary?.(new Uint8Array(data));
    const body: unknown = JSON.parse(data);
    if (v.is(errorBodySchema, body)) serverError = new ApiError(body.error.code, body.error.message);
    // A message type from a newer server is ignored.
    const message = v.safeParse(endpoint.serverMessage, body);
    if (message.success) listeners.onMessage(message.output);
  };
  // A close event follows every error event.
  socket.onerror = () => undefined;
  socket.onclose = ({ code }) =>
    listeners.onClose(
      serverError ?? (code === NORMAL_CLOSE_CODE ? undefined : new NetworkError(`The socket closed with code ${code}`)),
    );

  function sendFrame(data: string | ArrayBuffer): void {
    if (socket.readyState === client.WebSocket.OPEN) socket.send(data);
  }

  return {
    sendMessage: (message) => sendFrame(JSON.stringify(message)),
    sendBinary: (bytes) => sendFrame(new Uint8Array(bytes).buffer),
    close() {
      socket.onmessage = socket.onclose = null;
      socket.close(NORMAL_CLOSE_CODE);
    },
  };
}
