import { listDialogues } from '@coach/content';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { getLearnerDatabase, openRoute, openScreen, pressControl, renderSignedInApp } from '@test/app';
import { createTestDevice, createFakePlayer } from '@test/createTestDevice';
import { PALETTES } from '@/ui/theme';
import { setUpServer } from '@test/server';

setUpServer();

it('stops a clip when another starts', async () => {
  const device = await openScreen('/item/perro');

  await pressControl('Play');
  await pressControl('Play');

  expect(device.player.playbacks.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('stops a clip when its screen is left', async () => {
  const device = await openScreen('/item/perro');
  await pressControl('Play slowly');

  await openRoute('/plans');

  expect(device.player.playbacks).toMatchObject([{ rate: 0.7, signal: { aborted: true } }]);
});

it('plays an emergency phrase offline, two taps from Today, on a phone with no Spanish voice', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session, createTestDevice({ player: createFakePlayer([]) }));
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

describe('with several voices', () => {
  const [dialogue] = listDialogues();
  const voices = [
    { id: 'paulina', language: 'es-MX' },
    { id: 'monica', language: 'es-ES' },
    { id: 'jorge', language: 'es-ES' },
  ];

  async function playToSecondLine() {
    const device = createTestDevice({ player: createFakePlayer(voices) });
    await openScreen(`/dialogue/${dialogue.id}`, undefined, device);
    await act(async () => fireEvent.press(screen.getAllByLabelText('Play')[0]));
    await act(async () => device.player.playbacks[0].finish());
    return device;
  }

  it.each([
    ['spain', 'monica'],
    ['latinAmerica', 'paulina'],
  ])('speaks for %s in the voice %s', async (variety, voiceId) => {
    const session = await createAccount([{ type: 'profileUpdated', changes: { variety } }]);
    const device = await openScreen('/item/perro', session, createTestDevice({ player: createFakePlayer(voices) }));

    await pressControl('Play');

    expect(device.player.playbacks).toMatchObject([{ voiceId }]);
  });

  it("gives a dialogue's two speakers two voices", async () => {
    const device = await playToSecondLine();

    expect(device.player.playbacks.map(({ voiceId }) => voiceId).sort()).toEqual(['jorge', 'monica']);
  });

  it('marks the line that is playing', async () => {
    await playToSecondLine();

    const markedNodes = screen
      .getAllByText(/.*/)
      .filter(({ props }) => props.style?.backgroundColor === PALETTES.light.highlight);
    expect(markedNodes.map(({ props }) => props.children).join('')).toBe(dialogue.lines[1].es);
  });
});
