import { getStory, listLessons } from '@coach/content';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import {
  createAccount,
  getLearnerDatabase,
  joinNewClass,
  openRoute,
  pressControl,
  renderApp,
  renderSignedInApp,
  reopenScreen,
  restartApp,
  typeText,
} from '../../../test/app';
import { createTestDevice } from '../../../test/createTestDevice';
import { createFakeNotifications } from '../../../test/fakeNotifications';
import { ONE_PIXEL_PNG } from '../../../test/images';
import { server, setUpServer } from '../../../test/server';

setUpServer();
afterEach(() => jest.restoreAllMocks());

const LESSON = { type: 'activityFinished', kind: 'lesson', contentId: listLessons('A1')[0].id };
const CHAPTER = { type: 'activityFinished', kind: 'story', contentId: getStory('A1').chapters[0].id };

async function openScreen(href, session?, device?) {
  const renderedDevice = await renderSignedInApp(session ?? (await createAccount()), device);
  await openRoute(href);
  return renderedDevice;
}

async function createPremiumAccount() {
  const session = await createAccount();
  await server.runCommand('insertSubscription', session.userId);
  return session;
}

async function recordAnswer({ microphone }) {
  await pressControl('Record your answer');
  await screen.findByText(/^Stop/);
  await microphone.emitSpeech(1);
  await pressControl(/^Stop/);
}

