import { listDialogues } from '@coach/content';
import { act, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { getLearnerDatabase, openRoute, openScreen, pressControl, renderSignedInApp } from '@test/app';
import { createTestDevice, createFakePlayer } from '@test/createTestDevice';
import { setUpServer } from '@test/server';

setUpServer();

it('stops when another clip starts', async () => {
  const device = await openScreen('/item/perro');

  await pressControl('Play');
  await pressControl('Play');

  expect(device.player.playbacks.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('stops when the screen is left', async () => {
  const device = await openScreen('/item/perro');
  await pressControl('Play slowly');

  await openRoute('/plans');

  expect(device.player.playbacks).toMatchObject([{ rate: 0.7, signal: { aborted: true } }]);
});

it('plays an emergency phrase offline, two taps from Home, on a phone with no Spanish voice', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session, createTestDevice({ player: createFakePlayer(undefined) }));
  const phrase = listDialogues('emergencies')[0].lines.find(({ isKeyPhrase }) => isKeyPhrase).es;
  await waitFor(() =>
    expect(
      getLearnerDatabase(device, session).query('select 1 from audio_clips where text = ?', [phrase]),
    ).toHaveLength(1),
  );
  act(() => device.setOnline(false));

  await pressControl('Emergencies');
  await pressControl(phrase);
  await pressControl('Play');

  expect(device.player.playbacks).toMatchObject([{ clip: `audio of ${phrase}` }]);
});
