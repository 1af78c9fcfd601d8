import { ApiError, NORMAL_CLOSE_CODE } from '@coach/contract';
import type { ClientMessage, ServerMessage, SocketConnection, SocketEndpoint } from '@coach/contract';
import type { FastifyInstance } from 'fastify';
import PQueue from 'p-queue';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { AuthenticateToken, Caller } from './caller';
import { reportError } from './errors';
import { parseRequestValue } from './parseRequestValue';
import { createTaskTracker } from './taskTracker';

const HEARTBEAT_INTERVAL_MS = 20_000;
const MAX_QUEUED_FRAME_COUNT = 500;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

export interface ServerConnection<Message> extends SocketConnection<Message> {
  /** Sends the error and closes the socket. */
  fail: (error: unknown) => void;
}

/** These are called one at a time, in the order of the frames. One that throws fails the connection. */
interface ServerSocketListeners<Message> {
  onMessage?: (message: Message) => Promise<void> | void;
  onBinary?: (bytes: Buffer) => Promise<void> | void;
  /** isClean is false when the connection dropped or failed. */
  onClose?: (isClean: boolean) => Promise<void> | void;
}

export type SocketHandler<E extends SocketEndpoint> = (
  input: v.InferOutput<E['input']>,
  caller: Caller,
  connection: ServerConnection<ServerMessage<E>>,
) => Promise<ServerSocketListeners<ClientMessage<E>>>;

/** Ends a socket whose peer stops answering pings, and calls onHeartbeat at each ping. */
function startHeartbeat(socket: WebSocket, onHeartbeat: () => void): void {
  let hasPong = true;
  const timer = setInterval(() => {
    if (!hasPong) return socket.terminate();
    hasPong = false;
    socket.ping();
    onHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (hasPong = true));
  socket.on('close', () => clearInterval(timer));
}

export function addSocketRoute<E extends SocketEndpoint>(
  server: FastifyInstance,
  authenticateToken: AuthenticateToken,
  endpoint: E,
  handler: SocketHandler<E>,
): void {
  const messageSchema = v.pipe(v.string(), v.parseJson(), endpoint.clientMessage);
  const trackTask = createTaskTracker(server);

  server.get(endpoint.path, { websocket: true }, (socket, request) => {
    const token = request.headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '';
    let listeners: ServerSocketListeners<ClientMessage<E>> = {};
    const queue = new PQueue({ concurrency: 1 });
    let hasFailed = false;

    function sendFrame(data: string | Uint8Array): void {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else if (socket.readyState === socket.OPEN) socket.send(data);
    }

    const connection: ServerConnection<unknown> = {
      sendMessage: (message) => sendFrame(JSON.stringify(message)),
      sendBinary: sendFrame,
      close: () => socket.close(NORMAL_CLOSE_CODE),
      fail(error) {
        hasFailed = true;
        connection.sendMessage(reportError(error, request.log));
        connection.close();
      },
    };

    function enqueueTask(task: () => Promise<void> | void): Promise<void> {
      // The failure is handled inside the queue, so that the next task sees hasFailed.
      return queue.add(() => Promise.resolve().then(task).catch(connection.fail));
    }

    void enqueueTask(async () => {
      const caller = await authenticateToken(token);
      listeners = await handler(parseRequestValue(endpoint.input, request.query), caller, connection);
    });

    socket.on('message', (data: Buffer, isBinary) => {
      if (hasFailed) return;
      if (queue.size >= MAX_QUEUED_FRAME_COUNT) return connection.fail(new ApiError('rate_limited'));
      void enqueueTask(() => {
        if (hasFailed) return;
        if (isBinary) return listeners.onBinary?.(data);
        const message = parseRequestValue(messageSchema, data.toString());
        return listeners.onMessage?.(message);
      });
    });

    const closePromise = new Promise((resolve) => socket.once('close', resolve));
    trackTask(
      closePromise.then((code) => enqueueTask(() => listeners.onClose?.(code === NORMAL_CLOSE_CODE && !hasFailed))),
    );

    // Signing out or deleting the account also ends its sockets.
    startHeartbeat(socket, () => void authenticateToken(token).catch(connection.fail));
  });
}
