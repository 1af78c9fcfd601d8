import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createPremiumAccount, joinNewClass } from '@test/accounts';
import { openScreen, pressControl, reopenScreen } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';

setUpServer();

it('sells Premium', async () => {
  await openScreen('/plans');

  await pressControl(/^Get Premium/);

  expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
  expect(await screen.findByText('Premium renews on 1 April')).toBeOnTheScreen();
});

it('names the quota that has run out', async () => {
  const session = await createAccount();
  await server.commands.insertCharge(session.userId, 'interactions', 30);

  await openScreen('/plans', session);

  expect(await screen.findByText('Coach interactions: none left for now')).toBeOnTheScreen();
});

it('does not offer Premium to a class member', async () => {
  const session = await createAccount();
  await joinNewClass(session);

  await openScreen('/plans', session);
  await screen.findByText(/^Buy 10 minutes/);

  expect(screen.queryByText(/^Get Premium/)).toBeNull();
});

it("shows the provider's message for a decline", async () => {
  const device = await openScreen('/plans');
  device.askCardNumber.mockReturnValue('4000 0000 0000 9995');

  await pressControl(/^Buy 10 minutes/);

  expect(await screen.findByText('Your card has insufficient funds.')).toBeOnTheScreen();
});

it('completes at the next launch a purchase that did not reach the server', async () => {
  const device = createTestDevice();
  const fetch = (url, options) =>
    url.endsWith('/purchases') ? Promise.reject(new TypeError()) : device.fetch(url, options);
  await openScreen('/plans', undefined, { ...device, fetch });
  await pressControl(/^Buy 10 minutes/);
  await screen.findByText(/^Your purchase is safe/);

  await reopenScreen(device, '/plans');

  expect(await screen.findByText('Extra minutes: 10')).toBeOnTheScreen();
  await waitFor(async () => expect(await device.billing.listUnfinishedPurchases()).toEqual([]));
});

it.each([
  ['2027-03-02T09:59:00Z', 'Premium'],
  ['2027-03-02T10:01:00Z', 'Free'],
])('offline since 10:00 on 1 March, at %s has the plan %s', async (time, plan) => {
  const device = await openScreen('/plans', await createPremiumAccount());
  await screen.findByText('Premium · your plan');
  await act(async () => device.setOnline(false));

  await reopenScreen({ ...device, clock: { ...device.clock, now: () => new Date(time) } }, '/plans');

  expect(await screen.findByText(`${plan} · your plan`)).toBeOnTheScreen();
});
