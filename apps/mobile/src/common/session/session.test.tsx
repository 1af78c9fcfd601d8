import { endpoints } from '@coach/contract';
import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openScreen, pressControl, renderSignedInApp, emitAppState } from '@test/app';
import { createResponseLosingDevice } from '@test/createTestDevice';
import { signInWithCode } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

const CARD = { type: 'cardAdded', cardId: 'perro' };

async function returnToApp() {
  await emitAppState('background');
  await emitAppState('active');
}

async function expectErasedPhone(device) {
  await screen.findByText('Your account has been deleted.');
  expect([...device.databases.keys()]).toEqual(['device.db']);
}

describe('a deleted account', () => {
  it('is erased from a second phone', async () => {
    const session = await createAccount();
    const device = await renderSignedInApp(session);

    await createApi(session).deleteAccount();
    await returnToApp();

    await expectErasedPhone(device);
  });

  it('is erased from the deleting phone when the response is lost', async () => {
    const device = await openScreen(
      '/delete-account',
      undefined,
      createResponseLosingDevice(endpoints.deleteAccount.path),
    );

    await pressControl(/^I understand/);
    await pressControl('Delete my account');

    await expectErasedPhone(device);
  });

  it('is erased from a phone that had signed out', async () => {
    const session = await createAccount();
    const device = await openScreen('/settings', session);
    await pressControl('Sign out');
    await waitFor(() => expect(createApi(session).getEntitlements()).rejects.toThrow('unauthenticated'));

    await createApi(await server.commands.signIn(session.email)).deleteAccount();
    await returnToApp();

    await expectErasedPhone(device);
  });
});

describe('an account made after the backup that the server restores', () => {
  async function restoreEarlierBackup() {
    await server.commands.backUpDatabase();
    const session = await createAccount([CARD]);
    const device = await renderSignedInApp(session);
    await server.commands.restoreDatabase();
    await returnToApp();
    await pressControl('Sign in again');
    return { session, device };
  }

  it('stays on the phone', async () => {
    const { session, device } = await restoreEarlierBackup();

    expect([...device.databases.keys()]).toContain(`learner-${session.userId}.db`);
  });

  it('returns to the server under its new user id', async () => {
    const { session } = await restoreEarlierBackup();

    await signInWithCode(session.email);

    await screen.findByText('1 card due');
    const { userId } = await server.commands.signIn(session.email);
    await waitFor(async () => expect(await server.commands.listCards(userId)).toMatchObject([{ id: 'perro' }]));
  });
});
