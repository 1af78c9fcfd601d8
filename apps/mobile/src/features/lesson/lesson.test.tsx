import {
  doubleTapControl,
  getLearnerDatabase,
  openRoute,
  pressControl,
  renderSignedInApp,
  restartApp,
  typeText,
} from '@test/app';
import { listLessons } from '@coach/content';
import { act, screen } from 'expo-router/testing-library';
import { createAccount } from '@test/accounts';
import { setUpServer } from '@test/server';

setUpServer();

/** Three of these put an exercise first in the next lesson. */
const MISTAKE = {
  type: 'mistakeMade',
  pattern: 'gustar',
  text: 'Me gusta los gatos.',
  correctedText: 'Me gustan los gatos.',
};

function readSavedStep(device, session) {
  const [row] = getLearnerDatabase(device, session).query(
    "select json from store_rows where row_id like 'lessonRun.%'",
  );
  const run = JSON.parse(row.json)?.run;
  return run?.steps[run.stepIndex];
}

async function pressTilesInOrder({ answer, tiles }) {
  let remainingText = `${answer} `;
  while (remainingText) {
    const tile = tiles.find((candidate) => remainingText.startsWith(`${candidate} `));
    await pressControl(tile);
    remainingText = remainingText.slice(tile.length + 1);
  }
}

async function answerStep(step) {
  if (step.kind === 'choice') await pressControl(step.answer);
  if (step.kind === 'typed') await typeText('Your answer', step.acceptedAnswers[0]);
  if (step.kind === 'build') await pressTilesInOrder(step);
  if (step.kind === 'typed' || step.kind === 'build') await pressControl('Check');
  await pressControl('Continue');
}

async function finishLesson(device, session) {
  await pressControl('Continue');
  while (readSavedStep(device, session)) await answerStep(readSavedStep(device, session));
  await pressControl('Finish');
}

it("turns the items of a lesson taken offline into tomorrow's cards and starts the streak", async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session);
  act(() => device.setOnline(false));

  await pressControl('Start lesson');
  await finishLesson(device, session);
  device.setTime('2027-03-02T10:00:00Z');
  restartApp(device);

  expect(await screen.findByText('10 cards due')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
});

it('resumes a lesson after a restart', async () => {
  const device = await renderSignedInApp(await createAccount());
  await pressControl('Start lesson');
  await pressControl('Continue');
  const expected = screen.getByRole('progressbar').props['aria-valuenow'];

  restartApp(device);
  await pressControl('Start lesson');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

it('does not ask a marked exercise again after a restart', async () => {
  const session = await createAccount(Array(3).fill(MISTAKE));
  const device = await renderSignedInApp(session);
  await pressControl('Start lesson');
  await pressControl("I don't know");

  restartApp(device);
  await pressControl('Start lesson');

  expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(0);
});

it('moves up a level when its last lesson is skipped', async () => {
  const skipEvents = listLessons('A1')
    .slice(1)
    .map(({ id }) => ({ type: 'lessonSkipped', contentId: id }));
  await renderSignedInApp(await createAccount(skipEvents));
  await openRoute('/path');

  await pressControl('Next lesson');
  await pressControl('I know these, skip it');
  await pressControl('Back');

  expect(screen.getByLabelText('Level: A2')).toBeOnTheScreen();
});

it("names the finished lesson in today's plan", async () => {
  const [lesson] = listLessons('A1');

  await renderSignedInApp(await createAccount([{ type: 'activityFinished', kind: 'lesson', contentId: lesson.id }]));

  expect(screen.getByText(lesson.title.en)).toBeOnTheScreen();
});

it('hides the earlier lessons of the path until they are asked for', async () => {
  const lessons = listLessons('A1').slice(0, 3);
  await renderSignedInApp(await createAccount(lessons.map(({ id }) => ({ type: 'lessonSkipped', contentId: id }))));
  await openRoute('/path');
  expect(screen.queryByText(lessons[0].title.en)).toBeNull();

  await pressControl(/Earlier lessons/);

  expect(screen.getByText(lessons[0].title.en)).toBeOnTheScreen();
});

it('resumes a lesson after a change of language', async () => {
  await renderSignedInApp(await createAccount());
  await pressControl('Start lesson');
  await pressControl('Continue');
  const expected = screen.getByRole('progressbar').props['aria-valuenow'];
  await pressControl('Back');

  await openRoute('/settings');
  await pressControl(/language/i);
  await pressControl(/Português/);
  await openRoute(`/lesson/${listLessons('A1')[0].id}`);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

it('keeps the explanation on screen after a double tap on the answer button', async () => {
  await renderSignedInApp(await createAccount(Array(3).fill(MISTAKE)));
  await pressControl('Start lesson');

  await doubleTapControl("I don't know", 'Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
