import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { pressControl, renderSignedInApp, reopenScreen, restartApp } from '@test/app';
import { server, setUpServer } from '@test/server';

setUpServer();

it('asks an outdated app to update', async () => {
  const device = await renderSignedInApp(await createAccount());
  await screen.findByText('Advertisement');

  restartApp({ ...device, appVersion: '0.9.0' });

  expect(await screen.findByText('Update the app to use online features.')).toBeOnTheScreen();
});

it('syncs after the update what an outdated app saved', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session);
  await reopenScreen({ ...device, appVersion: '0.9.0' }, '/item/perro');
  await pressControl('Add to review');

  restartApp({ ...device, appVersion: '1.0.0' });

  await waitFor(async () => expect(await server.commands.listCards(session.userId)).toHaveLength(1));
});
