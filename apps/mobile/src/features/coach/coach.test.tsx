import { endpoints } from '@coach/contract';
import { createResponseLosingDevice } from '@test/createTestDevice';
import { openRoute, openScreen, pressControl, renderSignedInApp } from '@test/app';
import { createApi, setUpServer } from '@test/server';
import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';

setUpServer();

it('opens a quiz on what the screen shows', async () => {
  await renderSignedInApp(await createAccount());
  await openRoute('/item/perro');

  await pressControl('Ask the coach');
  await pressControl('Quiz me');
  await pressControl('el perro');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

it('shows a tip whose sheet was closed early, and charges it once', async () => {
  const session = await createAccount();
  await openScreen('/item/perro', session, createResponseLosingDevice(endpoints.askCoach.path));
  await pressControl('Ask the coach');
  await pressControl(/Give me a tip/);
  await pressControl('Close');

  await pressControl('Ask the coach');
  await pressControl(/See the answer you asked for/);

  expect(await screen.findByText('¡Muy bien! ¿Y tú?')).toBeOnTheScreen();
  expect((await createApi(session).getEntitlements()).quotas.interactions.used).toBe(1);
});
