import { randomUUID } from 'node:crypto';
import {
  ApiError,
  connectSocket,
  endpoints,
  type Chunk,
  type ClientMessage,
  type Endpoints,
  type JsonEndpoint,
  type Output,
  type RequestInput,
  type ServerMessage,
  type SocketConnection,
  type SocketEndpoint,
  type StreamEndpoint,
} from '@coach/contract';
import { getPurchaseKind } from '@coach/domain';
import * as v from 'valibot';
import { WebSocket as NodeWebSocket } from 'ws';
import { TEST_CARD_STORE } from '../dev/payments.fake';
import type { TestServer } from './startTestServer';

// ws implements the part of the standard WebSocket that connectSocket uses.
const WebSocket = NodeWebSocket as unknown as typeof globalThis.WebSocket;

interface ServerAddress {
  url: string;
  fetch?: typeof fetch;
}

type ResponseBody<E> = E extends JsonEndpoint ? Output<E> : E extends StreamEndpoint ? Chunk<E>[] : Buffer;
type EndpointMap = typeof endpoints;

export type TestClient = {
  [Name in keyof EndpointMap]: (input?: RequestInput<EndpointMap[Name]>) => Promise<ResponseBody<EndpointMap[Name]>>;
};

async function callEndpoint(
  { url, fetch = globalThis.fetch }: ServerAddress,
  token: string | undefined,
  endpoint: Endpoints[string],
  input: Record<string, string>,
) {
  const isGet = endpoint.method === 'GET';
  const response = await fetch(`${url}${endpoint.path}${isGet ? `?${new URLSearchParams(input)}` : ''}`, {
    method: endpoint.method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: isGet ? undefined : JSON.stringify(input),
  });
  if (!response.ok) throw new ApiError((await response.json()).error.code);
  if ('contentType' in endpoint)
    return endpoint.contentType === 'application/json' ? response.json() : Buffer.from(await response.arrayBuffer());
  if ('output' in endpoint) return v.parse(endpoint.output, await response.json());
  const lines = (await response.text()).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** One method for each endpoint. A stream resolves to its chunks, and an error status rejects with its code. */
export function createClient(server: ServerAddress, token?: string): TestClient {
  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (input = {}) => callEndpoint(server, token, endpoint, input),
    ]),
  ) as TestClient;
}

export async function signIn(server: TestServer, email = 'learner@example.com') {
  await createClient(server).requestSignInCode({ email });
  const session = await createClient(server).verifySignInCode({ email, code: server.mailer.getLastCode(email) ?? '' });
  return { ...createClient(server, session.token), ...session };
}

/** Runs request in parallel and counts the outcomes by error code, with "ok" for success. */
export async function countOutcomes(requestCount: number, request: (index: number) => Promise<unknown>) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(Array.from({ length: requestCount }, (_, index) => request(index)))) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function createChatMessage(text: string) {
  return { id: randomUUID(), text, uiLang: 'en', localDate: '2027-03-01' };
}

export function createTestCardReceipt(accountId: string, productId: string, paidAt = new Date()) {
  const purchase = { id: randomUUID(), productId, accountId, cardNumber: '4242424242424242', paidAt };
  return { store: TEST_CARD_STORE, kind: getPurchaseKind(productId), token: JSON.stringify(purchase) };
}

/** Connects as the app does. messages and binaries fill as frames arrive, and closePromise resolves to the error, if any. */
export function openSocket<E extends SocketEndpoint>(
  { url }: ServerAddress,
  token: string,
  endpoint: E,
  input: v.InferInput<E['input']> = {},
) {
  const messages: ServerMessage<E>[] = [];
  const binaries: Uint8Array[] = [];
  let connection!: SocketConnection<ClientMessage<E>>;
  const closePromise = new Promise<Error | undefined>((onClose) => {
    const listeners = {
      onMessage: (message: ServerMessage<E>) => messages.push(message),
      onBinary: (bytes: Uint8Array) => binaries.push(bytes),
      onClose,
    };
    connection = connectSocket({ apiUrl: url, WebSocket, token }, endpoint, input, listeners);
  });
  return { ...connection, messages, binaries, closePromise };
}
