import { ApiError, errorBodySchema } from '@coach/contract';
import type {
  Chunk,
  Endpoint,
  FileEndpoint,
  JsonEndpoint,
  Output,
  RequestInput,
  StreamEndpoint,
} from '@coach/contract';
import { createFetch } from 'ofetch';
import * as v from 'valibot';
import { readBytes, readJson, readJsonLines } from './responseBody';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The server was not reached, or its answer did not arrive whole. */
export class NetworkError extends Error {}

/** Every method rejects with an ApiError or a NetworkError. */
export interface ApiClient {
  call<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Output<E>>;
  stream<E extends StreamEndpoint>(
    endpoint: E,
    input: RequestInput<E>,
    onChunk: (chunk: Chunk<E>) => void,
  ): Promise<void>;
  download<E extends FileEndpoint>(endpoint: E, input: RequestInput<E>): Promise<Uint8Array>;
}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  token?: string;
  onUnauthenticated?: () => void;
}

export function createApiClient({ apiUrl, fetch, token, onUnauthenticated }: ApiClientOptions): ApiClient {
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
  };
}
