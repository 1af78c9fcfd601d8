import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { liveSocket } from '@coach/contract';
import { describe, expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { SPEECH_FRAME } from '../../../test/audio';
import { openReadySocket } from '../../../test/classes';
import { openSocket, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel } from '../../../test/fakes';
import { insertCharge, setExtraLiveSeconds } from '../../../test/fixtures';
import { connectToSession } from '../../../test/liveClient';
import { startServerOnDatabase } from '../../../test/startTestServer';
import { failAbandonedSessionsJob } from './job';
import { findSession } from './queries';

async function startSession(script, overrides = {}) {
  const server = await createTestServer({ transcriber: createScriptedTranscriber(script, Infinity), ...overrides });
  const client = await signIn(server);
  const id = randomUUID();
  await client.createLiveSession({ id, scenarioId: 'scenario-restaurant-order', localDate: '2027-03-01' });
  return {
    server,
    client,
    id,
    socket: await connectToSession(server, client, id),
    getSession: () => findSession(server.database, client.userId, id),
    getUsedSeconds: async () => (await client.getEntitlements()).quotas.liveSeconds.used,
  };
}

describe('turn taking', () => {
  it('keeps a thinking pause of 2 s inside one turn', async () => {
    const { socket } = await startSession(['ayer fui al', 'cine']);

    socket.sendAudio(900, 2000, 400, 600);

    expect((await socket.waitForTurns()).slice(1)).toMatchObject([
      { text: 'ayer fui al cine', timing: { pauseCount: 1 } },
      { speaker: 'coach' },
    ]);
  });

  it('cancels a reply that was started when the learner goes on', async () => {
    const { server, socket } = await startSession(['quiero sopa', 'y pan']);

    socket.sendAudio(600, 200, 600, 600);
    await socket.waitForTurns();

    expect(server.aiModel.requests.map(({ messages, signal }) => [messages.at(-1).content, signal.aborted])).toEqual([
      ['quiero sopa', true],
      ['quiero sopa y pan', false],
    ]);
  });

  it('sends one clip for each sentence of the reply', async () => {
    const { socket } = await startSession(['quiero sopa']);

    socket.sendAudio(600, 600);
    await socket.waitForTurns();

    expect(socket.binaries.slice(1).map((bytes) => Buffer.from(bytes).toString())).toEqual([
      'audio of ¡Muy bien!',
      'audio of  ¿Y tú?',
    ]);
  });

  it.each([
    ['silence', [0, 10_000]],
    ['noise', [10_000]],
  ])('prompts, and does not reply, after 10 s of %s', async (_, durationsMs) => {
    const { server, socket } = await startSession(['']);

    socket.sendAudio(...durationsMs);
    await socket.waitForMessage({ type: 'noSpeech' });

    expect(server.aiModel.requests).toEqual([]);
  });
});

describe('billing', () => {
  it('charges at least a second for a turn', async () => {
    const { socket, getUsedSeconds } = await startSession(['sí']);

    socket.sendAudio(100, 400);
    await socket.waitForTurns();
    socket.sendAudio(100, 400);
    await socket.waitForTurns();

    expect(await getUsedSeconds()).toBe(2);
  });

  it('refunds a turn that the coach failed to answer', async () => {
    const { socket, getUsedSeconds } = await startSession(['quiero sopa'], { aiModel: createFailingModel() });

    socket.sendAudio(2500, 600);
    await socket.waitForTurns();

    expect(await getUsedSeconds()).toBe(0);
  });

  it('draws on the extra seconds after the monthly allowance', async () => {
    const { server, client, id } = await startSession(['ayer fui al']);
    await insertCharge(server, client.userId, 'liveSeconds', 179);
    await setExtraLiveSeconds(server, client.userId, 600);
    const socket = await connectToSession(server, client, id);

    socket.sendAudio(3000);
    socket.sendMessage({ type: 'end' });
    await socket.closure;

    expect(await client.getEntitlements()).toMatchObject({
      extraLiveSeconds: 598,
      quotas: { liveSeconds: { used: 180 } },
    });
  });

  it("does not charge audio outside the learner's turn", async () => {
    const { socket, getUsedSeconds } = await startSession(['quiero sopa']);

    socket.sendBinary(SPEECH_FRAME);
    socket.sendMessage({ type: 'end' });
    await socket.closure;

    expect(await getUsedSeconds()).toBe(0);
  });

  it('answers a typed turn about self-harm with the helpline, even with no interaction left', async () => {
    const { server, client, socket } = await startSession([]);
    await insertCharge(server, client.userId, 'interactions', 30);

    socket.sendMessage({ type: 'typedTurn', id: randomUUID(), text: 'Quiero morirme.' });

    expect((await socket.waitForTurns()).at(-1).text).toContain(server.settings.helpline);
  });

  it('charges a typed turn as one interaction and no seconds', async () => {
    const { client, socket } = await startSession([]);

    socket.sendMessage({ type: 'typedTurn', id: randomUUID(), text: 'Quiero sopa.' });
    await socket.waitForTurns();

    expect((await client.getEntitlements()).quotas).toMatchObject({
      interactions: { used: 1 },
      liveSeconds: { used: 0 },
    });
  });
});

describe('a connection', () => {
  it('that fails leaves the session failed, billed and with its transcript', async () => {
    const { socket, getSession } = await startSession(['ayer fui al']);

    socket.sendAudio(1000, 2000);
    socket.sendBinary(new Uint8Array(40_000));

    await expect
      .poll(getSession, { timeout: 20_000 })
      .toMatchObject({ state: 'failed', seconds: 3, turns: [{ speaker: 'coach' }, { text: 'ayer fui al' }] });
  });

  it('whose server stopped saving is marked failed with the seconds saved so far', async () => {
    const { server, socket, getSession } = await startSession(['ayer fui al']);
    socket.sendAudio(1000, 1000);
    await expect.poll(getSession, { timeout: 20_000 }).toMatchObject({ seconds: 2 });

    server.clock.advanceMinutes(7);
    await failAbandonedSessionsJob.run(server);

    expect(await getSession()).toMatchObject({ state: 'failed', seconds: 2 });
  });

  it('ends when the learner connects again elsewhere', async () => {
    const { server, client, id, socket } = await startSession(['quiero sopa']);
    await connectToSession(server, client, id);

    socket.sendAudio(600, 600);

    expect(await socket.closure).toMatchObject({ code: 'session_ended' });
  });

  it('is paused when the learner starts another session', async () => {
    const { server, client, getSession } = await startSession([]);
    const otherId = randomUUID();
    await client.createLiveSession({ id: otherId, scenarioId: 'scenario-restaurant-order', localDate: '2027-03-01' });

    await connectToSession(server, client, otherId);

    expect(await getSession()).toMatchObject({ state: 'paused' });
  });

  it("that resumes keeps the coach's last turn when its repetition is interrupted", async () => {
    const { server, client, id, socket, getSession } = await startSession([]);
    server.speech.synthesizeSpeech = async (_text, signal) => void (await once(signal, 'abort'));
    const resumedSocket = await openReadySocket(server, client, liveSocket, { sessionId: id, uiLang: 'en' });

    resumedSocket.sendMessage({ type: 'end' });
    await resumedSocket.closure;

    expect((await getSession()).turns).toEqual(socket.initialTurns);
  });

  it('saves the turn in progress and its seconds when the server shuts down', async () => {
    const { server, client, id, getSession } = await startSession([]);
    const replica = await startServerOnDatabase(server.databaseUrl, {
      transcriber: createScriptedTranscriber(['ayer fui al']),
    });
    const socket = await connectToSession(replica, client, id);
    socket.sendAudio(1000);
    await socket.waitForMessage({ type: 'interim', text: 'ayer fui al' });

    await replica.stop();

    expect(await getSession()).toMatchObject({ seconds: 1, turns: [{ speaker: 'coach' }, { text: 'ayer fui al' }] });
  });

  it("is refused for another learner's session", async () => {
    const { server, id } = await startSession([]);
    const { token } = await signIn(server, 'other@example.com');

    expect(await openSocket(server, token, liveSocket, { sessionId: id, uiLang: 'en' }).closure).toMatchObject({
      code: 'not_found',
    });
  });
});

describe('the report', () => {
  async function getReport(line, overrides = {}) {
    const { client, id, socket } = await startSession([line], overrides);
    socket.sendAudio(300 * line.split(' ').length, 600);
    await socket.waitForTurns();
    await client.endLiveSession({ id, uiLang: 'en' });
    const { report } = await client.endLiveSession({ id, uiLang: 'en' });
    return { report, events: (await client.sync({ cursor: 0, events: [] })).events };
  }

  it('has errors and goals, and no score for little speech, even when the model failed', async () => {
    const { report } = await getReport('quiero un sopa', { aiModel: createFailingModel() });

    expect(report).toMatchObject({
      fluency: null,
      errors: [{ corrections: [{ fix: 'una' }] }],
      reachedGoalIndexes: [0],
    });
  });

  it('does not correct a turn about self-harm', async () => {
    const { report } = await getReport('quiero morirme y tengo un bicicleta');

    expect(report.errors).toEqual([]);
  });

  it('feeds the mistake counts and the score once', async () => {
    const { report, events } = await getReport(
      'buenas tardes quiero un sopa de verduras y después pescado con patatas porque hoy tengo mucha hambre',
    );

    expect(events).toMatchObject([{ pattern: 'agreement.gender' }, { kind: 'live', score: report.fluency.score }]);
  });
});
