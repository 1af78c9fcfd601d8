import { randomUUID } from 'node:crypto';
import { liveSocket } from '@coach/contract';
import { describe, expect, it } from 'vitest';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { openSocket, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFailingModel } from '../../../test/fakes';
import { connectToSession } from '../../../test/liveClient';
import { isUnfinished } from './pipeline/completeness';
import { findSession } from './queries';
import { failAbandonedSessionsJob } from './service';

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
  it.each([
    ['ayer fui al', true],
    ['me gusta porque', true],
    ['quiero eh', true],
    ['el sábado compré', true],
    ['pero no', true],
    ['no', false],
    ['ya lo compré', false],
    ['ayer fui al cine', false],
  ])('reads "%s" as unfinished: %s', (transcript, expected) => {
    expect(isUnfinished(transcript)).toBe(expected);
  });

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

  it('feeds the mistake counts and the score once', async () => {
    const { report, events } = await getReport(
      'buenas tardes quiero un sopa de verduras y después pescado con patatas porque hoy tengo mucha hambre',
    );

    expect(events).toMatchObject([{ pattern: 'agreement.gender' }, { kind: 'live', score: report.fluency.score }]);
  });
});
