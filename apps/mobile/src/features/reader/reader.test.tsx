import { createAccount, joinNewClass } from '@test/accounts';
import { openRoute, openScreen, pressControl, reopenScreen, typeText } from '@test/app';
import { server, setUpServer } from '@test/server';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

setUpServer();

const TEXT = 'Sin embargo, el desahucio no llegó. El perro duerme.';

async function saveText(text, session?) {
  const device = await openScreen('/texts', session);
  await pressControl('Add a text');
  await typeText('Paste Spanish here', text);
  await pressControl('Save and read');
  return device;
}

async function tapWord(word) {
  const element = await screen.findByText(word);
  await act(async () => void fireEvent.press(element));
}

it('glosses a tapped word as its set phrase', async () => {
  await saveText(TEXT);

  await tapWord('embargo');

  expect(screen.getByText('however')).toBeOnTheScreen();
});

it.each([
  ['a dictionary word', 'desahucio', 'Sin embargo, el desahucio no llegó.'],
  ['a library item', 'perro', 'El perro duerme.'],
])('adds %s with its sentence', async (_, word, sentence) => {
  await saveText(TEXT);
  await tapWord(word);
  await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Add to review' })[0]));
  await pressControl('Close');

  await openRoute('/review');
  await pressControl('Show answer');

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

it('shows the share of known words', async () => {
  await saveText('El perro, la mezquita', await createAccount([{ type: 'profileUpdated', changes: { level: 'B1' } }]));

  expect(await screen.findByText('You know 75% of the words')).toBeOnTheScreen();
});

it('lists the most useful new words', async () => {
  await saveText('La mezquita');

  await pressControl(/Most useful new words/);

  expect(screen.getByText('mosque')).toBeOnTheScreen();
});

it('gives a vulgar word no meaning in school mode', async () => {
  const session = await createAccount();
  await joinNewClass(session);
  await saveText('Qué mierda', session);

  await tapWord('mierda');

  expect(screen.getByText(/isn't in our dictionary/)).toBeOnTheScreen();
});

it('renders only the start of a text of 50,000 characters', async () => {
  await saveText('Hace sol. '.repeat(5000));

  expect((await screen.findAllByText('sol')).length).toBeLessThan(1000);
});

it('refuses a longer text, and keeps it in the field', async () => {
  await openScreen('/texts/new');

  await typeText('Paste Spanish here', 'a'.repeat(50_001));

  expect(screen.getByRole('button', { name: 'Save and read' })).toBeDisabled();
  expect(screen.getByText(/50001 characters/)).toBeOnTheScreen();
});

it('opens a text offline after a restart', async () => {
  const device = await saveText(TEXT);
  device.setOnline(false);

  await reopenScreen(device, '/texts');
  await pressControl(/Sin embargo/);

  expect(await screen.findByText(/You know \d+%/)).toBeOnTheScreen();
});

it('shows a text on a second phone', async () => {
  const session = await createAccount();
  await saveText(TEXT, session);
  await waitFor(async () =>
    expect(await server.commands.listEvents(session.userId)).toContainEqual(expect.objectContaining({ text: TEXT })),
  );
  screen.unmount();

  await openScreen('/texts', session);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

it('removes a text', async () => {
  await saveText(TEXT);

  await pressControl('Remove this text');
  await pressControl('Yes, remove it');

  expect(await screen.findByText('Bring your own Spanish')).toBeOnTheScreen();
});
