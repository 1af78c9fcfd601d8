import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished, vi } from 'vitest';

/** A local server that answers each request with the next responder, and repeats the last one. */
export async function startHttpStub(...responders) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    responders[Math.min(requests.length, responders.length) - 1](response, requests.at(-1));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Makes the next AbortSignal.timeout start when respond has run, so that a slow machine cannot abort the request. */
export function timeOutAfterResponse(respond) {
  const controller = new AbortController();
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  onTestFinished(() => spy.mockRestore());

  return (response) => {
    respond(response);
    setTimeout(() => controller.abort(), 100);
  };
}

const JSON_HEADERS = { 'content-type': 'application/json' };

export const respondWithJson =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));

export const FAILING_RESPONDERS = [
  ['a stalled body', (response) => response.writeHead(200, JSON_HEADERS).write('{')],
  ['a cut body', (response) => response.writeHead(200, JSON_HEADERS).write('{', () => response.destroy())],
  ['invalid JSON', (response) => response.writeHead(200, JSON_HEADERS).end('{"data')],
  ['status 429', respondWithJson({}, 429)],
  ['status 500', respondWithJson({}, 500)],
  ['an empty reply', (response) => response.end()],
];
