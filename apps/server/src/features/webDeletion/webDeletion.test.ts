import { expect, it } from 'vitest';
import { createClient, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { findUser } from '../session/queries';

const email = 'learner@example.com';

async function requestDeletion(server, code?) {
  const client = createClient(server);
  await client.requestSignInCode({ email });
  return client.deleteAccountWithCode({ email, code: code ?? server.mailer.getLastCode(email) });
}

it('deletes the account with its sign-in code', async () => {
  const server = await createTestServer();
  await signIn(server, email);

  expect(await requestDeletion(server)).toEqual({ hadAccount: true });
  expect(await findUser(server.database, { email })).toBeUndefined();
});

it('deletes nothing with an incorrect code', async () => {
  const server = await createTestServer();
  await signIn(server, email);

  await expect(requestDeletion(server, '0123456789')).rejects.toThrow('code_incorrect');
  expect(await findUser(server.database, { email })).toBeDefined();
});

it('reports an address that has no account', async () => {
  expect(await requestDeletion(await createTestServer())).toEqual({ hadAccount: false });
});
