import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countOutcomes, createClient, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';

const email = 'learner@example.com';

async function requestCode(server) {
  const client = createClient(server);
  await client.requestSignInCode({ email });
  const code = server.mailer.getLastCode(email);
  return { client, code, incorrectCode: code === '000000' ? '000001' : '000000' };
}

async function exhaustCode(server) {
  const { client, incorrectCode } = await requestCode(server);
  await countOutcomes(5, () => client.verifySignInCode({ email, code: incorrectCode }));
}

it('normalizes case and whitespace in the address and the code', async () => {
  const server = await createTestServer();
  const { userId } = await signIn(server);
  const { client, code } = await requestCode(server);

  const session = await client.verifySignInCode({
    email: ' Learner@Example.COM ',
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(session.userId).toBe(userId);
});

it('accepts an apostrophe in an address', async () => {
  expect(await signIn(await createTestServer(), "o'brien@example.com")).toMatchObject({ email: "o'brien@example.com" });
});

it('answers a code request the same for known and unknown addresses', async () => {
  const server = await createTestServer();
  const client = await signIn(server);

  expect(await client.requestSignInCode({ email })).toEqual(
    await client.requestSignInCode({ email: 'new@example.com' }),
  );
});

it('refuses a code after 10 minutes', async () => {
  const server = await createTestServer();
  const { client, code } = await requestCode(server);

  server.clock.advanceMinutes(10);

  await expect(client.verifySignInCode({ email, code })).rejects.toThrow('code_expired');
});

it('accepts a code once', async () => {
  const { client, code } = await requestCode(await createTestServer());

  expect(await countOutcomes(4, () => client.verifySignInCode({ email, code }))).toMatchObject({ ok: 1 });
});

it('shares five attempts between parallel guesses', async () => {
  const { client, incorrectCode } = await requestCode(await createTestServer());

  const outcomes = await countOutcomes(30, () => client.verifySignInCode({ email, code: incorrectCode }));

  expect(outcomes).toEqual({ code_incorrect: 5, code_expired: 25 });
});

it('sends an address five codes an hour', async () => {
  const client = createClient(await createTestServer());

  expect(await countOutcomes(6, () => client.requestSignInCode({ email }))).toEqual({ ok: 5, rate_limited: 1 });
});

describe('after 20 failed guesses', () => {
  async function createAttackedServer() {
    const server = await createTestServer();
    await exhaustCode(server);
    await exhaustCode(server);
    await exhaustCode(server);
    await exhaustCode(server);
    return server;
  }

  it('signs the owner in with a 10-digit code', async () => {
    const { client, code } = await requestCode(await createAttackedServer());

    expect(code).toHaveLength(10);
    expect(await client.verifySignInCode({ email, code })).toMatchObject({ email });
  });

  it('returns to 6 digits a day later', async () => {
    const server = await createAttackedServer();

    server.clock.advanceDays(1);

    expect(await createClient(server).requestSignInCode({ email })).toEqual({ codeLength: 6 });
  });
});

describe('the review account', () => {
  const settings = { secret: 'test-secret', reviewEmail: 'review@example.com', reviewCode: '0123456789' };

  async function signInWithReviewCode(server, address) {
    await createClient(server).requestSignInCode({ email: address });
    return createClient(server).verifySignInCode({ email: address, code: settings.reviewCode });
  }

  it('signs in with the configured code and no mail', async () => {
    const server = await createTestServer({ settings });

    expect(await signInWithReviewCode(server, settings.reviewEmail)).toMatchObject({ email: settings.reviewEmail });
    expect(server.mailer.sentMessages).toEqual([]);
  });

  it('shares its code with no other address', async () => {
    await expect(signInWithReviewCode(await createTestServer({ settings }), email)).rejects.toThrow('code_incorrect');
  });
});

describe('the limit by IP address', () => {
  const requestFrom = (server, remoteAddress, forwardedAddress) =>
    server.inject({
      method: 'POST',
      url: '/session/request',
      body: { email: `${randomUUID()}@example.com` },
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedAddress },
    });

  it.each([
    ['passes the 2,001st request of a school', 2000, '127.0.0.1', '192.0.2.1', 200],
    ['refuses the 3,001st request of a school', 3000, '127.0.0.1', '192.0.2.1', 429],
    ['separates the clients of a proxy on loopback', 3000, '127.0.0.1', '192.0.2.2', 200],
    ['ignores X-Forwarded-For from any other peer', 3000, '198.51.100.1', '192.0.2.2', 429],
  ])('%s', async (_, count, remoteAddress, forwardedAddress, expectedStatus) => {
    const server = await createTestServer();
    await requestFrom(server, remoteAddress, '192.0.2.1');
    await server.database.updateTable('rateLimits').set({ count }).execute();

    expect((await requestFrom(server, remoteAddress, forwardedAddress)).statusCode).toBe(expectedStatus);
  });
});

it('keeps the delivered code valid when a resend fails', async () => {
  const server = await createTestServer();
  const { client, code } = await requestCode(server);
  server.mailer.sendMail = () => Promise.reject(new Error('refused'));
  await expect(client.requestSignInCode({ email })).rejects.toThrow('mail_unavailable');

  expect(await client.verifySignInCode({ email, code })).toMatchObject({ email });
});

it('stores and logs neither the code nor the token', async () => {
  const server = await createTestServer();
  const { token } = await signIn(server);
  const { code } = await requestCode(server);

  const storedText = JSON.stringify([
    await server.database.selectFrom('signInCodes').selectAll().execute(),
    await server.database.selectFrom('sessions').selectAll().execute(),
    server.logLines,
  ]);

  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
});

it('revokes the token at sign-out', async () => {
  const client = await signIn(await createTestServer());

  await client.revokeSession();

  await expect(client.getEntitlements()).rejects.toThrow('unauthenticated');
});

it('ends a session that is unused for 180 days', async () => {
  const server = await createTestServer();
  const client = await signIn(server);

  server.clock.advanceDays(181);

  await expect(client.getEntitlements()).rejects.toThrow('unauthenticated');
});

it('extends a session that is used', async () => {
  const server = await createTestServer();
  const client = await signIn(server);

  server.clock.advanceDays(100);
  await client.getEntitlements();
  server.clock.advanceDays(100);

  expect(await client.getEntitlements()).toMatchObject({ plan: 'free' });
});
