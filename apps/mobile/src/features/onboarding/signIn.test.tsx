import { screen } from 'expo-router/testing-library';
import { createAccount, createEmail } from '@test/accounts';
import { openScreen, pressControl, renderApp, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { signInWithCode } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

async function openEmailStep() {
  renderApp(createTestDevice());
  await pressControl('I already have an account');
}

async function failTwentyGuesses(session) {
  const api = createApi(session);
  const { email } = session;
  for (let guessCount = 0; guessCount < 20; guessCount++) {
    if (guessCount % 5 === 0) await api.requestSignInCode({ email });
    await api.verifySignInCode({ email, code: '0123456789' }).catch(() => undefined);
  }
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
  await failTwentyGuesses(session);
  await server.commands.advanceDays(0.5);
  await openEmailStep();
  await typeText('Email address', session.email);
  await pressControl('Send code');
  await screen.findByLabelText('10-digit code');

  await typeText('10-digit code', await server.commands.getSignInCode(session.email));
  await pressControl('Sign in');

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
