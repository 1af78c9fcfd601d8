import { expect, it } from 'vitest';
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

it('signs in to one account however the address and code are typed', async () => {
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

it('refuses guesses after 20 failures in a day', async () => {
  const server = await createTestServer();
  await exhaustCode(server);
  await exhaustCode(server);
  await exhaustCode(server);
  await exhaustCode(server);
  const { client, code } = await requestCode(server);

  await expect(client.verifySignInCode({ email, code })).rejects.toThrow('rate_limited');
});

it('lets 300 students sign in from one IP address', async () => {
  const server = await createTestServer();

  expect(await countOutcomes(300, (index) => signIn(server, `student${index}@example.com`))).toEqual({ ok: 300 });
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

it('reports a mail failure', async () => {
  const server = await createTestServer({ mailer: { sendMail: () => Promise.reject(new Error('refused')) } });

  await expect(createClient(server).requestSignInCode({ email })).rejects.toThrow('mail_unavailable');
});
