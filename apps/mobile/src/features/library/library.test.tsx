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

async function searchLibrary(query) {
  await openScreen('/library');
  await typeText('Search in any language', query);
}

it('adds a dictionary word to review', async () => {
  await searchLibrary('eviction');

  await pressControl(/el desahucio/);
  await pressControl('Add to review');

  expect(screen.getByText('In your review')).toBeOnTheScreen();
});

it('opens the table of a verb form', async () => {
  await searchLibrary('me despedí');

  await pressControl(/me despedí: preterite/);

  expect(screen.getByRole('heading', { name: 'despedirse' })).toBeOnTheScreen();
});

it('searches for a near spelling', async () => {
  await searchLibrary('desaucio');

  await pressControl('desahucio');

  expect(screen.getByText('eviction')).toBeOnTheScreen();
});

it('starts a card from a miss', async () => {
  await searchLibrary('zarandaja');

  await pressControl('Add my own card');

  expect(screen.getByLabelText('Spanish')).toHaveDisplayValue('zarandaja');
});

it('types a question for the coach from a miss', async () => {
  await searchLibrary('zarandaja');

  await pressControl(/What does “zarandaja” mean/);

  expect(await screen.findByDisplayValue('What does “zarandaja” mean?')).toBeOnTheScreen();
});

it('asks the coach for the Spanish of an English miss', async () => {
  await searchLibrary('i miss you');

  expect(await screen.findByText('How do you say “i miss you” in Spanish?')).toBeOnTheScreen();
});

it('leaves the Spanish of a card from an English miss empty', async () => {
  await searchLibrary('i miss you');

  await pressControl('Add my own card');

  expect(screen.getByLabelText('Spanish')).toHaveDisplayValue('');
});
