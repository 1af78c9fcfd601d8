import { getStory, listDialogues, listTopics } from '@coach/content';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import {
  createAccount,
  getLearnerDatabase,
  openRoute,
  pressControl,
  renderSignedInApp,
  typeText,
} from '../../../test/app';
import { createFakePlayer, createTestDevice } from '../../../test/createTestDevice';
import { server, setUpServer } from '../../../test/server';

setUpServer();

async function openScreen(href, eventDrafts = []) {
  const session = await createAccount(eventDrafts);
  const device = await renderSignedInApp(session);
  await openRoute(href);
  return { device, session };
}

describe('the library', () => {
  it('has an icon for every topic', () => {
    expect(listTopics().filter(({ icon }) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
  });

  it('opens an item that was found by an inflected form', async () => {
    await openScreen('/library');

    await typeText('Search in any language', 'LUCES');
    await pressControl('la luz');

    expect(screen.getByText('noun, feminine')).toBeOnTheScreen();
  });

  it('sends a report of a mistake to the server', async () => {
    const { session } = await openScreen('/item/perro');

    await pressControl('Report a mistake');
    await typeText('What looks wrong?', 'The example');
    await pressControl('Send');

    await waitFor(async () =>
      expect((await server.runCommand('listEvents', session.userId)).at(-1)).toMatchObject({
        contentId: 'perro',
        comment: 'The example',
      }),
    );
  });
});

describe('audio', () => {
  it('stops when another clip starts', async () => {
    const { device } = await openScreen('/item/perro');

    await pressControl('Play');
    await pressControl('Play');

    expect(device.player.playbacks.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });

  it('stops when the screen is left', async () => {
    const { device } = await openScreen('/item/perro');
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
});

describe('the conjugator', () => {
  it('names the tense and person of a form', async () => {
    await openScreen('/conjugator?query=supiera');

    expect(screen.getByText(/supiera: imperfect subjunctive, yo/)).toBeOnTheScreen();
  });

  it('offers near matches for an unknown verb', async () => {
    await openScreen('/verb/hablarr');

    expect(await screen.findByText('Did you mean')).toBeOnTheScreen();
  });

  it('shows vos forms when the setting is on', async () => {
    await openScreen('/verb/tener', [{ type: 'profileUpdated', changes: { showsVos: true } }]);

    expect(screen.getByText('tenés')).toBeOnTheScreen();
  });

  it('diagnoses a drill answer that was typed with the accent row', async () => {
    await openScreen('/drill?infinitive=comer');
    await pressControl('Start drill');

    await typeText('Your answer', 'com');
    await pressControl('í');
    await pressControl('Check');

    expect(screen.getByText('That is the preterite; you need the present.')).toBeOnTheScreen();
  });
});

describe('the story', () => {
  const [chapter] = getStory('A1').chapters;

  it('adds a tapped word to review', async () => {
    await openScreen('/story/A1/1');

    fireEvent.press(screen.getAllByText('y')[0]);
    await pressControl('Add to review');

    expect(screen.getByText('In your review')).toBeOnTheScreen();
  });

  it('locks the next chapter until tomorrow', async () => {
    await openScreen('/story/A1/1');

    await pressControl('Answer two questions');
    await pressControl(chapter.questions[0].answer);
    await pressControl('Continue');
    await pressControl(chapter.questions[1].answer);
    await pressControl('Continue');
    await pressControl('Finish');

    expect(screen.getByRole('button', { name: 'The next chapter unlocks tomorrow' })).toHaveTextContent(/Done/);
  });
});

it("hides the learner's part of a dialogue", async () => {
  const [dialogue] = listDialogues();
  await openScreen(`/dialogue/${dialogue.id}`);

  await pressControl('Hide my part');

  expect(screen.queryByText(dialogue.lines.find(({ speaker }) => speaker === 'learner').es)).toBeNull();
});
