import { createAccount } from '@test/accounts';
import { renderSignedInApp } from '@test/app';
import { setUpServer } from '@test/server';

const mockReadEntries = jest.fn(Reflect.get);

jest.mock('../../../../../packages/dictionary/data/entries.json', () => ({
  __esModule: true,
  default: new Proxy([], { get: (...parameters) => mockReadEntries(...parameters) }),
}));

setUpServer();

// Metro evaluates a module at its first use, so data that is not read is not loaded.
it('reads none of the dictionary at start', async () => {
  await renderSignedInApp(await createAccount([{ type: 'cardAdded', cardId: 'perro' }]));

  expect(mockReadEntries).not.toHaveBeenCalled();
});
