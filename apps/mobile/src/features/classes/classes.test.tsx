import { endpoints } from '@coach/contract';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { createAccount, createEmail, joinNewClass } from '@test/accounts';
import { openRoute, pressControl, renderApp, renderSignedInApp, reopenScreen, restartApp } from '@test/app';
import { createStallingDevice, createTestDevice } from '@test/createTestDevice';
import { answerProfileSteps, joinWithCode, signInWithCode } from '@test/flows';
import { createApi, setUpServer } from '@test/server';

setUpServer();
afterEach(() => jest.restoreAllMocks());

const QUESTIONS = [{ prompt: 'Hoy ___ en casa.', options: ['soy', 'estoy'], answerIndex: 1, pattern: 'ser_estar' }];
const WORDS = Array.from({ length: 8 }, (_, index) => ({ es: `palabra ${index}`, meaning: `word ${index}` }));

/** Opens the page of a new class as its student. */
async function openClassPage() {
  const session = await createAccount();
  const { teacher, classId } = await joinNewClass(session);
  const device = await renderSignedInApp(session);
  await openRoute('/class');
  await screen.findByText('Board');

  return { session, device, teacherApi: createApi(teacher), itemKey: { classId, id: randomUUID() } };
}

it('sends the join form once when Enter is pressed during the request', async () => {
  const device = await renderSignedInApp(await createAccount(), createStallingDevice(endpoints.joinClass.path));
  await joinWithCode('ZZZZZZ');
  await screen.findByRole('button', { name: 'Join class', busy: true });

  await act(async () => fireEvent(screen.getByLabelText('Your name in class'), 'submitEditing'));
  device.failRequests();

  expect(device.stalledRequests).toHaveLength(1);
});

describe('a join link that arrives before sign-in', () => {
  async function signInAfterLinkAndRestart() {
    const device = createTestDevice();
    const useLinkingURL = jest.spyOn(jest.requireMock('expo-linking'), 'useLinkingURL');
    useLinkingURL.mockReturnValue('spanishcoach://class?code=ABC234');
    renderApp(device);
    await pressControl('Get started');
    useLinkingURL.mockReturnValue(null);
    restartApp(device);
    await answerProfileSteps();
    await signInWithCode(createEmail());
  }

  it('opens after sign-in, also after a restart', async () => {
    await signInAfterLinkAndRestart();

    expect(await screen.findByLabelText('Class code')).toHaveDisplayValue('ABC234');
  });

  it('opens once', async () => {
    await signInAfterLinkAndRestart();
    await screen.findByLabelText('Class code');

    await pressControl('Back');

    expect(screen.getByText("Today's plan")).toBeOnTheScreen();
  });
});

it('shows a post that was missed offline after the reconnect', async () => {
  const { device, teacherApi, itemKey } = await openClassPage();
  act(() => device.setOnline(false));
  await teacherApi.createPost({ ...itemKey, body: 'Examen el viernes' });

  act(() => device.setOnline(true));

  expect(await screen.findByText('Examen el viernes')).toBeOnTheScreen();
});

it('keeps a post that arrived live for reading offline', async () => {
  const { device, teacherApi, itemKey } = await openClassPage();
  await teacherApi.createPost({ ...itemKey, body: 'Examen el viernes' });
  await screen.findByText('Examen el viernes');

  act(() => device.setOnline(false));
  await reopenScreen(device, '/class');

  expect(screen.getByText('Examen el viernes')).toBeOnTheScreen();
});

it('keeps a new post for reading offline when an older response arrives after it', async () => {
  const { device, teacherApi, itemKey } = await openClassPage();
  const { fetch } = device;
  let releaseResponse;
  device.fetch = async (url, options) => {
    const response = await fetch(url, options);
    const isFirstRead = !releaseResponse && new URL(url).pathname === endpoints.getMyClass.path;
    return isFirstRead ? new Promise((resolve) => (releaseResponse = () => resolve(response))) : response;
  };
  await reopenScreen(device, '/class');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  await teacherApi.createPost({ ...itemKey, body: 'Examen el viernes' });
  await screen.findByText('Examen el viernes');

  await act(async () => releaseResponse());
  await pressControl('Resources');
  act(() => device.setOnline(false));
  await reopenScreen(device, '/class');

  expect(screen.getByText('Examen el viernes')).toBeOnTheScreen();
});

it("opens a teacher's file in the share sheet", async () => {
  const { device, teacherApi, itemKey } = await openClassPage();
  await teacherApi.createResource({
    ...itemKey,
    title: 'Notes',
    content: { kind: 'file', fileName: 'notes.txt', base64: btoa('Hola') },
  });
  await pressControl('Resources');

  await pressControl(/Notes/);

  await waitFor(() => expect(device.sharedFiles).toEqual([{ name: 'notes.txt', text: 'Hola' }]));
});

