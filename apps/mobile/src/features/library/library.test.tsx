import { createAccount } from '@test/accounts';
import { screen, waitFor } from 'expo-router/testing-library';
import { openScreen, pressControl, typeText } from '@test/app';
import { server, setUpServer } from '@test/server';

setUpServer();

it('opens an item that was found by an inflected form', async () => {
  await openScreen('/library');

  await typeText('Search in any language', 'LUCES');
  await pressControl('la luz');

  expect(screen.getByText('noun, feminine')).toBeOnTheScreen();
});

it('sends a report of a mistake to the server', async () => {
  const session = await createAccount();
  await openScreen('/item/perro', session);

  await pressControl('Report a mistake');
  await typeText('What looks wrong?', 'The example');
  await pressControl('Send');

  await waitFor(async () =>
    expect((await server.commands.listEvents(session.userId)).at(-1)).toMatchObject({
      contentId: 'perro',
      comment: 'The example',
    }),
  );
});