describe('plans', () => {
  it('sells Premium', async () => {
    await openScreen('/plans');

    await pressControl(/^Get Premium/);

    expect(await screen.findByText('Premium · your plan')).toBeOnTheScreen();
    expect(await screen.findByText('Premium renews on 1 April')).toBeOnTheScreen();
  });

  it('names the quota that has run out', async () => {
    const session = await createAccount();
    await server.runCommand('insertCharge', session.userId, 'interactions', 30);

    await openScreen('/plans', session);

    expect(await screen.findByText('Coach interactions: none left for now')).toBeOnTheScreen();
  });

  it('does not offer Premium to a class member', async () => {
    const session = await createAccount();
    await joinNewClass(session);

    await openScreen('/plans', session);
    await screen.findByText(/^Buy 10 minutes/);

    expect(screen.queryByText(/^Get Premium/)).toBeNull();
  });

  it("shows the provider's message for a decline", async () => {
    const device = await openScreen('/plans');
    device.askCardNumber.mockReturnValue('4000 0000 0000 9995');

    await pressControl(/^Buy 10 minutes/);

    expect(await screen.findByText('Your card has insufficient funds.')).toBeOnTheScreen();
  });

  it('completes at the next launch a purchase that did not reach the server', async () => {
    const device = createTestDevice();
    const fetch = (url, options) =>
      url.endsWith('/purchases') ? Promise.reject(new TypeError()) : device.fetch(url, options);
    await openScreen('/plans', undefined, { ...device, fetch });
    await pressControl(/^Buy 10 minutes/);
    await screen.findByText(/^Your purchase is safe/);

    await reopenScreen(device, '/plans');

    expect(await screen.findByText('Extra minutes: 10')).toBeOnTheScreen();
    await waitFor(async () => expect(await device.billing.listUnfinishedPurchases()).toEqual([]));
  });

  it.each([
    ['2027-03-02T09:59:00Z', 'Premium'],
    ['2027-03-02T10:01:00Z', 'Free'],
  ])('offline since 10:00 on 1 March, at %s has the plan %s', async (time, plan) => {
    const device = await openScreen('/plans', await createPremiumAccount());
    await screen.findByText('Premium · your plan');
    await act(async () => device.setOnline(false));

    await reopenScreen({ ...device, clock: { ...device.clock, now: () => new Date(time) } }, '/plans');

    expect(await screen.findByText(`${plan} · your plan`)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('does not ask for the permission before the first lesson', async () => {
    const { notifications } = await openScreen('/settings');

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('registers the phone and the chosen time after the first lesson', async () => {
    const session = await createAccount([LESSON]);
    await openScreen('/settings', session);

    await pressControl(/^Reminder time/);
    fireEvent(screen.getByTestId('time-picker'), 'change', '08:15');

    await waitFor(async () =>
      expect(await server.runCommand('listUserRows', session.userId)).toMatchObject({
        reminders: [{ localTime: '08:15:00', timeZone: 'Europe/Dublin' }],
        push_tokens: [{ uiLang: 'en' }],
      }),
    );
  });

  it('leaves the reminder off when the permission is denied', async () => {
    const device = createTestDevice({ notifications: createFakeNotifications({ willGrant: false }) });

    await openScreen('/settings', await createAccount([LESSON]), device);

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
});

describe('the daily habit', () => {
  it("celebrates the end of the day's plan once", async () => {
    const device = await renderSignedInApp(await createAccount([LESSON, CHAPTER]));
    await screen.findByText('Your streak starts today');
    await pressControl('Continue');

    restartApp(device);

    await screen.findByText(/That's today done/);
    expect(screen.queryByText('Your streak starts today')).toBeNull();
  });

  it("leads to a live talk once the day's plan is done", async () => {
    await renderSignedInApp(await createAccount([LESSON, CHAPTER]));
    await pressControl('Continue');

    await pressControl(/^Today's scene/);

    expect(await screen.findByText('Start talking')).toBeOnTheScreen();
  });

  it('shows the first lesson on the calendar and as a badge', async () => {
    await openScreen('/rewards', await createAccount([LESSON]));

    expect(screen.getByLabelText('1 March: practised')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your first lesson: 1 Mar')).toBeOnTheScreen();
  });

  it('gives the widget two weeks of words, each of which opens its item', async () => {
    const { updateWidget } = await renderSignedInApp(await createAccount());
    await waitFor(() => expect(updateWidget).toHaveBeenCalled());
    const lastEntry = updateWidget.mock.lastCall[0].at(-1);

    await openRoute(lastEntry.href);

    expect(lastEntry.date).toBe('2027-03-14');
    expect(screen.getByText(lastEntry.meaning)).toBeOnTheScreen();
  });
});

describe('the time capsule', () => {
  it('shows a new answer beside the first one', async () => {
    const firstEntry = {
      type: 'capsuleEntrySaved',
      text: 'Hola.',
      score: 0,
      knownWordCount: 0,
      localDate: '2027-02-01',
    };
    await renderSignedInApp(await createAccount([firstEntry]));

    await pressControl(/^Your time capsule is open/);
    await pressControl('Answer the question');
    await typeText('Your answer', 'Vivo en Cork.');
    await pressControl('Seal it for a month');

    expect(screen.getByText('Opens again on 1 April')).toBeOnTheScreen();
    const [earlierText, laterText] = screen.getAllByText(/^(Hola|Vivo)/);
    expect(earlierText).toHaveTextContent('Hola.');
    expect(laterText).toHaveTextContent('Vivo en Cork.');
  });

  it('records on "Try again" after the microphone was busy', async () => {
    const { microphone } = await openScreen('/capsule/new');
    jest.spyOn(microphone, 'captureAudio').mockRejectedValueOnce(new Error('The recorder did not start'));
    await pressControl('Record your answer');
    await screen.findByText(/another app may be using it/);

    await pressControl('Try again');

    expect(await screen.findByText(/^Stop/)).toBeOnTheScreen();
  });

  it('transcribes a recording', async () => {
    await recordAnswer(await openScreen('/capsule/new'));

    expect(await screen.findByDisplayValue(/^hola buenas tardes/)).toBeOnTheScreen();
  });
});

describe('music and news', () => {
  it("adds a song's words to review", async () => {
    await openScreen('/music', await createPremiumAccount());

    await pressControl(/^De colores/);
    await pressControl('Add to review');
    await openRoute('/item/primavera');

    expect(screen.queryByText('Add to review')).toBeNull();
  });

  it("adds only those of a song's words that are not yet cards", async () => {
    const session = await createAccount([{ type: 'cardAdded', cardId: 'primavera', localDate: '2027-02-01' }]);
    await server.runCommand('insertSubscription', session.userId);
    await openScreen('/music', session);
    await pressControl(/^De colores/);

    await pressControl('Add to review');

    await waitFor(async () => expect((await server.runCommand('listCards', session.userId)).length).toBeGreaterThan(1));
    expect(await server.runCommand('listCards', session.userId)).toContainEqual(
      expect.objectContaining({ id: 'primavera', due: '2027-02-01' }),
    );
  });

  it('shows songs that the phone cannot save', async () => {
    const session = await createPremiumAccount();
    const device = await openScreen('/plans', session);
    await screen.findByText('Premium · your plan');
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    getLearnerDatabase(device, session).run('pragma query_only = on');

    await openRoute('/music');

    expect(await screen.findByText('De colores')).toBeOnTheScreen();
  });

  it('gives the meaning of a word in a story', async () => {
    await server.runCommand('publishSampleNews');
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
});

describe("the learner's data", () => {
  it("exports the server's rows and the phone's recordings", async () => {
    const session = await createAccount();
    const device = await openScreen('/capsule/new', session);
    await typeText('Your answer', 'Hola.');
    await recordAnswer(device);
    await openRoute('/settings');

    await pressControl(/^Export everything/);

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    expect(JSON.parse(device.sharedFiles[0].text)).toMatchObject({
      server: { users: [{ email: session.email }] },
      recordings: [{ wavBase64: expect.stringMatching(/^UklGR/) }],
    });
  });

  it("exports the learner's photos", async () => {
    const session = await createAccount();
    const { id } = await server.runCommand('callEndpoint', session.token, 'uploadPhoto', { base64: ONE_PIXEL_PNG });
    const device = await openScreen('/settings', session);

    await pressControl(/^Export everything/);

    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
    expect(JSON.parse(device.sharedFiles[0].text).images).toEqual([
      { id, dataUrl: expect.stringContaining('data:image/jpeg;base64,') },
    ]);
  });

  it('exports for Anki a card that had not yet synced', async () => {
    const device = await openScreen('/item/perro');
    await pressControl('Add to review');
    await openRoute('/settings');

    await pressControl(/^Export cards/);

    await waitFor(() =>
      expect(device.sharedFiles).toMatchObject([{ text: expect.stringContaining('"el perro"\t"dog') }]),
    );
  });

  it('clears the phone when the account is deleted', async () => {
    const device = await openScreen('/delete-account');

    await pressControl(/^I understand/);
    await pressControl('Delete my account');

    await screen.findByText('Your account has been deleted.');
    expect([...device.databases.keys()]).toEqual(['device.db']);
    expect(device.keychain.getItem('session')).toBeNull();
  });
});
