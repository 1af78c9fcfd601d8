import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createPremiumAccount, joinNewClass } from '@test/accounts';
import { openScreen, pressControl, reopenScreen } from '@test/app';
import { server, setUpServer } from '@test/server';

setUpServer();

it('gives the meaning of a word in a story', async () => {
  await server.commands.publishSampleNews();
  await openScreen('/news', await createPremiumAccount());

  await pressControl(/Vuelve el tren/);
  fireEvent.press(await screen.findByText('tren'));

  expect(screen.getByText('train')).toBeOnTheScreen();
});

it('keeps news hidden in school mode after days offline', async () => {
  const session = await createPremiumAccount();
  await joinNewClass(session);
  const device = await openScreen('/settings', session);
  await screen.findByText('School mode is on');
  await act(async () => device.setOnline(false));
  device.setTime('2027-03-09T10:00:00Z');

  await reopenScreen(device, '/news');

  expect(screen.getByText("That's switched off in school mode.")).toBeOnTheScreen();
});
