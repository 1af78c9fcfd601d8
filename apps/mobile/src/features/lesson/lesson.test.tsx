import {
  buildPath,
  createTranslation,
  findLessonScript,
  findScene,
  findUnit,
  listUnits,
  startRun,
} from '@coach/content';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import {
  doubleTapControl,
  openRoute,
  openScreen,
  pressControl,
  renderSignedInApp,
  restartApp,
  typeText,
} from '@test/app';
import { createTestDevice } from '@test/createTestDevice';
import { server, setUpServer } from '@test/server';
import { speakUtterance } from '@test/speaking';
import { writeDocument } from '@/store/documents';
import { listEvents } from '@/store/events';
import { openLearnerStore } from '@/store/openStores';

setUpServer();

const [lesson] = buildPath('A1', 'general');
const RUN_DOCUMENT = { key: `lessonRun.${lesson.id}` };
const SENTENCE = { es: 'Estoy en casa.', en: "I'm at home.", pt: 'Estou em casa.' };

/** Resumes the lesson at its last step, which is a translation of SENTENCE. */
async function openLastExercise() {
  const session = await createAccount();
  const device = createTestDevice();
  const run = startRun([{ ...createTranslation(SENTENCE, { lang: 'en' }), lessonId: lesson.id }]);
  writeDocument(openLearnerStore(device, session.userId), RUN_DOCUMENT, { lang: 'en', run });
  await openScreen(`/lesson/${lesson.id}`, session, device);
  return { device, session };
}

async function checkAnswer(answer) {
  await typeText('Your answer', answer);
  await pressControl('Check');
}

async function answerStep(step) {
  if (screen.queryByText("Can't speak now")) await pressControl("Can't speak now");
  if (step.kind === 'choice') await pressControl(step.answer);
  if (step.acceptedAnswers) await checkAnswer(step.acceptedAnswers[0]);
  if (step.kind === 'build') for (const name of [...step.answer.split(' '), 'Check']) await pressControl(name);
  await pressControl('Continue');
}

async function finishLesson(device, { userId }) {
  function readSavedStep() {
    const run = openLearnerStore(device, userId).tables.getValue(RUN_DOCUMENT.key)?.run;
    return run?.steps[run.stepIndex];
  }
  await pressControl('Continue');
  while (readSavedStep()) await answerStep(readSavedStep());
}

it('ends a lesson that was taken offline on what the learner can say', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session);
  act(() => device.setOnline(false));

  await pressControl('Start lesson');
  await finishLesson(device, session);

  expect(screen.getByText('You can now say')).toBeOnTheScreen();
});

it("saves a lesson before Continue, and makes its items tomorrow's cards", async () => {
  const { device } = await openLastExercise();
  await checkAnswer('Estoy en casa');

  device.setTime('2027-03-02T10:00:00Z');
  restartApp(device);

  expect(await screen.findByText(`${lesson.itemIds.length} cards due`)).toBeOnTheScreen();
});

it('resumes a lesson after a restart', async () => {
  const device = await openScreen(`/lesson/${lesson.id}`);
  await pressControl('Continue');

  restartApp(device);
  await pressControl('Resume lesson');

  expect(screen.getByText('Who opens the door?')).toBeOnTheScreen();
});

it('does not ask a marked exercise again after a restart', async () => {
  const device = await openScreen(`/lesson/${lesson.id}`);
  await pressControl('Continue');
  await pressControl("I don't know");

  restartApp(device);
  await pressControl('Resume lesson');

  expect(screen.getByText('New word')).toBeOnTheScreen();
});

it('resumes a lesson after a change of language', async () => {
  await openLastExercise();
  await pressControl('Back');

  await openRoute('/settings');
  await pressControl(/language/i);
  await pressControl(/Português/);
  await openRoute(`/lesson/${lesson.id}`);

  expect(screen.getByText('Sua fala no diálogo')).toBeOnTheScreen();
});

it("names the learner's own error", async () => {
  await openLastExercise();

  await checkAnswer('Soy en casa');

  expect(screen.getByText(/here it is “estoy”, not “soy”/)).toBeOnTheScreen();
});

