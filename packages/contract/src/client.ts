import { createFetch, FetchError, type FetchOptions } from 'ofetch';
import * as v from 'valibot';
import type { Chunk, Endpoint, FileEndpoint, JsonEndpoint, Output, RequestInput, StreamEndpoint } from './endpoint';
import { ApiError, errorBodySchema, NetworkError } from './errors';
import { readBytes, readJsonLines, readTextChunks } from './responseBody';
import {
  connectSocket,
  type ClientMessage,
  type ServerMessage,
  type SocketConnection,
  type SocketEndpoint,
  type SocketListeners,
} from './sockets';

export const APP_VERSION_HEADER = 'x-app-version';

const DEFAULT_TIMEOUT_MS = 20_000;
/** ofetch retries a GET once and never a POST. It counts a network failure as status 500. */
const RETRY_OPTIONS = { retryStatusCodes: [500], retryDelay: 500 };

/** Every method rejects with an ApiError or a NetworkError. */
export interface ApiClient {
  call<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Output<E>>;
  stream<E extends StreamEndpoint>(
    endpoint: E,
    input: RequestInput<E>,
    onChunk: (chunk: Chunk<E>) => void,
  ): Promise<void>;
  download<E extends FileEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Uint8Array>;
  /** For a body that is too large for memory. */
  downloadText<E extends FileEndpoint>(endpoint: E, input: RequestInput<E>): AsyncGenerator<string>;
  connect<E extends SocketEndpoint>(
    endpoint: E,
    input: v.InferInput<E['input']>,
    listeners: SocketListeners<ServerMessage<E>>,
  ): SocketConnection<ClientMessage<E>>;
}

export type SessionEndCode = 'unauthenticated' | 'account_deleted';

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  token?: string;
  appVersion?: string;
  onSessionEnd?: (code: SessionEndCode) => void;
}

function buildRequestOptions(
  { method, timeoutMs = DEFAULT_TIMEOUT_MS }: Endpoint,
  input: unknown,
): FetchOptions<never> {
  // The timeout option of ofetch ends at the first response headers. A signal also covers the retry and the body.
  return { method, [method === 'GET' ? 'query' : 'body']: input, signal: AbortSignal.timeout(timeoutMs) };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, fetch, WebSocket, token, appVersion, onSessionEnd } = options;
  const fetchFromApi = createFetch({ fetch }).create({
    baseURL: apiUrl,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(appVersion && { [APP_VERSION_HEADER]: appVersion }),
    },
    ...RETRY_OPTIONS,
  });
  // The default parser returns invalid JSON, such as a truncated body, as a string.
  const fetchJson = fetchFromApi.create({ parseResponse: JSON.parse });
  const fetchStream = fetchFromApi.create({
    responseType: 'stream',
    async onResponseError({ response }) {
      response._data = await response.json();
    },
  }).raw;

  function throwIfErrorBody(body: unknown): void {
    if (!v.is(errorBodySchema, body)) return;
    const { code, message } = body.error;
    if (code === 'unauthenticated' || code === 'account_deleted') onSessionEnd?.(code);
    throw new ApiError(code, message);
  }

  function throwClientError(cause: Error): never {
    if (cause instanceof FetchError) throwIfErrorBody(cause.data);
    throw cause instanceof ApiError ? cause : new NetworkError('The request failed', { cause });
  }

  return {
    async call(endpoint, input) {
      const body = await fetchJson(endpoint.path, buildRequestOptions(endpoint, input)).catch(throwClientError);
      return v.parse(endpoint.output, body);
    },
    stream(endpoint, input, onChunk) {
      function handleLine(body: unknown): void {
        throwIfErrorBody(body);
        onChunk(v.parse(endpoint.chunk, body));
      }
      return fetchStream(endpoint.path, buildRequestOptions(endpoint, input))
        .then((response) => readJsonLines(response, handleLine))
        .catch(throwClientError);
    },
    download: (endpoint, input) =>
      fetchStream(endpoint.path, buildRequestOptions(endpoint, input)).then(readBytes).catch(throwClientError),
    async *downloadText(endpoint, input) {
      try {
        yield* readTextChunks(await fetchStream(endpoint.path, buildRequestOptions(endpoint, input)));
      } catch (error) {
        throwClientError(error as Error);
      }
    },
    connect: (endpoint, input, listeners) =>
      connectSocket({ apiUrl, WebSocket, token: token ?? '' }, endpoint, input, listeners),
  };
}
