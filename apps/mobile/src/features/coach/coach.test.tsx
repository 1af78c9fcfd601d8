import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, pressControl, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('opens a quiz on what the screen shows', async () => {
  await renderSignedInApp(await createAccount());
  await openRoute('/item/perro');

  await pressControl('Ask the coach');
  await pressControl('Quiz me');
  await pressControl('el perro');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});
