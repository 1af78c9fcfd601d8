import { screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { pressControl, renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

setUpServer();

it('opens Plans from an ad that has no URL', async () => {
  await renderSignedInApp(await createAccount());

  await pressControl(/with Premium/);

  expect(await screen.findByText(/^Get Premium/)).toBeOnTheScreen();
});
