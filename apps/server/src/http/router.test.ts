import { endpoints } from '@coach/contract';
import { expect, it } from 'vitest';
import { createClient, signIn } from '../../test/client';
import { createTestServer } from '../../test/createTestServer';

it.each([
  ['invalid JSON', '/sync', '{"cursor":', 400, 'invalid_request'],
  ['an empty body', '/sync', '', 400, 'invalid_request'],
  ['a null body', '/chat', 'null', 400, 'invalid_request'],
  ['a field of the wrong type', '/sync', '{"cursor":"0","events":[]}', 400, 'invalid_request'],
  ['a __proto__ key', '/sync', '{"__proto__":{},"cursor":0,"events":[]}', 400, 'invalid_request'],
  ['deep nesting', '/sync', `{"cursor":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 400, 'invalid_request'],
  ['too many events', '/sync', JSON.stringify({ cursor: 0, events: Array(1001).fill(0) }), 400, 'invalid_request'],
  ['a line break in an address', '/session/request', '{"email":"a@b.ie\\r\\nBcc: c@d.ie"}', 400, 'invalid_request'],
  ['a body over 2 MiB', '/chat', JSON.stringify({ text: 'a'.repeat(2_100_000) }), 413, 'payload_too_large'],
  ['a malformed path', '/%E0%A4', '{}', 400, 'invalid_request'],
  ['an unknown path', '/unknown', '{}', 404, 'not_found'],
])('refuses %s', async (_, path, body, expectedStatus, expectedCode) => {
  const server = await createTestServer();
  const headers = { authorization: `Bearer ${(await signIn(server)).token}`, 'content-type': 'application/json' };

  const response = await server.inject({ method: 'POST', url: path, headers, body });

  expect([response.statusCode, response.json().error.code]).toEqual([expectedStatus, expectedCode]);
});

it('requires a token everywhere but at sign-in', async () => {
  const client = createClient(await createTestServer());
  const names = Object.keys(endpoints);

  const codes = await Promise.all(names.map((name) => client[name]().catch(({ code }) => code)));

  expect(names.filter((_, index) => codes[index] !== 'unauthenticated')).toEqual([
    'requestSignInCode',
    'verifySignInCode',
    'deleteAccountWithCode',
    'getLegalUrls',
  ]);
});

it('logs no query string', async () => {
  const server = await createTestServer();

  await (await signIn(server)).getSpeech({ text: 'Tengo un secreto' });

  expect(server.logLines.join()).not.toContain('secreto');
});
