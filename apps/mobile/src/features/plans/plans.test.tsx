import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, createPremiumAccount, joinNewClass } from '@test/accounts';
import { openScreen, pressControl, reopenScreen } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';

setUpServer();

it('activates Premium after its purchase', async () => {
  await openScreen('/plans');

  await pressControl(/^Get Premium/);

  expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
  expect(await screen.findByText('Premium renews on 1 April')).toBeOnTheScreen();
});

it('names the exhausted quota', async () => {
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

describe('a purchase whose request fails', () => {
  async function buyDuringOutage(buttonName) {
    const device = createTestDevice();
    const fetch = jest.fn((url, options) =>
      url.endsWith('/purchases') ? Promise.reject(new TypeError()) : device.fetch(url, options),
    );
    await openScreen('/plans', undefined, { ...device, fetch });
    await pressControl(buttonName);
    await screen.findByText(/^Your purchase is safe/);
    return { device, endOutage: () => fetch.mockImplementation(device.fetch) };
  }

  it('is delivered at the next launch', async () => {
    const { device } = await buyDuringOutage(/^Buy 10 minutes/);

    await reopenScreen(device, '/plans');

    expect(await screen.findByText('Extra minutes: 10:00')).toBeOnTheScreen();
    await waitFor(async () => expect(await device.billing.listUnfinishedPurchases()).toEqual([]));
  });

  it('is retried while the app stays open', async () => {
    const { endOutage } = await buyDuringOutage(/^Get Premium/);

    endOutage();

    expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/^Your purchase is safe/)).not.toBeOnTheScreen());
  });

  it('disables a second checkout', async () => {
    await buyDuringOutage(/^Get Premium/);

    expect(screen.getByRole('button', { name: /^Get Premium/ })).toBeDisabled();
  });
});

it('opens no checkout when another phone has subscribed', async () => {
  const session = await createAccount();
  const device = await openScreen('/plans', session);
  await screen.findByText(/^Get Premium/);
  await server.commands.insertSubscription(session.userId);

  await pressControl(/^Get Premium/);

  expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
  expect(device.askCardNumber).not.toHaveBeenCalled();
});

it('opens a new checkout after a decline', async () => {
  const device = await openScreen('/plans');
  device.askCardNumber.mockReturnValueOnce('4000 0000 0000 0002');
  await pressControl(/^Get Premium/);
  await screen.findByText('Your card was declined.');

  await pressControl(/^Get Premium/);

  expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
});

it('shows the seconds of a balance under one minute', async () => {
  const session = await createAccount();
  await server.commands.insertCharge(session.userId, 'liveSeconds', 130);

  await openScreen('/plans', session);

  expect(await screen.findByText(/^0:50 of 3:00 left/)).toBeOnTheScreen();
});

it.each([
  ['2027-03-02T09:59:00Z', 0],
  ['2027-03-02T10:01:00Z', 1],
])(
  'offline since 10:00 on 1 March, at %s names Premium with %i notices of paused features',
  async (time, noticeCount) => {
    const device = await openScreen('/plans', await createPremiumAccount());
    await screen.findByText('Premium · your plan');
    await act(async () => device.setOnline(false));

    await reopenScreen({ ...device, clock: { ...device.clock, now: () => new Date(time) } }, '/plans');

    expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
    expect(screen.queryAllByText(/features are paused/)).toHaveLength(noticeCount);
  },
);
