import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createFakeClock } from '../../../test/fakes';
import { createLearner } from '../../../test/fixtures';
import { sendRemindersJob } from './job';

async function createRemindedLearner(server, time) {
  const learner = await createLearner(server);
  const pushToken = `ExpoPushToken[${learner.userId}]`;
  const registerPhone = (timeZone = 'Europe/Dublin') =>
    learner.registerPushToken({ token: pushToken, uiLang: 'pt', timeZone });
  const syncEvent = (event) =>
    learner.sync({ cursor: 0, events: [{ id: randomUUID(), occurredAt: 1, localDate: '2027-03-01', ...event }] });
  const syncSetting = (reminderTime, occurredAt = 3) =>
    syncEvent({ type: 'profileUpdated', changes: { reminderTime }, occurredAt });

  await syncSetting(time, 2);
  await registerPhone();
  return { ...learner, pushToken, registerPhone, syncEvent, syncSetting };
}

/** The clock starts at 10:00 in Dublin, and the reminder is set for 10:30. */
async function setUpReminder() {
  const server = await createTestServer();
  async function runJobAfter(minuteCount) {
    server.clock.advanceMinutes(minuteCount);
    await sendRemindersJob.run(server);
    return server.notifier.sentMessages.splice(0);
  }
  return { server, runJobAfter, learner: await createRemindedLearner(server, '10:30') };
}

async function startJobProcess({ databaseUrl }) {
  const child = fork(new URL('../../../test/reminderProcess.ts', import.meta.url), [databaseUrl], {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => child.disconnect());
  await once(child, 'message');
  return async (time) => {
    child.send(time);
    const [messages] = await once(child, 'message');
    return messages;
  };
}

/** Runs the job in two processes at once, every 30 minutes until end, and returns the UTC send times by push token. */
async function collectSendTimes(server, end) {
  const jobProcesses = await Promise.all([startJobProcess(server), startJobProcess(server)]);
  const timesByToken = {};
  for (const time of eachMinuteOfInterval({ start: server.clock.now(), end }, { step: 30 })) {
    const messages = await Promise.all(jobProcesses.map((runJob) => runJob(time)));
    for (const { token } of messages.flat()) (timesByToken[token] ??= []).push(time.toISOString().slice(5, 16));
  }
  return timesByToken;
}

it.each([
  {
    change: 'skips 01:30',
    start: '2027-03-27T12:00Z',
    end: '2027-03-29T12:00Z',
    night: ['03-28T01:30', '03-29T00:30'],
    evening: ['03-27T19:00', '03-28T18:00'],
  },
  {
    change: 'repeats 01:30',
    start: '2027-10-30T12:00Z',
    end: '2027-11-01T12:00Z',
    night: ['10-31T01:30', '11-01T01:30'],
    evening: ['10-30T18:00', '10-31T19:00'],
  },
])(
  'sends each reminder once from two processes when daylight saving $change',
  async ({ start, end, night, evening }) => {
    const server = await createTestServer({ clock: createFakeClock(start) });
    const nightLearner = await createRemindedLearner(server, '01:30');
    const eveningLearner = await createRemindedLearner(server, '19:00');

    expect(await collectSendTimes(server, end)).toEqual({
      [nightLearner.pushToken]: night,
      [eveningLearner.pushToken]: evening,
    });
  },
);

it("links to today's plan, in the phone's language", async () => {
  const { runJobAfter } = await setUpReminder();

  expect(await runJobAfter(30)).toMatchObject([{ body: 'Seu plano de hoje está pronto.', href: '/' }]);
});

it.each([
  ['2027-03-01', 0],
  ['2027-02-28', 1],
])('on 1 March, after an activity on %s, sends %i', async (localDate, expectedCount) => {
  const { learner, runJobAfter } = await setUpReminder();
  await learner.syncEvent({ localDate, type: 'activityFinished', kind: 'review' });

  expect(await runJobAfter(30)).toHaveLength(expectedCount);
});

it.each([
  [1, 0],
  [2, 1],
])('after one grade in a round of %i, sends %i', async (cardCount, expectedCount) => {
  const { learner, runJobAfter } = await setUpReminder();
  await learner.syncEvent({ localDate: '2027-03-01', type: 'reviewRoundSized', cardCount });
  await learner.syncEvent({ localDate: '2027-03-01', type: 'cardGraded', cardId: 'perro', grade: 'good' });

  expect(await runJobAfter(30)).toHaveLength(expectedCount);
});

it.each([
  ['a synced setting has turned off', (learner) => learner.syncSetting(null)],
  ['moves to a time zone where it is not yet due', (learner) => learner.registerPhone('America/Sao_Paulo')],
  ['belongs to a phone that has signed out', (learner) => learner.revokeSession()],
])('sends no reminder that %s', async (_, applyChange) => {
  const { learner, runJobAfter } = await setUpReminder();

  await applyChange(learner);

  expect(await runJobAfter(30)).toEqual([]);
});

it('sends no second reminder when the time is moved later on the same day', async () => {
  const { learner, runJobAfter } = await setUpReminder();
  await runJobAfter(30);

  await learner.syncSetting('11:00');

  expect(await runJobAfter(30)).toEqual([]);
});

it('keeps a due reminder when the phone registers again', async () => {
  const { server, learner, runJobAfter } = await setUpReminder();
  server.clock.advanceMinutes(30);

  await learner.registerPhone();

  expect(await runJobAfter(0)).toHaveLength(1);
});

it('ignores an older setting that a second phone syncs later', async () => {
  const { learner, runJobAfter } = await setUpReminder();

  await learner.syncSetting(null, 1);

  expect(await runJobAfter(30)).toHaveLength(1);
});

it('uses 19:00 for a learner who has set no time', async () => {
  const server = await createTestServer();

  await createRemindedLearner(server, undefined);

  expect(await server.database.selectFrom('reminders').select('dueAt').execute()).toEqual([
    { dueAt: new Date('2027-03-01T19:00Z') },
  ]);
});

it('drops a reminder that is over an hour late', async () => {
  const { runJobAfter } = await setUpReminder();

  expect(await runJobAfter(91)).toEqual([]);
});

it('rejects an unknown time zone', async () => {
  const { learner } = await setUpReminder();

  await expect(learner.registerPhone('Europe/Nowhere')).rejects.toThrow('invalid_request');
});
