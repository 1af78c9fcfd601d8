import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { emitAppState, openScreen, pressControl } from '@test/app';
import { server, setUpServer } from '@test/server';

setUpServer();

it('sends the outbox when the app leaves the foreground', async () => {
  const session = await createAccount();
  await openScreen('/item/perro', session);
  await pressControl('Add to review');

  await emitAppState('background');
  screen.unmount();

  await waitFor(async () => expect(await server.commands.listCards(session.userId)).toHaveLength(1));
});