it('keeps the explanation on screen after a double tap on Check', async () => {
  await openLastExercise();
  await typeText('Your answer', 'Soy en casa');

  await doubleTapControl('Check', 'Continue');

  expect(screen.getByText('Nearly')).toBeOnTheScreen();
});

describe('"My answer was right"', () => {
  it('counts the answer as right', async () => {
    await openLastExercise();
    await checkAnswer('Ando por casa');

    await pressControl('My answer was right');
    await pressControl('Continue');

    expect(screen.getByLabelText('Right first time: 1/1')).toBeOnTheScreen();
  });

  it('finishes the lesson once when it disputes the last repeat', async () => {
    const { device, session } = await openLastExercise();
    await checkAnswer('Ando por casa');
    await pressControl('Continue');
    await checkAnswer('Ando por casa');

    await pressControl('My answer was right');

    const events = listEvents(openLearnerStore(device, session.userId));
    expect(events.filter(({ type }) => type === 'activityFinished')).toHaveLength(1);
  });

  it('retracts the mistake and files a report', async () => {
    const { session } = await openLastExercise();
    await checkAnswer('Soy en casa');

    await pressControl('My answer was right');

    await waitFor(async () => {
      const events = await server.commands.listEvents(session.userId);
      expect(events.map(({ type }) => type)).toEqual(expect.arrayContaining(['mistakeRetracted', 'contentReported']));
    });
  });
});

describe('the path', () => {
  it('opens a lesson from its unit', async () => {
    await renderSignedInApp(await createAccount());

    await pressControl(/Your path/);
    await pressControl(/Meet someone/);
    await pressControl('Order a coffee');

    expect(screen.getByLabelText('Order a coffee')).toBeOnTheScreen();
  });

  it("skips to the unit that fits a learner's cards", async () => {
    const [firstUnit, secondUnit] = listUnits('A1');
    const cardDrafts = firstUnit.lessons.flatMap(({ itemIds }) =>
      itemIds.map((cardId) => ({ type: 'cardAdded', cardId })),
    );
    await renderSignedInApp(await createAccount(cardDrafts));

    await pressControl(/^Skip to/);

    expect(screen.getByText(secondUnit.lessons[0].title.en)).toBeOnTheScreen();
  });
});

describe('a guided scene', () => {
  const unit = findUnit('unit-a1-hello');
  const sentences = unit.lessons.flatMap(({ id }) => findLessonScript(id).sentences);

  async function passScene(session) {
    await openScreen(`/scene/${unit.id}`, session);
    await pressControl("Can't speak now");
    for (const answer of ['Me llamo Aoife', 'Soy de Cork', 'Muy bien', 'No, gracias']) {
      await typeText('Your answer', answer);
      await pressControl('Send');
    }
  }

  async function translateTenSentences() {
    for (let index = 0; index < 10; index++) {
      await checkAnswer(sentences.find(({ en }) => screen.queryByText(en)).es);
      await pressControl('Continue');
    }
  }

  it('ends a level whose other entries are closed', async () => {
    const otherEntries = listUnits('A1')
      .flatMap((levelUnit) => [levelUnit, ...levelUnit.lessons])
      .filter((entry) => entry !== unit);

    await passScene(await createAccount(otherEntries.map(({ id }) => ({ type: 'lessonSkipped', contentId: id }))));

    expect(screen.getByText('Level finished. Welcome to A2!')).toBeOnTheScreen();
  });

  it('takes a spoken answer', async () => {
    const device = await openScreen(`/scene/${unit.id}`);

    await speakUtterance(device, 'me llamo ana');

    expect(await screen.findByText(findScene(unit.id).turns[1].task.en)).toBeOnTheScreen();
  });

  it('offers the same scene in live talk', async () => {
    await passScene(await createAccount());

    await pressControl('Try this scene in live talk');

    expect(await screen.findByText('Start talking')).toBeOnTheScreen();
  });

  it('lets a learner test out of its unit', async () => {
    await passScene(await createAccount());

    await pressControl('Test out of the unit');
    await translateTenSentences();

    expect(screen.getByText('Now you can')).toBeOnTheScreen();
  });

  it('takes no self-marked answer in the test', async () => {
    await passScene(await createAccount());

    await pressControl('Test out of the unit');
    await checkAnswer('No lo sé');

    expect(screen.queryByText('My answer was right')).toBeNull();
  });
});
