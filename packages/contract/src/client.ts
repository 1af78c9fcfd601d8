import { createFetch } from 'ofetch';
import * as v from 'valibot';
import type { Chunk, Endpoint, FileEndpoint, JsonEndpoint, Output, RequestInput, StreamEndpoint } from './endpoint';
import { ApiError, errorBodySchema, NetworkError } from './errors';
import { readBytes, readJson, readJsonLines } from './responseBody';
import { connectSocket } from './sockets';
import type { ClientMessage, ServerMessage, SocketConnection, SocketEndpoint, SocketListeners } from './sockets';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Every method rejects with an ApiError or a NetworkError. */
export interface ApiClient {
  call<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Output<E>>;
  stream<E extends StreamEndpoint>(
    endpoint: E,
    input: RequestInput<E>,
    onChunk: (chunk: Chunk<E>) => void,
  ): Promise<void>;
  download<E extends FileEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Uint8Array>;
  connect<E extends SocketEndpoint>(
    endpoint: E,
    input: v.InferInput<E['input']>,
    listeners: SocketListeners<ServerMessage<E>>,
  ): SocketConnection<ClientMessage<E>>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  token?: string;
  onUnauthenticated?: () => void;
}

export function createApiClient({ apiUrl, fetch, WebSocket, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  const fetchFromApi = createFetch({ fetch, defaults: { baseURL: apiUrl, headers } });

  function throwIfErrorBody(body: unknown): void {
    if (!v.is(errorBodySchema, body)) return;
    if (body.error.code === 'unauthenticated') onUnauthenticated?.();
    throw new ApiError(body.error.code, body.error.message);
  }

  async function sendRequest<Result>(
    { method, path, timeoutMs = DEFAULT_TIMEOUT_MS }: Endpoint,
    input: unknown,
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    // ofetch's own timeout ends at the response headers and does not cover a stalled body.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetchFromApi.raw(path, {
        method,
        [method === 'GET' ? 'query' : 'body']: input,
        signal: controller.signal,
        responseType: 'stream',
        ignoreResponseError: true,
      });
      if (response.ok) return await readBody(response);
      throwIfErrorBody(await readJson(response));
      throw new Error(`Unexpected status ${response.status}`);
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new NetworkError(`${method} ${path} failed`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    call: async (endpoint, input) => v.parse(endpoint.output, await sendRequest(endpoint, input, readJson)),
    stream: (endpoint, input, onChunk) =>
      sendRequest(endpoint, input, (response) =>
        readJsonLines(response, (body) => {
          throwIfErrorBody(body);
          onChunk(v.parse(endpoint.chunk, body));
        }),
      ),
    download: (endpoint, input) => sendRequest(endpoint, input, readBytes),
    connect: (endpoint, input, listeners) =>
      connectSocket({ apiUrl, WebSocket, token: token ?? '' }, endpoint, input, listeners),
  };
}
