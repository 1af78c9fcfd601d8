import { createDictation, createTranslation, listDialogues, toSpokenExercise } from '@coach/content';
import { screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { openRoute, openScreen, pressControl, typeText } from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';
import { speakUtterance } from '@test/speaking';
import { quizDocument } from '@/common/exercises/useStartQuiz';
import { writeDocument } from '@/store/documents';
import { openLearnerStore } from '@/store/openStores';
import { readProgress } from '@/store/progress';

setUpServer();

const SENTENCE = { es: 'Estoy en casa con Ana.', en: "I'm at home with Ana.", pt: 'Estou em casa com a Ana.' };
const TRANSLATION = { ...toSpokenExercise(createTranslation(SENTENCE, { lang: 'en' })), pattern: 'serEstar' };

async function openExercise(exercise = TRANSLATION, device = createTestDevice()) {
  const session = await createAccount();
  writeDocument(openLearnerStore(device, session.userId), quizDocument, [exercise]);
  await openScreen('/quiz', session, device);
  return { device, session };
}

describe('a spoken exercise', () => {
  it('stops recording by itself and understands the sentence', async () => {
    const { device } = await openExercise();

    await speakUtterance(device, 'estoy en caza con ana');

    expect(await screen.findByText('Understood')).toBeOnTheScreen();
  });

  it('names the words that were not understood', async () => {
    const { device } = await openExercise();

    await speakUtterance(device, 'estoy en casa');

    expect(await screen.findByText('Not caught: con, Ana')).toBeOnTheScreen();
  });

  it.each([
    ['You', { clip: expect.stringMatching(/^RIFF/) }],
    ['Model', { text: SENTENCE.es }],
  ])('plays the voice "%s"', async (label, expectedPlayback) => {
    const { device } = await openExercise();
    await speakUtterance(device, 'estoy en casa con ana');
    await screen.findByText('Understood');

    await pressControl(label);

    expect(device.player.playbacks).toMatchObject([expectedPlayback]);
  });

  it('takes a second try', async () => {
    const { device } = await openExercise();
    await speakUtterance(device, 'hola');

    await speakUtterance(device, 'estoy en casa con ana', 'Say it again');
    await pressControl('Continue');

    expect(screen.getByLabelText('Right first time: 1/1')).toBeOnTheScreen();
  });

  it('counts a poor result on request', async () => {
    const { device } = await openExercise();
    await speakUtterance(device, 'hola');

    await pressControl('Count it');

    expect(screen.getByLabelText('Right first time: 1/1')).toBeOnTheScreen();
  });

  it('records no mistake', async () => {
    const { device, session } = await openExercise();
    await speakUtterance(device, 'soy en casa');

    await pressControl('Skip');

    expect(readProgress(openLearnerStore(device, session.userId)).mistakes).toEqual({});
  });

  it('ignores the transcript of a recording that was skipped', async () => {
    const { device } = await openExercise();
    await server.commands.setTranscript('estoy en casa con ana');
    await pressControl('Show me');
    await pressControl('Tap and speak');
    await screen.findByText('Listening. Tap to stop');
    await device.microphone.emitSpeech(1);

    await pressControl('Skip');
    await speakUtterance(device, 'estoy en casa con ana');

    await screen.findByText('Understood');
    expect(screen.getByText('One more try')).toBeOnTheScreen();
  });

  it('returns later when its solution was shown', async () => {
    const { device } = await openExercise();
    await pressControl('Show me');

    await speakUtterance(device, 'estoy en casa con ana');
    await pressControl('Continue');

    expect(screen.getByText('One more try')).toBeOnTheScreen();
  });

  it('is judged by the learner when the socket cannot connect', async () => {
    class FailingWebSocket {
      close = () => undefined;
      timer = setTimeout(() => this.onclose({ code: 1006 }));
    }
    const { device } = await openExercise(TRANSLATION, createTestDevice({ WebSocket: FailingWebSocket }));

    await speakUtterance(device, '');

    expect(await screen.findByText(/Listen to both and judge for yourself/)).toBeOnTheScreen();
  });

  it('explains a denied microphone', async () => {
    const { device } = await openExercise();
    device.microphone.requestPermission = async () => false;

    await pressControl('Tap and speak');

    expect(await screen.findByText(/can't use the microphone/)).toBeOnTheScreen();
  });

  it('is typed after "Can\'t speak now"', async () => {
    await openExercise();

    await pressControl("Can't speak now");
    await typeText('Your answer', SENTENCE.es);
    await pressControl('Check');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  it('is spoken again after "I can speak now"', async () => {
    await openExercise();
    await pressControl("Can't speak now");

    await pressControl('I can speak now');

    expect(screen.getByText('Tap and speak')).toBeOnTheScreen();
  });
});

describe('a dictation', () => {
  it('becomes a translation after "Can\'t listen now"', async () => {
    await openExercise(createDictation(SENTENCE, { lang: 'en' }));

    await pressControl("Can't listen now");

    expect([SENTENCE.en, SENTENCE.es].filter((text) => screen.queryByText(text))).toEqual([SENTENCE.en]);
  });

  it('plays again after "I can listen now"', async () => {
    const { device } = await openExercise(createDictation(SENTENCE, { lang: 'en' }));
    await pressControl("Can't listen now");

    await pressControl('I can listen now');

    await waitFor(() => expect(device.player.playbacks).toHaveLength(2));
  });
});

it.each([
  ['Practice', '/practice', /Say ten sentences/],
  ['On the go', `/dialogue/${listDialogues()[0].id}`, 'Say my part'],
  ['a story', '/story/A1/1', 'Read this aloud'],
])('opens the speaking control from %s', async (_, href, label) => {
  await openExercise();
  await pressControl("Can't speak now");
  await pressControl('Back');
  await openRoute(href);

  await pressControl(label);

  expect(screen.getByText('Tap and speak')).toBeOnTheScreen();
});
