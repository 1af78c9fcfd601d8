import { View } from 'react-native';
import {
  doubleTapControl,
  openRoute,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from '@test/app';
import { endpoints } from '@coach/contract';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createEmail } from '@test/accounts';
import { createStallingDevice, createTestDevice } from '@test/createTestDevice';
import { answerProfileSteps, enterCode, requestCode, signInWithCode, skipPlacementQuestions } from '@test/flows';
import { createApi, server, setUpServer } from '@test/server';

setUpServer();

async function addCardOfflineAndSignOut(session) {
  const device = await renderSignedInApp(session);
  act(() => device.setOnline(false));
  await openRoute('/item/perro');
  await pressControl('Add to review');
  await openRoute('/settings');
  await pressControl('Sign out');
  await pressControl('I already have an account');
  act(() => device.setOnline(true));
}

it("starts in the first of the phone's languages that the app has", async () => {
  renderApp(createTestDevice({ listLanguageCodes: () => ['ga', 'pt', 'en'] }));

  expect(await screen.findByText('Já tenho uma conta')).toBeOnTheScreen();
});

it('resumes the placement quiz after a restart', async () => {
  const device = createTestDevice();
  renderApp(device);
  await pressControl('Get started');
  await pressControl(/Work/);
  await pressControl(/B1/);
  await skipPlacementQuestions(3);

  restartApp(device);

  expect(await screen.findByText('Question 4 of 10')).toBeOnTheScreen();
});

it('resumes the placement quiz after Back', async () => {
  renderApp(createTestDevice());
  await pressControl('Get started');
  await pressControl(/Work/);
  await pressControl(/B1/);
  await skipPlacementQuestions(3);

  await pressControl('Back');
  await pressControl(/B1/);

  expect(screen.getByText('Question 4 of 10')).toBeOnTheScreen();
});

it('resumes a retake of the placement quiz after Back', async () => {
  await renderSignedInApp(await createAccount());
  await openRoute('/placement');
  await skipPlacementQuestions(3);

  await pressControl('Back');
  await openRoute('/placement');

  expect(screen.getByText('Question 4 of 10')).toBeOnTheScreen();
});

it('answers one step on a double tap', async () => {
  renderApp(createTestDevice());
  await pressControl('Get started');

  await doubleTapControl(/Work/, /A1/);

  expect(screen.getByRole('radio', { name: /B2/ })).toBeOnTheScreen();
});

it('takes a complete beginner with a trip date to Today without the quiz', async () => {
  renderApp(createTestDevice({ DatePicker: (props) => <View testID="date-picker" {...props} /> }));
  await pressControl('Get started');
  await pressControl(/Travel/);
  await pressControl(/Trip date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', '2027-04-26');
  await pressControl('Continue');

  await pressControl(/starting from zero/);
  await signInWithCode(createEmail());

  expect(await screen.findByText('56 days to your trip')).toBeOnTheScreen();
});

it('restores progress with a code that was requested before a restart', async () => {
  const { email } = await createAccount([{ type: 'cardAdded', cardId: 'perro' }]);
  const device = createTestDevice();
  renderApp(device);
  await pressControl('I already have an account');
  await requestCode(email);

  restartApp(device);
  await enterCode(email);

  expect(await screen.findByText('1 card due')).toBeOnTheScreen();
});

it("keeps a returning learner's level when they repeat onboarding", async () => {
  const { email } = await createAccount([{ type: 'profileUpdated', changes: { level: 'B2' } }]);
  renderApp(createTestDevice());

  await pressControl('Get started');
  await answerProfileSteps();
  await signInWithCode(email);

  expect(await screen.findByLabelText('Level: B2')).toBeOnTheScreen();
});

it('asks a new account that signed in first for its goal and level', async () => {
  renderApp(createTestDevice());

  await pressControl('I already have an account');
  await signInWithCode(createEmail());
  await pressControl('Start with this address');
  await answerProfileSteps();

  expect(await screen.findByLabelText('Level: A1')).toBeOnTheScreen();
});

it('stays on the code step after an incorrect code', async () => {
  const email = createEmail();
  renderApp(createTestDevice());
  await pressControl('I already have an account');
  await requestCode(email);
  const code = await server.commands.getSignInCode(email);

  await typeText('6-digit code', String(999_999 - Number(code)).padStart(6, '0'));
  await pressControl('Sign in');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('sends a code once when Enter is pressed during its check', async () => {
  const device = createStallingDevice(endpoints.verifySignInCode.path);
  renderApp(device);
  await pressControl('I already have an account');
  await signInWithCode(createEmail());
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('6-digit code'), 'submitEditing'));
  device.failRequests();

  expect(device.stalledRequests).toHaveLength(1);
});

it('offers "Try again" when the server is unreachable', async () => {
  const device = createTestDevice();
  device.setOnline(false);
  renderApp(device);
  await pressControl('I already have an account');

  await typeText('Email address', createEmail());
  await pressControl('Send code');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('syncs an event from before sign-out when the account signs in again', async () => {
  const session = await createAccount();
  await addCardOfflineAndSignOut(session);

  await signInWithCode(session.email);

  await waitFor(async () => expect(await server.commands.listCards(session.userId)).toHaveLength(1));
});

it("shows another account none of the first account's cards", async () => {
  const otherSession = await createAccount();
  await addCardOfflineAndSignOut(await createAccount());

  await signInWithCode(otherSession.email);

  expect(await screen.findByText('No cards due')).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out on reconnecting', async () => {
  const session = await createAccount();

  await addCardOfflineAndSignOut(session);

  await waitFor(() => expect(createApi(session).getEntitlements()).rejects.toThrow('unauthenticated'));
});
