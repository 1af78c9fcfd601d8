import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createPremiumAccount } from '@test/accounts';
import { getLearnerDatabase, openRoute, openScreen, pressControl } from '@test/app';
import { server, setUpServer } from '@test/server';

setUpServer();
afterEach(() => jest.restoreAllMocks());

it("adds a song's words to review", async () => {
  await openScreen('/music', await createPremiumAccount());

  await pressControl(/^De colores/);
  await pressControl('Add to review');
  await openRoute('/item/primavera');

  expect(screen.getByText('In your review')).toBeOnTheScreen();
  expect(screen.queryByText('Add to review')).toBeNull();
});

it("adds only those of a song's words that are not yet cards", async () => {
  const session = await createAccount([{ type: 'cardAdded', cardId: 'primavera', localDate: '2027-02-01' }]);
  await server.commands.insertSubscription(session.userId);
  await openScreen('/music', session);
  await pressControl(/^De colores/);

  await pressControl('Add to review');

  await waitFor(async () => expect((await server.commands.listCards(session.userId)).length).toBeGreaterThan(1));
  expect(await server.commands.listCards(session.userId)).toContainEqual(
    expect.objectContaining({ id: 'primavera', due: '2027-02-01' }),
  );
});

it('shows songs that the phone cannot save', async () => {
  const session = await createPremiumAccount();
  const device = await openScreen('/plans', session);
  await screen.findByText('Premium · your plan');
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  getLearnerDatabase(device, session).run('pragma query_only = on');

  await openRoute('/music');

  expect(await screen.findByText('De colores')).toBeOnTheScreen();
});
