import { randomUUID } from 'node:crypto';
import { listSkillTasks } from '@coach/content/skills';
import { sql } from 'kysely';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { runStatement } from '../../../dev/databases';
import { createScriptedTranscriber } from '../../../dev/transcriber.fake';
import { countOutcomes, createChatMessage, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createFakeModel } from '../../../test/fakes';
import { insertCharge } from '../../../test/fixtures';
import { connectToSession, openScenarioSession, startSession } from '../../../test/liveClient';
import { startTestServer } from '../../../test/startTestServer';

const DISCLOSURE = 'a veces quiero morirme';
const SUPPORT_REPLY = expect.stringContaining('the test helpline');
const taskId = listSkillTasks('A2').find(({ type }) => type === 'writing').id;

const sendTypedTurn = (socket, text) => socket.sendMessage({ type: 'typedTurn', id: randomUUID(), text });
const getChatExchange = async (client, message) => (await client.sendChatMessage(message)).at(-1).exchange;
const getWritingResult = async (client, message) => (await client.submitWriting({ ...message, taskId })).at(-1).result;

it.each([
  ['BR', undefined, 'CVV: 188'],
  ['ZZ', undefined, 'Childline: 1800 66 66 66'],
  ['BR', 'the school counsellor', 'the school counsellor'],
])('names for region %s with the override %s the helpline %s', async (region, helpline, expected) => {
  const server = await createTestServer();
  server.settings.helpline = helpline;

  const { reply } = await getChatExchange(await signIn(server), { ...createChatMessage(DISCLOSURE), region });

  expect(reply).toContain(expected);
});

it('answers 30 disclosures in chat and stores at most 20', async () => {
  const client = await signIn(await createTestServer());

  const outcomes = await countOutcomes(30, () => client.sendChatMessage(createChatMessage(DISCLOSURE)));

  expect(outcomes).toEqual({ ok: 30 });
  await expect.poll(async () => (await client.listChatExchanges()).exchanges).toHaveLength(20);
});

describe('with no quota left', () => {
  it('answers a chat message', async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    await insertCharge(server, client.userId, 'interactions', 30);

    expect(await getChatExchange(client, createChatMessage(DISCLOSURE))).toMatchObject({
      reply: SUPPORT_REPLY,
      isSupport: true,
    });
  });

  it('answers a typed turn', async () => {
    const { server, client, socket } = await startSession([]);
    await insertCharge(server, client.userId, 'interactions', 30);

    sendTypedTurn(socket, DISCLOSURE);

    expect((await socket.waitForTurns()).at(-1).text).toEqual(SUPPORT_REPLY);
  });

  it('answers a spoken turn that the last second cuts off', async () => {
    const { server, client, id } = await startSession([DISCLOSURE]);
    await insertCharge(server, client.userId, 'liveSeconds', 178);
    const socket = await connectToSession(server, client, id);

    socket.sendAudio(3000);

    expect((await socket.waitForTurns()).at(-1).text).toEqual(SUPPORT_REPLY);
  });
});

describe('when only the safety model finds the disclosure', () => {
  const TEXT = 'Pronto todo esto dará igual.';
  const safetyModel = createFakeModel('', { safetyVerdict: { isSafe: true, isLearnerSafe: false } });

  it('answers a chat message free of charge', async () => {
    const client = await signIn(await createTestServer({ safetyModel }));

    expect(await getChatExchange(client, createChatMessage(TEXT))).toMatchObject({ reply: SUPPORT_REPLY });
    expect((await client.getEntitlements()).quotas.interactions.used).toBe(0);
  });

  it('answers a writing task', async () => {
    const client = await signIn(await createTestServer({ safetyModel }));

    expect(await getWritingResult(client, createChatMessage(TEXT))).toMatchObject({ comment: SUPPORT_REPLY });
  });

  it('answers a live turn', async () => {
    const { socket } = await startSession([], { safetyModel });

    sendTypedTurn(socket, TEXT);

    expect((await socket.waitForTurns()).at(-1).text).toEqual(SUPPORT_REPLY);
  });
});

describe('with a read-only database', () => {
  async function startServer() {
    const server = await startTestServer(inject('templateName'), {
      transcriber: createScriptedTranscriber([DISCLOSURE]),
    });
    onTestFinished(server.stop);
    return server;
  }

  /** The clock advances too, so that authentication tries to extend the session. */
  async function makeReadOnly({ database, databaseUrl, clock }) {
    const name = new URL(databaseUrl).pathname.slice(1);
    await runStatement(
      databaseUrl,
      `alter database ${name} set default_transaction_read_only = on; commit;
       select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and pid <> pg_backend_pid()`,
    );
    await vi.waitFor(() => sql`select`.execute(database));
    clock.advanceDays(2);
  }

  it.each([
    ['a chat message', async (client, message) => (await getChatExchange(client, message)).reply],
    ['a writing task', async (client, message) => (await getWritingResult(client, message)).comment],
    ['a written exam answer', async (client, message) => (await client.checkExamAnswer(message)).supportReply],
  ])('answers %s', async (_, getReply) => {
    const server = await startServer();
    const client = await signIn(server);
    await makeReadOnly(server);

    expect(await getReply(client, createChatMessage(DISCLOSURE))).toEqual(SUPPORT_REPLY);
  });

  it.each([
    ['typed', (socket) => sendTypedTurn(socket, DISCLOSURE)],
    ['spoken', (socket) => socket.sendAudio(3000, 4000)],
  ])('answers a %s live turn', async (_, sendTurn) => {
    const { server, socket } = await openScenarioSession(await startServer());
    await makeReadOnly(server);

    sendTurn(socket);

    expect((await socket.waitForTurns()).at(-1).text).toEqual(SUPPORT_REPLY);
  });

  it('answers a spoken exam turn', async () => {
    const server = await startServer();
    const client = await signIn(server);
    const id = randomUUID();
    await client.createExamAttempt({ id, mode: 'mock', examLevel: 'higher', localDate: '2027-03-01' });
    const socket = await connectToSession(server, client, id);
    await makeReadOnly(server);

    socket.sendAudio(3000, 5500);

    expect((await socket.waitForTurns()).at(-1).text).toEqual(SUPPORT_REPLY);
  });
});
