import { screen } from 'expo-router/testing-library';
import { createAccount, createEmail } from '@test/accounts';
import { openScreen, pressControl, renderApp, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { enterCode, signInWithCode } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

async function openEmailStep() {
  renderApp(createTestDevice());
  await pressControl('I already have an account');
}

/** Requests a code, and fails its five attempts. */
async function exhaustCode({ token, email }) {
  const api = createApi({ token });
  await api.requestSignInCode({ email });
  await Promise.allSettled(Array.from({ length: 5 }, () => api.verifySignInCode({ email, code: '0123456789' })));
}

it.each([
  ['sign-in', openEmailStep],
  ['Settings', () => openScreen('/settings')],
])('links to the terms and the privacy policy in %s', async (_, openPage) => {
  await openPage();

  expect(await screen.findAllByText(/^(Terms of use|Privacy policy)$/)).toHaveLength(2);
});

it('signs in with a 10-digit code after 20 failed guesses', async () => {
  const session = await createAccount();
  await exhaustCode(session);
  await exhaustCode(session);
  await exhaustCode(session);
  await exhaustCode(session);
  await server.commands.advanceDays(0.5);
  await openEmailStep();
  await typeText('Email address', session.email);
  await pressControl('Send code');
  await screen.findByLabelText('10-digit code');

  await typeText('10-digit code', await server.commands.getSignInCode(session.email));
  await pressControl('Sign in');

  expect(await screen.findByText("Today's plan")).toBeOnTheScreen();
});

it('explains an expired session, and signs in again with its address', async () => {
  const session = await createAccount();
  const device = createTestDevice();
  await device.keychain.setItem('session', JSON.stringify(session));
  await createApi(session).revokeSession();
  renderApp(device);
  await screen.findByText('Your sign-in has expired');

  await pressControl('Sign in again');
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  await enterCode(session.email);

  expect(await screen.findByText("Today's plan")).toBeOnTheScreen();
});

it('reports no expiry after a sign-out', async () => {
  await openScreen('/settings');

  await pressControl('Sign out');

  expect(await screen.findByText('Get started')).toBeOnTheScreen();
});

it('lets a returning learner correct an address that has no account', async () => {
  const { email } = await createAccount();
  await openEmailStep();
  await signInWithCode(createEmail());
  await screen.findByText('This is a new account');

  await pressControl('Use another address');
  await signInWithCode(email);

  expect(await screen.findByText("Today's plan")).toBeOnTheScreen();
});
