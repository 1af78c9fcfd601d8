import { expect, it, vi } from 'vitest';
import { createApiClient } from './client';
import { NetworkError } from './errors';
import { emptySchema } from './fields';

const ENDPOINT = { method: 'GET', path: '/path', output: emptySchema, chunk: emptySchema };
const ERROR_BODY = { error: { code: 'quota_exceeded', message: 'message' } };

const createClient = (fetch, options = {}) => createApiClient({ apiUrl: '', fetch, ...options });

it.each(['call', 'stream', 'download'])('%s rejects with the code of an error response', async (methodName) => {
  const client = createClient(async () => Response.json(ERROR_BODY, { status: 402 }));

  await expect(client[methodName](ENDPOINT, {})).rejects.toMatchObject({ code: 'quota_exceeded' });
});

it('rejects with the code of an error line in a stream', async () => {
  const client = createClient(async () => new Response(`{}\n${JSON.stringify(ERROR_BODY)}\n`));

  await expect(client.stream(ENDPOINT, {}, vi.fn())).rejects.toMatchObject({ code: 'quota_exceeded' });
});

it.each([
  ['truncated JSON', '{"plan', 200],
  ["a proxy's error page", '<html>', 502],
])('rejects %s with a NetworkError', async (_, body, status) => {
  const client = createClient(async () => new Response(body, { status }));

  await expect(client.call(ENDPOINT, {})).rejects.toThrow(NetworkError);
});

it('times out on a stalled body', async () => {
  const client = createClient(
    async (_, { signal }) =>
      new Response(
        new ReadableStream({ start: (controller) => (signal.onabort = () => controller.error(signal.reason)) }),
      ),
  );

  await expect(client.call({ ...ENDPOINT, timeoutMs: 10 }, {})).rejects.toThrow(NetworkError);
});

it.each([
  ['GET', 2],
  ['POST', 1],
])('sends a %s %i times when the network fails', async (method, expectedCount) => {
  const fetch = vi.fn().mockRejectedValue(new TypeError('fetch failed'));

  await expect(createClient(fetch).call({ ...ENDPOINT, method }, {})).rejects.toThrow(NetworkError);

  expect(fetch).toHaveBeenCalledTimes(expectedCount);
});