describe("a teacher's word list", () => {
  async function shareWordList() {
    const { teacherApi, itemKey } = await openClassPage();
    await teacherApi.createResource({ ...itemKey, title: 'Week 1', content: { kind: 'wordList', words: WORDS } });
    return { teacherApi, itemKey };
  }

  async function downloadWordList() {
    const sharedList = await shareWordList();
    await pressControl('Games');
    await screen.findByText('Word match');
    return sharedList;
  }

  it("shows the teacher's change", async () => {
    const { teacherApi, itemKey } = await downloadWordList();
    const words = [{ es: 'el faro', meaning: 'lighthouse' }];

    await teacherApi.createResource({ ...itemKey, title: 'Week 1', content: { kind: 'wordList', words } });
    await openRoute(`/class/${itemKey.classId}/list/${itemKey.id}`);

    expect(await screen.findByText('lighthouse')).toBeOnTheScreen();
  });

  it('is not shown once the teacher has removed it', async () => {
    const { teacherApi, itemKey } = await downloadWordList();

    await teacherApi.deleteClassItem({ ...itemKey, kind: 'resource' });
    await openRoute(`/class/${itemKey.classId}/list/${itemKey.id}`);

    await screen.findByText('Try again');
    expect(screen.queryByText('palabra 1')).not.toBeOnTheScreen();
  });

  it('becomes review cards', async () => {
    await shareWordList();

    await pressControl('Resources');
    await pressControl(/Week 1/);
    await pressControl('Add to review');
    await openRoute('/review');

    expect(await screen.findByText(/^word \d$/)).toBeOnTheScreen();
  });

  it('becomes an arcade game', async () => {
    await shareWordList();

    await pressControl('Games');
    await pressControl('Word match');

    expect(screen.getAllByText(/^palabra \d$/)).toHaveLength(5);
  });
});

it('marks a quiz answer and shows the result', async () => {
  const { teacherApi, itemKey } = await openClassPage();
  await teacherApi.createQuiz({ ...itemKey, title: 'Ser o estar', dueDate: '2027-03-05', questions: QUESTIONS });

  await pressControl('Tasks');
  await pressControl(/Due 5 March/);
  await pressControl('soy');
  await screen.findByText('The answer is “estoy”');
  await pressControl('Continue');

  expect(await screen.findByLabelText('Handed in: 0/1')).toBeOnTheScreen();
});

it('keeps the points of a live game across a lost connection', async () => {
  const { device, teacherApi, itemKey } = await openClassPage();
  await teacherApi.createGame({
    ...itemKey,
    title: 'Ser o estar',
    questions: QUESTIONS,
    questionSeconds: 20,
    teamCount: 0,
  });
  await pressControl('Join the game');
  await screen.findByText("You're in, Student 1");
  await teacherApi.advanceGame({ ...itemKey, phase: 'lobby', questionIndex: 0 });
  await pressControl('estoy');
  await screen.findByText('Answer sent');

  act(() => device.setOnline(false));
  await teacherApi.advanceGame({ ...itemKey, phase: 'question', questionIndex: 0 });
  act(() => device.setOnline(true));

  expect(await screen.findByLabelText('Points: 1000')).toBeOnTheScreen();
});

it('tells a student that the teacher has removed them', async () => {
  const { session, teacherApi, itemKey } = await openClassPage();

  await teacherApi.removeStudent({ ...itemKey, userId: session.userId });

  expect(await screen.findByText(/^Your teacher removed you from/)).toBeOnTheScreen();
});

it("offers to leave for another class's link, and then fills in its code", async () => {
  await openClassPage();

  await openRoute('/class?code=ABC234');
  await pressControl('Leave class');
  await pressControl('Yes, leave');

  expect(await screen.findByLabelText('Class code')).toHaveDisplayValue('ABC234');
});

it('asks before leaving the class', async () => {
  await openClassPage();

  await pressControl('About this class');
  await pressControl('Leave class');

  expect(screen.getByText('Yes, leave')).toBeOnTheScreen();
});

it("shows the teacher's comment under its homework", async () => {
  const { session, teacherApi, itemKey } = await openClassPage();
  await teacherApi.createHomework({ ...itemKey, topicId: 'exam-family', dueDate: null });

  await teacherApi.saveHomeworkComment({ ...itemKey, userId: session.userId, comment: 'Add a reason.' });
  await pressControl('Tasks');

  expect(await screen.findByText('Add a reason.')).toBeOnTheScreen();
});

it('offers to hand in a mock that was not opened from its homework', async () => {
  const { teacherApi, itemKey } = await openClassPage();
  await teacherApi.createHomework({ ...itemKey, topicId: null, dueDate: null });

  await openRoute('/exam/mock');
  await pressControl('Hand in my next answers');

  expect(screen.getByText('Homework: 0 of 12 answered')).toBeOnTheScreen();
});
