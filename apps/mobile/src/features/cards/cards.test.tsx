import { createAccount } from '@test/accounts';
import { openScreen, pressControl, reopenScreen, typeText } from '@test/app';
import { setUpServer } from '@test/server';
import { screen } from 'expo-router/testing-library';

setUpServer();

const LIST_LABEL = 'Paste your words: Spanish, then the meaning';
const ITEM_EVENT = { type: 'cardAdded', cardId: 'perro' } as const;
const OWN_EVENT = {
  type: 'cardAdded',
  cardId: 'own',
  ownCard: { source: 'word', es: 'la mezquita', prompt: 'mosk' },
} as const;

const openCards = async (...events) => openScreen('/cards', await createAccount(events));

async function openImport(...events) {
  const device = await openCards(...events);
  await pressControl('Import a list');
  return device;
}

it('shows a card that a wrong clock scheduled in the future as due today', async () => {
  await openCards({ ...ITEM_EVENT, localDate: '2090-01-01' });

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});

it.each(['MEZQ', 'mosk'])('finds a card by "%s"', async (query) => {
  await openCards(ITEM_EVENT, OWN_EVENT);

  await typeText('Search my cards', query);

  expect(screen.getByText('la mezquita')).toBeOnTheScreen();
  expect(screen.queryByText('el perro')).toBeNull();
});

it('adds a card', async () => {
  await openCards();

  await pressControl('New card');
  await typeText('Spanish', 'la chancla');
  await typeText('Meaning', 'flip-flop');
  await pressControl('Save card');

  expect(screen.getByRole('button', { name: /la chancla/ })).toBeOnTheScreen();
});

it('edits a card', async () => {
  await openCards(OWN_EVENT);

  await pressControl(/la mezquita/);
  await typeText('Meaning', 'mosque');
  await pressControl('Save card');

  expect(screen.getByText('mosque')).toBeOnTheScreen();
});

it('removes a card', async () => {
  await openCards(ITEM_EVENT);

  await pressControl(/el perro/);
  await pressControl(/Remove/);
  await pressControl(/remove/i);

  expect(screen.getByText('No cards yet')).toBeOnTheScreen();
});

describe('import', () => {
  it('adds the words that are not cards yet', async () => {
    await openImport(ITEM_EVENT);

    await typeText(LIST_LABEL, '1. el perro - dog\n2. la chancla - flip-flop');
    await pressControl('Add 2 cards');

    expect(await screen.findByText('2 cards')).toBeOnTheScreen();
  });

  it('names a row that it leaves out', async () => {
    await openImport();

    await typeText(LIST_LABEL, 'el pan\tbread\nla sal');

    expect(screen.getByText('Row 2, “la sal”:')).toBeOnTheScreen();
  });

  it('previews the column that the learner chooses', async () => {
    await openImport();
    await typeText(LIST_LABEL, 'Español,English,Português\nel pan,bread,pão');

    await pressControl('Português');

    expect(screen.getByText('pão')).toBeOnTheScreen();
  });

  it.each([
    ['utf8', 'el niño'],
    ['latin1', /isn't UTF-8/],
  ] as const)('reads a file in %s', async (encoding, expected) => {
    const device = await openImport();
    const bytes = Buffer.from('el pan,bread\nel niño,boy', encoding);
    jest.mocked(device.pickFile).mockResolvedValue({ size: bytes.length, bytes: async () => new Uint8Array(bytes) });

    await pressControl(/Choose an Excel/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps a pasted list after a restart', async () => {
    const device = await openImport();
    await typeText(LIST_LABEL, 'el pan,bread');

    await reopenScreen(device, '/cards/import');

    expect(screen.getByRole('button', { name: 'Add 1 card' })).toBeEnabled();
  });
});
