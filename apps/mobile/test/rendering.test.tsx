// Counts renders and SQL statements on the native tree.
import { createTranslation, toSpokenExercise } from '@coach/content';
import { endpoints } from '@coach/contract';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getQueryKey } from '@/api/useApiQuery';
import { quizDocument } from '@/common/exercises/useStartQuiz';
import { writeDocument } from '@/store/documents';
import { openLearnerStore } from '@/store/openStores';
import { findResponse } from '@/store/responses';
import { Screen } from '@/ui/Screen';
import { useColors } from '@/ui/theme';
import { createAccount } from './accounts';
import {
  getLearnerDatabase,
  openRoute,
  openScreen,
  pressControl,
  renderSignedInApp,
  restartApp,
  typeText,
} from './app';
import { createTestDevice } from './createTestDevice';
import { setUpServer } from './server';
import { startScenario, takeTurn } from './speaking';

jest.mock('@/ui/Screen', () => {
  const actual = jest.requireActual('@/ui/Screen');
  return { ...actual, Screen: jest.fn(actual.Screen) };
});
// Every component that draws something calls useColors.
jest.mock('@/ui/theme', () => {
  const actual = jest.requireActual('@/ui/theme');
  return { ...actual, useColors: jest.fn(actual.useColors) };
});

setUpServer();

const EXERCISE = createTranslation({ es: 'Estoy en casa.', en: "I'm at home." }, { lang: 'en' });

/** Opens href above the mounted Today and Practice tabs. */
async function openOverTabs(href, exercise = EXERCISE) {
  const session = await createAccount(['perro', 'gato'].map((cardId) => ({ type: 'cardAdded', cardId })));
  const device = createTestDevice();
  writeDocument(openLearnerStore(device, session.userId), quizDocument, [exercise, exercise]);
  await openScreen('/practice', session, device);
  await openRoute(href);
  return { device, database: getLearnerDatabase(device, session) };
}

/** action is synchronous, so no response or timer falls inside the count. */
function countWork(database, action) {
  const statementSpies = [jest.spyOn(database, 'run'), jest.spyOn(database, 'query')];
  [Screen, useColors].forEach((mock) => mock.mockClear());
  act(action);
  return {
    screenTitles: [...new Set(Screen.mock.calls.map(([{ title }]) => title))],
    renderCount: useColors.mock.calls.length,
    statementCount: statementSpies.flatMap(({ mock }) => mock.calls).length,
  };
}

async function waitForTodaysResponses(device, { userId }) {
  const store = openLearnerStore(device, userId);
  const keys = [endpoints.getEntitlements, endpoints.getMyClass].map((endpoint) => getQueryKey(endpoint, {}));
  const now = device.clock.now().getTime();
  await waitFor(() =>
    expect(keys.map((key) => findResponse(store, JSON.stringify(key))?.receivedAt)).toEqual([now, now]),
  );
}

it('renders Today once at a start when the server has nothing new', async () => {
  const session = await createAccount();
  const device = await renderSignedInApp(session);
  await waitForTodaysResponses(device, session);
  device.setTime('2027-03-01T10:01:00Z');
  Screen.mockClear();

  restartApp(device);
  await waitForTodaysResponses(device, session);

  expect(Screen.mock.calls.map(([{ title }]) => title)).toEqual(['Today']);
});

it('renders only the review screen for a grade', async () => {
  const { database } = await openOverTabs('/review');
  await pressControl('Show answer');

  const work = countWork(database, () => fireEvent.press(screen.getByRole('button', { name: /^Good/ })));

  expect(work.screenTitles).toEqual(['Review']);
});

it('renders only the exercise for an answer', async () => {
  const { database } = await openOverTabs('/quiz');
  await typeText('Your answer', 'Soy en casa');

  countWork(database, () => fireEvent.press(screen.getByRole('button', { name: 'Check' })));

  expect(Screen.mock.calls.map(([{ isTab }]) => isTab)).toEqual([undefined]);
});

it.each([
  ['/quiz', 'Your answer'],
  ['/chat', /message/i],
  ['/capsule/new', /answer/i],
  ['/library', /search/i],
  ['/skills/task/writing-a1-introduce-yourself', 'Your text'],
])('renders no screen and runs no SQL for a keystroke in %s', async (href, label) => {
  const { database } = await openOverTabs(href);
  const getField = () => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  await waitFor(() => expect(getField()).toBeDefined());
  ['E', 'Es'].forEach((text) => fireEvent.changeText(getField(), text));

  const work = countWork(database, () => fireEvent.changeText(getField(), 'Est'));

  expect(work).toMatchObject({ screenTitles: [], statementCount: 0 });
});

it('renders nothing for a microphone buffer in an exercise', async () => {
  const { device, database } = await openOverTabs('/quiz', toSpokenExercise(EXERCISE));
  await pressControl('Tap and speak');
  await screen.findByText('Listening. Tap to stop');

  expect(countWork(database, device.microphone.emitSpeechBuffer)).toMatchObject({ renderCount: 0, statementCount: 0 });
});

it('renders nothing for a microphone buffer in live talk', async () => {
  const session = await createAccount();
  const device = await startScenario(session);
  await takeTurn();

  const work = countWork(getLearnerDatabase(device, session), device.microphone.emitSpeechBuffer);

  expect(work).toMatchObject({ renderCount: 0, statementCount: 0 });
});
