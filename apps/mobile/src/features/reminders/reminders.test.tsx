import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAccount, joinNewClass, FIRST_LESSON_EVENT } from '@test/accounts';
import { openRoute, openScreen, pressControl, renderApp } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { createFakeNotifications } from '@test/fakeNotifications';
import { server, setUpServer } from '@test/server';

setUpServer();

it('does not ask for the permission before the first lesson', async () => {
  const { notifications } = await openScreen('/settings');

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('registers the phone and the chosen time after the first lesson', async () => {
  const session = await createAccount([FIRST_LESSON_EVENT]);
  await openScreen('/settings', session);

  await pressControl(/^Reminder time/);
  fireEvent(screen.getByTestId('time-picker'), 'change', '08:15');

  await waitFor(async () =>
    expect(await server.commands.listUserRows(session.userId)).toMatchObject({
      reminders: [{ localTime: '08:15:00', timeZone: 'Europe/Dublin' }],
      push_tokens: [{ uiLang: 'en' }],
    }),
  );
});

it('leaves the reminder off when the permission is denied', async () => {
  const device = createTestDevice({ notifications: createFakeNotifications({ willGrant: false }) });

  await openScreen('/settings', await createAccount([FIRST_LESSON_EVENT]), device);

  expect(await screen.findByRole('checkbox', { name: /Notifications are off/ })).not.toBeChecked();
});

it("opens today's plan from another screen on a reminder's tap", async () => {
  const { notifications } = await openScreen('/profile');
  await openRoute('/score');

  await act(async () => notifications.emitTap('/'));

  expect(await screen.findByText("Today's plan")).toBeOnTheScreen();
});

it('opens the board when its alert launches the app', async () => {
  const session = await createAccount();
  await joinNewClass(session);
  const device = createTestDevice({ notifications: createFakeNotifications({ launchHref: '/class' }) });
  await device.keychain.setItem('session', JSON.stringify(session));

  renderApp(device);

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeSelected();
});
